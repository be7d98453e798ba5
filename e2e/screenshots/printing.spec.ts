import { getButton, openApp, saveScreenshot, test } from '../support/app';

test('the options', async ({ page }) => {
  await openApp(page, '/print');
  await saveScreenshot(page, 'printing-options');

  await page.getByRole('radio', { name: 'Class set' }).click();
  await page.getByRole('radio', { name: 'A4' }).click();
  await page.getByRole('radio', { name: 'Single-sided' }).click();
  await saveScreenshot(page, 'printing-class-set');
});

for (const outcome of ['pending', 'submitted', 'cancelled', 'failed']) {
  test(`a ${outcome} job`, async ({ page }) => {
    await openApp(page, '/print', { controls: { printer: { outcome } } });
    await getButton(page, 'Print').click();
    await saveScreenshot(page, `printing-${outcome}`);
  });
}

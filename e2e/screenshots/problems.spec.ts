import { openApp, saveScreenshot, test } from '../support/app';

test('unknown route', async ({ page }) => {
  await openApp(page, '/nowhere');
  await saveScreenshot(page, 'problem-unknown-route');
});

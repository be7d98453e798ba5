import { expect, getButton, openApp, test } from '../support/app';

const SEARCHES = [
  ['begin', 'Start'],
  ['repeet', 'Repeat'],
  ['forwrd', 'Forward'],
  ['tern rite', 'Turn Right'],
  ['finish', 'End'],
];

test('a child builds a program from the library by search and voice', async ({ page }) => {
  await openApp(page, '/', { controls: { speech: { phrase: 'Honk the horn!' } } });
  await getButton(page, 'New program').click();
  await getButton(page, 'Add from library').click();

  const firstAddButton = getButton(page, /^Add /).first();
  for (const [query, label] of SEARCHES) {
    await page.getByRole('textbox', { name: 'Find a card' }).fill(query);
    await expect(firstAddButton).toHaveAccessibleName(`Add ${label}`);
    await firstAddButton.click();
  }

  await getButton(page, 'Say a card').click();
  await getButton(page, /^Horn,/).click();
  await getButton(page, 'Add to program').click();
  await getButton(page, 'Clear search').click();
  await getButton(page, 'Add End').click();
  await expect(page.getByText('7 blocks').filter({ visible: true })).toBeVisible();
  await getButton(page, 'Done').click();

  await expect(getButton(page, /^Block 4: Turn Right, 90°, inside 1 block/)).toBeVisible();
  await expect(getButton(page, /^Block 6: Horn/)).toBeVisible();
  await expect(getButton(page, 'Run')).toBeEnabled();
});

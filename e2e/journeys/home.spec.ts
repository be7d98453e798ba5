import { version } from '../../package.json';
import { buildPrograms } from '../../test/storage/build-programs';
import { expect, getButton, openApp, test } from '../support/app';
import { passAdultGate } from '../support/pass-adult-gate';

const EMPTY_TITLE = 'No programs yet – scan your first card';

function waitUntilStored(page, text) {
  return page.waitForFunction(
    (expected) => localStorage.getItem('programs').includes(expected),
    text,
  );
}

test('a renamed and copied program is there after a reload', async ({ page }) => {
  await openApp(page, '/', { programs: buildPrograms(1) });
  await getButton(page, 'Options for Program 1').click();
  await getButton(page, 'Rename').click();
  await page.getByLabel('Program name').fill('Maze');
  await page.keyboard.press('Enter');
  await getButton(page, 'Options for Maze').click();
  await getButton(page, 'Make a copy').click();
  await waitUntilStored(page, 'Maze 2');

  await page.reload();

  await expect(getButton(page, /^Maze, 3 blocks/)).toBeVisible();
  await expect(getButton(page, /^Maze 2, 3 blocks/)).toBeVisible();
});

test('a copy made far down the list scrolls into view', async ({ page }) => {
  await openApp(page, '/', { programs: buildPrograms(30) });
  await getButton(page, /^Program 3, /).hover();
  await page.mouse.wheel(0, 5000);
  await getButton(page, 'Options for Program 30').click();

  await getButton(page, 'Make a copy').click();

  await expect(getButton(page, /^Program 31, /)).toBeInViewport();
});

test('Delete all data leaves Home empty after a reload', async ({ page }) => {
  await openApp(page, '/', { programs: buildPrograms(2) });
  await getButton(page, 'Settings').click();
  await getButton(page, 'Delete all data').click();
  await passAdultGate(page);
  await getButton(page, 'Delete everything').click();
  await page.getByText('All data deleted').waitFor();

  await page.reload();

  await expect(page.getByText(EMPTY_TITLE)).toBeVisible();
});

test('About shows the version of the app', async ({ page }) => {
  await openApp(page, '/about');

  await expect(page.getByText(`Version ${version}`)).toBeVisible();
});

import { buildProgram } from '../../test/block-builders';
import { tapCell, TEST_DRIVE_URL } from '../../test/simulator/mat-page';
import { expect, getButton, openApp, saveScreenshot, test } from '../support/app';

const SQUARE = ['repeat', ['forward', { distance: 30 }], 'turn_right', 'end', 'beep'];
const FLOWER = [
  'dash',
  ['repeat', { repeatCount: 2 }],
  ...['pink', 'orange', 'green', 'blue'].flatMap((color) => [
    ['light_color', { color }],
    ['arc', { radius: 25, angle: 360 }],
    ['turn_right', { angle: 45 }],
  ]),
  'end',
];

function openTestDrive(page, specs, overrides = {}) {
  return openApp(page, TEST_DRIVE_URL, {
    programs: [buildProgram(['start', ...specs, 'end'], overrides)],
  });
}

test('ready, running and paused', async ({ page }) => {
  await openTestDrive(page, SQUARE);
  await saveScreenshot(page, 'simulator-ready');
  await getButton(page, 'Play').click();
  await expect(page.getByRole('listitem', { name: /3 of 4/ })).toBeAttached();
  await saveScreenshot(page, 'simulator-running');
  await getButton(page, 'Pause').click();
  await saveScreenshot(page, 'simulator-paused');
});

test('a drawing', async ({ page }) => {
  await openTestDrive(page, FLOWER);
  await getButton(page, /^Speed/).click();
  await getButton(page, 'Play').click();
  await expect(page.getByText('Done!')).toBeVisible({ timeout: 60_000 });
  await saveScreenshot(page, 'simulator-celebration', 200);
  await saveScreenshot(page, 'simulator-done', 2000);
});

test('the horn', async ({ page }) => {
  await openTestDrive(page, ['light_color', 'repeat_forever', 'horn', 'end']);
  await getButton(page, 'Play').click();
  await expect(page.getByText('Honk!')).toBeVisible();
  await saveScreenshot(page, 'simulator-horn');
});

test('the sensor at a box', async ({ page }) => {
  await openTestDrive(page, ['lights', 'go', 'repeat_forever', 'wait_until_clear', 'end']);
  await tapCell(page, { column: 0, row: 3 });
  await getButton(page, 'Play').click();
  await expect(page.getByText('Tap the box to clear the way.')).toBeVisible();
  await saveScreenshot(page, 'simulator-blocked');
});

test('boxes and a collision', async ({ page }) => {
  await openTestDrive(page, SQUARE);
  await tapCell(page, { column: 2, row: 2 });
  await tapCell(page, { column: -1, row: 1 });
  await tapCell(page, { column: -1, row: 2 });
  await getButton(page, 'Play').click();
  await expect(page.getByText(/^Bump!/)).toBeVisible();
  await saveScreenshot(page, 'simulator-collision');
  await getButton(page, 'Boxes').click();
  await saveScreenshot(page, 'simulator-boxes');
});

for (const mode of ['rc', 'tank']) {
  test(`${mode} mode`, async ({ page }) => {
    await openTestDrive(page, [`${mode}_mode`, ['light_color', { color: 'purple' }], 'arc']);
    await getButton(page, 'Play').click();
    await expect(page.getByText('You drive!')).toBeVisible();
    await saveScreenshot(page, `simulator-${mode}`);
  });
}

for (const [state, overrides] of Object.entries({
  code: { source: 'code', editedCode: 'import car\n' },
  empty: { blocks: [] },
  invalid: {},
})) {
  test(`${state} program`, async ({ page }) => {
    await openTestDrive(page, ['forward', 'else'], overrides);
    await saveScreenshot(page, `simulator-${state}`);
  });
}

test('beside the blocks in the Builder', async ({ page, viewport }) => {
  test.skip(viewport.width < 800, 'The Builder has a side pane only from 800 dp.');
  await openApp(page, '/program/program-1', {
    programs: [buildProgram(['start', ...SQUARE, 'end'])],
  });
  await page.getByRole('tab', { name: 'Test drive' }).click();
  await tapCell(page, { column: -1, row: 2 });
  await getButton(page, 'Play').click();
  await expect(page.getByRole('button', { name: /3 of 4/ })).toBeVisible();
  await saveScreenshot(page, 'simulator-pane');
});

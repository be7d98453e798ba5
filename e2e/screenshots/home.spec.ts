import { FAKE_CARS } from '../../dev/robot/fake-robot-controls';
import { buildProgram, SQUARE_DANCE } from '../../test/block-builders';
import { buildPrograms } from '../../test/storage/build-programs';
import { getButton, openApp, saveScreenshot, test } from '../support/app';

const HOUR_MS = 3_600_000;
const getHoursAgo = (hourCount) => new Date(Date.now() - hourCount * HOUR_MS).toISOString();

const robot = {
  deviceId: FAKE_CARS[0].deviceId,
  name: 'Trundle 7F3A',
  lastConnectedAt: getHoursAgo(1),
};
const programs = [
  buildProgram(SQUARE_DANCE, {
    id: 'square',
    updatedAt: getHoursAgo(0.04),
  }),
  buildProgram(
    ['start', 'repeat_forever', 'if_obstacle', 'turn_left', 'else', 'forward', 'end', 'end', 'end'],
    { id: 'maze', name: 'Maze escape', updatedAt: getHoursAgo(24) },
  ),
  buildProgram(['start', 'light_color', 'blink', 'spin', 'end'], {
    id: 'disco',
    name: 'Amelia and Muhammad’s disco light parade',
    updatedAt: getHoursAgo(72),
  }),
  buildProgram(['start', 'end'], {
    id: 'code',
    name: 'Wall follower',
    source: 'code',
    editedCode: 'import car',
    updatedAt: getHoursAgo(240),
  }),
  buildProgram([], { id: 'empty', name: 'Big idea', updatedAt: getHoursAgo(480) }),
];

test('empty', async ({ page }) => {
  await openApp(page);
  await saveScreenshot(page, 'home-empty', 1500);
});

test('programs and their options', async ({ page }) => {
  await openApp(page, '/', { programs, robot });
  await saveScreenshot(page, 'home-programs', 1200);
  await getButton(page, 'Options for Maze escape').click();
  await saveScreenshot(page, 'home-options');
  await getButton(page, 'Rename').click();
  await saveScreenshot(page, 'home-rename');
  await page.getByLabel('Program name').fill('');
  await saveScreenshot(page, 'home-rename-refused');
  await getButton(page, 'Close').click();
  await getButton(page, 'Options for Maze escape').click();
  await getButton(page, 'Delete').click();
  await saveScreenshot(page, 'home-deleted');
});

test('failed save', async ({ page }) => {
  await openApp(page, '/', { programs, controls: { storage: { writes: 'fail' } } });
  await getButton(page, 'Options for Square dance').click();
  await getButton(page, 'Make a copy').click();
  await page.getByText('Could not save').waitFor();
  await saveScreenshot(page, 'home-could-not-save');
});

test('unreadable program', async ({ page }) => {
  await openApp(page, '/', { programs, storedValues: { 'blocks:square': '{' } });
  await getButton(page, 'Options for Square dance').click();
  await saveScreenshot(page, 'home-unreadable');
});

test('program limit', async ({ page }) => {
  await openApp(page, '/', { programs: buildPrograms(500) });
  await getButton(page, 'New program').click();
  await saveScreenshot(page, 'home-limit');
});

test('loading, then a failed load', async ({ page }) => {
  await openApp(page, '/', { controls: { storage: { reads: 'hang' } } });
  await saveScreenshot(page, 'home-loading');
  await page.evaluate(() => standIns.storage.controls.setState({ reads: 'fail' }));
  await saveScreenshot(page, 'home-load-failed');
});

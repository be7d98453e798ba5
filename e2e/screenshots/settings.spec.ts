import { FAKE_CARS } from '../../dev/robot/fake-robot-controls';
import { buildPrograms } from '../../test/storage/build-programs';
import { getButton, openApp, saveScreenshot, test } from '../support/app';
import { passAdultGate } from '../support/pass-adult-gate';

const robot = {
  deviceId: FAKE_CARS[0].deviceId,
  name: 'Trundle 7F3A',
  lastConnectedAt: '2027-01-04T09:00:00.000Z',
};

test('with a robot', async ({ page }) => {
  await openApp(page, '/settings', { robot, settings: { hapticsOn: false } });
  await saveScreenshot(page, 'settings-robot', 1200);
});

test('deleting all data', async ({ page }) => {
  await openApp(page, '/settings', { programs: buildPrograms(12) });
  await saveScreenshot(page, 'settings-no-robot');
  await getButton(page, 'Delete all data').click();
  await saveScreenshot(page, 'settings-gate');
  await passAdultGate(page);
  await getButton(page, 'Delete everything').waitFor();
  await saveScreenshot(page, 'settings-confirm');
  await page.evaluate(() => standIns.storage.controls.setState({ writes: 'fail' }));
  await getButton(page, 'Delete everything').click();
  await saveScreenshot(page, 'settings-delete-failed');
});

test('with a robot that is out of range', async ({ page }) => {
  await openApp(page, '/settings', { robot: { ...robot, deviceId: 'out-of-range' } });
  await getButton(page, 'Find my robot').click();
  await page.getByText('Could not reach').waitFor();
  await saveScreenshot(page, 'settings-robot-not-found');
});

test('clearing programs', async ({ page }) => {
  await openApp(page, '/settings', { programs: buildPrograms(12) });
  await getButton(page, 'Clear programs for the next group').click();
  await passAdultGate(page);
  await getButton(page, 'Clear programs').waitFor();
  await saveScreenshot(page, 'settings-confirm-clear');
  await getButton(page, 'Clear programs').click();
  await saveScreenshot(page, 'settings-cleared', 1500);
});

test('about', async ({ page }) => {
  await openApp(page, '/about');
  await saveScreenshot(page, 'settings-about');
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, 600);
  await saveScreenshot(page, 'settings-licenses');
  await getButton(page, /^@expo-google-fonts\/nunito, /).click();
  await saveScreenshot(page, 'settings-license-text');
});

test('adult gate of a screen', async ({ page }) => {
  await openApp(page, '/program/program-1/edit-code', { programs: buildPrograms(1) });
  await saveScreenshot(page, 'gate-question');
  for (const key of ['4', 'OK', '1', '3']) await getButton(page, key).click();
  await saveScreenshot(page, 'gate-wrong-answer');
});

import type { Page } from '@playwright/test';
import { buildProgram, SQUARE_DANCE } from '../../test/block-builders';
import { REMEMBERED_CAR } from '../../test/robot/fake-cars';
import { expect, getButton, openApp, saveScreenshot, test } from '../support/app';

const SQUARE = buildProgram(SQUARE_DANCE);
const EDITED = buildProgram([], {
  source: 'code',
  editedCode: [
    'import car',
    '',
    'car.start_program()  # step 1',
    'for side in range(4):  # step 2',
    '    print("Side", side + 1)',
    '    car.drive_forward(20)  # step 3',
    '    car.turn_right(angel)  # step 4',
    'car.end_program()  # step 5',
  ].join('\n'),
});

const setControls = (page: Page, controls) =>
  page.evaluate((values) => standIns.robotLink.controls.setState(values), controls);
const sendReports = (page: Page, ...lines: string[]) =>
  page.evaluate((reports) => reports.forEach(standIns.robotLink.sendReport), lines);

async function captureState(page: Page, heading: string | RegExp, name: string, settleMs?: number) {
  await expect(page.getByRole('heading', { name: heading, exact: true })).toBeVisible();
  await saveScreenshot(page, name, settleMs);
}

function openRun(page: Page, program, robotLink = {}) {
  return openApp(page, `/program/${program.id}/run`, {
    programs: [program],
    robot: REMEMBERED_CAR,
    controls: { robotLink: { scriptedReports: [], ...robotLink } },
  });
}

async function startRun(page: Page, buttonName = 'Run') {
  await getButton(page, buttonName).click();
  await expect(page.getByRole('heading', { name: 'Running', exact: true })).toBeVisible();
}

test('finding and connecting', async ({ page }) => {
  await openApp(page, '/connect', {
    robot: REMEMBERED_CAR,
    controls: { robotLink: { carCount: 0 } },
  });
  await captureState(page, 'Looking for robots…', 'connect-scanning');
  await setControls(page, { carCount: 7 });
  await captureState(page, '7 robots found', 'connect-list-scanning');
  await getButton(page, 'Search again').scrollIntoViewIfNeeded();
  await captureState(page, '7 robots found', 'connect-list');
  await setControls(page, { isPoweredOn: false });
  await getButton(page, /^Trundle 7F3A/).click();
  await captureState(page, /^Connecting/, 'connect-connecting');
  await captureState(page, /^Could not connect/, 'connect-failed');
  await setControls(page, { isPoweredOn: true });
  await getButton(page, 'Try again').click();
  await captureState(page, /^Connected/, 'connect-connected');
});

test('scan problems', async ({ page }) => {
  await openApp(page, '/connect', { controls: { robotLink: { permission: 'denied' } } });
  await captureState(page, 'Trundle needs Bluetooth', 'connect-denied');
  for (const [controls, heading, name] of [
    [{ permission: 'granted', isLocationOn: false }, 'Turn on Location', 'location-off'],
    [{ isLocationOn: true, isScanFailing: true }, 'The search did not work', 'scan-failed'],
    [{ isScanFailing: false, carCount: 0 }, 'No robots found', 'none-found'],
  ] as const) {
    await setControls(page, controls);
    await getButton(page, 'Try again').click();
    await captureState(page, heading, `connect-${name}`);
  }
  await setControls(page, { adapterState: 'off' });
  await captureState(page, 'Bluetooth is off', 'connect-off');
  await setControls(page, { adapterState: 'unsupported' });
  await captureState(page, 'No Bluetooth here', 'connect-unsupported');
});

test('running blocks', async ({ page }) => {
  await openRun(page, SQUARE, { mtu: 23 });
  await expect(getButton(page, 'Run')).toBeVisible();
  await saveScreenshot(page, 'run-ready');
  await setControls(page, { latencyMs: 60 });
  await getButton(page, 'Run').click();
  await captureState(page, 'Sending…', 'run-sending', 1000);
  await expect(page.getByRole('heading', { name: 'Running' })).toBeVisible();
  await setControls(page, { latencyMs: 1 });
  await sendReports(page, 'STEP 3', 'LOOP 3 2', 'STEP 4');
  await captureState(page, 'Running step 4', 'run-running');
  await sendReports(page, 'DONE');
  await captureState(page, 'Done', 'run-done', 400);
  await startRun(page, 'Run again');
  await getButton(page, 'Stop').click();
  await captureState(page, 'Stopped', 'run-stopped');
  await startRun(page, 'Run again');
  await sendReports(page, 'ERR 7 OSError: the motor driver did not answer');
  await captureState(page, 'Error on line 7', 'run-error');
  await startRun(page, 'Run again');
  await setControls(page, { isPoweredOn: false });
  await captureState(page, 'Error', 'run-disconnected');
});

test('running edited code', async ({ page }) => {
  await openRun(page, EDITED);
  await startRun(page);
  await sendReports(page, 'PRINT Side 1', 'PRINT Side 2', 'STEP 3');
  await captureState(page, 'Running line 6', 'run-code');
  await sendReports(page, "ERR 7 NameError: name 'angel' isn't defined");
  await captureState(page, 'Error on line 7', 'run-code-error');
});

test('remote control', async ({ page }) => {
  await openRun(page, SQUARE);
  await startRun(page);
  await sendReports(page, 'REMOTE rc');
  await captureState(page, 'You drive!', 'run-joystick');
  await getButton(page, 'Stop').click();
  await startRun(page, 'Run again');
  await sendReports(page, 'REMOTE tank');
  await captureState(page, 'You drive!', 'run-levers');
});

test('a failed upload', async ({ page }) => {
  await openRun(page, SQUARE);
  await expect(getButton(page, 'Run')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => standIns.robotLink.getLog().writes))
    .toContain('IDENTIFY');
  await setControls(page, { refusedWriteCount: 2 });
  await getButton(page, 'Run').click();
  await captureState(page, 'Error', 'run-upload-failed');
});

test('an unfinished program', async ({ page }) => {
  await openRun(page, buildProgram(['start', 'forward']));
  await expect(getButton(page, 'Fix it')).toBeVisible();
  await saveScreenshot(page, 'run-not-ready');
});

test('Run with no robot', async ({ page }) => {
  await openApp(page, `/program/${SQUARE.id}`, { programs: [SQUARE] });
  await getButton(page, 'Run').click();
  await captureState(page, 'No robot is connected', 'run-no-robot');
  await getButton(page, 'Connect a robot').click();
  await getButton(page, /^Trundle 7F3A/).click();
  await captureState(page, /^Connected/, 'connect-ready-to-run');
});

import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { FAKE_CARS } from '@/dev/robot/fake-robot-controls';
import { buildProgram } from '@/test/block-builders';
import { passAdultGate, submitGateAnswer } from '@/test/gate/pass-adult-gate';
import { advanceTime, pressButton, renderApp } from '@/test/render-app';
import { buildPrograms } from '@/test/storage/build-programs';

const robot = {
  deviceId: FAKE_CARS[0].deviceId,
  name: 'Trundle 7F3A',
  lastConnectedAt: '2027-01-04T09:00:00.000Z',
};
const ROBOT_TIMEOUT_MS = 11_000;

async function renderSettings(options = {}) {
  const app = await renderApp({ url: '/settings', programs: buildPrograms(2), ...options });
  await advanceTime(1000);
  return app;
}

async function openConfirmation(rowName) {
  await pressButton(rowName);
  await passAdultGate();
}

async function deleteAllData() {
  await openConfirmation('Delete all data');
  await pressButton('Delete everything');
}

test.each([
  ['Sound', { soundOn: false, hapticsOn: true }],
  ['Vibration', { soundOn: true, hapticsOn: false }],
])('the %s switch changes its own setting', async (name, expectedSettings) => {
  const { stores } = await renderSettings();

  fireEvent.press(screen.getByRole('switch', { name, checked: true }));

  expect(stores.settings.getState()).toMatchObject(expectedSettings);
});

describe('the robot', () => {
  test('can be connected when none is remembered', async () => {
    await renderSettings();

    await pressButton('Connect a robot');

    expect(screen).toHavePathname('/connect');
  });

  test('flashes and beeps for "Find my robot"', async () => {
    const { robotLink } = await renderSettings({ robot });
    const writeCount = robotLink.getLog().writes.length;

    await pressButton('Find my robot');
    await advanceTime(200);

    expect(robotLink.getLog().writes.slice(writeCount)).toContain('IDENTIFY');
  });

  test('is reported when "Find my robot" cannot reach it', async () => {
    await renderSettings({ robot: { ...robot, deviceId: 'out-of-range' } });
    await advanceTime(ROBOT_TIMEOUT_MS);

    await pressButton('Find my robot');
    await advanceTime(ROBOT_TIMEOUT_MS);

    expect(screen.getByText('Could not reach Trundle 7F3A. Is it switched on?')).toBeOnTheScreen();
  });

  test('is removed from storage by Forget', async () => {
    const { storage } = await renderSettings({ robot });

    await pressButton('Forget');
    await advanceTime(2000);

    expect(screen.getByText('No robot yet')).toBeOnTheScreen();
    expect(await storage.getItem('robot')).toBeNull();
  });

  test.each([
    ['Forget', () => pressButton('Forget')],
    ['Delete all data', deleteAllData],
  ])('is sent STOP before %s disconnects it during a run', async (_, releaseRobot) => {
    const { stores, robotLink } = await renderSettings({ robot });
    const endlessProgram = buildProgram(['start', 'repeat_forever', 'forward', 'end', 'end']);
    act(() => stores.run.getState().startRun(endlessProgram));
    await advanceTime(500);

    await releaseRobot();
    await advanceTime(2000);

    expect(robotLink.getLog().writes.slice(-2)).toEqual([
      expect.stringMatching(/^STOP/),
      '(disconnect)',
    ]);
  });
});

describe.each(['Delete all data', 'Clear programs for the next group'])('%s', (rowName) => {
  const queryConfirmation = () => screen.queryByText(/^This deletes 2 programs/);

  test('counts the programs in its confirmation', async () => {
    await renderSettings();

    await openConfirmation(rowName);

    expect(queryConfirmation()).toBeOnTheScreen();
  });

  test('offers no confirmation after a wrong answer', async () => {
    await renderSettings();
    await pressButton(rowName);

    await submitGateAnswer('12');

    expect(queryConfirmation()).not.toBeOnTheScreen();
  });

  test('asks the question again after Cancel', async () => {
    await renderSettings();
    await openConfirmation(rowName);
    await pressButton('Cancel');

    await pressButton(rowName);

    expect(screen.getByRole('heading', { name: 'Ask a grown-up' })).toBeOnTheScreen();
  });
});

test('clearing programs for the next group keeps the robot connected', async () => {
  const { stores } = await renderSettings({ robot });

  await openConfirmation('Clear programs for the next group');
  await pressButton('Clear programs');

  expect(screen.getByText('No programs yet – scan your first card')).toBeOnTheScreen();
  expect(stores.robot.getState().connection.phase).toBe('connected');
});

test('a deletion that fails says so and stays in Settings', async () => {
  await renderSettings({ controls: { storage: { writes: 'fail' } } });

  await deleteAllData();

  expect(screen.getByText('Could not delete everything. Please try again.')).toBeOnTheScreen();
  expect(screen).toHavePathname('/settings');
});

test('the confirmation gives no count when the programs failed to load', async () => {
  await renderSettings({ controls: { storage: { reads: 'fail' } } });

  await openConfirmation('Delete all data');

  expect(screen.getByText(/^This deletes every program/)).toBeOnTheScreen();
});

test('deleting all data above an open program returns to an empty Home', async () => {
  await renderApp({ programs: buildPrograms(1) });
  await pressButton(/^Program 1, /);
  await pressButton('Add from library');
  act(() => router.push('/settings'));

  await deleteAllData();

  expect(screen.getByText('No programs yet – scan your first card')).toBeOnTheScreen();
  expect(router.canGoBack()).toBe(false);
});

test('About shows the license text of a font', async () => {
  await renderSettings();

  await pressButton('About Trundle');
  await pressButton(/^@expo-google-fonts\/nunito, /);

  expect(screen.getByText(/The Nunito Project Authors/)).toBeOnTheScreen();
});

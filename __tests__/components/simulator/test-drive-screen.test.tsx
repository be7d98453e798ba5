import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { FAKE_CARS } from '@/dev/robot/fake-robot-controls';
import { buildProgram } from '@/test/block-builders';
import { advanceTime, pressButton, renderApp } from '@/test/render-app';
import { layOutMat, tapCell } from '@/test/simulator/mat-gestures';

const URL = '/program/program-1/test-drive';
const SQUARE = ['repeat', 'forward', 'turn_right', 'end'];
const BOX = { column: 0, row: 2 };

async function openTestDrive(specs, options = {}) {
  const programs = [buildProgram(['start', ...specs, 'end'])];
  const app = await renderApp({ url: URL, programs, ...options });
  await layOutMat();
  return app;
}

async function playFor(durationMs) {
  await pressButton('Play');
  await advanceTime(durationMs);
}

describe('playback', () => {
  test('marks the running block and counts the loop', async () => {
    await openTestDrive(SQUARE);
    await playFor(2500);
    expect(screen.getByLabelText(/^Block 2: Repeat, 2 of 4/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Block 3: Forward.*running now/)).toBeOnTheScreen();
  });

  test('announces where the car ends', async () => {
    await openTestDrive([['forward', { distance: 30 }], 'turn_left', 'forward']);
    await pressButton(/^Speed 1×/);
    await playFor(1200);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Done! The car is 2 squares ahead, 1 square left.',
    );
  });

  test('Step pauses after one block', async () => {
    await openTestDrive(SQUARE);
    await pressButton('Play one step');
    await advanceTime(1000);
    expect(screen.getByText('Paused at step 1')).toBeOnTheScreen();
  });

  test('Restart clears the highlight', async () => {
    await openTestDrive(SQUARE);
    await playFor(500);
    await pressButton('Restart');
    expect(screen.queryByLabelText(/running now/)).toBeNull();
  });

  test('pauses when the app enters the background', async () => {
    const { system } = await openTestDrive(SQUARE);
    await playFor(500);
    act(() => system.controls.setState({ activity: 'background' }));
    expect(screen.getByText('Paused at step 3')).toBeOnTheScreen();
  });
});

describe('signals', () => {
  test('each Horn sounds once', async () => {
    const { feedback } = await openTestDrive(['horn', 'horn']);
    await playFor(1000);
    expect(feedback.playSound.mock.calls).toEqual([['horn'], ['horn']]);
  });

  test('with sound off, Beep is shown and not played', async () => {
    const { feedback } = await openTestDrive(['beep'], { settings: { soundOn: false } });
    await playFor(200);
    expect(screen.getByText('Beep!')).toBeOnTheScreen();
    expect(feedback.playSound).not.toHaveBeenCalled();
  });

  test('the color of the lights is named', async () => {
    await openTestDrive([['light_color', { color: 'green' }], 'wait']);
    await playFor(300);
    expect(screen.getByText('Lights: Green')).toBeOnTheScreen();
  });
});

describe('boxes', () => {
  test('a collision names and marks the block', async () => {
    await openTestDrive(SQUARE);
    await tapCell(BOX);
    await playFor(2000);
    expect(screen.getByText('Bump! Forward hit a box')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Block 3: .*has a problem/)).toBeOnTheScreen();
  });

  test('Wait Until Clear continues when its box is tapped away', async () => {
    await openTestDrive(['wait_until_clear']);
    await tapCell(BOX);
    await playFor(1000);
    expect(screen.getByText('Tap the box to clear the way.')).toBeOnTheScreen();

    await tapCell(BOX);
    await advanceTime(200);
    expect(screen.getByText('Done!')).toBeOnTheScreen();
  });

  test('a tap on the car explains why no box is added', async () => {
    await openTestDrive(SQUARE);
    await tapCell({ column: 0, row: 0 });
    expect(screen.getByText('The car needs that square. Pick another one.')).toBeOnTheScreen();
  });

  test('a box can be set with no gesture', async () => {
    await openTestDrive(SQUARE);
    await pressButton('Boxes');
    fireEvent.press(screen.getByRole('checkbox', { name: '2 squares ahead' }));
    await pressButton('Close');
    await playFor(2000);
    expect(screen.getByText('Bump! Forward hit a box')).toBeOnTheScreen();
  });

  test('"Remove all boxes" empties the mat', async () => {
    await openTestDrive(SQUARE);
    await tapCell(BOX);
    await pressButton('Boxes');
    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(1);
    await pressButton('Remove all boxes');
    expect(screen.queryByRole('checkbox', { checked: true })).toBeNull();
  });
});

test.each([
  ['rc_mode', 'RC Mode', ['joystick']],
  ['tank_mode', 'Tank Mode', ['left-lever', 'right-lever']],
])('%s drives the car with its controls', async (cardId, label, testIds) => {
  await openTestDrive([cardId]);
  await tapCell(BOX);
  await playFor(300);

  for (const testId of testIds) {
    const { width } = screen.getByTestId(testId).props.style;
    act(() => getByGestureTestId(testId).handlers.onBegin({ x: width / 2, y: 0 }));
  }
  await advanceTime(1500);

  expect(screen.getByText(`Bump! ${label} hit a box`)).toBeOnTheScreen();
});

describe('a program that cannot be test driven', () => {
  test('edited code is explained, and runs on the robot instead', async () => {
    const { deviceId, name } = FAKE_CARS[0];
    await renderApp({
      url: URL,
      programs: [buildProgram([], { source: 'code', editedCode: 'import car\n' })],
      robot: { deviceId, name, lastConnectedAt: '2027-01-04T09:00:00.000Z' },
    });
    await advanceTime(500);
    expect(screen.getByText('Test drive works with blocks')).toBeOnTheScreen();

    await pressButton('Run on the robot');
    expect(screen).toHavePathname('/program/program-1/run');
  });

  test('an invalid program names the block and leads to the Builder', async () => {
    await renderApp({ url: URL, programs: [buildProgram(['start', 'else', 'end'])] });
    expect(screen.getByText(/stuck at block 2/)).toBeOnTheScreen();

    await pressButton('Go to my blocks');
    expect(screen).toHavePathname('/program/program-1');
  });

  test('an empty program asks for blocks', async () => {
    await renderApp({ url: URL, programs: [buildProgram([])] });
    expect(screen.getByText('Nothing to drive yet')).toBeOnTheScreen();
  });
});

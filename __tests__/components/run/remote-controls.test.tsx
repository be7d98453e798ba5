import { act, fireEvent, screen } from 'expo-router/testing-library';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { buildProgram } from '@/test/block-builders';
import { advanceTime } from '@/test/render-app';
import { startScriptedRun } from '@/test/robot/run-route';

const FAR_ABOVE = { x: 60, y: -500 };
const FAR_BELOW = { x: 60, y: 500 };

async function startRemoteControl(mode) {
  const { sendReports, log } = await startScriptedRun(
    buildProgram(['start', `${mode}_mode`, 'end']),
  );
  await sendReports(`REMOTE ${mode}`);
  return () => log.writes.findLast((write) => write.startsWith('DRIVE'));
}

// `fireGestureHandler` always completes a gesture, so it cannot hold a control.
async function touchControl(testId, handlerName, touch?) {
  act(() => getByGestureTestId(testId).handlers[handlerName](touch));
  await advanceTime(200);
}

it('drives while the joystick is held', async () => {
  const getLastDrive = await startRemoteControl('rc');

  await touchControl('joystick', 'onBegin', FAR_ABOVE);

  expect(getLastDrive()).toBe('DRIVE 100 100');
});

it('stops when the joystick is released', async () => {
  const getLastDrive = await startRemoteControl('rc');
  await touchControl('joystick', 'onBegin', FAR_ABOVE);

  await touchControl('joystick', 'onFinalize');

  expect(getLastDrive()).toBe('DRIVE 0 0');
});

it('drives each side from its own lever', async () => {
  const getLastDrive = await startRemoteControl('tank');

  await touchControl('left-lever', 'onBegin', FAR_ABOVE);
  await touchControl('right-lever', 'onBegin', FAR_BELOW);

  expect(getLastDrive()).toBe('DRIVE 100 -100');
});

it('keeps one side driving when the other lever is released', async () => {
  const getLastDrive = await startRemoteControl('tank');
  await touchControl('left-lever', 'onBegin', FAR_ABOVE);
  await touchControl('right-lever', 'onBegin', FAR_ABOVE);

  await touchControl('left-lever', 'onFinalize');

  expect(getLastDrive()).toBe('DRIVE 0 100');
});

it.each([
  ['rc', 'Joystick'],
  ['tank', 'Two levers'],
])('drives for one second from a screen reader action in %s mode', async (mode, label) => {
  const getLastDrive = await startRemoteControl(mode);

  fireEvent(screen.getByLabelText(label), 'accessibilityAction', {
    nativeEvent: { actionName: 'left' },
  });
  await advanceTime(900);
  expect(getLastDrive()).toBe('DRIVE -35 35');

  await advanceTime(200);
  expect(getLastDrive()).toBe('DRIVE 0 0');
});

import { act, screen } from 'expo-router/testing-library';
import { buildProgram } from '@/test/block-builders';
import { advanceTime, pressButton, renderApp } from '@/test/render-app';
import { CONNECT_DURATION_MS, REMEMBERED_CAR } from '@/test/robot/fake-cars';

const getHeading = (name) => screen.getByRole('heading', { name });

async function openConnect(robotLink = {}, options = {}) {
  const app = await renderApp({ url: '/connect', controls: { robotLink }, ...options });
  await advanceTime(200);
  const setControls = (values) => act(() => app.robotLink.controls.setState(values));
  return { ...app, log: app.robotLink.getLog(), setControls };
}

async function connectFirstRobot() {
  await pressButton(/^Trundle 7F3A/);
  await advanceTime(CONNECT_DURATION_MS);
}

it('lists robots by name and signal strength, and marks the remembered one', async () => {
  await openConnect({ carCount: 2 }, { robot: REMEMBERED_CAR });

  const labels = screen.getAllByLabelText(/^Trundle/).map(({ props }) => props.accessibilityLabel);

  expect(labels).toEqual(['Trundle 7F3A, Last used, Strong signal', 'Trundle 19C2, Good signal']);
});

it('connects to the tapped robot', async () => {
  await openConnect();

  await pressButton(/^Trundle 7F3A/);
  expect(getHeading('Connecting to Trundle 7F3A…')).toBeOnTheScreen();

  await advanceTime(CONNECT_DURATION_MS);
  expect(getHeading('Connected to Trundle 7F3A')).toBeOnTheScreen();
});

it('makes the connected robot flash and beep on request', async () => {
  const { log } = await openConnect();
  await connectFirstRobot();

  await pressButton('Flash and beep');

  expect(log.writes).toEqual(['STOP', 'IDENTIFY', 'IDENTIFY']);
});

it('releases the robot to pick another', async () => {
  const { log } = await openConnect({ carCount: 2 });
  await connectFirstRobot();

  await pressButton('Pick another robot');
  await advanceTime(200);

  expect(log.writes.at(-1)).toBe('(disconnect)');
  expect(screen.getByRole('button', { name: /^Trundle 19C2/ })).toBeOnTheScreen();
});

it('searches again when the connected robot is lost', async () => {
  const { setControls } = await openConnect();
  await connectFirstRobot();

  setControls({ isPoweredOn: false });
  await advanceTime();

  expect(getHeading('Looking for robots…')).toBeOnTheScreen();
});

it('offers a working retry when the car was switched off after the scan', async () => {
  const { setControls } = await openConnect();
  setControls({ isPoweredOn: false });
  await pressButton(/^Trundle 7F3A/);
  await advanceTime(10_000);
  expect(getHeading('Could not connect')).toBeOnTheScreen();

  setControls({ isPoweredOn: true });
  await pressButton('Try again');
  await advanceTime(CONNECT_DURATION_MS);

  expect(getHeading('Connected to Trundle 7F3A')).toBeOnTheScreen();
});

it('names Bluetooth, not the robot, when it is switched off during an attempt', async () => {
  const { setControls } = await openConnect();
  setControls({ isPoweredOn: false });
  await pressButton(/^Trundle 7F3A/);

  setControls({ adapterState: 'off' });
  await advanceTime(10_000);

  expect(getHeading('Bluetooth is off')).toBeOnTheScreen();
});

it('offers a working retry after 10 s with no robot', async () => {
  const { setControls } = await openConnect({ carCount: 0 });
  await advanceTime(10_000);
  expect(getHeading('No robots found')).toBeOnTheScreen();

  setControls({ carCount: 1 });
  await pressButton('Try again');
  await advanceTime(200);

  expect(screen.getByRole('button', { name: /^Trundle 7F3A/ })).toBeOnTheScreen();
});

it.each([
  [{ adapterState: 'off' }, 'bluetooth', /^Turn Bluetooth on/],
  [{ adapterState: 'unauthorized' }, 'app', /find nearby devices/],
  [{ permission: 'denied' }, 'app', /find nearby devices/],
  [{ isLocationOn: false }, 'location', /Location switch/],
])('explains %j and opens the %s page of Settings', async (controls, expectedPage, message) => {
  const { system } = await openConnect(controls);

  await pressButton('Open Settings');

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(system.controls.getState().lastSettingsPage).toBe(expectedPage);
});

it('finds a car that was switched on late when the user searches again', async () => {
  const { setControls } = await openConnect();
  await advanceTime(10_000);
  setControls({ carCount: 2 });

  await pressButton('Search again');
  await advanceTime(200);

  expect(getHeading('2 robots found')).toBeOnTheScreen();
});

it('searches as soon as Bluetooth is switched on', async () => {
  const { setControls } = await openConnect({ adapterState: 'off' });

  setControls({ adapterState: 'on' });
  await advanceTime(200);

  expect(screen.getByRole('button', { name: /^Trundle 7F3A/ })).toBeOnTheScreen();
});

it('stops scanning when the screen closes', async () => {
  const { stores } = await openConnect();

  await pressButton('Back');

  expect(stores.robot.getState().scanPhase).toBe('idle');
});

it('never starts the car from a deep link', async () => {
  const program = buildProgram(['start', 'forward', 'end']);
  const url = `/connect?runProgramId=${program.id}`;
  const { log } = await openConnect({}, { url, programs: [program], robot: REMEMBERED_CAR });

  await advanceTime(15_000);

  expect(log.startedPrograms).toEqual([]);
});

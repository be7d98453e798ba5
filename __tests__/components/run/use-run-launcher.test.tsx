import { fireEvent, screen } from 'expo-router/testing-library';
import { buildProgram } from '@/test/block-builders';
import { advanceTime, pressButton, renderApp } from '@/test/render-app';
import { CONNECT_DURATION_MS } from '@/test/robot/fake-cars';
import { openConnectedBuilder } from '@/test/robot/run-route';

const PROGRAM = buildProgram(['start', 'forward', 'end']);
const BUILDER_PATH = `/program/${PROGRAM.id}`;

async function pressRunWithNoRobot(program = PROGRAM) {
  const app = await renderApp({ url: BUILDER_PATH, programs: [program] });
  await pressButton('Run');
  await advanceTime(300);
  return app;
}

async function pickFirstRobot() {
  await pressButton('Connect a robot');
  await advanceTime(300);
  await pressButton(/^Trundle 7F3A/);
}

it('starts one run and opens one screen when Run is tapped twice', async () => {
  const { robotLink } = await openConnectedBuilder(PROGRAM);
  const runButton = screen.getByRole('button', { name: 'Run' });

  fireEvent.press(runButton);
  fireEvent.press(runButton);
  await advanceTime(3000);
  await pressButton('Back');

  expect(robotLink.getLog().startedPrograms).toHaveLength(1);
  expect(screen).toHavePathname(BUILDER_PATH);
});

it('offers Test drive when no robot is connected', async () => {
  await pressRunWithNoRobot();

  await pressButton('Test drive');

  expect(screen).toHavePathname(`${BUILDER_PATH}/test-drive`);
});

it('offers only Connect for edited code', async () => {
  await pressRunWithNoRobot({ ...PROGRAM, source: 'code', editedCode: 'pass' });

  expect(screen.getByRole('button', { name: 'Connect a robot' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Test drive' })).toBeNull();
});

it('runs the program once a robot is picked', async () => {
  await pressRunWithNoRobot();

  await pickFirstRobot();
  await advanceTime(CONNECT_DURATION_MS);
  await advanceTime(2000);

  expect(screen.getByRole('heading', { name: 'Done' })).toBeOnTheScreen();
});

it('does not start the car if the user went back while it was connecting', async () => {
  const { robotLink } = await pressRunWithNoRobot();

  await pickFirstRobot();
  await pressButton('Back');
  await advanceTime(2000);

  expect(robotLink.getLog().startedPrograms).toEqual([]);
  expect(screen).toHavePathname(BUILDER_PATH);
});

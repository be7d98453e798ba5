import { act, fireEvent, screen } from 'expo-router/testing-library';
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
  await advanceTime(CONNECT_DURATION_MS);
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

it('makes the picked robot flash and beep, and does not start it', async () => {
  const { robotLink } = await pressRunWithNoRobot();

  await pickFirstRobot();
  await advanceTime(2000);

  expect(robotLink.getLog().writes).toEqual(['STOP', 'IDENTIFY']);
});

it('runs the program when Run is tapped after connecting', async () => {
  await pressRunWithNoRobot();
  await pickFirstRobot();

  await pressButton('Run');
  await advanceTime(2000);

  expect(screen.getByRole('heading', { name: 'Done' })).toBeOnTheScreen();
});

it('finishes the run when Run is tapped twice after connecting', async () => {
  await pressRunWithNoRobot();
  await pickFirstRobot();
  const runButton = screen.getByRole('button', { name: 'Run' });

  act(() => {
    fireEvent.press(runButton);
    fireEvent.press(runButton);
  });
  await advanceTime(2000);

  expect(screen.getByRole('heading', { name: 'Done' })).toBeOnTheScreen();
});

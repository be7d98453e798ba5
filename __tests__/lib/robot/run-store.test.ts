import { buildProgram } from '@/test/block-builders';
import { REMEMBERED_CAR } from '@/test/robot/fake-cars';
import { advanceTime, launchRobotStores } from '@/test/robot/robot-fixtures';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const SHORT_PROGRAM = buildProgram(['start', 'beep', 'end']);
const ENDLESS_PROGRAM = buildProgram(['start', 'repeat_forever', 'beep', 'end', 'end']);

const launchConnected = () => launchRobotStores({}, { robot: REMEMBERED_CAR });

async function startEndlessRun() {
  const fixture = await launchConnected();
  fixture.run.getState().startRun(ENDLESS_PROGRAM);
  await advanceTime(800);
  return fixture;
}

it('starts one run when Run is tapped twice', async () => {
  const { run, log } = await launchConnected();

  const results = [1, 2].map(() => run.getState().startRun(SHORT_PROGRAM));
  await advanceTime(5000);

  expect(results).toEqual(['started', 'already-running']);
  expect(log.startedPrograms).toHaveLength(1);
});

it('does not start without a robot', async () => {
  const { run } = await launchRobotStores();

  expect(run.getState().startRun(SHORT_PROGRAM)).toBe('no-robot');
});

it('does not start an invalid program', async () => {
  const { run } = await launchConnected();

  expect(run.getState().startRun(buildProgram(['start', 'beep']))).toBe('invalid-program');
});

it('does not start in the background', async () => {
  const { run, system } = await launchConnected();

  system.controls.setState({ activity: 'background' });

  expect(run.getState().startRun(SHORT_PROGRAM)).toBe('in-background');
});

it('sends edited code as written', async () => {
  const { run, log } = await launchConnected();
  const editedCode = 'print("héllo")\r\n\t\n';

  run.getState().startRun(buildProgram(['beep'], { source: 'code', editedCode }));
  await advanceTime(500);

  expect(log.startedPrograms).toEqual([editedCode]);
});

it('keeps the screen awake only during a run', async () => {
  const { run, system } = await startEndlessRun();
  expect(system.controls.getState().isKeptAwake).toBe(true);

  run.getState().stopRun();
  await advanceTime(100);

  expect(system.controls.getState().isKeptAwake).toBe(false);
});

it('writes STOP with no timer when the app enters the background', async () => {
  const { system, log } = await startEndlessRun();

  system.controls.setState({ activity: 'background' });

  expect(log.writes.at(-1)).toBe('STOP');
});

it('keeps running under a system sheet', async () => {
  const { system, link } = await startEndlessRun();

  system.controls.setState({ activity: 'inactive' });
  await advanceTime(1000);

  expect(link.isCarRunning()).toBe(true);
});

it('writes STOP before the disconnect when the robot is forgotten during a run', async () => {
  const { robot, log } = await startEndlessRun();

  void robot.getState().forgetRobot();
  await advanceTime(100);

  expect(log.writes.slice(-2)).toEqual(['STOP', '(disconnect)']);
});

it('shows no error when a silent robot is forgotten during a run', async () => {
  const { robot, run, link, settings } = await startEndlessRun();
  link.controls.setState({ isSilent: true });

  void robot.getState().forgetRobot();
  await advanceTime(5000);

  expect(run.getState().run.phase).toBe('idle');
  expect(settings.getState().robot).toBeNull();
});

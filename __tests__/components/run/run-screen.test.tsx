import { act, screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';
import { buildProgram } from '@/test/block-builders';
import { advanceTime, pressButton, renderApp } from '@/test/render-app';
import { CONNECT_DURATION_MS, REMEMBERED_CAR } from '@/test/robot/fake-cars';
import { openConnectedBuilder, startScriptedRun } from '@/test/robot/run-route';

const LOOP_PROGRAM = buildProgram(['start', 'repeat', 'forward', 'end', 'beep', 'end']);
const CODE_PROGRAM = buildProgram(['start', 'end'], {
  source: 'code',
  editedCode: 'import car\nprint(1)\ncar.play_beep()  # step 1\n',
});

const getHeading = (name) => screen.getByRole('heading', { name });

describe('blocks', () => {
  it('shows the upload progress', async () => {
    await openConnectedBuilder(LOOP_PROGRAM, { mtu: 23 });

    await pressButton('Run');
    await advanceTime(240);

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 50 });
  });

  it('shows the iteration that the robot reports', async () => {
    const { sendReports } = await startScriptedRun(LOOP_PROGRAM);

    await sendReports('STEP 2', 'LOOP 2 3', 'STEP 3');

    expect(screen.getByText('3 of 4')).toBeOnTheScreen();
  });

  it('marks the block of the failing line', async () => {
    const { sendReports } = await startScriptedRun(LOOP_PROGRAM);

    await sendReports('ERR 6 OSError: no buzzer');

    expect(getHeading('Error on line 6')).toBeOnTheScreen();
    expect(screen.getByText('OSError: no buzzer')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Block 5: Beep.*has a problem/)).toBeOnTheScreen();
  });

  it('says that the program did not arrive when the upload fails twice', async () => {
    const { robotLink } = await openConnectedBuilder(LOOP_PROGRAM);
    robotLink.controls.setState({ refusedWriteCount: 2 });

    await pressButton('Run');

    expect(screen.getByText(/did not reach your robot/)).toBeOnTheScreen();
  });
});

describe('edited code', () => {
  it('highlights the line of the running step', async () => {
    const { sendReports } = await startScriptedRun(CODE_PROGRAM);

    await sendReports('STEP 1');

    expect(getHeading('Running line 3')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Line 3, running/)).toBeOnTheScreen();
  });

  it('highlights the copy of a repeated marker that the robot names', async () => {
    const editedCode = 'import car\n' + 'car.play_beep()  # step 1\n'.repeat(2);
    const { sendReports } = await startScriptedRun({ ...CODE_PROGRAM, editedCode });

    await sendReports('LINE 2', 'STEP 1', 'LINE 3', 'STEP 1');

    expect(screen.getByLabelText(/^Line 3, running/)).toBeOnTheScreen();
  });

  it('marks the failing line and names no block', async () => {
    const { sendReports } = await startScriptedRun(CODE_PROGRAM);

    await sendReports('ERR 3 TypeError');

    expect(screen.getByLabelText(/^Line 3, has a problem/)).toBeOnTheScreen();
    expect(screen.queryByText(/^Block/)).toBeNull();
  });

  it('keeps the printed output after the run', async () => {
    const { sendReports } = await startScriptedRun(CODE_PROGRAM);

    await sendReports('PRINT <b>héllo</b>', 'PRINT 2', 'DONE');

    expect(screen.getByTestId('run-output')).toHaveTextContent('<b>héllo</b> 2');
  });
});

describe('ending', () => {
  it('shows Stopped only after the echo', async () => {
    await startScriptedRun(LOOP_PROGRAM);

    await pressButton('Stop');
    expect(getHeading('Stopping…')).toBeOnTheScreen();

    await advanceTime(100);
    expect(getHeading('Stopped')).toBeOnTheScreen();
  });

  it('stops the car when the screen closes', async () => {
    const { robotLink } = await startScriptedRun(LOOP_PROGRAM);

    await pressButton('Back');
    await advanceTime(100);

    expect(robotLink.isCarRunning()).toBe(false);
  });

  it('announces the outcome', async () => {
    const { sendReports } = await startScriptedRun(LOOP_PROGRAM);

    await sendReports('DONE');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Done. Your robot did it!',
    );
  });

  it('plays the Done sound once', async () => {
    const { sendReports, feedback } = await startScriptedRun(LOOP_PROGRAM);

    await sendReports('DONE');
    await sendReports('DONE');

    expect(feedback.playSound.mock.calls).toEqual([['done']]);
  });

  it('runs again', async () => {
    const { sendReports, log } = await startScriptedRun(LOOP_PROGRAM);
    await sendReports('DONE');

    await pressButton('Run again');
    await advanceTime(200);

    expect(log.startedPrograms).toHaveLength(2);
  });

  it('reconnects and runs after a lost link', async () => {
    const { robotLink } = await startScriptedRun(LOOP_PROGRAM);
    act(robotLink.dropLink);

    await pressButton('Connect a robot');
    await advanceTime(200);
    await pressButton(/^Trundle 7F3A/);
    await advanceTime(CONNECT_DURATION_MS);
    await pressButton('Run');
    await advanceTime(200);

    expect(getHeading('Running')).toBeOnTheScreen();
    expect(robotLink.isCarRunning()).toBe(true);
  });
});

describe('deep link', () => {
  async function openDeepLink(program) {
    const url = `/program/${program.id}/run`;
    const app = await renderApp({ url, programs: [program], robot: REMEMBERED_CAR });
    await advanceTime(2000);
    return app.robotLink.getLog();
  }

  it('starts the car only when Run is tapped', async () => {
    const log = await openDeepLink(LOOP_PROGRAM);
    expect(log.startedPrograms).toEqual([]);

    await pressButton('Run');
    await advanceTime(200);

    expect(log.startedPrograms).toHaveLength(1);
  });

  it('offers no Run for an invalid program', async () => {
    await openDeepLink(buildProgram(['start', 'forward']));

    expect(screen.getByText(/not ready to run/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Run' })).toBeNull();
  });
});

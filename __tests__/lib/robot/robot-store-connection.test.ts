import { CONNECT_DURATION_MS, FIRST_CAR, REMEMBERED_CAR, SECOND_CAR } from '@/test/robot/fake-cars';
import { advanceTime, launchRobotStores } from '@/test/robot/robot-fixtures';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

async function connectRobot(robot, car, durationMs = CONNECT_DURATION_MS) {
  const result = robot.getState().connectRobot(car);
  await advanceTime(durationMs);
  return result;
}

function returnToForeground(system) {
  system.controls.setState({ activity: 'background' });
  system.controls.setState({ activity: 'active' });
  return advanceTime(CONNECT_DURATION_MS);
}

describe('connecting', () => {
  it('makes the robot flash and beep', async () => {
    const { robot, log } = await launchRobotStores();

    await connectRobot(robot, FIRST_CAR);

    expect(log.writes).toEqual(['STOP', 'IDENTIFY']);
  });

  it('remembers the robot', async () => {
    const { robot, settings } = await launchRobotStores();

    await connectRobot(robot, FIRST_CAR);

    expect(settings.getState().robot).toEqual({
      ...FIRST_CAR,
      lastConnectedAt: expect.any(String),
    });
  });

  it('times out for a car that is off, and succeeds on a retry', async () => {
    const { robot, link } = await launchRobotStores({ isPoweredOn: false });
    await connectRobot(robot, FIRST_CAR, 10_000);
    expect(robot.getState().connection).toEqual({ phase: 'failed', robot: FIRST_CAR });

    link.controls.setState({ isPoweredOn: true });

    expect(await connectRobot(robot, FIRST_CAR)).toBe(true);
  });

  it('keeps only the later of two overlapping attempts', async () => {
    const { robot } = await launchRobotStores({ carCount: 2 });

    const firstResult = robot.getState().connectRobot(FIRST_CAR);
    await advanceTime(160);
    await connectRobot(robot, SECOND_CAR, 1000);

    expect(await firstResult).toBe(false);
    expect(robot.getState().connection).toMatchObject({ phase: 'connected', robot: SECOND_CAR });
  });

  it('does not remember a robot that was forgotten during the attempt', async () => {
    const { robot, settings } = await launchRobotStores();

    void robot.getState().connectRobot(FIRST_CAR);
    void robot.getState().forgetRobot();
    await advanceTime(1000);

    expect(settings.getState().robot).toBeNull();
    expect(robot.getState().connection.phase).toBe('disconnected');
  });
});

describe('reconnecting', () => {
  it('leaves Bluetooth untouched at a first launch', async () => {
    const { log, system } = await launchRobotStores();

    await returnToForeground(system);

    expect(log.promptingCallCount).toBe(0);
  });

  it('connects to the remembered robot at launch, with no scan', async () => {
    const { robot, log } = await launchRobotStores({}, { robot: REMEMBERED_CAR });

    expect(robot.getState().connection).toMatchObject({ phase: 'connected', robot: FIRST_CAR });
    expect(log.scanStartTimes).toEqual([]);
  });

  it('does not prompt at launch if the permission was revoked', async () => {
    const { log } = await launchRobotStores({ permission: 'denied' }, { robot: REMEMBERED_CAR });

    expect(log.promptingCallCount).toBe(0);
  });

  it('shows no failure when the remembered robot is absent', async () => {
    const { robot } = await launchRobotStores({ isPoweredOn: false }, { robot: REMEMBERED_CAR });

    await advanceTime(10_000);

    expect(robot.getState().connection.phase).toBe('disconnected');
  });

  it('connects when Bluetooth is switched on', async () => {
    const fixture = await launchRobotStores({ adapterState: 'off' }, { robot: REMEMBERED_CAR });

    fixture.link.controls.setState({ adapterState: 'on' });
    await advanceTime(CONNECT_DURATION_MS);

    expect(fixture.robot.getState().connection.phase).toBe('connected');
  });

  it('restores a lost link when the app returns to the foreground', async () => {
    const { robot, link, system } = await launchRobotStores({}, { robot: REMEMBERED_CAR });
    link.dropLink();
    expect(robot.getState().connection.phase).toBe('disconnected');

    await returnToForeground(system);

    expect(robot.getState().connection.phase).toBe('connected');
  });

  it('does not take back a robot that the user released', async () => {
    const { robot, system } = await launchRobotStores({}, { robot: REMEMBERED_CAR });
    await robot.getState().startScan();
    robot.getState().stopScan();

    await returnToForeground(system);

    expect(robot.getState().connection.phase).toBe('disconnected');
  });
});

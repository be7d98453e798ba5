import { advanceTime, createConnectedClient } from '@/test/robot/robot-fixtures';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

async function startRun(scriptedReports = ['REMOTE rc']) {
  const fixture = await createConnectedClient({ scriptedReports });
  fixture.runProgram('pass');
  await advanceTime(100);
  const getDrives = () => fixture.log.writes.filter((write) => write.startsWith('DRIVE'));
  return { ...fixture, getDrives };
}

it('writes no DRIVE before REMOTE', async () => {
  const { client, getDrives } = await startRun(['STEP 1']);

  client.setDriveSpeeds(50, 50);
  await advanceTime(300);

  expect(getDrives()).toEqual([]);
});

it('writes the first movement at once, then the latest value every 100 ms', async () => {
  const { client, getDrives } = await startRun();

  [10, 20, 30].forEach((speed) => client.setDriveSpeeds(speed, -speed));
  await advanceTime(250);

  expect(getDrives()).toEqual(['DRIVE 10 -10', 'DRIVE 30 -30', 'DRIVE 30 -30']);
});

it('writes one DRIVE 0 0 on release', async () => {
  const { client, getDrives } = await startRun();

  client.setDriveSpeeds(80, 80);
  client.setDriveSpeeds(0, 0);
  await advanceTime(1000);

  expect(getDrives()).toEqual(['DRIVE 80 80', 'DRIVE 0 0']);
});

it('rounds and clamps the speeds', async () => {
  const { client, getDrives } = await startRun();

  client.setDriveSpeeds(-140, 33.6);

  expect(getDrives()).toEqual(['DRIVE -100 34']);
});

it('neither retries a refused DRIVE nor ends the run for it', async () => {
  const { client, link, getDrives } = await startRun();
  link.controls.setState({ refusedWriteCount: 2 });

  client.setDriveSpeeds(40, 40);
  await advanceTime(150);

  expect(getDrives()).toHaveLength(2);
  expect(link.isCarRunning()).toBe(true);
});

it('builds no backlog of old speeds on a slow link', async () => {
  const { client, link, getDrives } = await startRun();
  link.controls.setState({ latencyMs: 400 });

  client.setDriveSpeeds(100, 100);
  await advanceTime(700);
  client.setDriveSpeeds(0, 0);
  await advanceTime(2000);

  expect(getDrives()).toEqual(['DRIVE 100 100', 'DRIVE 0 0']);
});

it('writes no DRIVE after Stop while the control is still held', async () => {
  const { client, log } = await startRun();
  client.setDriveSpeeds(60, 60);

  client.stopProgram();
  client.setDriveSpeeds(70, 70);
  await advanceTime(1000);

  expect(log.writes.slice(-2)).toEqual(['DRIVE 60 60', 'STOP']);
});

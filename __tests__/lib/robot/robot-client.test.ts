import { createFakeRobotLink } from '@/dev/robot/fake-robot-link';
import { connectRobotClient } from '@/lib/robot/robot-client';
import { FIRST_CAR } from '@/test/robot/fake-cars';
import { advanceTime, createConnectedClient } from '@/test/robot/robot-fixtures';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const TWO_STEPS = 'a()  # step 1\nb()  # step 2\n';
const ENDLESS_LOOP = 'while True:  # step 1\n    pass\n';
const THREE_CHUNKS = '#'.repeat(600);
const LINK_LOST = { type: 'closed', reason: 'link-lost' };

describe('handshake', () => {
  it('loses no report of the first run when the subscription starts 300 ms late', async () => {
    const { runProgram, events } = await createConnectedClient({ subscriptionDelayMs: 300 });

    runProgram(TWO_STEPS);
    await advanceTime(100);

    expect(events.slice(1)).toEqual([{ type: 'started' }, { type: 'step', step: 1 }]);
  });

  it('disconnects after three STOP writes with no echo', async () => {
    const link = createFakeRobotLink();
    link.controls.setState({ subscriptionDelayMs: 60_000 });
    const options = { signal: new AbortController().signal, onConnectionLost: jest.fn() };

    const result = connectRobotClient(link, FIRST_CAR.deviceId, options).catch((error) => error);
    await advanceTime(2000);

    expect((await result).message).toMatch(/handshake/);
    expect(link.getLog().writes).toEqual(['STOP', 'STOP', 'STOP', '(disconnect)']);
  });
});

describe('upload', () => {
  it('reports progress after each acknowledged chunk', async () => {
    const { runProgram, events } = await createConnectedClient({ mtu: 23 });

    runProgram('#'.repeat(40));
    await advanceTime(120);

    expect(events.map(({ fraction }) => fraction)).toEqual([0.25, 0.5, 0.75, 1]);
  });

  it('retries a refused write once and runs', async () => {
    const { link, log, runProgram } = await createConnectedClient();
    link.controls.setState({ refusedWriteCount: 1 });

    runProgram(TWO_STEPS);
    await advanceTime(100);

    expect(log.writes).toEqual(['PROGRAM 0', 'PROGRAM 0', `RUN 1 ${TWO_STEPS.length}`]);
  });

  it('fails with no RUN when a chunk is never acknowledged', async () => {
    const { link, log, runProgram, events } = await createConnectedClient();
    link.controls.setState({ unacknowledgedWriteCount: 2 });

    runProgram(THREE_CHUNKS);
    await advanceTime(5000);

    expect(log.writes).toEqual(['PROGRAM 0', 'PROGRAM 0', '(disconnect)']);
    expect(events).toEqual([{ type: 'closed', reason: 'upload-failed' }]);
  });

  it('ignores reports of an earlier run until its own id is echoed', async () => {
    const { link, runProgram, events } = await createConnectedClient();

    runProgram(ENDLESS_LOOP);
    ['RUN 200', 'STEP 9', 'DONE', 'STOP'].forEach(link.sendReport);
    await advanceTime(100);

    expect(events.map(({ type }) => type)).toEqual(['upload-progress', 'started', 'step']);
  });
});

describe('run', () => {
  it('outlives the keep-alive timeout of the robot', async () => {
    const { link, runProgram } = await createConnectedClient({ stepIntervalMs: 30_000 });

    runProgram(TWO_STEPS);
    await advanceTime(20_000);

    expect(link.isCarRunning()).toBe(true);
  });

  it('writes nothing once the run has ended', async () => {
    const { log, runProgram } = await createConnectedClient({ stepIntervalMs: 50 });

    runProgram(TWO_STEPS);
    await advanceTime(10_000);

    expect(log.writes).toEqual(['PROGRAM 0', `RUN 1 ${TWO_STEPS.length}`]);
  });

  it('wraps the run id from 255 to 1', async () => {
    const { log, runProgram } = await createConnectedClient();

    for (let runNumber = 1; runNumber <= 256; runNumber++) {
      runProgram('pass');
      await advanceTime(100);
    }

    expect(log.writes.slice(-3)).toEqual(['RUN 255 4', 'PROGRAM 0', 'RUN 1 4']);
  });

  it('disconnects when writes are acknowledged but no report arrives for 3 s', async () => {
    const link = createFakeRobotLink();
    const { connectDevice } = link;
    let isMuted = false;
    link.connectDevice = (deviceId, options) =>
      connectDevice(deviceId, {
        ...options,
        onNotification: (bytes) => isMuted || options.onNotification(bytes),
      });
    const { runProgram, events } = await createConnectedClient({}, link);

    isMuted = true;
    runProgram(ENDLESS_LOOP);
    await advanceTime(3100);

    expect(events.at(-1)).toEqual(LINK_LOST);
  });

  it('reports one loss when the link drops', async () => {
    const { link, runProgram, events, onConnectionLost } = await createConnectedClient();
    runProgram(ENDLESS_LOOP);
    await advanceTime(540);

    link.dropLink();
    await advanceTime(10_000);

    expect(events.filter(({ type }) => type === 'closed')).toEqual([LINK_LOST]);
    expect(onConnectionLost).toHaveBeenCalledTimes(1);
  });

  it('refuses a second run while one is active', async () => {
    const { runProgram } = await createConnectedClient();

    runProgram(ENDLESS_LOOP);

    expect(() => runProgram(ENDLESS_LOOP)).toThrow('run 1 is uploading');
  });
});

describe('stop', () => {
  it('follows the write in flight and drops the rest of the upload', async () => {
    const { client, log, runProgram } = await createConnectedClient();

    runProgram(THREE_CHUNKS);
    client.stopProgram();
    await advanceTime(5000);

    expect(log.writes).toEqual(['PROGRAM 0', 'STOP']);
  });

  it('is the next write while the program prints in a tight loop', async () => {
    const scriptedReports = Array(5000).fill('PRINT hello');
    const fixture = await createConnectedClient({ scriptedReports, stepIntervalMs: 1 });
    fixture.runProgram(ENDLESS_LOOP);
    await advanceTime(300);

    fixture.client.stopProgram();

    expect(fixture.log.writes.at(-1)).toBe('STOP');
  });

  it('takes no STOP report from before its write as the echo', async () => {
    const { client, link, runProgram, events } = await createConnectedClient();

    runProgram(THREE_CHUNKS);
    client.stopProgram();
    link.sendReport('STOP');
    await advanceTime(20);

    expect(events).toEqual([{ type: 'stop-requested' }]);
  });

  it('ends in a lost link within 2 s, never a stop, when the robot is silent', async () => {
    const { client, link, runProgram, events } = await createConnectedClient();
    runProgram(ENDLESS_LOOP);
    await advanceTime(1000);

    link.controls.setState({ isSilent: true });
    client.stopProgram();
    await advanceTime(2000);

    expect(events.slice(-2)).toEqual([{ type: 'stop-requested' }, LINK_LOST]);
  });

  it("ends the run when the car's own button is pressed", async () => {
    const { link, runProgram, events } = await createConnectedClient();
    runProgram(ENDLESS_LOOP);
    await advanceTime(1000);

    link.sendReport('STOP');
    await advanceTime(100);

    expect(events.at(-1)).toEqual({ type: 'stop' });
  });
});

import { FAKE_CARS } from '@/dev/robot/fake-robot-controls';
import { createFakeRobotLink } from '@/dev/robot/fake-robot-link';
import { encodeCommand, encodeText, splitProgram } from '@/lib/robot/encode-command';
import { createLineBuffer } from '@/lib/robot/line-buffer';
import { startFirmwareCar } from '@/test/firmware/firmware-car';
import { createFirmwareLink } from '@/test/firmware/firmware-link';
import { generateProgram } from '@/test/firmware/run-cards';

const SHORT_PROGRAM = generateProgram([]);
const SHORT_RUN = ['STEP 1', 'STEP 2', 'DONE'];
const ENDLESS_PROGRAM = generateProgram(['repeat_forever', 'end']);
const UPLOAD_INCOMPLETE = 'ERR 0 Upload incomplete';

function createFakeLink() {
  const link = createFakeRobotLink();
  link.controls.setState({ stepIntervalMs: 50 });
  return link;
}

/** A raw connection, so that tests can also write what the app's client never would. */
async function openConnection(link) {
  const lineBuffer = createLineBuffer();
  const reports: string[] = [];
  const pendingConnection = link.connectDevice(FAKE_CARS[0].deviceId, {
    signal: new AbortController().signal,
    onNotification: (bytes) => reports.push(...lineBuffer.appendBytes(bytes)),
    onLinkLoss: () => {},
  });
  await jest.advanceTimersByTimeAsync(200);
  const connection = await pendingConnection;

  /** Returns the reports that arrive within `durationMs`. */
  async function readReports(durationMs) {
    await jest.advanceTimersByTimeAsync(durationMs);
    return reports.splice(0);
  }

  function writeText(text, durationMs = 500) {
    void connection.writeBytes(encodeText(text));
    return readReports(durationMs);
  }

  function writeChunk(offset, text) {
    void connection.writeBytes(encodeCommand({ type: 'program', offset, bytes: encodeText(text) }));
    return readReports(40);
  }

  async function uploadProgram(code) {
    for (const chunk of splitProgram(encodeText(code), connection.mtu)) {
      void connection.writeBytes(encodeCommand(chunk));
    }
    await readReports(40);
  }

  async function runProgram(runId, code) {
    await uploadProgram(code);
    return writeText(`RUN ${runId} ${code.length}`);
  }

  return { readReports, writeText, writeChunk, uploadProgram, runProgram };
}

describe.each([
  { name: 'the fake car', createLink: createFakeLink },
  { name: 'the firmware', createLink: () => createFirmwareLink(startFirmwareCar()) },
])('$name', ({ createLink }) => {
  let link;
  let robot: Awaited<ReturnType<typeof openConnection>>;

  beforeEach(async () => {
    jest.useFakeTimers();
    link = createLink();
    robot = await openConnection(link);
  });

  describe('upload', () => {
    const head = SHORT_PROGRAM.slice(0, 30);
    const tail = SHORT_PROGRAM.slice(30);
    const runCommand = `RUN 1 ${SHORT_PROGRAM.length}`;

    it('accepts repeated chunks', async () => {
      await robot.writeChunk(0, head);
      await robot.writeChunk(0, head);
      await robot.writeChunk(30, tail);
      await robot.writeChunk(30, tail);

      expect(await robot.writeText(runCommand)).toEqual(['RUN 1', ...SHORT_RUN]);
    });

    it('refuses to run when the last chunk is missing', async () => {
      await robot.writeChunk(0, head);

      expect(await robot.writeText(runCommand)).toEqual(['RUN 1', UPLOAD_INCOMPLETE]);
    });

    it('drops a chunk that would leave a gap', async () => {
      await robot.writeChunk(30, tail);

      expect(await robot.writeText(runCommand)).toEqual(['RUN 1', UPLOAD_INCOMPLETE]);
    });

    it('starts a new upload at offset 0', async () => {
      await robot.uploadProgram(ENDLESS_PROGRAM);

      expect(await robot.runProgram(1, SHORT_PROGRAM)).toEqual(['RUN 1', ...SHORT_RUN]);
    });

    it.each([
      { size: 20_480, expected: ['RUN 1', ...SHORT_RUN] },
      { size: 20_481, expected: ['RUN 1', UPLOAD_INCOMPLETE] },
    ])('answers a program of $size bytes with $expected', async ({ size, expected }) => {
      expect(await robot.runProgram(1, SHORT_PROGRAM.padEnd(size, '#'))).toEqual(expected);
    });

    it('ends the current run without a report', async () => {
      await robot.runProgram(1, ENDLESS_PROGRAM);
      await robot.writeChunk(0, head);

      expect(await robot.readReports(4000)).toEqual([]);
    });
  });

  describe('run ids', () => {
    it('repeats the echo and the status for the same id, and does not restart', async () => {
      await robot.runProgram(7, SHORT_PROGRAM);

      expect(await robot.writeText(`RUN 7 ${SHORT_PROGRAM.length}`)).toEqual(['RUN 7', 'DONE']);
    });

    it('repeats an error as the status', async () => {
      await robot.writeText('RUN 7 5');

      expect(await robot.writeText('RUN 7 5')).toEqual(['RUN 7', UPLOAD_INCOMPLETE]);
    });

    it('runs the stored program again for a new id', async () => {
      await robot.runProgram(7, SHORT_PROGRAM);

      const reports = await robot.writeText(`RUN 8 ${SHORT_PROGRAM.length}`);

      expect(reports).toEqual(['RUN 8', ...SHORT_RUN]);
    });

    it('accepts the same id after a new upload', async () => {
      await robot.runProgram(7, SHORT_PROGRAM);

      expect(await robot.runProgram(7, SHORT_PROGRAM)).toEqual(['RUN 7', ...SHORT_RUN]);
    });

    it.each(['RUN 0 5', 'RUN 256 5', 'RUN 1', 'RUN 1 x', 'RUN 1 -5', 'STOP 1', 'stop', 'PROGRAM '])(
      'ignores "%s"',
      async (command) => expect(await robot.writeText(command)).toEqual([]),
    );
  });

  describe('keep-alive', () => {
    const keepAlive = `RUN 1 ${ENDLESS_PROGRAM.length}`;

    it('stops 3 s after the last RUN', async () => {
      await robot.runProgram(1, ENDLESS_PROGRAM);

      expect(await robot.writeText(keepAlive, 2900)).not.toContain('STOP');
      expect((await robot.readReports(200)).at(-1)).toBe('STOP');
    });

    it('does not restart for a RUN that arrives after the timeout', async () => {
      await robot.runProgram(1, ENDLESS_PROGRAM);
      await robot.readReports(3000);

      expect(await robot.writeText(keepAlive)).toEqual(['RUN 1', 'STOP']);
    });

    it('is not needed after DONE', async () => {
      await robot.runProgram(1, SHORT_PROGRAM);

      expect(await robot.readReports(4000)).toEqual([]);
    });

    it('repeats REMOTE as the status', async () => {
      const code = generateProgram(['rc_mode']);
      await robot.runProgram(1, code);

      expect(await robot.writeText(`RUN 1 ${code.length}`)).toEqual(['RUN 1', 'REMOTE rc']);
    });
  });

  describe('STOP', () => {
    it('is echoed every time when idle', async () => {
      expect(await robot.writeText('STOP')).toEqual(['STOP']);
      expect(await robot.writeText('STOP')).toEqual(['STOP']);
    });

    it('is the last report of a run', async () => {
      await robot.runProgram(1, ENDLESS_PROGRAM);

      const reports = await robot.writeText('STOP', 4000);

      expect(reports.slice(reports.indexOf('STOP'))).toEqual(['STOP']);
    });

    it('keeps the run id', async () => {
      await robot.runProgram(1, ENDLESS_PROGRAM);
      await robot.writeText('STOP');

      expect(await robot.writeText(`RUN 1 ${ENDLESS_PROGRAM.length}`)).toEqual(['RUN 1', 'STOP']);
    });

    it('discards the upload', async () => {
      await robot.uploadProgram(SHORT_PROGRAM);
      await robot.writeText('STOP');

      const reports = await robot.writeText(`RUN 1 ${SHORT_PROGRAM.length}`);

      expect(reports).toEqual(['RUN 1', UPLOAD_INCOMPLETE]);
    });
  });

  it('keeps no run, run id or upload after link loss', async () => {
    await robot.runProgram(1, ENDLESS_PROGRAM);
    link.dropLink();
    await robot.readReports(100);
    const reconnectedRobot = await openConnection(link);

    const reports = await reconnectedRobot.writeText(`RUN 1 ${ENDLESS_PROGRAM.length}`);

    expect(reports).toEqual(['RUN 1', UPLOAD_INCOMPLETE]);
  });

  it('sends LOOP after the STEP of each iteration', async () => {
    const code = generateProgram([['repeat', { repeatCount: 2 }], 'lights', 'end']);

    expect((await robot.runProgram(1, code)).join(', ')).toBe(
      'RUN 1, STEP 1, STEP 2, LOOP 2 1, STEP 3, STEP 2, LOOP 2 2, STEP 3, STEP 5, DONE',
    );
  });
});

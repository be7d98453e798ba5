import fc from 'fast-check';
import { encodeText, splitProgram } from '@/lib/robot/encode-command';
import { getPayloadSize } from '@/lib/robot/protocol';
import { advanceTime, createConnectedClient } from '@/test/robot/robot-fixtures';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const mtuArbitrary = fc.oneof(fc.constantFrom(23, 185, 517), fc.integer({ min: 23, max: 517 }));
const codeArbitrary = fc
  .array(fc.constantFrom('a', ' ', '\n', '\0', 'é', '✓', '🚗', 'STOP'), {
    minLength: 1,
    maxLength: 300,
    size: 'max',
  })
  .map((parts) => parts.join(''));

it.each([23, 185, 517])(
  'delivers non-ASCII code of every length up to three chunks at MTU %i',
  async (mtu) => {
    const { log, runProgram } = await createConnectedClient({ mtu, latencyMs: 1 });
    const programs = Array.from({ length: 3 * getPayloadSize(mtu) }, (_, index) => {
      const byteCount = index + 1;
      return '✓'.repeat(Math.floor(byteCount / 3)) + ['', 'a', 'é'][byteCount % 3];
    });

    for (const code of programs) {
      runProgram(code);
      await advanceTime(20);
    }

    expect(log.startedPrograms).toEqual(programs);
  },
);

it('runs the exact program once at any MTU, whichever write is repeated', async () => {
  await fc.assert(
    fc.asyncProperty(codeArbitrary, mtuArbitrary, fc.nat(), async (code, mtu, writeSeed) => {
      const { link, log, runProgram, events } = await createConnectedClient({ mtu });
      const writeCount = splitProgram(encodeText(code), mtu).length + 1;
      const repeatedWriteIndex = writeSeed % writeCount;

      // A write whose acknowledgement is lost is delivered, then repeated after the timeout.
      if (repeatedWriteIndex === 0) link.controls.setState({ unacknowledgedWriteCount: 1 });
      runProgram(code);
      while (log.writes.length < repeatedWriteIndex) await advanceTime(10);
      if (repeatedWriteIndex > 0) link.controls.setState({ unacknowledgedWriteCount: 1 });
      await advanceTime(10_000);

      expect(log.writes).toHaveLength(writeCount + 1);
      expect(log.startedPrograms).toEqual([code]);
      expect(events.at(-1)).toEqual({ type: 'done' });
    }),
    { numRuns: 50 },
  );
});

it('stops at any moment with STOP as the next write and no partial program', async () => {
  await fc.assert(
    fc.asyncProperty(codeArbitrary, mtuArbitrary, fc.nat(1500), async (code, mtu, stopTimeMs) => {
      const fixture = await createConnectedClient({ mtu, scriptedReports: ['STEP 1'] });
      const { client, link, log, runProgram, events } = fixture;
      runProgram(code);
      await advanceTime(stopTimeMs);
      const writeCountAtStop = log.writes.length;

      client.stopProgram();
      await advanceTime(5000);

      expect(log.writes.slice(writeCountAtStop)).toEqual(['STOP']);
      expect(log.startedPrograms.filter((started) => started !== code)).toEqual([]);
      expect(link.isCarRunning()).toBe(false);
      expect(events.at(-1)).toEqual({ type: 'stop' });
    }),
    { numRuns: 50 },
  );
});

it('runs the next program intact after a Stop at any moment', async () => {
  await fc.assert(
    fc.asyncProperty(codeArbitrary, codeArbitrary, fc.nat(500), async (first, second, stopMs) => {
      const { client, log, runProgram } = await createConnectedClient({ mtu: 64 });
      runProgram(first);
      await advanceTime(stopMs);
      client.stopProgram();
      await advanceTime(60);

      runProgram(second);
      await advanceTime(5000);

      expect(log.startedPrograms.at(-1)).toBe(second);
    }),
    { numRuns: 30 },
  );
});

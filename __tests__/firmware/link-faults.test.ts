import fc from 'fast-check';
import { getTimeline } from '@/test/firmware/board-event';
import { connectClient } from '@/test/firmware/connect-client';

const FINAL_EVENT_TYPES = ['done', 'error', 'stop', 'closed'];
const MAX_FAULT_TIME_MS = 2000;
const MAX_RUN_DURATION_MS = 20_000;
const KEEP_ALIVE_TIMEOUT_MS = 3000;
const POLL_INTERVAL_MS = 100;

/**
 * The second line starts the motors and only the last line turns the lights on. A cut within the
 * padding leaves a valid program, so running a partial upload would show as motors without lights.
 */
function buildProgram(durationSeconds) {
  const padding = `# ${'-'.repeat(240)}\n`;
  return `import car\ncar.start_driving()\n${padding}car.turn_lights_on();car.wait_seconds(${durationSeconds})`;
}

const faultTimeArbitrary = fc.noBias(fc.nat(MAX_FAULT_TIME_MS));
const writeFaultArbitrary = fc.oneof(
  { weight: 18, arbitrary: fc.constant(undefined) },
  { weight: 4, arbitrary: fc.constant('repeated') },
  { weight: 1, arbitrary: fc.constant('unacknowledged') },
  { weight: 1, arbitrary: fc.constant('discarded') },
  { weight: 1, arbitrary: fc.constant('refused') },
);
const scenarioArbitrary = fc.record({
  mtu: fc.constantFrom(23, 64, 185, 247),
  durationSeconds: fc.constantFrom(0.1, 1, 6),
  writeFaults: fc.array(writeFaultArbitrary, { minLength: 40, maxLength: 40 }),
  stopTimeMs: fc.option(faultTimeArbitrary, { freq: 2 }),
  linkLoss: fc.option(
    fc.record({ timeMs: faultTimeArbitrary, carDelayMs: fc.constantFrom(0, 1000, 20_000) }),
    { freq: 2 },
  ),
});

/** Runs the scenario until the app shows an outcome and the car's keep-alive timeout has passed. */
async function runScenario({ mtu, durationSeconds, writeFaults, stopTimeMs, linkLoss }) {
  jest.clearAllTimers();
  const pendingFaults = [];
  const { car, link, client, runProgram } = await connectClient({
    mtu,
    getWriteFault: () => pendingFaults.shift(),
  });
  pendingFaults.push(...writeFaults);
  if (stopTimeMs !== null) setTimeout(client.stopProgram, stopTimeMs);
  if (linkLoss !== null) setTimeout(() => link.dropLink(linkLoss.carDelayMs), linkLoss.timeMs);

  const runEvents = await runProgram(buildProgram(durationSeconds), 0);
  const findOutcome = () => runEvents.find(({ type }) => FINAL_EVENT_TYPES.includes(type))?.type;
  while (!findOutcome() && car.getTimeMs() < MAX_RUN_DURATION_MS) {
    await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);
  }
  const powersAtOutcome = car.getMotorPowers();
  // Only the car's clock matters from here on, and the synchronous call is much faster.
  jest.advanceTimersByTime(KEEP_ALIVE_TIMEOUT_MS + POLL_INTERVAL_MS);

  const countStarts = (type) =>
    getTimeline(car.events, type).filter(([, values]) => values.some(Boolean)).length;
  return {
    outcome: findOutcome(),
    powersAtOutcome,
    finalPowers: car.getMotorPowers(),
    startCount: countStarts('motors'),
    lastLineCount: countStarts('lights'),
  };
}

it('never runs a partial program, runs one twice or leaves a motor on, in 200 faulty runs', async () => {
  jest.useFakeTimers();
  const coveredCases = new Set();

  await fc.assert(
    fc.asyncProperty(scenarioArbitrary, async (scenario) => {
      const result = await runScenario(scenario);

      coveredCases.add(`${result.outcome} after ${result.startCount} starts`);
      expect(result.lastLineCount).toBe(result.startCount);
      expect(result.startCount).toBeLessThanOrEqual(1);
      expect(result.finalPowers).toEqual([0, 0]);
      // Every outcome but a closed link tells the user that the car has stopped.
      expect(result.outcome === 'closed' ? [0, 0] : result.powersAtOutcome).toEqual([0, 0]);
    }),
    { numRuns: 200 },
  );

  expect([...coveredCases].sort()).toEqual([
    'closed after 0 starts',
    'closed after 1 starts',
    'done after 1 starts',
    'error after 0 starts',
    'stop after 0 starts',
    'stop after 1 starts',
  ]);
}, 180_000);

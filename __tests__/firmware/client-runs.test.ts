import { CARDS } from '@/lib/cards/deck';
import { MAX_CODE_BYTES } from '@/lib/program/program';
import { getTimeline } from '@/test/firmware/board-event';
import { connectClient, getPrintedLines } from '@/test/firmware/connect-client';
import { generateProgram } from '@/test/firmware/run-cards';
import { runOnFirmware } from '@/test/firmware/run-on-firmware';

beforeEach(() => jest.useFakeTimers());

/** The blocks between Start and End of the shortest valid program that uses `card`. */
function getSpecsForCard(card) {
  if (card.id === 'start' || card.id === 'end') return [];
  if (card.id === 'else') return ['if_obstacle', 'else', 'beep', 'end'];
  if (card.category === 'mode') return [card.id, 'forward', 'beep'];
  return card.opensBlock ? [card.id, 'beep', 'end'] : [card.id];
}

/** The output changes, timed from the first one. */
function getOutputChanges(events) {
  const changes = events.filter(({ type }) => ['motors', 'lights', 'buzzer'].includes(type));
  return changes.map((change) => ({
    ...change,
    timeMs: Math.round(change.timeMs - changes[0].timeMs),
  }));
}

/** A keep-alive repeats the latest STEP, so consecutive equal steps count once. */
function removeRepeatedSteps(steps) {
  return steps.filter((step, index) => step !== 0 && step !== steps[index - 1]);
}

// The *-cards suites assert each card's behavior on a direct run. This carries it over the link.
it.each(CARDS)('$label gives the steps and outputs of a direct run', async (card) => {
  const code = generateProgram(getSpecsForCard(card));
  const expected = runOnFirmware(code, { stopAtMs: 3200 });
  const expectedChanges = getOutputChanges(expected.events.filter(({ timeMs }) => timeMs < 3200));
  const expectedSteps = removeRepeatedSteps(expected.steps);
  const { car, runProgram } = await connectClient();

  const runEvents = await runProgram(code, 3500);

  const steps = removeRepeatedSteps(
    runEvents.filter(({ type }) => type === 'step').map(({ step }) => step),
  );
  expect(steps.slice(0, expectedSteps.length)).toEqual(expectedSteps);
  expect(getOutputChanges(car.events).slice(0, expectedChanges.length)).toEqual(expectedChanges);
  expect(runEvents.at(-1).type === 'done').toBe(expected.reports.at(-1) === 'DONE');
});

it('reports loop iterations to the client', async () => {
  const { runProgram } = await connectClient();

  const runEvents = await runProgram(generateProgram([['repeat', { repeatCount: 2 }], 'end']), 500);

  expect(runEvents.filter(({ type }) => type === 'loop')).toEqual([
    { type: 'loop', step: 2, iteration: 1 },
    { type: 'loop', step: 2, iteration: 2 },
  ]);
});

it.each([
  { kind: 'syntax', code: 'import car\n\ncar.play_beep(  )) # step 1\n', text: /^SyntaxError/ },
  { kind: 'runtime', code: 'import car\ncar.start_driving()\n1 / 0\n', text: /^ZeroDivision/ },
])('reports the line of a $kind error with the motors off', async ({ code, text }) => {
  const { car, runProgram } = await connectClient();

  const runEvents = await runProgram(code, 500);

  expect(runEvents.at(-1)).toEqual({ type: 'error', line: 3, text: expect.stringMatching(text) });
  expect(car.getMotorPowers()).toEqual([0, 0]);
});

it.each([23, 185, 517])('carries non-ASCII text both ways at MTU %i', async (mtu) => {
  const lines = ['Grüße 🚗'.repeat(9), '左へ曲がる'.repeat(8), 'é'.repeat(60)];
  const { runProgram } = await connectClient({ mtu });

  const runEvents = await runProgram(lines.map((line) => `print("${line}")\n`).join(''), 2000);

  expect(getPrintedLines(runEvents)).toEqual(lines);
});

it('runs a program of the maximum size', async () => {
  const { runProgram } = await connectClient();
  const code = `total = 0\n${'total += 1\n'.repeat(1859)}`.padEnd(MAX_CODE_BYTES - 13, '#');

  const runEvents = await runProgram(`${code}\nprint(total)`, 4000);

  expect(getPrintedLines(runEvents)).toEqual(['1859']);
});

it('loses no report while the BLE stack is congested', async () => {
  const { car, runProgram } = await connectClient({ mtu: 23 });
  const runEvents = await runProgram('for number in range(40):\n    print(number)\n', 500);

  car.setCongested(true);
  await jest.advanceTimersByTimeAsync(2000);
  car.setCongested(false);
  await jest.advanceTimersByTimeAsync(2000);

  expect(getPrintedLines(runEvents)).toEqual(Array.from({ length: 40 }, (_, index) => `${index}`));
});

describe('remote control', () => {
  it('drives each motor at the speed that the app sets, until it is released', async () => {
    const { car, client, runProgram } = await connectClient();
    await runProgram(generateProgram(['tank_mode']), 500);

    client.setDriveSpeeds(80, -30);
    await jest.advanceTimersByTimeAsync(4000);
    client.setDriveSpeeds(0, 0);
    await jest.advanceTimersByTimeAsync(200);

    expect(getTimeline(car.events, 'motors')).toEqual([
      [expect.any(Number), [80, -30]],
      [expect.any(Number), [0, 0]],
    ]);
  });

  it('turns the motors off 500 ms after the last DRIVE, and accepts the next one', async () => {
    const { car, runProgram } = await connectClient();
    await runProgram(generateProgram(['rc_mode']), 500);

    car.writeCommand(Buffer.from('DRIVE 60 60'));
    await jest.advanceTimersByTimeAsync(1000);
    car.writeCommand(Buffer.from('DRIVE -20 20'));
    await jest.advanceTimersByTimeAsync(100);

    const [[startTimeMs], [stopTimeMs, stopPowers]] = getTimeline(car.events, 'motors');
    expect(stopPowers).toEqual([0, 0]);
    expect(stopTimeMs - startTimeMs).toBeCloseTo(500, -2);
    expect(car.getMotorPowers()).toEqual([-20, 20]);
  });

  it('ignores a DRIVE that precedes REMOTE', async () => {
    const { car, runProgram } = await connectClient();
    await runProgram(generateProgram(['rc_mode', ['wait', { durationSeconds: 0.3 }]]), 300);

    car.writeCommand(Buffer.from('DRIVE 60 60'));
    await jest.advanceTimersByTimeAsync(1000);

    expect(getTimeline(car.events, 'motors')).toEqual([]);
  });

  it.each(['DRIVE 101 0', 'DRIVE 0 -101', 'DRIVE 50', 'DRIVE 5.5 5', 'DRIVE - 5'])(
    'ignores "%s"',
    async (command) => {
      const { car, runProgram } = await connectClient();
      await runProgram(generateProgram(['rc_mode']), 500);

      car.writeCommand(Buffer.from(command));
      await jest.advanceTimersByTimeAsync(100);

      expect(getTimeline(car.events, 'motors')).toEqual([]);
    },
  );
});

describe('IDENTIFY', () => {
  it('flashes and beeps for 1 s, once, when it is repeated', async () => {
    const { car, client } = await connectClient({ getWriteFault: () => 'repeated' });

    client.identifyRobot();
    await jest.advanceTimersByTimeAsync(3000);

    const lights = getTimeline(car.events, 'lights');
    expect(lights.map(([timeMs]) => timeMs - lights[0][0])).toEqual([0, 250, 500, 750, 1000]);
    expect(getTimeline(car.events, 'buzzer')).toHaveLength(8);
  });

  it('is ignored during a run', async () => {
    const { car, client, runProgram } = await connectClient();
    const runEvents = await runProgram(generateProgram(['wait']), 300);

    client.identifyRobot();
    await jest.advanceTimersByTimeAsync(2000);

    expect(getTimeline(car.events, 'buzzer')).toEqual([]);
    expect(runEvents.at(-1)).toEqual({ type: 'done' });
  });

  it('gives way to a program', async () => {
    const { car, client, runProgram } = await connectClient();
    client.identifyRobot();

    const runEvents = await runProgram(generateProgram([]), 400);

    expect(runEvents.at(-1)).toEqual({ type: 'done' });
    expect(getTimeline(car.events, 'buzzer').at(-1)[1]).toBe(0);
  });
});

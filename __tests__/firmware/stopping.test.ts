import { getTimeline } from '@/test/firmware/board-event';
import { connectClient, getPrintedLines } from '@/test/firmware/connect-client';
import { generateProgram } from '@/test/firmware/run-cards';

const DRIVE = 'import car\ncar.start_driving()\n';
const LONG_DRIVE = generateProgram(['go', ['wait', { durationSeconds: 30 }]]);

// A comprehension is the one loop that has no hook.
const UNSTOPPABLE_PROGRAM = `${DRIVE}
def drive_far():
    try:
        car.drive_forward(200)
    except:
        pass

[drive_far() for _ in range(10 ** 9)]
`;

beforeEach(() => jest.useFakeTimers());

function describeEvents(events) {
  return events.map(({ type, value }) =>
    type === 'notification' ? Buffer.from(value).toString() : `${type} ${value}`,
  );
}

describe.each([
  { name: '`while True: pass`', code: `${DRIVE}while True: pass\n` },
  { name: 'an unmarked `for` loop', code: `${DRIVE}for _ in range(10 ** 9):\n    pass\n` },
  {
    name: 'a loop with a bare `except:`',
    code: `${DRIVE}while True:\n    try:\n        car.drive_forward(200)\n    except:\n        pass\n`,
  },
  {
    name: 'a `finally` that restarts the motors',
    code: `${DRIVE}try:\n    car.wait_seconds(30)\nfinally:\n    car.start_driving()\n`,
  },
  { name: 'a loop that prints', code: `${DRIVE}while True:\n    print("again")\n` },
  { name: '`time.sleep`', code: `${DRIVE}import time\ntime.sleep(30)\n` },
  { name: 'Wait 30 s', code: LONG_DRIVE },
])('Stop during $name', ({ code }) => {
  it('turns the motors off before the echo, and they stay off', async () => {
    const { car, client, runProgram } = await connectClient();
    const runEvents = await runProgram(code, 400);

    client.stopProgram();
    await jest.advanceTimersByTimeAsync(1500);

    expect(describeEvents(car.events.slice(-2))).toEqual(['motors 0,0', 'STOP\n']);
    expect(runEvents.at(-1)).toEqual({ type: 'stop' });
  });

  it('leaves the car ready for the next program', async () => {
    const { client, runProgram } = await connectClient();
    await runProgram(code, 400);
    client.stopProgram();
    await jest.advanceTimersByTimeAsync(100);

    expect(getPrintedLines(await runProgram('print("next")', 300))).toEqual(['next']);
  });
});

it('Stop silences the buzzer and turns the lights off before the echo', async () => {
  const { car, client, runProgram } = await connectClient();
  await runProgram(generateProgram(['lights', 'horn']), 400);

  client.stopProgram();
  await jest.advanceTimersByTimeAsync(1000);

  expect(describeEvents(car.events.slice(-3))).toEqual(['buzzer 0', 'lights 0,0,0', 'STOP\n']);
});

it('Stop ends remote control', async () => {
  const { car, client, runProgram } = await connectClient();
  await runProgram(generateProgram(['rc_mode']), 500);
  client.setDriveSpeeds(70, 70);
  await jest.advanceTimersByTimeAsync(200);

  client.stopProgram();
  await jest.advanceTimersByTimeAsync(100);
  car.writeCommand(Buffer.from('DRIVE 70 70'));
  await jest.advanceTimersByTimeAsync(100);

  expect(describeEvents(car.events.slice(-2))).toEqual(['motors 0,0', 'STOP\n']);
});

it('a program with no End card turns the motors off before DONE', async () => {
  const { car, runProgram } = await connectClient();

  await runProgram(DRIVE, 300);

  expect(describeEvents(car.events.slice(-3))).toEqual(['motors 50,50', 'motors 0,0', 'DONE\n']);
});

it("the car's button stops the run", async () => {
  const { car, runProgram } = await connectClient();
  const runEvents = await runProgram(LONG_DRIVE, 400);

  car.pressButton();
  await jest.advanceTimersByTimeAsync(100);

  expect(describeEvents(car.events.slice(-2))).toEqual(['motors 0,0', 'STOP\n']);
  expect(runEvents.at(-1)).toEqual({ type: 'stop' });
});

it('link loss turns the motors off at once', async () => {
  const { car, link, runProgram } = await connectClient();
  await runProgram(LONG_DRIVE, 400);
  const dropTimeMs = car.getTimeMs();

  link.dropLink();
  await jest.advanceTimersByTimeAsync(100);

  expect(getTimeline(car.events, 'motors').at(-1)).toEqual([dropTimeMs, [0, 0]]);
});

it('a missed keep-alive turns the motors off when the car has not noticed the link loss', async () => {
  const { car, link, runProgram } = await connectClient();
  await runProgram(LONG_DRIVE, 400);

  link.dropLink(20_000);
  await jest.advanceTimersByTimeAsync(2000);
  const powersBeforeTimeout = car.getMotorPowers();
  await jest.advanceTimersByTimeAsync(1000);

  expect(powersBeforeTimeout).toEqual([50, 50]);
  expect(car.getMotorPowers()).toEqual([0, 0]);
});

it('a program that ignores Stop cannot restart the motors, and is reset after 1 s', async () => {
  const { car, client, runProgram } = await connectClient();
  await runProgram(UNSTOPPABLE_PROGRAM, 400);

  client.stopProgram();
  await jest.advanceTimersByTimeAsync(1500);

  const [stopEvent, , resetEvent] = car.events.slice(-3);
  expect(describeEvents(car.events.slice(-3))).toEqual(['motors 0,0', 'STOP\n', 'reset requested']);
  expect(resetEvent.timeMs - stopEvent.timeMs).toBeCloseTo(1000, -2);
});

it('the watchdog resets the board 2 s after native code blocks the callbacks', async () => {
  const { car, runProgram } = await connectClient();
  await runProgram(LONG_DRIVE, 2900);
  const blockTimeMs = car.getTimeMs();

  car.blockCallbacks();
  await jest.advanceTimersByTimeAsync(2500);

  expect(getTimeline(car.events, 'reset')).toEqual([[blockTimeMs + 2000, 'watchdog']]);
});

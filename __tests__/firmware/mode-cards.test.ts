import { getTimeline } from '@/test/firmware/board-event';
import { buildWall, roundPose, runCards } from '@/test/firmware/run-cards';

describe('Grid Mode', () => {
  it.each([
    { spec: ['forward', { distance: 1 }], y: 15, heading: 0 },
    { spec: ['forward', { distance: 22 }], y: 15, heading: 0 },
    { spec: ['forward', { distance: 23 }], y: 30, heading: 0 },
    { spec: ['backward', { distance: 50 }], y: -45, heading: 0 },
    { spec: ['turn_right', { angle: 1 }], y: 0, heading: 90 },
    { spec: ['turn_right', { angle: 225 }], y: 0, heading: 270 },
    { spec: ['turn_left', { angle: 134 }], y: 0, heading: 270 },
  ])('ends $spec at y $y, heading $heading', ({ spec, y, heading }) => {
    expect(roundPose(runCards(['grid_mode', spec]).pose)).toEqual({ x: 0, y, heading });
  });
});

describe.each([
  { cardId: 'tank_mode', report: 'REMOTE tank' },
  { cardId: 'rc_mode', report: 'REMOTE rc' },
])('$cardId', ({ cardId, report }) => {
  it('runs the cards, and at End stops the motors and waits for remote control', () => {
    const { reports, events } = runCards([cardId, 'go'], { stopAtMs: 5000 });

    expect(reports).toEqual(['STEP 1', 'STEP 2', 'STEP 3', 'STEP 4', report]);
    expect(getTimeline(events, 'motors').at(-1)).toEqual([150, [0, 0]]);
  });
});

describe('Patrol', () => {
  const boxes = [buildWall(45)];

  it('turns Forward around 15 cm before an obstacle and drives the rest of the distance', () => {
    const { pose } = runCards(['patrol', ['forward', { distance: 50 }]], { boxes });

    expect(roundPose(pose)).toEqual({ x: 0, y: 10, heading: 180 });
  });

  it('turns Go around during a Wait and carries on', () => {
    const { pose } = runCards(['patrol', 'go', ['wait', { durationSeconds: 3.3 }]], { boxes });

    expect(roundPose(pose)).toEqual({ x: 0, y: 10, heading: 180 });
  });

  it('counts its turn in the heading that Set Direction uses', () => {
    const { pose } = runCards(['patrol', ['forward', { distance: 50 }], 'set_direction'], {
      boxes,
    });

    expect(roundPose(pose).heading).toBe(0);
  });

  it('does not turn Backward around', () => {
    const { pose } = runCards(['patrol', 'backward'], { boxes: [buildWall(5)] });

    expect(roundPose(pose)).toEqual({ x: 0, y: -20, heading: 0 });
  });
});

it('Dash drives at full speed', () => {
  const { events } = runCards(['dash', ['forward', { distance: 30 }]]);

  expect(getTimeline(events, 'motors')).toEqual([
    [100, [100, 100]],
    [1100, [0, 0]],
  ]);
});

describe('Careful Mode', () => {
  const boxes = [buildWall(45)];

  it('drives at 30 %', () => {
    const { events } = runCards(['careful_mode', ['forward', { distance: 9 }]], { boxes });

    expect(getTimeline(events, 'motors')).toEqual([
      [100, [30, 30]],
      [1100, [0, 0]],
    ]);
  });

  it('ends Forward 15 cm before an obstacle and continues with the next card', () => {
    const { pose } = runCards(['careful_mode', ['forward', { distance: 99 }], 'turn_right'], {
      boxes,
    });

    expect(roundPose(pose)).toEqual({ x: 0, y: 30, heading: 90 });
  });

  it('ends Go at an obstacle without shortening the Wait', () => {
    const { pose, durationMs } = runCards(
      ['careful_mode', 'go', ['wait', { durationSeconds: 10 }]],
      { boxes },
    );

    expect(roundPose(pose).y).toBe(30);
    expect(durationMs).toBe(10_150);
  });

  it('ends Go at an obstacle during an empty loop', () => {
    const { pose } = runCards(['careful_mode', 'go', 'repeat_forever', 'end'], {
      boxes,
      stopAtMs: 10_000,
    });

    expect(roundPose(pose).y).toBe(30);
  });
});

describe('Quiet Mode', () => {
  it.each([
    { cardId: 'horn', durationMs: 600 },
    { cardId: 'beep', durationMs: 200 },
  ])('flashes the lights for $durationMs ms instead of the $cardId', ({ cardId, durationMs }) => {
    const { events } = runCards(['quiet_mode', cardId]);

    expect(getTimeline(events, 'buzzer')).toEqual([]);
    expect(getTimeline(events, 'lights')).toEqual([
      [100, [255, 255, 255]],
      [100 + durationMs, [0, 0, 0]],
    ]);
  });
});

import { getTimeline } from '@/test/firmware/board-event';
import { roundPose, runCards } from '@/test/firmware/run-cards';

it.each([
  { spec: ['forward', { distance: 30 }], powers: [50, 50], durationMs: 2000 },
  { spec: ['backward', { distance: 30 }], powers: [-50, -50], durationMs: 2000 },
  { spec: ['turn_left', { angle: 60 }], powers: [-50, 50], durationMs: 500 },
  { spec: ['turn_right', { angle: 60 }], powers: [50, -50], durationMs: 500 },
  { spec: ['spin', { turnCount: 2 }], powers: [50, -50], durationMs: 6000 },
])('$spec powers the motors $powers for $durationMs ms', ({ spec, powers, durationMs }) => {
  expect(getTimeline(runCards([spec]).events, 'motors')).toEqual([
    [50, powers],
    [50 + durationMs, [0, 0]],
  ]);
});

it('Brake ends Go', () => {
  expect(getTimeline(runCards(['go', 'wait', 'brake', 'wait']).events, 'motors')).toEqual([
    [50, [50, 50]],
    [1100, [0, 0]],
  ]);
});

it('times a move that outlasts the period of the tick counter', () => {
  const { pose, durationMs } = runCards([
    ['speed_control', { speed: 1 }],
    ['arc', { radius: 200, angle: 180 }],
  ]);

  expect(roundPose(pose)).toEqual({ x: 400, y: 0, heading: 180 });
  expect(durationMs).toBeCloseTo(100 + (200 * Math.PI * 1000) / 0.3, 0);
});

describe('Arc', () => {
  it.each([
    { direction: 'right', expectedPose: { x: 20, y: 20, heading: 90 } },
    { direction: 'left', expectedPose: { x: -20, y: 20, heading: 270 } },
  ])('drives a quarter circle to the $direction', ({ direction, expectedPose }) => {
    expect(roundPose(runCards([['arc', { direction }]]).pose)).toEqual(expectedPose);
  });

  it('moves the center of the car at the drive speed', () => {
    expect(runCards(['arc']).durationMs).toBeCloseTo(50 + (10 * Math.PI * 1000) / 15, 1);
  });

  it('keeps a tight circle by slowing down until the outer wheel is at full power', () => {
    const { events, pose } = runCards([['arc', { radius: 2, angle: 180 }]]);

    expect(getTimeline(events, 'motors')[0]).toEqual([
      50,
      [expect.closeTo(100), expect.closeTo(-56.34)],
    ]);
    expect(roundPose(pose)).toEqual({ x: 4, y: 0, heading: 180 });
  });
});

describe('Set Direction', () => {
  it.each([
    { direction: 'right', powers: [50, -50], heading: 90 },
    { direction: 'left', powers: [-50, 50], heading: 270 },
    { direction: 'backward', powers: [50, -50], heading: 180 },
  ])('faces $direction with the motors at $powers', ({ direction, powers, heading }) => {
    const { events, pose } = runCards([['set_direction', { direction }]]);

    expect(getTimeline(events, 'motors')[0]).toEqual([50, powers]);
    expect(roundPose(pose)).toEqual({ x: 0, y: 0, heading });
  });

  it('is relative to the heading at Start, whatever turned the car since', () => {
    const { pose } = runCards([
      ['turn_left', { angle: 35 }],
      ['arc', { angle: 250 }],
      'spin',
      'set_direction',
    ]);

    expect(roundPose(pose).heading).toBe(0);
  });

  it('does not move a car that already faces that way', () => {
    expect(getTimeline(runCards(['set_direction']).events, 'motors')).toEqual([]);
  });
});

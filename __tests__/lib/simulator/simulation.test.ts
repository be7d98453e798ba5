import { createSimulation } from '@/lib/simulator/simulation';
import { MAX_STROKE_COUNT, MAX_STROKE_POINT_COUNT } from '@/lib/simulator/trail';
import { buildBlocks } from '@/test/block-builders';
import { roundPose } from '@/test/firmware/run-cards';
import { simulateCards } from '@/test/simulator/simulate-cards';

const ONE_SECOND_US = 1_000_000;
const SQUARE = ['repeat', 'forward', 'turn_right', 'end'];

test('a square ends at the start pose', () => {
  expect(roundPose(simulateCards(SQUARE).pose)).toEqual({ x: 0, y: 0, heading: 0 });
});

test('a right arc ends one radius ahead and one to the right', () => {
  expect(roundPose(simulateCards(['arc']).pose)).toEqual({ x: 20, y: 20, heading: 90 });
});

test('Repeat reports each iteration', () => {
  const iterations = simulateCards(SQUARE).events.flatMap((event) => event.iteration ?? []);
  expect(iterations).toEqual([1, 2, 3, 4]);
});

test.each([
  ['an empty Repeat Forever', ['repeat_forever', 'end']],
  ['an empty Repeat Until Obstacle', ['repeat_until_obstacle', 'end']],
  [
    'eight nested Repeat 20',
    [...Array(8).fill(['repeat', { repeatCount: 20 }]), ...Array(8).fill('end')],
  ],
])('%s runs only 20 steps a second', (_, specs) => {
  expect(simulateCards(specs, [], ONE_SECOND_US).steps).toHaveLength(20);
});

test('the result does not depend on the tick length', () => {
  const specs = ['patrol', 'go', ['wait', { durationSeconds: 9 }], 'arc'];
  const boxes = [{ column: 0, row: 3 }];
  const simulation = createSimulation(buildBlocks(['start', ...specs, 'end']));

  while (simulation.advanceTime(33_333, boxes).at(-1)?.type !== 'done');

  const { x, y } = simulateCards(specs, boxes).pose;
  expect(simulation.getSnapshot().pose).toMatchObject({
    x: expect.closeTo(x, 6),
    y: expect.closeTo(y, 6),
  });
});

describe('collisions', () => {
  test('the car stops with its front at the box', () => {
    const box = { column: 0, row: 2 };
    const { events, pose } = simulateCards(['forward'], [box]);
    expect(events.at(-1)).toEqual({ type: 'collision', box });
    expect(pose.y).toBeCloseTo(16.4, 0);
  });

  test('the car reverses into a box that the sensor cannot see', () => {
    const { events } = simulateCards(['careful_mode', 'backward'], [{ column: 0, row: -1 }]);
    expect(events.at(-1).type).toBe('collision');
  });

  test('the car can spin and drive in a corridor one square wide', () => {
    const walls = [0, 1].flatMap((row) => [-1, 1].map((column) => ({ column, row })));
    expect(simulateCards(['spin', 'forward'], walls).events.at(-1).type).toBe('done');
  });
});

describe('signals', () => {
  test('Light Color turns the lights on', () => {
    expect(simulateCards([['light_color', { color: 'blue' }]]).lightColor).toBe('blue');
  });

  test('Blink restores the previous light state', () => {
    expect(simulateCards(['blink'], [], 100_000).lightColor).toBe('white');
    expect(simulateCards(['blink']).lightColor).toBeNull();
  });

  test('Quiet Mode flashes the lights instead of sounding', () => {
    const { events, lightColor } = simulateCards(['quiet_mode', 'horn'], [], 300_000);
    expect(lightColor).toBe('white');
    expect(events.map((event) => event.type)).not.toContain('tone');
  });
});

describe('trail', () => {
  test('a square is stored as its corners', () => {
    const [stroke] = simulateCards(SQUARE).trail;
    const corners = stroke.points.map(({ x, y }) => [Math.round(x) + 0, Math.round(y) + 0]);
    expect(corners.join(' ')).toBe('0,0 0,20 20,20 20,0 0,0');
  });

  test('reversing keeps the part that was already driven', () => {
    const [stroke] = simulateCards(['forward', ['backward', { distance: 5 }]]).trail;
    expect(stroke.points.map(({ y }) => Math.round(y))).toEqual([0, 20, 15]);
  });

  test('each stroke has the color of the lights', () => {
    const { trail } = simulateCards(['forward', 'light_color', 'forward', 'lights_off', 'forward']);
    expect(trail.map((stroke) => stroke.color)).toEqual([null, 'red', null]);
  });

  test('an hour of circles stays within the limits', () => {
    const { trail } = simulateCards(['repeat_forever', 'arc', 'end'], [], 3600 * ONE_SECOND_US);
    expect(trail).toHaveLength(MAX_STROKE_COUNT);
    expect(Math.max(...trail.map(({ points }) => points.length))).toBe(MAX_STROKE_POINT_COUNT);
  });
});

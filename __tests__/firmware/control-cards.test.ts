import { getTimeline } from '@/test/firmware/board-event';
import { buildWall, roundPose, runCards } from '@/test/firmware/run-cards';
import { runOnFirmware } from '@/test/firmware/run-on-firmware';

describe('Start', () => {
  it('resets the speed, lights, light color, mode and heading', () => {
    const { events, pose } = runOnFirmware(
      [
        'import car',
        'car.set_mode("grid")',
        'car.set_speed(100)',
        'car.set_light_color("red")',
        'car.turn_right(90)',
        'car.start_program()',
        'car.turn_lights_on()',
        'car.set_direction("forward")',
        'car.drive_forward(20)',
      ].join('\n'),
    );

    expect(getTimeline(events, 'lights')).toEqual([
      [0, [255, 0, 0]],
      [375, [0, 0, 0]],
      [375, [255, 255, 255]],
    ]);
    expect(getTimeline(events, 'motors')).toContainEqual([375, [50, 50]]);
    expect(roundPose(pose)).toEqual({ x: 20, y: 0, heading: 90 });
  });
});

describe('Go', () => {
  it('keeps driving while the following cards run, until End', () => {
    const { events, steps, reports } = runCards(['go', 'beep', 'wait']);

    expect(getTimeline(events, 'motors')).toEqual([
      [50, [50, 50]],
      [1350, [0, 0]],
    ]);
    expect(steps).toEqual([1, 2, 3, 4, 5]);
    expect(reports.at(-1)).toBe('DONE');
  });

  it.each(['forward', 'backward', 'turn_left', 'turn_right', 'arc', 'set_direction', 'spin'])(
    'is ended by %s',
    (cardId) => {
      const { events, durationMs } = runCards(['go', cardId, 'wait']);

      const [stopTimeMs, powers] = getTimeline(events, 'motors').at(-1)!;
      expect(powers).toEqual([0, 0]);
      expect(stopTimeMs).toBeLessThanOrEqual(durationMs - 999);
    },
  );
});

describe('End', () => {
  it('ends the program, so later lines do not run', () => {
    const { events, reports } = runOnFirmware('import car\ncar.end_program()\ncar.play_beep()\n');

    expect(getTimeline(events, 'buzzer')).toEqual([]);
    expect(reports).toEqual(['DONE']);
  });

  it('leaves the lights on', () => {
    expect(getTimeline(runCards(['lights']).events, 'lights')).toEqual([[50, [255, 255, 255]]]);
  });
});

describe('Repeat', () => {
  it('drives a square back to the start', () => {
    const { steps, pose } = runCards(['repeat', 'forward', 'turn_right', 'end']);

    expect(steps).toEqual([1, 2, 3, 4, 2, 3, 4, 2, 3, 4, 2, 3, 4, 6]);
    expect(roundPose(pose)).toEqual({ x: 0, y: 0, heading: 0 });
  });

  it('counts iterations from 1 on every entry', () => {
    const twice = ['repeat', { repeatCount: 2 }] as const;

    const { reports } = runCards([twice, twice, 'end', 'end']);

    expect(reports.slice(1, -2).join(', ')).toBe(
      'STEP 2, LOOP 2 1, STEP 3, LOOP 3 1, STEP 3, LOOP 3 2, ' +
        'STEP 2, LOOP 2 2, STEP 3, LOOP 3 1, STEP 3, LOOP 3 2',
    );
  });
});

describe('Repeat Forever', () => {
  it('runs until it is stopped, one step every 50 ms', () => {
    const { steps, reports } = runCards(['repeat_forever', 'lights', 'end'], { stopAtMs: 320 });

    expect(steps).toEqual([1, 2, 3, 2, 3, 2, 3]);
    expect(reports).not.toContain('DONE');
  });
});

describe('Repeat Until Obstacle', () => {
  it('repeats its body until the obstacle is within the distance', () => {
    const { steps, pose } = runCards(['repeat_until_obstacle', 'forward', 'end'], {
      boxes: [buildWall(55)],
    });

    expect(steps).toEqual([1, 2, 3, 2, 3, 2, 5]);
    expect(roundPose(pose).y).toBe(40);
  });
});

describe('Wait', () => {
  it('delays the next step by its duration', () => {
    const { events } = runCards([['wait', { durationSeconds: 2.5 }]]);

    expect(getTimeline(events, 'report')).toContainEqual([2550, 'STEP 3']);
  });
});

describe('Wait Until Clear', () => {
  it('holds the car still until the obstacle is removed, and then resumes Go', () => {
    const { events } = runCards(['go', 'wait_until_clear', 'wait'], {
      boxes: [buildWall(10)],
      boxChanges: [{ timeMs: 2000, boxes: [] }],
    });

    expect(getTimeline(events, 'motors')).toEqual([
      [50, [50, 50]],
      [100, [0, 0]],
      [2000, [50, 50]],
      [3000, [0, 0]],
    ]);
  });

  it('does not interrupt Go when the way is clear', () => {
    const { events } = runCards(['go', 'wait_until_clear'], { boxes: [buildWall(30)] });

    expect(getTimeline(events, 'motors')).toEqual([
      [50, [50, 50]],
      [150, [0, 0]],
    ]);
  });
});

describe.each([
  { cardId: 'if_obstacle', trueDistanceCm: 20, falseDistanceCm: 21 },
  { cardId: 'if_clear', trueDistanceCm: 21, falseDistanceCm: 20 },
])('$cardId with Else', ({ cardId, trueDistanceCm, falseDistanceCm }) => {
  const specs = [cardId, 'beep', 'else', 'lights', 'end'];

  it(`runs only the first body with a wall at ${trueDistanceCm} cm`, () => {
    const { steps, events } = runCards(specs, { boxes: [buildWall(trueDistanceCm)] });

    expect(steps).toEqual([1, 2, 3, 7]);
    expect(getTimeline(events, 'lights')).toEqual([]);
  });

  it(`runs only Else and its body with a wall at ${falseDistanceCm} cm`, () => {
    const { steps, events } = runCards(specs, { boxes: [buildWall(falseDistanceCm)] });

    expect(steps).toEqual([1, 2, 4, 5, 7]);
    expect(getTimeline(events, 'buzzer')).toEqual([]);
  });
});

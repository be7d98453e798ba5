import { getCard } from '@/lib/cards/deck';
import { getTimeline } from '@/test/firmware/board-event';
import { roundPose, runCards } from '@/test/firmware/run-cards';

const OFF = [0, 0, 0];
const WHITE = [255, 255, 255];
const RED = [255, 0, 0];

function getLightTimeline(specs) {
  return getTimeline(runCards(specs).events, 'lights');
}

it('Lights turns the lights on in white, and Lights Off turns them off', () => {
  expect(getLightTimeline(['lights', 'lights_off'])).toEqual([
    [50, WHITE],
    [100, OFF],
  ]);
});

describe('Light Color', () => {
  it('turns the lights on, and Lights keeps its color', () => {
    expect(getLightTimeline(['light_color', 'lights_off', 'lights'])).toEqual([
      [50, RED],
      [100, OFF],
      [150, RED],
    ]);
  });

  it('shows a different color for each option of the card', () => {
    const { options } = getCard('light_color').params[0];

    const timeline = getLightTimeline(options.map((color) => ['light_color', { color }]));

    expect(new Set(timeline.map(([, rgb]) => String(rgb))).size).toBe(8);
  });
});

describe('Blink', () => {
  it('blinks once every 0.5 s and leaves the lights off if they were off', () => {
    expect(getLightTimeline([['blink', { blinkCount: 2 }]])).toEqual([
      [50, WHITE],
      [300, OFF],
      [550, WHITE],
      [800, OFF],
    ]);
  });

  it('leaves the lights on in their color if they were on', () => {
    expect(getLightTimeline(['light_color', ['blink', { blinkCount: 1 }]])).toEqual([
      [50, RED],
      [100, OFF],
      [350, RED],
    ]);
  });
});

it('Horn plays a low tone for 0.6 s', () => {
  expect(getTimeline(runCards(['horn']).events, 'buzzer')).toEqual([
    [50, 350],
    [650, 0],
  ]);
});

it('Beep plays a high tone for 0.2 s, with a silence before the next one', () => {
  expect(getTimeline(runCards(['beep', 'beep']).events, 'buzzer')).toEqual([
    [50, 1800],
    [250, 0],
    [300, 1800],
    [500, 0],
  ]);
});

describe('Speed Control', () => {
  it.each([
    { speed: 10, moveDurationMs: 13_750 },
    { speed: 100, moveDurationMs: 1375 },
  ])(
    'at speed $speed changes how long moves take, not their length',
    ({ speed, moveDurationMs }) => {
      const { pose, durationMs } = runCards([
        ['speed_control', { speed }],
        ['forward', { distance: 30 }],
        'turn_right',
      ]);

      expect(roundPose(pose)).toEqual({ x: 0, y: 30, heading: 90 });
      expect(durationMs).toBe(100 + moveDurationMs);
    },
  );

  it('changes the speed of Go at once', () => {
    const { events } = runCards(['go', ['speed_control', { speed: 80 }]]);

    expect(getTimeline(events, 'motors')).toContainEqual([100, [80, 80]]);
  });
});

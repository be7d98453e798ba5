import fc from 'fast-check';
import { CELL_SIZE_CM, getCellCenter } from '@/lib/simulator/grid';
import { createSimulation } from '@/lib/simulator/simulation';
import { buildBlocks } from '@/test/block-builders';
import { runCards } from '@/test/firmware/run-cards';
import { createProgramArbitrary } from '@/test/simulator/program-arbitrary';
import { listSteps, simulateCards } from '@/test/simulator/simulate-cards';

const NEAR_BOX = { column: 0, row: 2 };
const FAR_BOX = { column: 0, row: 5 };
const REAR_BOX = { column: 0, row: -4 };

function convertToBoardBox(cell) {
  const { x, y } = getCellCenter(cell);
  const halfSize = CELL_SIZE_CM / 2;
  return { minX: x - halfSize, maxX: x + halfSize, minY: y - halfSize, maxY: y + halfSize };
}

function expectSameRun({ events, pose }, firmwareRun) {
  expect([events.at(-1).type, firmwareRun.reports.at(-1)]).toEqual(['done', 'DONE']);
  expect(listSteps(events)).toEqual(firmwareRun.steps);
  const distanceCm = Math.hypot(pose.x - firmwareRun.pose.x, pose.y - firmwareRun.pose.y);
  const angle = Math.abs(pose.heading - firmwareRun.pose.heading) % 360;
  expect(distanceCm).toBeLessThan(1);
  expect(Math.min(angle, 360 - angle)).toBeLessThan(1);
}

test.each([
  [1, 100],
  [101, 200],
  [201, 300],
  [301, 400],
  [401, 500],
])(
  '20 seeded programs of %i to %i steps give the steps and the final pose of the firmware',
  (minStepCount, maxStepCount) => {
    fc.assert(
      fc.property(createProgramArbitrary(maxStepCount), (specs) => {
        const simulated = simulateCards(specs);
        const stepCount = simulated.steps.length;
        fc.pre(stepCount >= minStepCount && stepCount <= maxStepCount);

        expectSameRun(simulated, runCards(specs));
      }),
      { numRuns: 20 },
    );
  },
);

test.each([
  ['If Obstacle', ['if_obstacle', 'turn_left', 'else', 'turn_right', 'end', 'forward'], [NEAR_BOX]],
  ['If Clear', ['if_clear', 'forward', 'else', 'backward', 'end'], [NEAR_BOX]],
  ['Repeat Until Obstacle', ['repeat_until_obstacle', 'forward', 'end', 'turn_left'], [FAR_BOX]],
  ['an empty Repeat Until Obstacle after Go', ['go', 'repeat_until_obstacle', 'end'], [FAR_BOX]],
  [
    'a turning Repeat Until Obstacle',
    [['repeat_until_obstacle', { distance: 99 }], ['turn_right', { angle: 7 }], 'end', 'forward'],
    [{ column: 3, row: -2 }],
  ],
  ['Forward in Patrol', ['patrol', ['forward', { distance: 200 }]], [FAR_BOX, REAR_BOX]],
  [
    'Go and Set Direction in Patrol',
    ['patrol', 'go', 'horn', ['wait', { durationSeconds: 20 }], 'blink', 'set_direction'],
    [FAR_BOX, REAR_BOX],
  ],
  [
    'Forward in Careful Mode',
    ['careful_mode', ['forward', { distance: 200 }], 'forward', 'turn_right', 'forward'],
    [FAR_BOX],
  ],
  ['Go in Careful Mode', ['careful_mode', 'go', ['wait', { durationSeconds: 20 }]], [FAR_BOX]],
  ['Grid Mode', ['grid_mode', 'repeat_until_obstacle', 'forward', 'end'], [FAR_BOX]],
  ['Dash', ['dash', 'go', 'repeat_until_obstacle', 'end'], [FAR_BOX]],
  ['Quiet Mode', ['quiet_mode', 'go', 'repeat_until_obstacle', 'beep', 'end'], [FAR_BOX]],
])('%s among boxes matches the firmware', (_, specs, boxes) => {
  const simulated = simulateCards(specs, boxes);

  expectSameRun(simulated, runCards(specs, { boxes: boxes.map(convertToBoardBox) }));
  expect(simulated.pose).not.toEqual(simulateCards(specs, [], 60_000_000).pose);
});

test('Wait Until Clear matches the firmware when the box is removed', () => {
  const specs = ['go', 'wait_until_clear', 'wait'];
  const simulation = createSimulation(buildBlocks(['start', ...specs, 'end']));

  const events = [
    ...simulation.advanceTime(2_005_000, [NEAR_BOX]),
    ...simulation.advanceTime(10_000_000, []),
  ];

  expectSameRun(
    { events, pose: simulation.getSnapshot().pose },
    runCards(specs, {
      boxes: [convertToBoardBox(NEAR_BOX)],
      boxChanges: [{ timeMs: 2005, boxes: [] }],
    }),
  );
});

import { replayProgram } from '@/dev/robot/replay-program';
import { generatePython } from '@/lib/python/generate-python';
import { buildBlocks } from '@/test/block-builders';

const replayBlocks = (specs) => [...replayProgram(generatePython(buildBlocks(specs)))].flat();

it('repeats nested loops and counts from 1 on every entry', () => {
  const reports = replayBlocks([
    ['repeat', { repeatCount: 2 }],
    ['repeat', { repeatCount: 1 }],
    'beep',
    'end',
    'end',
    'horn',
  ]);

  expect(reports.join(', ')).toBe(
    'STEP 1, LOOP 1 1, STEP 2, LOOP 2 1, STEP 3, ' +
      'STEP 1, LOOP 1 2, STEP 2, LOOP 2 1, STEP 3, STEP 6, DONE',
  );
});

it.each([
  ['rc_mode', 'REMOTE rc'],
  ['tank_mode', 'REMOTE tank'],
])('ends a program with %s in %s', (cardId, expectedReport) => {
  expect(replayBlocks(['start', cardId, 'end']).at(-1)).toBe(expectedReport);
});

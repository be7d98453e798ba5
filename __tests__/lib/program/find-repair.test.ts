import { findRepair } from '@/lib/program/find-repair';
import { validateProgram } from '@/lib/program/validate-program';
import { buildBlocks } from '@/test/block-builders';

function repairFirstError(cardIds) {
  const blocks = buildBlocks(cardIds.split(' '));
  const repair = findRepair(validateProgram(blocks)[0]);
  return repair?.(blocks)
    .map((block) => block.cardId)
    .join(' ');
}

describe('findRepair', () => {
  it.each([
    ['forward end', 'start forward end'],
    ['forward start end', 'start forward end'],
    ['start beep start end', 'start beep end'],
    ['start forward', 'start forward end'],
    ['start repeat forward', 'start repeat forward end'],
    ['start end beep horn', 'start beep horn end'],
    ['start end beep end', 'start beep end'],
    ['start beep end end', 'start beep end'],
    ['start forward dash end', 'start dash forward end'],
  ])('repairs "%s" as "%s"', (cardIds, expectedCardIds) => {
    expect(repairFirstError(cardIds)).toBe(expectedCardIds);
  });

  it.each(['start dash patrol end', 'start else end'])(
    'leaves the choice to the user for "%s"',
    (cardIds) => {
      expect(repairFirstError(cardIds)).toBeUndefined();
    },
  );
});

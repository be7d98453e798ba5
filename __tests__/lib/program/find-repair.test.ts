import fc from 'fast-check';
import { numberBlocks } from '@/lib/program/create-block';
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

const cardIdsArbitrary = fc.array(
  fc.constantFrom('start', 'end', 'repeat', 'if_clear', 'else', 'dash', 'patrol', 'beep'),
  { maxLength: 10 },
);

function findFirstRepair(blocks) {
  const [firstError] = validateProgram(blocks);
  return firstError ? findRepair(firstError) : null;
}

/** Presses "Fix it" for as long as it is offered, at most 30 times. */
function repairRepeatedly(cardIds) {
  let blocks = buildBlocks(cardIds);
  for (let repairCount = 0; repairCount < 30 && findFirstRepair(blocks); repairCount++) {
    blocks = numberBlocks('program-1', findFirstRepair(blocks)(blocks));
  }
  return blocks;
}

function listSortedCommands(cardIds) {
  return cardIds.filter((cardId) => cardId !== 'start' && cardId !== 'end').sort();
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

  it('never offers repairs in a cycle', () => {
    fc.assert(
      fc.property(cardIdsArbitrary, (cardIds) => {
        expect(findFirstRepair(repairRepeatedly(cardIds))).toBeNull();
      }),
    );
  });

  it('adds and removes no card other than Start and End', () => {
    fc.assert(
      fc.property(cardIdsArbitrary, (cardIds) => {
        const repairedCardIds = repairRepeatedly(cardIds).map((block) => block.cardId);

        expect(listSortedCommands(repairedCardIds)).toEqual(listSortedCommands(cardIds));
      }),
    );
  });
});

import fc from 'fast-check';
import { mergeRow } from '@/lib/scanning/merge-row';
import { buildBlocks } from '@/test/block-builders';

const getValues = (blocks) => blocks.map(({ params }) => Object.values(params)[0] ?? null);
const cardIdsArbitrary = fc.array(fc.constantFrom('forward', 'turn_left', 'beep', 'end'));

describe('mergeRow', () => {
  const blocks = buildBlocks([
    'start',
    ['forward', { distance: 50 }],
    ['turn_left', { angle: 45 }],
    ['forward', { distance: 80 }],
    'end',
  ]);

  it('keeps every parameter when a card is inserted', () => {
    const merged = mergeRow(blocks, ['start', 'forward', 'wait', 'turn_left', 'forward', 'end']);

    expect(getValues(merged)).toEqual([null, 50, 1, 45, 80, null]);
  });

  it('matches a repeated card by its neighbors when the other copy is removed', () => {
    const merged = mergeRow(blocks, ['start', 'turn_left', 'forward', 'end']);

    expect(getValues(merged)).toEqual([null, 45, 80, null]);
  });

  it('gives defaults to a card that replaces another', () => {
    const merged = mergeRow(blocks, ['start', 'forward', 'turn_right', 'forward', 'end']);

    expect(getValues(merged)).toEqual([null, 50, 90, 80, null]);
  });

  it('gives defaults only to the card that moved out of order', () => {
    const merged = mergeRow(blocks, ['turn_left', 'start', 'forward', 'forward', 'end']);

    expect(getValues(merged)).toEqual([90, null, 50, 80, null]);
  });

  it('returns exactly the scanned cards, each with its own block id', () => {
    fc.assert(
      fc.property(cardIdsArbitrary, cardIdsArbitrary, (previousCardIds, cardIds) => {
        const merged = mergeRow(buildBlocks(previousCardIds), cardIds);

        expect(merged.map((block) => block.cardId)).toEqual(cardIds);
        expect(new Set(merged.map((block) => block.id)).size).toBe(cardIds.length);
      }),
    );
  });

  it('creates no block when cards were only removed', () => {
    fc.assert(
      fc.property(cardIdsArbitrary, fc.array(fc.boolean()), (previousCardIds, isRemoved) => {
        const previousBlocks = buildBlocks(previousCardIds);
        const cardIds = previousCardIds.filter((_, index) => !isRemoved[index]);

        expect(previousBlocks).toEqual(expect.arrayContaining(mergeRow(previousBlocks, cardIds)));
      }),
    );
  });
});

import fc from 'fast-check';
import { findRowGaps } from '@/lib/scanning/find-row-gaps';
import { anyRows, anyView, layOutRow, viewCards } from '@/test/detector/table-layout';

const RUNS = { numRuns: 300 };

const removeCard = (cards, removedIndex) => cards.filter((_, index) => index !== removedIndex);
const layOutColumn = (cardCount) =>
  Array.from({ length: cardCount }, (_, index) => ({ x: 0, y: 92 * index }));

test.each([0, 1])('%i markers have no gap', (cardCount) => {
  expect(findRowGaps(viewCards(layOutRow(cardCount)))).toEqual([]);
});

test('uneven spacing and line breaks are not gaps, from any viewpoint', () => {
  fc.assert(
    fc.property(anyRows, anyView, (rows, view) => {
      expect(findRowGaps(viewCards(rows.flat(), view))).toEqual([]);
    }),
    RUNS,
  );
});

test('a card missing from a row leaves a gap after its left neighbour, from any viewpoint', () => {
  const cards = [...layOutRow(6), ...layOutRow(6, 95)];
  fc.assert(
    fc.property(fc.constantFrom(1, 2, 3, 4, 7, 8, 9, 10), anyView, (removedIndex, view) => {
      expect(findRowGaps(viewCards(removeCard(cards, removedIndex), view))).toEqual([
        removedIndex - 1,
      ]);
    }),
    RUNS,
  );
});

test('a card missing from a column leaves a gap after the card above, from any viewpoint', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 3 }), anyView, (removedIndex, view) => {
      expect(findRowGaps(viewCards(removeCard(layOutColumn(5), removedIndex), view))).toEqual([
        removedIndex - 1,
      ]);
    }),
    RUNS,
  );
});

test('room for exactly one card is a gap', () => {
  expect(findRowGaps(viewCards([0, 63, 189].map((x) => ({ x, y: 0 }))))).toEqual([1]);
});

test('each of several gaps is reported', () => {
  expect(findRowGaps(viewCards([0, 140, 210, 420].map((x) => ({ x, y: 0 }))))).toEqual([0, 2]);
});

test('a gap between face-down cards is measured with their larger markers', () => {
  const cards = removeCard(layOutRow(6), 3).map((card) => ({ ...card, face: 'back' }));
  expect(findRowGaps(viewCards(cards))).toEqual([2]);
});

test('an upside-down card makes no gap', () => {
  const cards = [0, 90, 180, 270].map((x) => ({ x, y: 0, rotationDegrees: x === 90 ? 180 : 0 }));
  expect(findRowGaps(viewCards(cards))).toEqual([]);
});

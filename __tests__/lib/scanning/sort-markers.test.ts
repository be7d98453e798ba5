import fc from 'fast-check';
import { renderMarkerFrame } from '@/dev/frames/render-marker-frame';
import { detectMarkers } from '@/lib/aruco/detect-markers';
import { sortMarkersInReadingOrder } from '@/lib/scanning/sort-markers';
import { anyRows, anyView, layOutRow, viewCards } from '@/test/detector/table-layout';

const RUNS = { numRuns: 300 };

const getIds = (markers) => markers.map(({ id }) => id);

/** `markers` is in reading order; the sort gets it in an unrelated order. */
function expectOrderRestored(markers) {
  const shuffledMarkers = [...markers]
    .sort((a, b) => (a.corners[0].x % 1) - (b.corners[0].x % 1))
    .reverse();
  expect(getIds(sortMarkersInReadingOrder(shuffledMarkers))).toEqual(getIds(markers));
}

test('no markers give an empty list', () => {
  expect(sortMarkersInReadingOrder([])).toEqual([]);
});

test('the input keeps its order', () => {
  const markers = viewCards(layOutRow(3)).reverse();
  sortMarkersInReadingOrder(markers);
  expect(getIds(markers)).toEqual([2, 1, 0]);
});

test('untidy rows read left to right and top to bottom from any viewpoint', () => {
  fc.assert(
    fc.property(anyRows, anyView, (rows, view) =>
      expectOrderRestored(viewCards(rows.flat(), view)),
    ),
    RUNS,
  );
});

test('a column with indented cards reads top to bottom from any viewpoint', () => {
  const anyIndents = fc.array(fc.nat(60), { minLength: 2, maxLength: 8 });
  fc.assert(
    fc.property(anyIndents, anyView, (indents, view) => {
      expectOrderRestored(
        viewCards(
          indents.map((x, index) => ({ x, y: 92 * index })),
          view,
        ),
      );
    }),
    RUNS,
  );
});

test('one card at any angle keeps its position in the order', () => {
  fc.assert(
    fc.property(fc.nat(7), fc.nat(359), anyView, (cardIndex, rotationDegrees, view) => {
      const cards = [...layOutRow(4), ...layOutRow(4, 100)];
      cards[cardIndex].rotationDegrees = rotationDegrees;
      expectOrderRestored(viewCards(cards, view));
    }),
    RUNS,
  );
});

test('an upside-down card between two others keeps its position', () => {
  const cards = layOutRow(3);
  cards[1].rotationDegrees = 180;
  expectOrderRestored(viewCards(cards));
});

test('rows of face-down cards read like face-up ones', () => {
  const cards = [...layOutRow(5), ...layOutRow(3, 92)].map((card) => ({ ...card, face: 'back' }));
  fc.assert(fc.property(anyView, (view) => expectOrderRestored(viewCards(cards, view))));
});

test('face-up and face-down cards can share their rows', () => {
  const anyFaces = fc.array(fc.constantFrom('front', 'back'), { minLength: 8, maxLength: 8 });
  const cards = [...layOutRow(4), ...layOutRow(4, 95)];
  fc.assert(
    fc.property(anyFaces, anyView, (faces, view) => {
      expectOrderRestored(
        viewCards(
          cards.map((card, index) => ({ ...card, face: faces[index] })),
          view,
        ),
      );
    }),
    RUNS,
  );
});

test('a row that climbs across the table stays one row', () => {
  expectOrderRestored(viewCards(layOutRow(8).map(({ x }) => ({ x, y: 150 - 0.3 * x }))));
});

test('a repeated card counts each time', () => {
  const cards = layOutRow(4).map((card, index) => ({ ...card, id: [7, 7, 2, 7][index] }));
  expect(getIds(sortMarkersInReadingOrder(viewCards(cards).reverse()))).toEqual([7, 7, 2, 7]);
});

test('detected markers of an upside-down frame read from its right to its left', () => {
  const markers = [4, 9, 2].map((markerId, index) => ({
    markerId,
    center: { x: 340 - 140 * index, y: 50 },
    sideLength: 40,
    rotationDegrees: 180,
  }));
  const frame = renderMarkerFrame({ width: 400, height: 100, markers });
  expect(getIds(sortMarkersInReadingOrder(detectMarkers(frame)))).toEqual([4, 9, 2]);
});

import { AR } from 'js-aruco2';
import 'js-aruco2/src/dictionaries/aruco_4x4_1000';
import { getMarkerCells, MARKER_CODES, matchCode } from '@/lib/aruco/dictionary';

test('the codes are the first 50 of the published ArUco 4x4 dictionary', () => {
  const publishedCodes = AR.DICTIONARIES.ARUCO_4X4_1000.codeList
    .slice(0, 50)
    .map(([highByte, lowByte]) => 256 * highByte + lowByte);
  expect(MARKER_CODES).toEqual(publishedCodes);
});

test('a marker is its code inside a black border', () => {
  const rows = getMarkerCells(0).map((row) => row.map(Number).join(''));
  expect(rows).toEqual(['000000', '010110', '001010', '000110', '000100', '000000']);
});

test.each([-1, 50, 1.5])('id %p has no cells', (markerId) => {
  expect(() => getMarkerCells(markerId)).toThrow(`markerId=${markerId}`);
});

test('a code read after a clockwise quarter turn matches with that turn', () => {
  // Marker 17 has its white square at the top; the turn moves it to the right.
  expect(matchCode(0b0000_0011_0011_0000)).toEqual({ id: 17, quarterTurnCount: 1 });
});

test('no code matches with one wrong bit', () => {
  const corruptedCodes = MARKER_CODES.flatMap((code) =>
    Array.from({ length: 16 }, (_, bit) => code ^ (1 << bit)),
  );
  expect(corruptedCodes.filter(matchCode)).toEqual([]);
});

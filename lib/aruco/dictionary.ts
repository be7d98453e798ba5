/** Cells per side, including the black border. */
export const GRID_SIZE = 6;
/** Cells per side that carry the code. */
export const CODE_SIZE = 4;

/** ArUco DICT_4X4_50 by marker id: row-major, top-left cell in the highest bit, 1 = white. */
export const MARKER_CODES: readonly number[] = [
  0xb532, 0x0f9a, 0x332d, 0x9946, 0x549e, 0x79cd, 0x9e2e, 0xc4f2, 0xfeda, 0xcf56, 0xf991, 0x11a7,
  0x0eb7, 0x2a0f, 0x24b1, 0x263e, 0x4665, 0x6600, 0x6c5e, 0x76af, 0x868b, 0xb02b, 0xccd5, 0xdd82,
  0xfe47, 0x9471, 0xace4, 0xa554, 0x2123, 0x346f, 0x4415, 0x57b2, 0x9ecf, 0xf0cb, 0x08ae, 0x0929,
  0x1875, 0x04ff, 0x0df6, 0x1c5a, 0x1718, 0x2a28, 0x328c, 0x38b2, 0x24e8, 0x2eeb, 0x2d3f, 0x4b64,
  0x502e, 0x5013,
];

/** `row` and `column` index the 6 x 6 grid, so 0 and 5 are the border. */
export function isWhiteCell(code: number, row: number, column: number): boolean {
  'worklet';
  if (row < 1 || row > CODE_SIZE || column < 1 || column > CODE_SIZE) return false;
  const bitIndex = (CODE_SIZE - row) * CODE_SIZE + (CODE_SIZE - column);
  return ((code >> bitIndex) & 1) === 1;
}

/** Returns the 6 x 6 cells of a marker, border included, as `cells[row][column]`; true = white. */
export function getMarkerCells(markerId: number): boolean[][] {
  const code = MARKER_CODES[markerId];
  if (code === undefined) {
    throw new RangeError(`markerId must be an integer from 0 to 49: markerId=${markerId}`);
  }
  return Array.from({ length: GRID_SIZE }, (_, row) =>
    Array.from({ length: GRID_SIZE }, (_, column) => isWhiteCell(code, row, column)),
  );
}

/** Returns the code that the same cells spell after a clockwise quarter turn. */
function rotateCode(code: number): number {
  let rotatedCode = 0;
  for (let row = 1; row <= CODE_SIZE; row++) {
    for (let column = 1; column <= CODE_SIZE; column++) {
      rotatedCode = (rotatedCode << 1) | Number(isWhiteCell(code, GRID_SIZE - 1 - column, row));
    }
  }
  return rotatedCode;
}

/** Four entries for each marker id: its code after 0, 1, 2 and 3 clockwise quarter turns. */
const ROTATED_CODES = MARKER_CODES.flatMap((code) => {
  const quarterTurn = rotateCode(code);
  const halfTurn = rotateCode(quarterTurn);
  return [code, quarterTurn, halfTurn, rotateCode(halfTurn)];
});

export interface CodeMatch {
  id: number;
  /** Clockwise quarter turns from the upright marker to the cells as they were read. */
  quarterTurnCount: number;
}

/** Matches exactly: correcting even one bit accepts markers of other dictionaries. */
export function matchCode(code: number): CodeMatch | null {
  'worklet';
  const index = ROTATED_CODES.indexOf(code);
  return index === -1 ? null : { id: Math.floor(index / 4), quarterTurnCount: index % 4 };
}

import {
  applyDefocus,
  applyGlare,
  applyMotionBlur,
  applyShadow,
} from '@/bench/detector/synthetic/optics';
import {
  createChessboard,
  createFinger,
  createKeyboard,
  createQrCode,
  createText,
  createWindowGrid,
} from '@/bench/detector/synthetic/patterns';
import { createRandom } from '@/bench/detector/synthetic/random';
import { createCanvas, drawShape } from '@/dev/frames/canvas';
import { PAPER_VALUE } from '@/dev/frames/shapes';
import { composeTransforms, createPlacement } from '@/dev/frames/transform';
import { getMarkerCells } from '@/lib/aruco/dictionary';
import {
  captureIds,
  CELL_SIZE,
  CELLS_TO_FRAME,
  CENTER,
  drawCells,
} from '@/test/detector/marker-canvas';

const CELLS = getMarkerCells(11);

describe('reads a marker', () => {
  test('that moves by a whole cell during the exposure', () => {
    const canvas = drawCells(CELLS);
    applyMotionBlur(canvas, CELL_SIZE, 1);
    expect(captureIds(canvas)).toEqual([11]);
  });

  test('that is out of focus by half a cell', () => {
    const canvas = drawCells(CELLS);
    applyDefocus(canvas, CELL_SIZE / 2);
    expect(captureIds(canvas)).toEqual([11]);
  });

  test('in dim light with sensor noise', () => {
    expect(captureIds(drawCells(CELLS), { paperLuminance: 45, noiseSigma: 7 })).toEqual([11]);
  });

  test('in washed-out ink', () => {
    expect(captureIds(drawCells(CELLS, 0.62))).toEqual([11]);
  });

  test.each([1, 2, 3, 4])('that a hard shadow cuts in half (seed %i)', (seed) => {
    const canvas = drawCells(CELLS);
    applyShadow(canvas, createRandom(seed), CENTER, 0.15);
    expect(captureIds(canvas)).toEqual([11]);
  });

  test('with glare in its middle', () => {
    const canvas = drawCells(CELLS);
    applyGlare(canvas, CENTER, 1.5 * CELL_SIZE, 0.5);
    expect(captureIds(canvas)).toEqual([11]);
  });

  test('with a dark finger on its border', () => {
    const canvas = drawCells(CELLS);
    const fingertip = composeTransforms(CELLS_TO_FRAME, createPlacement({ x: 2.5, y: 1 }));
    drawShape(canvas, createFinger(1.5, 0.25), fingertip);
    expect(captureIds(canvas)).toEqual([11]);
  });
});

describe('finds no marker', () => {
  test('with one wrong cell', () => {
    const cells = getMarkerCells(11);
    cells[2][2] = !cells[2][2];
    expect(captureIds(drawCells(cells))).toEqual([]);
  });

  test('in a mirror image', () => {
    expect(captureIds(drawCells([...CELLS].reverse()))).toEqual([]);
  });

  test('in a negative image', () => {
    expect(captureIds(drawCells(CELLS.map((row) => row.map((isWhite) => !isWhite))))).toEqual([]);
  });

  test('in a finer pattern that has the right colour at the centre of each cell', () => {
    const fineCells = Array.from({ length: 18 }, (_, row) =>
      Array.from({ length: 18 }, (_, column) => {
        const isCellCenter = row % 3 === 1 && column % 3 === 1;
        return isCellCenter && CELLS[(row - 1) / 3][(column - 1) / 3];
      }),
    );
    expect(captureIds(drawCells(fineCells))).toEqual([]);
  });

  test.each([
    ['a chessboard', () => createChessboard(9, 7), 30],
    ['a keyboard', createKeyboard, 40],
    ['text', (random) => createText(random, 8, 6), 36],
    ['a QR code', createQrCode, 8],
    ['windows', createWindowGrid, 40],
  ])('in %s', (_name, createPattern, scale) => {
    const canvas = createCanvas(320, 240, PAPER_VALUE);
    drawShape(
      canvas,
      createPattern(createRandom(1)),
      createPlacement({ x: 160, y: 120 }, scale, 8),
    );
    expect(captureIds(canvas)).toEqual([]);
  });
});

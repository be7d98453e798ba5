import { CODE_SIZE, GRID_SIZE } from './dictionary';
import type { MeasuredFrame } from './measure-noise';
import { sampleGrid } from './sample-grid';
import type { Quad } from './types';

/** The centre of each cell, and on each side a point in the quiet zone around the marker. */
const SAMPLE_POSITIONS = [-0.4, 0.5, 1.5, 2.5, 3.5, 4.5, 5.5, 6.4];
const ROW_LENGTH = SAMPLE_POSITIONS.length;
/** A finger may cover this many of the 24 border pairs. */
const MAX_COVERED_PAIRS = 4;
/** Added to the divisor of a relative contrast, so that noise in the dark stays small. */
export const CONTRAST_DAMPING = 20;

function toSampleIndex(row: number, column: number): number {
  return row * ROW_LENGTH + column;
}

/** Sample indices of the 16 code cells, in the order of a code's bits. */
const CODE_INDICES = Array.from({ length: CODE_SIZE * CODE_SIZE }, (_, bit) =>
  toSampleIndex(2 + Math.floor(bit / CODE_SIZE), 2 + (bit % CODE_SIZE)),
);

/** Sample indices of a border cell and of the quiet zone beyond it. */
interface BorderPair {
  black: number;
  white: number;
}

/** Walks from a code cell by `step` samples at a time until it reaches the border. */
function findBorderPair(codeIndex: number, step: number): BorderPair {
  let black = codeIndex;
  while (CODE_INDICES.includes(black)) black += step;
  return { black, white: black + step };
}

/** For each code cell, both ends of the row, the column and the two diagonals through it. */
const LINE_ENDS = CODE_INDICES.map((codeIndex) =>
  [1, ROW_LENGTH, ROW_LENGTH + 1, ROW_LENGTH - 1].map((step) => ({
    start: findBorderPair(codeIndex, -step),
    end: findBorderPair(codeIndex, step),
  })),
);

/** The six cells along each of the four sides. */
const BORDER_PAIRS = Array.from({ length: GRID_SIZE }, (_, index) => index + 1).flatMap(
  (cell): BorderPair[] => [
    { black: toSampleIndex(1, cell), white: toSampleIndex(0, cell) },
    { black: toSampleIndex(GRID_SIZE, cell), white: toSampleIndex(GRID_SIZE + 1, cell) },
    { black: toSampleIndex(cell, 1), white: toSampleIndex(cell, 0) },
    { black: toSampleIndex(cell, GRID_SIZE), white: toSampleIndex(cell, GRID_SIZE + 1) },
  ],
);

/** Returns the luminance of the quiet zone, the border and the code as an 8 x 8 grid. */
export function sampleCells(frame: MeasuredFrame, quad: Quad): number[] {
  'worklet';
  return sampleGrid(frame, quad, SAMPLE_POSITIONS);
}

interface Outline {
  /** The relative contrast between border and quiet zone, leaving out its weakest parts. */
  lowContrast: number;
  medianContrast: number;
  /** The quiet zone's darkest sample over its lightest. */
  lightEvenness: number;
}

export function measureOutline(samples: number[]): Outline {
  'worklet';
  const count = BORDER_PAIRS.length;
  const contrasts = new Float32Array(count);
  let darkest = 255;
  let lightest = 0;
  for (let index = 0; index < count; index++) {
    const pair = BORDER_PAIRS[index]!;
    const white = samples[pair.white]!;
    const black = samples[pair.black]!;
    contrasts[index] = (white - black) / (white + black + CONTRAST_DAMPING);
    if (white < darkest) darkest = white;
    if (white > lightest) lightest = white;
  }
  contrasts.sort();
  return {
    lowContrast: contrasts[MAX_COVERED_PAIRS]!,
    medianContrast: contrasts[count >> 1]!,
    lightEvenness: darkest / lightest,
  };
}

/** Returns the 16 code cells from 0 (black) to 1 (white), assuming even light. */
export function getEvenLightLevels(samples: number[]): number[] {
  'worklet';
  const values = CODE_INDICES.map((index) => samples[index]!);
  const black = Math.min(...values);
  const range = Math.max(...values) - black;
  return values.map((value) => (value - black) / range);
}

/**
 * Like `getEvenLightLevels`, for a marker that a shadow or glare crosses. Each cell takes its
 * black and white from the line through it whose two ends agree best, because such a line stays
 * on one side of a shadow's edge.
 */
export function getLocalLightLevels(samples: number[]): number[] {
  'worklet';
  return LINE_ENDS.map((lines, bit) => {
    let minMismatch = Infinity;
    let black = 0;
    let white = 0;
    for (let index = 0; index < lines.length; index++) {
      const { start, end } = lines[index]!;
      const mismatch =
        Math.abs(samples[start.white]! - samples[end.white]!) +
        Math.abs(samples[start.black]! - samples[end.black]!);
      if (mismatch < minMismatch) {
        minMismatch = mismatch;
        black = (samples[start.black]! + samples[end.black]!) / 2;
        white = (samples[start.white]! + samples[end.white]!) / 2;
      }
    }
    return (samples[CODE_INDICES[bit]!]! - black) / (white - black);
  });
}

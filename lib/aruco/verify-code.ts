import { GRID_SIZE, isWhiteCell } from './dictionary';
import type { MeasuredFrame } from './measure-noise';
import { CONTRAST_DAMPING } from './read-cells';
import { sampleGrid } from './sample-grid';
import type { Quad } from './types';

/** Samples lie this many cells to each side of the five grid lines inside the border. */
const LINE_DISTANCE = 0.25;
const SAMPLE_POSITIONS = [1, 2, 3, 4, 5].flatMap((line) => [
  line - LINE_DISTANCE,
  line + LINE_DISTANCE,
]);
const ROW_LENGTH = SAMPLE_POSITIONS.length;

/** For each sample, the index of its cell in the 6 x 6 grid. */
const SAMPLE_CELLS = SAMPLE_POSITIONS.flatMap((row) =>
  SAMPLE_POSITIONS.map((column) => Math.floor(row) * GRID_SIZE + Math.floor(column)),
);

/** The samples at `indices`, each paired with the one `offset` further. */
interface SamplePairs {
  indices: number[];
  offset: number;
}

/** Returns the horizontal and the vertical pairs that begin at `starts` along the code's lines. */
function listPairs(starts: number[]): SamplePairs[] {
  const lines = Array.from({ length: ROW_LENGTH - 2 }, (_, index) => index + 1);
  const listIndices = (offset: number, lineOffset: number): number[] =>
    lines.flatMap((line) => starts.map((start) => line * lineOffset + start * offset));
  return [
    { indices: listIndices(1, ROW_LENGTH), offset: 1 },
    { indices: listIndices(ROW_LENGTH, 1), offset: ROW_LENGTH },
  ];
}

const PAIRS_ACROSS_LINES = listPairs([0, 2, 4, 6, 8]);
const PAIRS_WITHIN_CELLS = listPairs([1, 3, 5, 7]);

/** The limits that a marker's pixels must meet. Ratios are to the mean expected edge. */
export interface CodeLimits {
  minMeanContrast: number;
  /** An expected edge below this ratio is weak. */
  weakEdgeRatio: number;
  maxWeakEdgeCount: number;
  /** For an edge between two cells of the same colour. */
  maxStrayLineRatio: number;
  /** For an edge in the middle of a cell. Blur reaches there from the neighbours. */
  maxStrayCellRatio: number;
}

interface ExpectedEdges {
  /** Relative, and so the same in light and in shadow. Negative if the edge has the wrong sign. */
  contrasts: number[];
  /** In linear light, where blur spreads evenly to both sides. */
  stepSum: number;
}

/** Returns 1 (white) or 0 (black) for each sample. */
function getExpectedColors(code: number): number[] {
  'worklet';
  const cells: number[] = [];
  for (let row = 0; row < GRID_SIZE; row++) {
    for (let column = 0; column < GRID_SIZE; column++) {
      cells.push(isWhiteCell(code, row, column) ? 1 : 0);
    }
  }
  return SAMPLE_CELLS.map((cellIndex) => cells[cellIndex]!);
}

/**
 * Adds the edges that `colors` predicts between `pairs` to `edges`, and returns the size of the
 * largest unpredicted (stray) edge. A shadow changes the light in one direction only, while a
 * misread cell has both a rise and a fall, so the smaller of those two counts.
 */
function compareNeighbors(
  samples: number[],
  colors: number[],
  pairs: SamplePairs,
  edges: ExpectedEdges,
): number {
  'worklet';
  const { indices, offset } = pairs;
  let maxRise = 0;
  let maxFall = 0;
  for (let pairIndex = 0; pairIndex < indices.length; pairIndex++) {
    const index = indices[pairIndex]!;
    const from = samples[index]!;
    const to = samples[index + offset]!;
    const step = to * to - from * from;
    const expectedSign = colors[index + offset]! - colors[index]!;
    if (expectedSign !== 0) {
      edges.contrasts.push((expectedSign * (to - from)) / (to + from + CONTRAST_DAMPING));
      edges.stepSum += expectedSign * step;
    } else if (step > maxRise) {
      maxRise = step;
    } else if (-step > maxFall) {
      maxFall = -step;
    }
  }
  return Math.min(maxRise, maxFall);
}

/** Whether the marker has an edge wherever `code` changes colour, and nowhere else. */
export function verifyCode(
  frame: MeasuredFrame,
  quad: Quad,
  code: number,
  limits: CodeLimits,
): boolean {
  'worklet';
  const samples = sampleGrid(frame, quad, SAMPLE_POSITIONS);
  const colors = getExpectedColors(code);
  const edges: ExpectedEdges = { contrasts: [], stepSum: 0 };
  const findStrayStep = (pairs: SamplePairs): number =>
    compareNeighbors(samples, colors, pairs, edges);
  const strayLineStep = Math.max(...PAIRS_ACROSS_LINES.map(findStrayStep));
  const strayCellStep = Math.max(...PAIRS_WITHIN_CELLS.map(findStrayStep));
  const { contrasts, stepSum } = edges;
  const meanStep = stepSum / contrasts.length;
  const meanContrast = contrasts.reduce((sum, contrast) => sum + contrast, 0) / contrasts.length;
  const weakEdges = contrasts.filter((contrast) => contrast < limits.weakEdgeRatio * meanContrast);
  return (
    meanContrast > limits.minMeanContrast &&
    weakEdges.length <= limits.maxWeakEdgeCount &&
    strayLineStep < limits.maxStrayLineRatio * meanStep &&
    strayCellStep < limits.maxStrayCellRatio * meanStep
  );
}

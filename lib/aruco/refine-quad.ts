import { GRID_SIZE } from './dictionary';
import { getDistance, getQuadArea, intersectLines } from './geometry';
import { readBlockMean, type MeasuredFrame } from './measure-noise';
import type { Point, Quad } from './types';

/** Where the probes cross a side, as fractions of its length. */
const PROBE_POSITIONS = [0.12, 0.27, 0.42, 0.58, 0.73, 0.88];
const MIN_PROBE_COUNT = 4;
const STEPS_PER_CELL = 4;
/** Of the contrast of the edge at which the contour started. */
const MIN_RISE_RATIO = 0.1;
const MAX_RESIDUAL_CELLS = 0.15;
const MIN_RESIDUAL_TOLERANCE = 0.8;

/** Where a probe met the side: `position` along it (0 to 1) and `offset` outward, in pixels. */
interface Crossing {
  position: number;
  offset: number;
}

/** Returns the centre of the dark-to-light rise on a probe, in steps from its middle, or null. */
function locateRise(
  frame: MeasuredFrame,
  middle: Point,
  step: Point,
  stepsPerHalf: number,
  minRise: number,
): number | null {
  'worklet';
  const { data, width, height, bytesPerRow, isNoisy } = frame;
  const { x: stepX, y: stepY } = step;
  // Truncation gives the nearest pixel after adding 0.5, and the nearest block without.
  const rounding = isNoisy ? 0 : 0.5;
  let x = middle.x - stepsPerHalf * stepX + rounding;
  let y = middle.y - stepsPerHalf * stepY + rounding;
  let previous = 255;
  let weightSum = 0;
  let weightedStepSum = 0;
  for (let stepIndex = -stepsPerHalf; stepIndex <= stepsPerHalf; stepIndex++) {
    if (x >= 0 && y >= 0 && x < width - 1 && y < height - 1) {
      const index = (y | 0) * bytesPerRow + (x | 0);
      const value = isNoisy ? readBlockMean(data, index, bytesPerRow) : data[index]!;
      const rise = value - previous;
      if (rise > 0) {
        weightSum += rise * rise;
        weightedStepSum += rise * rise * stepIndex;
      }
      previous = value;
    }
    x += stepX;
    y += stepY;
  }
  return weightSum > minRise * minRise ? weightedStepSum / weightSum - 0.5 : null;
}

/** Fits a line by least squares, dropping the worst crossing until the rest are within `tolerance`. */
function fitOffsets(
  crossings: Crossing[],
  tolerance: number,
): { start: number; end: number } | null {
  'worklet';
  while (crossings.length >= MIN_PROBE_COUNT) {
    const count = crossings.length;
    let positionSum = 0;
    let offsetSum = 0;
    let squareSum = 0;
    let productSum = 0;
    for (let index = 0; index < count; index++) {
      const { position, offset } = crossings[index]!;
      positionSum += position;
      offsetSum += offset;
      squareSum += position * position;
      productSum += position * offset;
    }
    const slope =
      (count * productSum - positionSum * offsetSum) /
      (count * squareSum - positionSum * positionSum);
    const start = (offsetSum - slope * positionSum) / count;
    let maxResidual = tolerance;
    let worstIndex = -1;
    for (let index = 0; index < count; index++) {
      const { position, offset } = crossings[index]!;
      const residual = Math.abs(start + slope * position - offset);
      if (residual > maxResidual) {
        maxResidual = residual;
        worstIndex = index;
      }
    }
    if (worstIndex === -1) return { start, end: start + slope };
    crossings.splice(worstIndex, 1);
  }
  return null;
}

/** Moves each side of `quad` onto the strongest dark-to-light edge within `reachCells` of it. */
export function refineQuad(
  frame: MeasuredFrame,
  quad: Quad,
  contrast: number,
  reachCells: number,
): Quad | null {
  'worklet';
  const area = getQuadArea(quad);
  const sides: Point[][] = [];
  for (let sideIndex = 0; sideIndex < 4; sideIndex++) {
    const from = quad[(sideIndex + 1) % 4]!;
    const to = quad[(sideIndex + 2) % 4]!;
    const length = getDistance(from, to);
    const cellSize = area / length / GRID_SIZE;
    const stepLength = Math.max(1, cellSize / STEPS_PER_CELL);
    const stepsPerHalf = Math.max(3, Math.round((reachCells * cellSize) / stepLength));
    const normalX = (to.y - from.y) / length;
    const normalY = (from.x - to.x) / length;
    const step = { x: normalX * stepLength, y: normalY * stepLength };
    const crossings: Crossing[] = [];
    for (let probeIndex = 0; probeIndex < PROBE_POSITIONS.length; probeIndex++) {
      const position = PROBE_POSITIONS[probeIndex]!;
      const middle = {
        x: from.x + (to.x - from.x) * position,
        y: from.y + (to.y - from.y) * position,
      };
      const steps = locateRise(frame, middle, step, stepsPerHalf, contrast * MIN_RISE_RATIO);
      if (steps !== null) crossings.push({ position, offset: steps * stepLength });
    }
    const offsets = fitOffsets(
      crossings,
      Math.max(MIN_RESIDUAL_TOLERANCE, cellSize * MAX_RESIDUAL_CELLS),
    );
    if (offsets === null) return null;
    sides.push([
      { x: from.x + normalX * offsets.start, y: from.y + normalY * offsets.start },
      { x: to.x + normalX * offsets.end, y: to.y + normalY * offsets.end },
    ]);
  }
  const intersectSides = (a: number, b: number): Point =>
    intersectLines(sides[a]![0]!, sides[a]![1]!, sides[b]![0]!, sides[b]![1]!);
  return [intersectSides(2, 3), intersectSides(3, 0), intersectSides(0, 1), intersectSides(1, 2)];
}

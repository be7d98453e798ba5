import { GRID_SIZE } from './dictionary';
import type { Segment } from './find-segments';
import { fitLine, type Crossing } from './fit-line';
import { getDistance, getQuadArea, intersectLines } from './geometry';
import { readBlockMean, type MeasuredFrame } from './measure-noise';
import type { Point, Quad } from './types';

/** Where the probes cross a side, as fractions of its length. */
const PROBE_POSITIONS = [0.12, 0.27, 0.42, 0.58, 0.73, 0.88];
const STEPS_PER_CELL = 4;

const MIN_REACH_STEPS = 3;
/** In linear light, as a fraction of the squared contrast. */
const MIN_RISE_RATIO = 0.1;
const MAX_RESIDUAL_CELLS = 0.18;
const MIN_RESIDUAL_TOLERANCE = 0.8;

export interface Candidate {
  quad: Quad;
  /** Of the edge at which the quad's contour started. */
  contrast: number;
  /** How far the sides of `quad` may be from the marker's. */
  reachCells: number;
}

interface Probe {
  /** One step outward, in pixels. */
  stepX: number;
  stepY: number;
  reachSteps: number;
  minRise: number;
}

/** Returns the centre of the dark-to-light rise on a probe, in steps from its middle. */
function locateRise(
  frame: MeasuredFrame,
  probe: Probe,
  middleX: number,
  middleY: number,
): number | null {
  'worklet';
  const { data, width, height, bytesPerRow, isNoisy } = frame;
  const { stepX, stepY, reachSteps, minRise } = probe;
  // Truncation gives the nearest pixel after adding 0.5, and the nearest 2 x 2 block without.
  const rounding = isNoisy ? 0 : 0.5;
  const originX = middleX + rounding;
  const originY = middleY + rounding;
  let previous = 255;
  let weightSum = 0;
  let weightedStepSum = 0;
  for (let step = -reachSteps; step <= reachSteps; step++) {
    const x = (originX + step * stepX) | 0;
    const y = (originY + step * stepY) | 0;
    if (x < 0 || y < 0 || x >= width - 1 || y >= height - 1) continue;
    const index = y * bytesPerRow + x;
    const value = isNoisy ? readBlockMean(data, index, bytesPerRow) : data[index]!;
    if (value > previous) {
      // Squaring undoes the camera's gamma, which moves a blurred edge into the dark side.
      const rise = value * value - previous * previous;
      const weight = rise * rise;
      weightSum += weight;
      weightedStepSum += weight * step;
    }
    previous = value;
  }
  return weightSum > minRise * minRise ? weightedStepSum / weightSum - 0.5 : null;
}

function refineSide(
  frame: MeasuredFrame,
  candidate: Candidate,
  start: Point,
  end: Point,
): Segment | null {
  'worklet';
  const { quad, contrast, reachCells } = candidate;
  const length = getDistance(start, end);
  const cellSize = getQuadArea(quad) / length / GRID_SIZE;
  const stepLength = Math.max(1, cellSize / STEPS_PER_CELL);
  const sideX = end.x - start.x;
  const sideY = end.y - start.y;
  const normalX = sideY / length;
  const normalY = -sideX / length;
  const probe: Probe = {
    stepX: normalX * stepLength,
    stepY: normalY * stepLength,
    reachSteps: Math.max(MIN_REACH_STEPS, Math.round((reachCells * cellSize) / stepLength)),
    minRise: MIN_RISE_RATIO * contrast * contrast,
  };
  const crossings: Crossing[] = [];
  for (let index = 0; index < PROBE_POSITIONS.length; index++) {
    const position = PROBE_POSITIONS[index]!;
    const steps = locateRise(frame, probe, start.x + sideX * position, start.y + sideY * position);
    if (steps !== null) crossings.push({ position, offset: steps * stepLength });
  }
  const line = fitLine(crossings, Math.max(MIN_RESIDUAL_TOLERANCE, cellSize * MAX_RESIDUAL_CELLS));
  if (line === null) return null;

  return {
    start: { x: start.x + normalX * line.startOffset, y: start.y + normalY * line.startOffset },
    end: { x: end.x + normalX * line.endOffset, y: end.y + normalY * line.endOffset },
  };
}

function intersectSides(a: Segment, b: Segment): Point {
  'worklet';
  return intersectLines(a.start, a.end, b.start, b.end);
}

/** Moves each side of the candidate onto the nearby dark-to-light edge. Null if one has none. */
export function refineQuad(frame: MeasuredFrame, candidate: Candidate): Quad | null {
  'worklet';
  const { quad } = candidate;

  // The sides opposite the first corner come first: in a completed corner they fail most often.
  const right = refineSide(frame, candidate, quad[1], quad[2]);
  const bottom = right && refineSide(frame, candidate, quad[2], quad[3]);
  const left = bottom && refineSide(frame, candidate, quad[3], quad[0]);
  const top = left && refineSide(frame, candidate, quad[0], quad[1]);
  if (!top) return null;
  return [
    intersectSides(left, top),
    intersectSides(top, right),
    intersectSides(right, bottom),
    intersectSides(bottom, left),
  ];
}

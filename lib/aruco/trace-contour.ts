import { readBlockMean, type MeasuredFrame } from './measure-noise';
import { MAX_CONTOUR_STEPS, type ScratchBuffers } from './scratch-buffers';
import type { Edge, Point } from './types';

/** Contours run on the pixels whose two coordinates are multiples of this. */
export const CONTOUR_STEP = 2;
/** Contours end this close to the right and bottom sides, so that no step reads past the frame. */
export const FRAME_MARGIN = 4;
/** The value of the margin in the visited map. No threshold reaches it. */
export const MARGIN_MARK = 255;
/** A contour has left its object when its slope is faint at several checks in a row. */
const STEPS_PER_SLOPE_CHECK = 4;
const MAX_FAINT_CHECKS = 4;
/** A slope is faint if it is below both fractions. */
const FAINT_SLOPE_PER_START_SLOPE = 0.3;
const FAINT_SLOPE_PER_CONTRAST = 0.12;
/** A contour that retraces this many marks of earlier contours adds nothing new. */
const MAX_REVISITS = 50;
const MIN_STEP_COUNT = 36;
/** The later stages get a sample of the steps: about this many, and more of a long contour. */
const PREFERRED_POINT_COUNT = 40;
const MAX_STEPS_PER_POINT = 8;

/** The boundary of a dark region, with the dark side on the right of the direction of travel. */
export interface Contour {
  /** Evenly spaced samples; empty if the contour is too short for a marker. */
  points: Point[];
  isClosed: boolean;
  stepCount: number;
}

interface BoundaryEnd {
  /** An index in `contourPixels`. */
  lastStep: number;
  isClosed: boolean;
}

/** Walks along the boundary's dark side, clockwise (`direction` 1) or anticlockwise (-1). */
function followBoundary(
  frame: MeasuredFrame,
  buffers: ScratchBuffers,
  edge: Edge,
  direction: 1 | -1,
): BoundaryEnd {
  'worklet';
  const { data, bytesPerRow, isNoisy } = frame;
  const { visitedMap, contourPixels } = buffers;
  const { index: start, threshold, contrast } = edge;
  const left = -CONTOUR_STEP;
  const faintSlope = Math.min(
    FAINT_SLOPE_PER_START_SLOPE * (data[start + left]! - data[start]!),
    FAINT_SLOPE_PER_CONTRAST * contrast,
  );
  // Both are offsets in `data`: along the boundary, and across it to the light side.
  let forward = -direction * CONTOUR_STEP * bytesPerRow;
  let outward = left;
  let pixel = start;
  let step = MAX_CONTOUR_STEPS;
  let faintCount = 0;
  let revisitCount = 0;
  for (let check = 0; check < MAX_CONTOUR_STEPS / STEPS_PER_SLOPE_CHECK; check++) {
    for (let count = 0; count < STEPS_PER_SLOPE_CHECK; count++) {
      const ahead = pixel + forward;
      if ((isNoisy ? readBlockMean(data, ahead, bytesPerRow) : data[ahead]!) >= threshold) {
        // The dark region ends ahead: turn around this pixel's corner.
        forward = -outward;
        outward = ahead - pixel;
      } else {
        const diagonal = ahead + outward;
        if ((isNoisy ? readBlockMean(data, diagonal, bytesPerRow) : data[diagonal]!) < threshold) {
          // The dark region widens ahead: turn towards the light side.
          forward = outward;
          outward = pixel - ahead;
          pixel = diagonal;
        } else {
          pixel = ahead;
        }
        if (visitedMap[pixel] === MARGIN_MARK) return { lastStep: step, isClosed: false };
      }
      step += direction;
      contourPixels[step] = pixel;
      if (outward === left) {
        // The row scan finds left-facing edges only, so only those need a mark.
        if (visitedMap[pixel] !== 0) revisitCount++;
        visitedMap[pixel] = threshold;
        if (pixel === start) return { lastStep: step, isClosed: true };
      }
    }
    faintCount = data[pixel + outward]! - data[pixel]! < faintSlope ? faintCount + 1 : 0;
    if (faintCount === MAX_FAINT_CHECKS || revisitCount > MAX_REVISITS) break;
  }
  return { lastStep: step, isClosed: false };
}

/** Traces the boundary between the pixels below and above the threshold of `edge`. */
export function traceContour(frame: MeasuredFrame, buffers: ScratchBuffers, edge: Edge): Contour {
  'worklet';
  const { bytesPerRow } = frame;
  const { contourPixels } = buffers;
  contourPixels[MAX_CONTOUR_STEPS] = edge.index;
  const { lastStep, isClosed } = followBoundary(frame, buffers, edge, 1);
  const firstStep = isClosed
    ? MAX_CONTOUR_STEPS
    : followBoundary(frame, buffers, edge, -1).lastStep;
  const stepCount = lastStep - firstStep;
  const points: Point[] = [];
  if (stepCount >= MIN_STEP_COUNT) {
    const stepsPerPoint = Math.min(
      MAX_STEPS_PER_POINT,
      Math.ceil(stepCount / PREFERRED_POINT_COUNT),
    );
    for (let step = firstStep; step < lastStep; step += stepsPerPoint) {
      const pixel = contourPixels[step]!;
      const x = pixel % bytesPerRow;
      points.push({ x, y: (pixel - x) / bytesPerRow });
    }
  }
  return { points, isClosed, stepCount };
}

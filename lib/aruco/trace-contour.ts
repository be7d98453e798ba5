import { readBlockMean, type MeasuredFrame } from './measure-noise';
import { MAX_CONTOUR_STEPS, type ScratchBuffers } from './scratch-buffers';
import type { Contour, Edge, LuminanceFrame, Point } from './types';

/** Contours run on the pixels whose two coordinates are multiples of this. */
export const CONTOUR_STEP = 2;
/** Contours end this close to the frame's sides, so that no step reads outside the frame. */
export const FRAME_MARGIN = 4;
/** The value of the margin in the visited map. No threshold reaches it. */
const MARGIN_MARK = 255;
/** Thresholds that differ by less than this fraction of the contrast give the same contour. */
const SAME_THRESHOLD_RATIO = 0.2;
const MIN_STEP_COUNT = 30;
const PREFERRED_POINT_COUNT = 20;
const MAX_STEPS_PER_POINT = 6;

export function resetVisitedMap(frame: LuminanceFrame, visitedMap: Uint8Array): void {
  'worklet';
  const { width, height, bytesPerRow } = frame;
  const lastColumn = width - FRAME_MARGIN + (width % CONTOUR_STEP);
  const bottomStart = (height - FRAME_MARGIN) * bytesPerRow;
  visitedMap.fill(MARGIN_MARK, 0, bytesPerRow);
  visitedMap.fill(0, bytesPerRow, bottomStart);
  visitedMap.fill(MARGIN_MARK, bottomStart, height * bytesPerRow);
  for (let rowStart = 0; rowStart < bottomStart; rowStart += CONTOUR_STEP * bytesPerRow) {
    visitedMap[rowStart] = MARGIN_MARK;
    visitedMap[rowStart + lastColumn] = MARGIN_MARK;
  }
}

/** Whether a contour with a similar threshold already crosses the slope of `edge`. */
export function isEdgeVisited(edge: Edge, visitedMap: Uint8Array): boolean {
  'worklet';
  const { index, darkestIndex, threshold, contrast } = edge;
  const reach = Math.max(CONTOUR_STEP, darkestIndex - index);
  for (let pixel = index - reach; pixel <= index + reach; pixel += CONTOUR_STEP) {
    const difference = visitedMap[pixel]! - threshold;
    if (Math.abs(difference) < contrast * SAME_THRESHOLD_RATIO) return true;
  }
  return false;
}

/**
 * Walks along the dark side of the boundary, clockwise (`direction` 1) or anticlockwise (-1),
 * and stores each step's pixel. Returns the index in `contourPixels` of the last step.
 */
function followBoundary(
  frame: MeasuredFrame,
  buffers: ScratchBuffers,
  edge: Edge,
  direction: 1 | -1,
): { lastStep: number; isClosed: boolean } {
  'worklet';
  const { data, bytesPerRow, isNoisy } = frame;
  const { visitedMap, contourPixels } = buffers;
  const { index: start, threshold } = edge;
  const left = -CONTOUR_STEP;
  const stepLimit = MAX_CONTOUR_STEPS + direction * MAX_CONTOUR_STEPS;
  // Both are offsets in `data`: along the boundary, and across it to the light side.
  let forward = -direction * CONTOUR_STEP * bytesPerRow;
  let outward = left;
  let pixel = start;
  let step = MAX_CONTOUR_STEPS;
  while (step !== stepLimit && visitedMap[pixel] !== MARGIN_MARK) {
    const ahead = pixel + forward;
    const diagonal = ahead + outward;
    const previousForward = forward;
    if ((isNoisy ? readBlockMean(data, ahead, bytesPerRow) : data[ahead]!) >= threshold) {
      forward = -outward;
      outward = previousForward;
    } else if (
      (isNoisy ? readBlockMean(data, diagonal, bytesPerRow) : data[diagonal]!) < threshold
    ) {
      pixel = diagonal;
      forward = outward;
      outward = -previousForward;
    } else {
      pixel = ahead;
    }
    step += direction;
    contourPixels[step] = pixel;
    if (outward === left && visitedMap[pixel] !== MARGIN_MARK) {
      visitedMap[pixel] = threshold;
      if (pixel === start) return { lastStep: step, isClosed: true };
    }
  }
  return { lastStep: step, isClosed: false };
}

/** Traces the boundary between pixels below and above the threshold of `edge`. */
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
      Math.round(stepCount / PREFERRED_POINT_COUNT),
    );
    for (let step = firstStep; step < lastStep; step += stepsPerPoint) {
      const pixel = contourPixels[step]!;
      const x = pixel % bytesPerRow;
      points.push({ x, y: (pixel - x) / bytesPerRow });
    }
  }
  return { points, isClosed, stepCount };
}

import { CONTOUR_STEP, FRAME_MARGIN, MARGIN_MARK } from './trace-contour';
import type { Edge, LuminanceFrame } from './types';

/** Thresholds that differ by less than this fraction of the contrast give the same contour. */
const SAME_THRESHOLD_RATIO = 0.3;

/** Clears the map and marks the frame's margin, where every contour ends. */
export function resetVisitedMap(frame: LuminanceFrame, visitedMap: Uint8Array): void {
  'worklet';
  const { width, height, bytesPerRow } = frame;
  const rightColumn = width - FRAME_MARGIN + (width % CONTOUR_STEP);
  const bottomStart = (height - FRAME_MARGIN) * bytesPerRow;
  visitedMap.fill(MARGIN_MARK, 0, bytesPerRow);
  visitedMap.fill(0, bytesPerRow, bottomStart);
  visitedMap.fill(MARGIN_MARK, bottomStart, height * bytesPerRow);
  for (let rowStart = 0; rowStart < bottomStart; rowStart += CONTOUR_STEP * bytesPerRow) {
    visitedMap[rowStart] = MARGIN_MARK;
    visitedMap[rowStart + rightColumn] = MARGIN_MARK;
  }
}

/**
 * Whether a contour already crosses the slope of `edge`: at a similar threshold, or above its
 * light side, in which case the scan saw only a part of that stronger edge.
 */
export function isEdgeVisited(edge: Edge, visitedMap: Uint8Array): boolean {
  'worklet';
  const { index, darkestIndex, threshold, contrast } = edge;
  const tolerance = contrast * SAME_THRESHOLD_RATIO;
  const reach = darkestIndex > index ? darkestIndex - index : CONTOUR_STEP;
  for (let pixel = index - reach; pixel <= index + reach; pixel += CONTOUR_STEP) {
    const difference = visitedMap[pixel]! - threshold;
    if (difference > -tolerance && (difference < tolerance || difference > contrast / 2))
      return true;
  }
  return false;
}

import { readBlockMean, type MeasuredFrame } from './measure-noise';
import { CONTOUR_STEP, FRAME_MARGIN } from './trace-contour';
import type { Edge } from './types';

const SCAN_STEP = 4;
const MIN_CONTRAST = 12;
const MIN_CONTRAST_IN_SIGMAS = 5;
/**
 * On some row through a marker, white follows black within three cells. This fraction of the
 * frame's shorter side is three cells of the largest marker that fits with its quiet zone.
 */
const MAX_DARK_RUN_RATIO = 0.42;
/** The fraction of an edge's contrast that the luminance must regain to end the dark run. */
const MIN_RECOVERY_RATIO = 0.25;

/** Follows a fall from `light` to its bottom, which under blur is several samples further on. */
function measureEdge(frame: MeasuredFrame, darkIndex: number, light: number, rowEnd: number): Edge {
  'worklet';
  const { data, bytesPerRow, isNoisy, sampleNoise } = frame;
  let dark = light;
  let darkestIndex = darkIndex;
  for (let index = darkIndex; index < rowEnd; index += SCAN_STEP) {
    const value = isNoisy ? readBlockMean(data, index, bytesPerRow) : data[index]!;
    if (value >= dark - sampleNoise) break;
    dark = value;
    darkestIndex = index;
  }
  const threshold = (light + dark + 1) >> 1;
  // This ends at the latest on the sample that had the value `light`.
  let lightIndex = darkestIndex - CONTOUR_STEP;
  while ((isNoisy ? readBlockMean(data, lightIndex, bytesPerRow) : data[lightIndex]!) < threshold) {
    lightIndex -= CONTOUR_STEP;
  }
  return { index: lightIndex + CONTOUR_STEP, darkestIndex, threshold, contrast: light - dark };
}

/**
 * Finds the light-to-dark transitions of row `y` that light soon follows again. That condition
 * drops the long outline of a card on a dark table.
 */
export function findEdges(frame: MeasuredFrame, y: number, maxDarkRatio: number): Edge[] {
  'worklet';
  const { data, width, height, bytesPerRow, isNoisy, sampleNoise } = frame;
  const minContrast = Math.max(MIN_CONTRAST, MIN_CONTRAST_IN_SIGMAS * sampleNoise);

  const maxDarkRun = MAX_DARK_RUN_RATIO * Math.min(width, height);
  const rowEnd = y * bytesPerRow + width - FRAME_MARGIN;
  const edges: Edge[] = [];
  let pendingEdge: Edge | null = null;
  let recoveryLevel = 0;
  // The highest luminance since the last edge, and the level below which the next edge starts.
  let light = 0;
  let maxDark = 0;
  for (let index = y * bytesPerRow; index < rowEnd; index += SCAN_STEP) {
    const value = isNoisy ? readBlockMean(data, index, bytesPerRow) : data[index]!;
    if (value > light) {
      light = value;
      maxDark = (light * maxDarkRatio) | 0;
      if (light - maxDark < minContrast) maxDark = (light - minContrast) | 0;
      if (pendingEdge !== null && value > recoveryLevel) {
        if (index - pendingEdge.index < maxDarkRun) edges.push(pendingEdge);
        pendingEdge = null;
      }
    } else if (value < maxDark) {
      pendingEdge = measureEdge(frame, index, light, rowEnd);
      index = pendingEdge.darkestIndex;
      light -= pendingEdge.contrast;
      recoveryLevel = light + pendingEdge.contrast * MIN_RECOVERY_RATIO;
      maxDark = 0;
    }
  }
  return edges;
}

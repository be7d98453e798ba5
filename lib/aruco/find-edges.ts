import { readBlockMean, type MeasuredFrame } from './measure-noise';
import { CONTOUR_STEP, FRAME_MARGIN } from './trace-contour';
import type { Edge } from './types';

const SCAN_STEP = 4;
/** Ink is at most this fraction of the paper's luminance. */
const MAX_DARK_RATIO = 0.72;
const MIN_CONTRAST = 10;
const MIN_CONTRAST_IN_SIGMAS = 5;

/** Finds the light-to-dark transitions of row `y`, from left to right. */
export function findEdges(frame: MeasuredFrame, y: number): Edge[] {
  'worklet';
  const { data, width, bytesPerRow, isNoisy, sampleNoise } = frame;
  const minContrast = Math.max(MIN_CONTRAST, MIN_CONTRAST_IN_SIGMAS * sampleNoise);
  const rowEnd = y * bytesPerRow + width - FRAME_MARGIN;
  const edges: Edge[] = [];
  let light = 0;
  let maxDark = 0;
  for (let index = y * bytesPerRow; index < rowEnd; index += SCAN_STEP) {
    let value = isNoisy ? readBlockMean(data, index, bytesPerRow) : data[index]!;
    if (value > light) {
      light = value;
      maxDark = Math.min(light * MAX_DARK_RATIO, light - minContrast);
    } else if (value < maxDark) {
      // A blurred edge keeps falling over several samples.
      while (index + SCAN_STEP < rowEnd) {
        const nextIndex = index + SCAN_STEP;
        const next = isNoisy ? readBlockMean(data, nextIndex, bytesPerRow) : data[nextIndex]!;
        if (next >= value - sampleNoise) break;
        value = next;
        index = nextIndex;
      }
      const threshold = (light + value + 1) >> 1;
      let start = index;
      for (;;) {
        const left = start - CONTOUR_STEP;
        if ((isNoisy ? readBlockMean(data, left, bytesPerRow) : data[left]!) >= threshold) break;
        start = left;
      }
      edges.push({ index: start, darkestIndex: index, threshold, contrast: light - value });
      light = 0;
      maxDark = 0;
    }
  }
  return edges;
}

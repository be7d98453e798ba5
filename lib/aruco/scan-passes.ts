import { getQuadArea } from './geometry';
import { FRAME_MARGIN } from './trace-contour';
import type { DetectedMarker } from './types';

export interface ScanPass {
  /** The scanned rows are `rowOffset` plus a multiple of `rowStep`. Both must be even. */
  rowStep: number;
  rowOffset: number;
  /** The luminance of an edge's dark side over that of its light side. */
  maxDarkRatio: number;
}

export const MAIN_PASS: ScanPass = { rowStep: 12, rowOffset: 0, maxDarkRatio: 0.58 };
/** Haze and glare wash out the ink. Edges this faint are mostly clutter, so few rows are read. */
const FAINT_MARKER_PASS: ScanPass = { rowStep: 24, rowOffset: 6, maxDarkRatio: 0.76 };
/** Only two rows of the main pass cross a small marker, so this one reads the rows between. */
const SMALL_MARKER_PASS: ScanPass = { rowStep: 12, rowOffset: 6, maxDarkRatio: 0.66 };
const SMALL_MARKER_AREA = 33 * 33;

/** Returns the pass that can still find something after the main pass found `markers`. */
export function chooseExtraPass(markers: DetectedMarker[]): ScanPass | null {
  'worklet';
  if (markers.length === 0) return FAINT_MARKER_PASS;
  const hasSmallMarker = markers.some(({ corners }) => getQuadArea(corners) < SMALL_MARKER_AREA);
  return hasSmallMarker ? SMALL_MARKER_PASS : null;
}

/** Starts in the middle, where the user aims, in case the work runs out before the last row. */
export function listScanRows(height: number, pass: ScanPass): number[] {
  'worklet';
  const { rowStep, rowOffset } = pass;
  const middle = rowOffset + rowStep * Math.round(height / 2 / rowStep);
  const rows = [middle];
  for (let distance = rowStep; distance <= middle; distance += rowStep) {
    rows.push(middle - distance, middle + distance);
  }
  return rows.filter((y) => y > 0 && y < height - FRAME_MARGIN);
}

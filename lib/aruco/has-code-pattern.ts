import { interpolatePoints } from './geometry';
import type { MeasuredFrame } from './measure-noise';
import type { Candidate } from './refine-quad';

/** The centres of the code cells, as fractions of the marker's side. */
const CELL_CENTERS = [1.5 / 6, 2.5 / 6, 3.5 / 6, 4.5 / 6];
/** Above the darkest cell, as a fraction of the candidate's contrast. */
const MIN_LIGHT_CELL_RATIO = 0.35;
/** Every code has at least four white cells, but a rough quad may miss some. */
const MIN_LIGHT_CELL_COUNT = 2;

/**
 * A cheap test that spares solid shapes, such as chessboard squares, the later stages. It
 * ignores perspective, and rejects a candidate whose code cells leave the frame.
 */
export function hasCodePattern(frame: MeasuredFrame, candidate: Candidate): boolean {
  'worklet';
  const { data, width, height, bytesPerRow } = frame;
  const { quad, contrast } = candidate;
  const values: number[] = [];
  for (let rowIndex = 0; rowIndex < CELL_CENTERS.length; rowIndex++) {
    const start = interpolatePoints(quad[0], quad[3], CELL_CENTERS[rowIndex]!);
    const end = interpolatePoints(quad[1], quad[2], CELL_CENTERS[rowIndex]!);
    for (let columnIndex = 0; columnIndex < CELL_CENTERS.length; columnIndex++) {
      const fraction = CELL_CENTERS[columnIndex]!;
      const x = (start.x + fraction * (end.x - start.x) + 0.5) | 0;
      const y = (start.y + fraction * (end.y - start.y) + 0.5) | 0;
      if (x < 0 || y < 0 || x >= width || y >= height) return false;
      values.push(data[y * bytesPerRow + x]!);
    }
  }
  const minLight = Math.min(...values) + MIN_LIGHT_CELL_RATIO * contrast;
  return values.filter((value) => value > minLight).length >= MIN_LIGHT_CELL_COUNT;
}

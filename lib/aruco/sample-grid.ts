import { GRID_SIZE } from './dictionary';
import type { MeasuredFrame } from './measure-noise';
import type { Quad } from './types';

/**
 * Reads the luminance at every pair of `positions`, row by row. A position is in cells from the
 * first corner of `quad`, so the marker spans 0 to 6. Outside the frame the nearest pixel is read.
 */
export function sampleGrid(
  frame: MeasuredFrame,
  quad: Quad,
  positions: readonly number[],
): number[] {
  'worklet';
  const { data, width, height, bytesPerRow, isNoisy } = frame;
  const { x: x0, y: y0 } = quad[0];
  const { x: x1, y: y1 } = quad[1];
  const { x: x2, y: y2 } = quad[2];
  const { x: x3, y: y3 } = quad[3];
  // The square-to-quad homography: (x, y, depth) is linear in the column and in the row.
  const skewX = x0 - x1 + x2 - x3;
  const skewY = y0 - y1 + y2 - y3;
  const determinant = (x1 - x2) * (y3 - y2) - (x3 - x2) * (y1 - y2);
  const depthPerColumn = (skewX * (y3 - y2) - skewY * (x3 - x2)) / determinant;
  const depthPerRow = (skewY * (x1 - x2) - skewX * (y1 - y2)) / determinant;
  const xPerColumn = x1 - x0 + depthPerColumn * x1;
  const yPerColumn = y1 - y0 + depthPerColumn * y1;
  const xPerRow = x3 - x0 + depthPerRow * x3;
  const yPerRow = y3 - y0 + depthPerRow * y3;

  const maxX = width - 2;
  const maxY = height - 2;
  const count = positions.length;
  const samples = new Array<number>(count * count);
  for (let rowIndex = 0; rowIndex < count; rowIndex++) {
    const row = positions[rowIndex]!;
    const rowX = x0 * GRID_SIZE + xPerRow * row;
    const rowY = y0 * GRID_SIZE + yPerRow * row;
    const rowDepth = GRID_SIZE + depthPerRow * row;
    for (let columnIndex = 0; columnIndex < count; columnIndex++) {
      const column = positions[columnIndex]!;
      const depth = rowDepth + depthPerColumn * column;
      let x = (rowX + xPerColumn * column) / depth;
      let y = (rowY + yPerColumn * column) / depth;
      // Unlike Math.min and Math.max, these comparisons also replace a degenerate quad's NaN.
      x = x > 0 ? (x < maxX ? x : maxX) : 0;
      y = y > 0 ? (y < maxY ? y : maxY) : 0;
      const above = (y | 0) * bytesPerRow + (x | 0);
      const below = above + bytesPerRow;
      // Bilinear interpolation; equal weights suppress the most noise.
      const rightWeight = isNoisy ? 0.5 : x - (x | 0);
      const belowWeight = isNoisy ? 0.5 : y - (y | 0);
      const topLeft = data[above]!;
      const bottomLeft = data[below]!;
      const top = topLeft + rightWeight * (data[above + 1]! - topLeft);
      const bottom = bottomLeft + rightWeight * (data[below + 1]! - bottomLeft);
      samples[rowIndex * count + columnIndex] = (top + belowWeight * (bottom - top)) | 0;
    }
  }
  return samples;
}

import { captureFrame } from '@/bench/detector/synthetic/optics';
import { createRandom } from '@/bench/detector/synthetic/random';
import { createCanvas, drawShape, type Canvas } from '@/dev/frames/canvas';
import { createGridShape, PAPER_VALUE } from '@/dev/frames/shapes';
import { createPlacement } from '@/dev/frames/transform';
import { detectMarkers } from '@/lib/aruco/detect-markers';
import type { LuminanceFrame } from '@/lib/aruco/types';

export const CENTER = { x: 80, y: 80 };
export const CELL_SIZE = 14;
/** Maps cells from the marker's centre to pixels. */
export const CELLS_TO_FRAME = createPlacement(CENTER, CELL_SIZE, 20);

const DAYLIGHT = { paperLuminance: 210, noiseSigma: 2 };

/** Draws `cells` (true = white), 6 marker cells wide, on a sheet of paper that fills the canvas. */
export function drawCells(cells: boolean[][], inkValue = 0.2): Canvas {
  const canvas = createCanvas(2 * CENTER.x, 2 * CENTER.y, PAPER_VALUE);
  drawShape(canvas, createGridShape(cells, 6, inkValue), CELLS_TO_FRAME);
  return canvas;
}

export function detectIds(frame: LuminanceFrame): number[] {
  return detectMarkers(frame).map(({ id }) => id);
}

/** Photographs `canvas` with the benchmark's lens and sensor, and returns the detected ids. */
export function captureIds(canvas: Canvas, exposure = DAYLIGHT): number[] {
  return detectIds(captureFrame(canvas, createRandom(1), exposure));
}

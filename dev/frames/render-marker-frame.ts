import { getMarkerCells } from '../../lib/aruco/dictionary';
import type { LuminanceFrame, Point } from '../../lib/aruco/types';
import { convertToFrame, createCanvas, drawShape } from './canvas';
import { createGridShape, createRectangleShape, PAPER_VALUE } from './shapes';
import { composeTransforms, createPlacement, createTilt, type Tilt } from './transform';

export interface SceneMarker {
  markerId: number;
  /** In pixels, before the scene's tilt. */
  center: Point;
  sideLength: number;
  /** Clockwise; 0 is upright. */
  rotationDegrees?: number;
}

export interface MarkerScene {
  width: number;
  height: number;
  /** Defaults to `width`. */
  bytesPerRow?: number;
  markers: readonly SceneMarker[];
  /** Tilts the whole table about the frame's centre. */
  tilt?: Tilt;
}

const TABLE_VALUE = 0.5;
/** One white cell on each side of the six marker cells. */
const PAPER_SIDE_RATIO = 8 / 6;
const NO_TILT: Tilt = { degrees: 0, axisDegrees: 0 };

/** Renders markers, each on a white square, on a plain table. The result is deterministic. */
export function renderMarkerFrame(scene: MarkerScene): LuminanceFrame {
  const { width, height, bytesPerRow, markers, tilt = NO_TILT } = scene;
  const canvas = createCanvas(width, height, TABLE_VALUE);
  const view = createTilt({ x: width / 2, y: height / 2 }, tilt, Math.max(width, height));
  const paper = createRectangleShape(PAPER_SIDE_RATIO, PAPER_SIDE_RATIO, PAPER_VALUE);
  for (const { markerId, center, sideLength, rotationDegrees } of markers) {
    const transform = composeTransforms(view, createPlacement(center, sideLength, rotationDegrees));
    drawShape(canvas, paper, transform);
    drawShape(canvas, createGridShape(getMarkerCells(markerId), 1), transform);
  }
  return convertToFrame(canvas, bytesPerRow);
}

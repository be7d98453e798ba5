import type { LuminanceFrame, Quad } from '../../lib/aruco/types';
import { invertTransform, projectPoint, type Transform } from './transform';

/** An image of luminance from 0 (black) to 1 (white). */
export interface Canvas {
  values: Float32Array;
  width: number;
  height: number;
}

/** A flat object centred on its origin. `getValue` returns null where it is transparent. */
export interface Shape {
  width: number;
  height: number;
  getValue: (x: number, y: number) => number | null;
}

/** A rotated-grid antialiasing pattern, in pixels from the pixel centre. */
const SUBPIXEL_OFFSETS = [
  { x: -0.125, y: -0.375 },
  { x: 0.375, y: -0.125 },
  { x: 0.125, y: 0.375 },
  { x: -0.375, y: 0.125 },
];

export function createCanvas(width: number, height: number, value: number): Canvas {
  return { values: new Float32Array(width * height).fill(value), width, height };
}

/** Returns the corners of an origin-centred rectangle, clockwise from its top-left. */
export function projectRectangle(transform: Transform, width: number, height: number): Quad {
  return [
    projectPoint(transform, { x: -width / 2, y: -height / 2 }),
    projectPoint(transform, { x: width / 2, y: -height / 2 }),
    projectPoint(transform, { x: width / 2, y: height / 2 }),
    projectPoint(transform, { x: -width / 2, y: height / 2 }),
  ];
}

function getPixelRange(coordinates: number[], pixelCount: number): [number, number] {
  return [
    Math.max(0, Math.floor(Math.min(...coordinates))),
    Math.min(pixelCount - 1, Math.ceil(Math.max(...coordinates))),
  ];
}

/** Paints `shape` over the canvas; `transform` maps shape coordinates to pixels. */
export function drawShape(canvas: Canvas, shape: Shape, transform: Transform): void {
  const corners = projectRectangle(transform, shape.width, shape.height);
  const [left, right] = getPixelRange(
    corners.map(({ x }) => x),
    canvas.width,
  );
  const [top, bottom] = getPixelRange(
    corners.map(({ y }) => y),
    canvas.height,
  );
  const [a, b, c, d, e, f, g, h, i] = invertTransform(transform);
  const halfWidth = shape.width / 2;
  const halfHeight = shape.height / 2;

  const getShapeValue = (pixelX: number, pixelY: number): number | null => {
    const depth = g * pixelX + h * pixelY + i;
    const x = (a * pixelX + b * pixelY + c) / depth;
    const y = (d * pixelX + e * pixelY + f) / depth;
    const isInside = x > -halfWidth && x < halfWidth && y > -halfHeight && y < halfHeight;
    return isInside ? shape.getValue(x, y) : null;
  };

  for (let y = top; y <= bottom; y++) {
    for (let x = left; x <= right; x++) {
      const index = y * canvas.width + x;
      const background = canvas.values[index] ?? 0;
      let sum = 0;
      for (const offset of SUBPIXEL_OFFSETS) {
        sum += getShapeValue(x + offset.x, y + offset.y) ?? background;
      }
      canvas.values[index] = sum / SUBPIXEL_OFFSETS.length;
    }
  }
}

export function convertToFrame(canvas: Canvas, bytesPerRow = canvas.width): LuminanceFrame {
  const { values, width, height } = canvas;
  const clampedBytes = new Uint8ClampedArray(bytesPerRow * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      clampedBytes[y * bytesPerRow + x] = 255 * (values[y * width + x] ?? 0);
    }
  }
  return { data: new Uint8Array(clampedBytes.buffer), width, height, bytesPerRow };
}

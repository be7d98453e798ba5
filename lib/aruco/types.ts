/** An 8-bit grayscale image. The last row may lack its padding. */
export interface LuminanceFrame {
  data: Uint8Array;
  width: number;
  height: number;
  bytesPerRow: number;
}

/** Frame coordinates in pixels, with y pointing down. Pixel centres are at whole numbers. */
export interface Point {
  x: number;
  y: number;
}

/** Four corners in clockwise order. */
export type Quad = [Point, Point, Point, Point];

export interface DetectedMarker {
  id: number;
  /** Top-left, top-right, bottom-right, bottom-left in the marker's own orientation. */
  corners: Quad;
}

/** A light-to-dark transition on a scanned row. */
export interface Edge {
  /** Index in the frame's data of the first pixel below `threshold`. */
  index: number;
  /** Index of the pixel where the luminance stops falling. */
  darkestIndex: number;
  /** The luminance halfway between the light and the dark side. */
  threshold: number;
  contrast: number;
}

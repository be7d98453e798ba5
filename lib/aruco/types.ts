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

import type { Point } from '../aruco/types';

export interface Size {
  width: number;
  height: number;
}

export interface Rect extends Point, Size {}

export type FrameRotation = 0 | 90 | 180 | 270;

/** A frame as the sensor delivers it, usually landscape under a portrait screen. */
export interface FrameGeometry extends Size {
  /** Clockwise rotation, in degrees, that makes the frame upright on the screen. */
  rotation: FrameRotation;
}

export function isSameGeometry(first: FrameGeometry, second: FrameGeometry): boolean {
  return (
    first.width === second.width &&
    first.height === second.height &&
    first.rotation === second.rotation
  );
}

export function centerRect(size: Size, container: Size): Rect {
  return {
    x: (container.width - size.width) / 2,
    y: (container.height - size.height) / 2,
    width: size.width,
    height: size.height,
  };
}

export function isPointInRect({ x, y }: Point, rect: Rect): boolean {
  return x >= rect.x && x <= rect.x + rect.width && y >= rect.y && y <= rect.y + rect.height;
}

/** The upright frame, scaled to cover the preview. It overhangs the preview on one axis. */
export function getCoverRect(frame: FrameGeometry, previewSize: Size): Rect {
  const isSideways = frame.rotation % 180 !== 0;
  const width = isSideways ? frame.height : frame.width;
  const height = isSideways ? frame.width : frame.height;
  const scale = Math.max(previewSize.width / width, previewSize.height / height);
  return centerRect({ width: width * scale, height: height * scale }, previewSize);
}

/** Rotates a point of the unit square clockwise about the square's center. */
export function rotateUnitPoint({ x, y }: Point, rotation: FrameRotation): Point {
  switch (rotation) {
    case 0:
      return { x, y };
    case 90:
      return { x: 1 - y, y: x };
    case 180:
      return { x: 1 - x, y: 1 - y };
    case 270:
      return { x: y, y: 1 - x };
  }
}

export function mapFramePointToPreview(
  point: Point,
  frame: FrameGeometry,
  previewSize: Size,
): Point {
  const unitPoint = { x: point.x / frame.width, y: point.y / frame.height };
  const uprightPoint = rotateUnitPoint(unitPoint, frame.rotation);
  const cover = getCoverRect(frame, previewSize);
  return {
    x: cover.x + uprightPoint.x * cover.width,
    y: cover.y + uprightPoint.y * cover.height,
  };
}

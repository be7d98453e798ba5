import type { Quad } from '../../aruco/types';

/** The angle of the marker's rightward axis, in radians. */
export function getHeading([topLeft, topRight, bottomRight, bottomLeft]: Quad): number {
  return Math.atan2(
    topRight.y - topLeft.y + bottomRight.y - bottomLeft.y,
    topRight.x - topLeft.x + bottomRight.x - bottomLeft.x,
  );
}

/** Returns `angle - reference`, from -pi to pi. */
export function subtractAngles(angle: number, reference: number): number {
  return Math.atan2(Math.sin(angle - reference), Math.cos(angle - reference));
}

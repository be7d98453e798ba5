import type { Point } from '../aruco/types';

/** The mean of `points`, which must not be empty. */
export function getCenter(points: readonly Point[]): Point {
  'worklet';
  let x = 0;
  let y = 0;
  for (const point of points) {
    x += point.x;
    y += point.y;
  }
  return { x: x / points.length, y: y / points.length };
}

import type { Point } from './types';

interface Bulge {
  index: number;
  /** The distance of `points[index]` from the chord, times the chord's length. */
  doubleArea: number;
}

export function findFarthestIndex(points: Point[], origin: Point): number {
  'worklet';
  const { x, y } = origin;
  const count = points.length;
  let farthestIndex = 0;
  let maxSquaredDistance = 0;
  for (let index = 0; index < count; index++) {
    const point = points[index]!;
    const offsetX = point.x - x;
    const offsetY = point.y - y;
    const squaredDistance = offsetX * offsetX + offsetY * offsetY;
    if (squaredDistance > maxSquaredDistance) {
      maxSquaredDistance = squaredDistance;
      farthestIndex = index;
    }
  }
  return farthestIndex;
}

/** Returns a closed contour as a polyline that starts and ends at one of its corners. */
export function openLoop(points: Point[]): Point[] {
  'worklet';
  const cornerIndex = findFarthestIndex(points, points[0]!);
  return points.slice(cornerIndex).concat(points.slice(0, cornerIndex + 1));
}

/** Finds the point between two indices that is farthest from the chord joining them. */
export function findBulge(points: Point[], startIndex: number, endIndex: number): Bulge {
  'worklet';
  const start = points[startIndex]!;
  const end = points[endIndex]!;
  const chordX = end.x - start.x;
  const chordY = end.y - start.y;
  const chordOffset = chordX * start.y - chordY * start.x;
  let bulgeIndex = startIndex;
  let doubleArea = 0;
  for (let index = startIndex + 1; index < endIndex; index++) {
    const point = points[index]!;
    let offset = chordX * point.y - chordY * point.x - chordOffset;
    if (offset < 0) offset = -offset;
    if (offset > doubleArea) {
      doubleArea = offset;
      bulgeIndex = index;
    }
  }
  return { index: bulgeIndex, doubleArea };
}

/** Positive for clockwise points. */
export function getPolygonArea(points: Point[]): number {
  'worklet';
  const count = points.length;
  let previous = points[count - 1]!;
  let doubleArea = 0;
  for (let index = 0; index < count; index++) {
    const point = points[index]!;
    doubleArea += previous.x * point.y - point.x * previous.y;
    previous = point;
  }
  return doubleArea / 2;
}

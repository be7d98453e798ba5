import { getQuadArea } from './geometry';
import type { Point, Quad } from './types';

/** The contour's area over the quad's. Blur rounds the corners, which shrinks the quad. */
const MIN_AREA_RATIO = 0.85;
const MAX_AREA_RATIO = 1.4;
const MIN_AREA = 150;

/** Positive for clockwise points. */
function getPolygonArea(points: Point[]): number {
  'worklet';
  let previous = points[points.length - 1]!;
  let doubleArea = 0;
  for (let index = 0; index < points.length; index++) {
    const point = points[index]!;
    doubleArea += previous.x * point.y - point.x * previous.y;
    previous = point;
  }
  return doubleArea / 2;
}

export function findFarthestIndex(points: Point[], origin: Point): number {
  'worklet';
  const { x, y } = origin;
  let farthestIndex = 0;
  let maxSquaredDistance = 0;
  for (let index = 0; index < points.length; index++) {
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

/** Returns the quad of a closed contour's four extreme points, if it covers the same area. */
export function fitQuad(points: Point[]): Quad | null {
  'worklet';
  const area = getPolygonArea(points);
  if (area < MIN_AREA) return null;
  const first = points[findFarthestIndex(points, points[0]!)]!;
  const third = points[findFarthestIndex(points, first)]!;
  const diagonalX = third.x - first.x;
  const diagonalY = third.y - first.y;
  let second = first;
  let fourth = first;
  let minOffset = diagonalX * first.y - diagonalY * first.x;
  let maxOffset = minOffset;
  for (let index = 0; index < points.length; index++) {
    const point = points[index]!;
    const offset = diagonalX * point.y - diagonalY * point.x;
    if (offset < minOffset) {
      minOffset = offset;
      second = point;
    } else if (offset > maxOffset) {
      maxOffset = offset;
      fourth = point;
    }
  }
  const quad: Quad = [first, second, third, fourth];
  const areaRatio = area / getQuadArea(quad);
  return areaRatio > MIN_AREA_RATIO && areaRatio < MAX_AREA_RATIO ? quad : null;
}

import type { Point, Quad } from './types';

export function getDistance(from: Point, to: Point): number {
  'worklet';
  const offsetX = to.x - from.x;
  const offsetY = to.y - from.y;
  return Math.sqrt(offsetX * offsetX + offsetY * offsetY);
}

export function interpolatePoints(from: Point, to: Point, fraction: number): Point {
  'worklet';
  return { x: from.x + fraction * (to.x - from.x), y: from.y + fraction * (to.y - from.y) };
}

export function getQuadCenter(quad: Quad): Point {
  'worklet';
  return {
    x: (quad[0].x + quad[1].x + quad[2].x + quad[3].x) / 4,
    y: (quad[0].y + quad[1].y + quad[2].y + quad[3].y) / 4,
  };
}

/** Positive for clockwise corners. */
export function getQuadArea(quad: Quad): number {
  'worklet';
  return (
    ((quad[2].x - quad[0].x) * (quad[3].y - quad[1].y) -
      (quad[2].y - quad[0].y) * (quad[3].x - quad[1].x)) /
    2
  );
}

/** The cross product of the two legs: positive if the path turns clockwise at `corner`. */
export function getTurn(from: Point, corner: Point, to: Point): number {
  'worklet';
  return (corner.x - from.x) * (to.y - corner.y) - (corner.y - from.y) * (to.x - corner.x);
}

export function containsPoint(quad: Quad, point: Point): boolean {
  'worklet';
  return (
    getTurn(quad[0], quad[1], point) > 0 &&
    getTurn(quad[1], quad[2], point) > 0 &&
    getTurn(quad[2], quad[3], point) > 0 &&
    getTurn(quad[3], quad[0], point) > 0
  );
}

/** Returns where the infinite line through `a` and `b` meets the one through `c` and `d`. */
export function intersectLines(a: Point, b: Point, c: Point, d: Point): Point {
  'worklet';
  const startSide = getTurn(c, d, a);
  return interpolatePoints(a, b, startSide / (startSide - getTurn(c, d, b)));
}

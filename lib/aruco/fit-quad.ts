import { getQuadArea } from './geometry';
import { findBulge } from './polyline';
import type { Point, Quad } from './types';

/** The contour's area over the quad's. Blur rounds the corners, which shrinks the quad. */
const MIN_AREA_RATIO = 0.85;
const MAX_AREA_RATIO = 1.4;

/** Returns the quad inscribed in `loop` (see `openLoop`), if it covers about the loop's `area`. */
export function fitQuad(loop: Point[], area: number): Quad | null {
  'worklet';
  const lastIndex = loop.length - 1;
  // Each corner is the point farthest from the chord between its two neighbours.
  const second = findBulge(loop, 0, lastIndex >> 1).index;
  const fourth = findBulge(loop, lastIndex >> 1, lastIndex).index;
  const third = findBulge(loop, second, fourth).index;
  const quad: Quad = [loop[0]!, loop[second]!, loop[third]!, loop[fourth]!];
  const areaRatio = area / getQuadArea(quad);
  return areaRatio > MIN_AREA_RATIO && areaRatio < MAX_AREA_RATIO ? quad : null;
}

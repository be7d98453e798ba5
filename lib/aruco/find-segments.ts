import { getDistance, getTurn } from './geometry';
import { findBulge, findFarthestIndex } from './polyline';
import type { Point } from './types';

const MIN_INDEX_SPAN = 2;
const MIN_SEGMENT_LENGTH = 16;
/** A segment may bulge by this many pixels plus this fraction of its length. */
const BULGE_TOLERANCE = 2;
const BULGE_TOLERANCE_RATIO = 0.03;
/** The sine of the angle below which two consecutive segments are one. */
const MAX_COLLINEAR_SINE = 0.2;

export interface Segment {
  start: Point;
  end: Point;
}

function isContinuation(segment: Segment, start: Point, end: Point): boolean {
  'worklet';
  if (segment.end !== start) return false;
  const lengthProduct = getDistance(segment.start, start) * getDistance(start, end);
  return Math.abs(getTurn(segment.start, start, end)) < MAX_COLLINEAR_SINE * lengthProduct;
}

/** Splits a polyline into straight segments (Douglas-Peucker), and drops the short ones. */
export function findSegments(points: Point[]): Segment[] {
  'worklet';
  const segments: Segment[] = [];
  // A loop's two ends give no chord, so the first split is at the farthest point.
  const pendingEnds = [points.length - 1, findFarthestIndex(points, points[0]!)];
  let startIndex = 0;
  while (pendingEnds.length > 0) {
    const endIndex = pendingEnds[pendingEnds.length - 1]!;
    if (endIndex - startIndex >= MIN_INDEX_SPAN) {
      const start = points[startIndex]!;
      const end = points[endIndex]!;
      const length = getDistance(start, end);
      const bulge = findBulge(points, startIndex, endIndex);
      if (bulge.doubleArea > length * (BULGE_TOLERANCE + BULGE_TOLERANCE_RATIO * length)) {
        pendingEnds.push(bulge.index);
        continue;
      }
      const previous = segments.at(-1);
      // A side that is parallel to an earlier chord gets split at an arbitrary point.
      if (previous !== undefined && isContinuation(previous, start, end)) previous.end = end;
      else if (length > MIN_SEGMENT_LENGTH) segments.push({ start, end });
    }
    startIndex = pendingEnds.pop()!;
  }
  return segments;
}

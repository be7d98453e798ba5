import { findFarthestIndex } from './fit-quad';
import { getDistance, getTurn, intersectLines } from './geometry';
import type { Contour, Point, Quad } from './types';

const MIN_SEGMENT_POINTS = 3;
const MIN_STRAIGHTNESS_TOLERANCE = 2.5;
const STRAIGHTNESS_TOLERANCE_RATIO = 0.05;
/** The sine of the angle between a corner's two legs. */
const MIN_CORNER_SINE = 0.8;
const MIN_SIDE_LENGTH = 30;
/** The shorter leg over the longer one. */
const MIN_LEG_RATIO = 0.3;
const MIN_WHOLE_LEG_RATIO = 0.8;
/** The length of a rounded corner over the longer leg. */
const MAX_CORNER_GAP_RATIO = 0.35;

interface Segment {
  start: Point;
  end: Point;
}

/** Splits a polyline into its straight segments (Douglas-Peucker), dropping the short ones. */
function findSegments(points: Point[]): Segment[] {
  'worklet';
  const segments: Segment[] = [];
  const pendingEnds = [points.length - 1];
  let startIndex = 0;
  while (pendingEnds.length > 0) {
    const endIndex = pendingEnds[pendingEnds.length - 1]!;
    if (endIndex - startIndex >= MIN_SEGMENT_POINTS) {
      const start = points[startIndex]!;
      const end = points[endIndex]!;
      const chordX = end.x - start.x;
      const chordY = end.y - start.y;
      const length = Math.sqrt(chordX * chordX + chordY * chordY);
      const chordOffset = chordX * start.y - chordY * start.x;
      let maxOffset =
        length * Math.max(MIN_STRAIGHTNESS_TOLERANCE, length * STRAIGHTNESS_TOLERANCE_RATIO);
      let splitIndex = -1;
      for (let index = startIndex + 1; index < endIndex; index++) {
        const point = points[index]!;
        const offset = chordX * point.y - chordY * point.x - chordOffset;
        if (offset > maxOffset || -offset > maxOffset) {
          maxOffset = offset < 0 ? -offset : offset;
          splitIndex = index;
        }
      }
      if (splitIndex !== -1) {
        pendingEnds.push(splitIndex);
        continue;
      }
      segments.push({ start, end });
    }
    startIndex = pendingEnds.pop()!;
  }
  return segments;
}

/** Returns the parallelogram on two segments, if they meet like two sides of a marker. */
function completeCorner(incoming: Segment, outgoing: Segment): Quad | null {
  'worklet';
  if (getTurn(incoming.start, incoming.end, outgoing.end) <= 0) return null;
  const corner = intersectLines(incoming.start, incoming.end, outgoing.start, outgoing.end);
  const incomingLength = getDistance(incoming.start, corner);
  const outgoingLength = getDistance(corner, outgoing.end);
  const sideLength = Math.max(incomingLength, outgoingLength);
  const sine = getTurn(incoming.start, corner, outgoing.end) / (incomingLength * outgoingLength);
  const legRatio = Math.min(incomingLength, outgoingLength) / sideLength;
  const isMarkerCorner =
    sine > MIN_CORNER_SINE &&
    sideLength > MIN_SIDE_LENGTH &&
    legRatio > MIN_LEG_RATIO &&
    getDistance(incoming.end, outgoing.start) < sideLength * MAX_CORNER_GAP_RATIO;
  if (!isMarkerCorner) return null;
  // A much shorter leg is a side that something interrupts, so it is extended to a square.
  const areLegsWhole = legRatio > MIN_WHOLE_LEG_RATIO;
  const backScale = areLegsWhole ? 1 : sideLength / incomingLength;
  const forwardScale = areLegsWhole ? 1 : sideLength / outgoingLength;
  const backX = (incoming.start.x - corner.x) * backScale;
  const backY = (incoming.start.y - corner.y) * backScale;
  const forwardX = (outgoing.end.x - corner.x) * forwardScale;
  const forwardY = (outgoing.end.y - corner.y) * forwardScale;
  return [
    corner,
    { x: corner.x + forwardX, y: corner.y + forwardY },
    { x: corner.x + forwardX + backX, y: corner.y + forwardY + backY },
    { x: corner.x + backX, y: corner.y + backY },
  ];
}

/**
 * A finger, a shadow or glare joins a marker's contour to something else or cuts it short.
 * Returns a quad for each intact corner, which is that quad's first point.
 */
export function completeCorners(contour: Contour): Quad[] {
  'worklet';
  const { points, isClosed } = contour;
  let polyline = points;
  if (isClosed) {
    // Opening the loop at an extreme point keeps every straight side in one piece.
    const cutIndex = findFarthestIndex(points, points[0]!);
    polyline = points.slice(cutIndex).concat(points.slice(0, cutIndex + 1));
  }
  const segments = findSegments(polyline);
  const cornerCount = isClosed ? segments.length : segments.length - 1;
  const quads: Quad[] = [];
  for (let index = 0; index < cornerCount; index++) {
    const quad = completeCorner(segments[index]!, segments[(index + 1) % segments.length]!);
    if (quad !== null) quads.push(quad);
  }
  return quads;
}

import { findSegments, type Segment } from './find-segments';
import { getDistance, getTurn, intersectLines } from './geometry';
import type { Point, Quad } from './types';

/** The sine of the angle between a corner's two legs. */
const MIN_CORNER_SINE = 0.8;
const MIN_SIDE_LENGTH = 36;
/** The shorter leg over the longer one. */
const MIN_LEG_RATIO = 0.42;
/** Above this ratio both legs count as whole sides, which perspective made unequal. */
const MIN_WHOLE_LEG_RATIO = 0.8;
/** The length of a rounded corner over the longer leg. */
const MAX_CORNER_GAP_RATIO = 0.35;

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
export function completeCorners(polyline: Point[], isClosed: boolean): Quad[] {
  'worklet';
  const segments = findSegments(polyline);
  const cornerCount = isClosed ? segments.length : segments.length - 1;
  const quads: Quad[] = [];
  for (let index = 0; index < cornerCount; index++) {
    const quad = completeCorner(segments[index]!, segments[(index + 1) % segments.length]!);
    if (quad !== null) quads.push(quad);
  }
  return quads;
}

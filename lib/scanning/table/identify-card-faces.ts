import { getDistance, getQuadCenter } from '../../aruco/geometry';
import type { DetectedMarker, Point, Quad } from '../../aruco/types';
import { getHeading, subtractAngles } from './headings';

/** The printed card, in millimetres. */
export const CARD_SIZE = { width: 63, height: 88 };

/** In millimetres. */
export interface FaceLayout {
  markerSide: number;
  /** From the marker's centre to the card's, in the card's own orientation. */
  cardCenterOffset: Point;
}

export const FRONT_LAYOUT: FaceLayout = { markerSide: 20, cardCenterOffset: { x: 16, y: -18 } };
export const BACK_LAYOUT: FaceLayout = { markerSide: 42, cardCenterOffset: { x: 0, y: 12 } };

/** A back marker is 2.1 times as large as a front marker beside it. */
const MIN_FACE_SIZE_RATIO = 1.6;
/** In marker sides. Fronts that touch are 3.15 apart, and backs 1.5 in a row and 2.1 in a column. */
const MIN_FRONT_DISTANCE = 2.6;
const MAX_PARALLEL_ANGLE = Math.PI / 7;

export interface CardView {
  marker: DetectedMarker;
  face: FaceLayout;
  corners: Quad;
}

/** The longer diagonal, as a side length; foreshortening changes it less than the area. */
function getApparentSide({ corners: [a, b, c, d] }: DetectedMarker): number {
  return Math.max(getDistance(a, c), getDistance(b, d)) / Math.SQRT2;
}

function getCenterDistance(a: DetectedMarker, b: DetectedMarker): number {
  return getDistance(getQuadCenter(a.corners), getQuadCenter(b.corners));
}

/** Only parallel cards count, because turning a front can move its marker next to another. */
function hasCloseNeighbor(marker: DetectedMarker, markers: readonly DetectedMarker[]): boolean {
  const heading = getHeading(marker.corners);
  return markers.some(
    (other) =>
      other !== marker &&
      getCenterDistance(marker, other) < MIN_FRONT_DISTANCE * getApparentSide(marker) &&
      Math.abs(subtractAngles(getHeading(other.corners), heading)) < MAX_PARALLEL_ANGLE,
  );
}

/**
 * Gives the first marker size class 0, markers of a larger face 1 and those of a smaller face -1. Each
 * is compared with its nearest classified marker, whose size perspective changes almost equally.
 */
function classifySizes(markers: readonly DetectedMarker[]): Map<DetectedMarker, number> {
  const sortByDistance = (
    list: Iterable<DetectedMarker>,
    origin: DetectedMarker,
  ): DetectedMarker[] =>
    [...list].sort((a, b) => getCenterDistance(origin, a) - getCenterDistance(origin, b));
  const sizeClasses = new Map<DetectedMarker, number>();
  for (const marker of markers[0] ? sortByDistance(markers, markers[0]) : []) {
    const [nearest = marker] = sortByDistance(sizeClasses.keys(), marker);
    const sizeRatio = getApparentSide(marker) / getApparentSide(nearest);
    const classStep =
      Number(sizeRatio > MIN_FACE_SIZE_RATIO) - Number(sizeRatio < 1 / MIN_FACE_SIZE_RATIO);
    sizeClasses.set(marker, (sizeClasses.get(nearest) ?? 0) + classStep);
  }
  return sizeClasses;
}

/** Both faces carry the same marker, so only relative size and spacing tell them apart. */
export function identifyCardFaces(markers: readonly DetectedMarker[]): CardView[] {
  const sizeClasses = classifySizes(markers);
  const smallestClass = Math.min(...sizeClasses.values());
  const hasOneSize = smallestClass === Math.max(...sizeClasses.values());
  const closeCount = markers.filter((marker) => hasCloseNeighbor(marker, markers)).length;
  const areAllBacks = hasOneSize && closeCount > markers.length / 2;
  return [...sizeClasses].map(([marker, sizeClass]) => ({
    marker,
    face: areAllBacks || sizeClass > smallestClass ? BACK_LAYOUT : FRONT_LAYOUT,
    corners: marker.corners,
  }));
}

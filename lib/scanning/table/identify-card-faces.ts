import { getDistance, getQuadCenter } from '../../aruco/geometry';
import type { DetectedMarker, Point, Quad } from '../../aruco/types';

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

/** A back marker is 2.1 times as large as a front marker; perspective changes sizes gradually. */
const MIN_FACE_SIZE_RATIO = 1.55;
/** In marker sides. Fronts that touch are 3.15 apart, and backs 1.5 in a row and 2.1 in a column. */
const MIN_FRONT_DISTANCE = 2.6;

export interface CardView {
  marker: DetectedMarker;
  face: FaceLayout;
  corners: Quad;
}

/** The longer diagonal, as a side length; foreshortening changes it less than the area. */
function getApparentSide({ corners }: DetectedMarker): number {
  return (
    Math.max(getDistance(corners[0], corners[2]), getDistance(corners[1], corners[3])) / Math.SQRT2
  );
}

function hasCloseNeighbor(marker: DetectedMarker, markers: readonly DetectedMarker[]): boolean {
  const center = getQuadCenter(marker.corners);
  const maxDistance = MIN_FRONT_DISTANCE * getApparentSide(marker);
  return markers.some(
    (other) => other !== marker && getDistance(center, getQuadCenter(other.corners)) < maxDistance,
  );
}

/** Both faces carry the same marker, so only relative size and spacing tell them apart. */
export function identifyCardFaces(markers: readonly DetectedMarker[]): CardView[] {
  const sides = markers.map(getApparentSide).sort((a, b) => a - b);
  const smallestBackSide = sides.find(
    (side, index) => side > MIN_FACE_SIZE_RATIO * (sides[index - 1] ?? side),
  );
  const closeCount = markers.filter((marker) => hasCloseNeighbor(marker, markers)).length;
  const isBack = (marker: DetectedMarker): boolean =>
    smallestBackSide === undefined
      ? closeCount > markers.length / 2
      : getApparentSide(marker) >= smallestBackSide;
  return markers.map((marker) => ({
    marker,
    face: isBack(marker) ? BACK_LAYOUT : FRONT_LAYOUT,
    corners: marker.corners,
  }));
}

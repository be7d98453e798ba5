import { getQuadCenter } from '../../aruco/geometry';
import type { DetectedMarker, Point } from '../../aruco/types';
import { getHeading, subtractAngles } from './headings';
import { identifyCardFaces } from './identify-card-faces';
import { getMean, removePerspective } from './remove-perspective';

/** Cards within this angle of the most typical one define which way the rows run. */
const MAX_ALIGNED_ANGLE = Math.PI / 12;

export interface TableCard {
  marker: DetectedMarker;
  /** In millimetres on the table, with x along the rows and y down the columns. */
  center: Point;
}

/** The mean of the headings near their median, so that a crooked card does not turn the rows. */
function getRowHeading(headings: number[]): number {
  const getSpread = (reference: number): number =>
    getMean(headings.map((heading) => Math.abs(subtractAngles(heading, reference))));
  const median = headings.reduce((best, heading) =>
    getSpread(heading) < getSpread(best) ? heading : best,
  );
  const deviations = headings.map((heading) => subtractAngles(heading, median));
  return median + getMean(deviations.filter((angle) => Math.abs(angle) < MAX_ALIGNED_ANGLE));
}

function rotatePoint({ x, y }: Point, angle: number): Point {
  return {
    x: x * Math.cos(angle) - y * Math.sin(angle),
    y: x * Math.sin(angle) + y * Math.cos(angle),
  };
}

/** Returns where each marker's card lies, as if the table were seen upright from above. */
export function locateCards(markers: readonly DetectedMarker[]): TableCard[] {
  if (markers.length === 0) return [];
  const cards = removePerspective(identifyCardFaces(markers));
  const rowHeading = getRowHeading(cards.map(({ corners }) => getHeading(corners)));
  return cards.map(({ marker, face, corners }) => {
    const markerCenter = getQuadCenter(corners);
    const offset = rotatePoint(face.cardCenterOffset, getHeading(corners));
    const center = { x: markerCenter.x + offset.x, y: markerCenter.y + offset.y };
    return { marker, center: rotatePoint(center, -rowHeading) };
  });
}

import { getDistance, getQuadCenter } from '../aruco/geometry';
import type { DetectedMarker, Point } from '../aruco/types';
import type { CardDef } from '../cards/card-def';
import { findCardByMarkerId } from '../cards/deck';
import { findRowGaps } from './find-row-gaps';
import {
  isPointInRect,
  mapFramePointToPreview,
  type FrameGeometry,
  type Size,
} from './preview-geometry';
import { sortMarkersInReadingOrder } from './sort-markers';

/** Outlines are redrawn only when a corner has moved further than this, in dp. */
const OUTLINE_TOLERANCE = 2;

export interface RowMarker {
  markerId: number;
  /** Undefined for a marker that is not in the deck. */
  card: CardDef | undefined;
  /** Number of deck cards up to and including this marker: a card's 1-based block position. */
  position: number;
  /** In preview coordinates. */
  corners: readonly Point[];
  center: Point;
  isFollowedByGap: boolean;
}

export interface RowProblem {
  kind: 'unknown-marker' | 'gap';
  /** Position of the block before the problem; 0 when it precedes every block. */
  afterPosition: number;
}

/** Returns the markers in reading order, without those that the preview crops from the frame. */
export function readRow(
  markers: readonly DetectedMarker[],
  frame: FrameGeometry,
  previewSize: Size,
): RowMarker[] {
  const mapPoint = (point: Point): Point => mapFramePointToPreview(point, frame, previewSize);
  const visibleMarkers = markers.filter(({ corners }) =>
    isPointInRect(mapPoint(getQuadCenter(corners)), { x: 0, y: 0, ...previewSize }),
  );
  const sortedMarkers = sortMarkersInReadingOrder(visibleMarkers);
  const gapIndices = findRowGaps(sortedMarkers);

  let position = 0;
  return sortedMarkers.map((marker, index) => {
    const card = findCardByMarkerId(marker.id);
    if (card) position += 1;
    return {
      markerId: marker.id,
      card,
      position,
      corners: marker.corners.map(mapPoint),
      center: mapPoint(getQuadCenter(marker.corners)),
      isFollowedByGap: gapIndices.includes(index),
    };
  });
}

export function getRowCardIds(row: readonly RowMarker[]): string[] {
  return row.flatMap(({ card }) => (card ? [card.id] : []));
}

export function findRowProblems(row: readonly RowMarker[]): RowProblem[] {
  const problems: RowProblem[] = [];
  for (const { card, position, isFollowedByGap } of row) {
    if (!card) problems.push({ kind: 'unknown-marker', afterPosition: position });
    if (isFollowedByGap) problems.push({ kind: 'gap', afterPosition: position });
  }
  return problems;
}

function isSameMarker(first: RowMarker, second: RowMarker | undefined): boolean {
  if (first.markerId !== second?.markerId) return false;
  if (first.isFollowedByGap !== second.isFollowedByGap) return false;
  return first.corners.every((corner, index) => {
    const otherCorner = second.corners[index];
    return otherCorner && getDistance(corner, otherCorner) <= OUTLINE_TOLERANCE;
  });
}

/** Whether two rows would look the same on the preview. */
export function isSameRow(first: readonly RowMarker[], second: readonly RowMarker[]): boolean {
  return (
    first.length === second.length &&
    first.every((marker, index) => isSameMarker(marker, second[index]))
  );
}

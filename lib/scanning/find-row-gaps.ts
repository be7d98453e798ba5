import type { DetectedMarker } from '../aruco/types';
import { groupCardRows } from './table/group-card-rows';
import { CARD_SIZE } from './table/identify-card-faces';
import { locateCards } from './table/locate-cards';

/** Centre to centre, in cards: 2 if a card fits exactly between, less a margin for error. */
const MIN_GAP_DISTANCE = 1.85;

/**
 * Returns the indices in `sortedMarkers` after which there is room for another card: within a
 * row, or between the cards of a single column. A line break is not a gap.
 */
export function findRowGaps(sortedMarkers: readonly DetectedMarker[]): number[] {
  const rows = groupCardRows(locateCards(sortedMarkers));
  const isColumn = rows.every((row) => row.length === 1);
  const lines = isColumn ? [rows.flat()] : rows;
  const axis = isColumn ? 'y' : 'x';
  const minDistance = MIN_GAP_DISTANCE * (isColumn ? CARD_SIZE.height : CARD_SIZE.width);
  return lines.flatMap((line) =>
    line
      .filter(({ center }, index) => {
        const next = line[index + 1];
        return next !== undefined && next.center[axis] - center[axis] > minDistance;
      })
      .map(({ marker }) => sortedMarkers.indexOf(marker)),
  );
}

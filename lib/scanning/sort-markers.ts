import type { DetectedMarker } from '../aruco/types';
import { groupCardRows } from './table/group-card-rows';
import { locateCards } from './table/locate-cards';

/** Orders markers like text, by the cards' own orientation and whatever the frame's rotation. */
export function sortMarkersInReadingOrder(markers: readonly DetectedMarker[]): DetectedMarker[] {
  return groupCardRows(locateCards(markers)).flatMap((row) => row.map(({ marker }) => marker));
}

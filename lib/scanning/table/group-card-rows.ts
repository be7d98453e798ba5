import { CARD_SIZE } from './identify-card-faces';
import type { TableCard } from './locate-cards';
import { getMean } from './remove-perspective';

/** Neighbours in a row overlap by at least half a card's height. */
const MAX_VERTICAL_OFFSET = CARD_SIZE.height / 2;

function getVerticalOffset(row: TableCard[], card: TableCard): number {
  return Math.abs(card.center.y - (row.at(-1)?.center.y ?? Infinity));
}

function getMeanY(row: TableCard[]): number {
  return getMean(row.map(({ center }) => center.y));
}

/**
 * Returns the rows from top to bottom, each from left to right. A card is compared with the end
 * of each row so far, which lets a row slope or bend.
 */
export function groupCardRows(cards: readonly TableCard[]): TableCard[][] {
  const rows: TableCard[][] = [];
  for (const card of [...cards].sort((a, b) => a.center.x - b.center.x)) {
    const [nearestRow] = rows
      .filter((row) => getVerticalOffset(row, card) < MAX_VERTICAL_OFFSET)
      .sort((a, b) => getVerticalOffset(a, card) - getVerticalOffset(b, card));
    if (nearestRow) nearestRow.push(card);
    else rows.push([card]);
  }
  return rows.sort((a, b) => getMeanY(a) - getMeanY(b));
}

import type { CardDef } from '../cards/card-def';
import { CARDS } from '../cards/deck';
import type { CardFace } from './card-artwork';
import type { PrintOptions } from './print-options';

export const COLUMN_COUNT = 3;
export const ROW_COUNT = 3;
const CARDS_PER_SHEET = COLUMN_COUNT * ROW_COUNT;

/** The class set's copies of the most used cards. With the other cards they fill six sheets. */
const CLASS_SET_COPY_COUNTS: Partial<Record<string, number>> = {
  end: 7,
  repeat: 4,
  forward: 7,
  turn_left: 4,
  turn_right: 4,
};

/** Returns the cards of each sheet of paper, in reading order. */
export function createSheets(cardSet: PrintOptions['cardSet']): CardDef[][] {
  const copyCounts = cardSet === 'class' ? CLASS_SET_COPY_COUNTS : {};
  const cards = CARDS.flatMap((card) => Array<CardDef>(copyCounts[card.id] ?? 1).fill(card));
  return Array.from({ length: Math.ceil(cards.length / CARDS_PER_SHEET) }, (_, sheetIndex) =>
    cards.slice(sheetIndex * CARDS_PER_SHEET, (sheetIndex + 1) * CARDS_PER_SHEET),
  );
}

/** One side of a sheet. */
export interface PrintPage {
  /** 1-based. */
  sheetNumber: number;
  face: CardFace;
  cards: readonly CardDef[];
}

/** When double-sided, each page of fronts is followed by the page of their backs. */
export function createPages({ cardSet, sides }: PrintOptions): PrintPage[] {
  const faces: CardFace[] = sides === 'double' ? ['front', 'back'] : ['front'];
  return createSheets(cardSet).flatMap((cards, sheetIndex) =>
    faces.map((face) => ({ sheetNumber: sheetIndex + 1, face, cards })),
  );
}

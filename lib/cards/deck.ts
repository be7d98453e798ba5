import { cardDefSchema, type CardDef } from './card-def';
import cardRows from './cards.json';

/** The 33 cards, ordered by `markerId`. */
export const CARDS: readonly CardDef[] = cardDefSchema.array().parse(cardRows);

const CARD_BY_ID = new Map(CARDS.map((card) => [card.id, card]));

export function findCard(cardId: string): CardDef | undefined {
  return CARD_BY_ID.get(cardId);
}

/** For a `cardId` that is known to be valid, such as one from a loaded program. */
export function getCard(cardId: string): CardDef {
  const card = findCard(cardId);
  if (!card) throw new Error(`No card has cardId "${cardId}".`);
  return card;
}

export function findCardByMarkerId(markerId: number): CardDef | undefined {
  return CARDS.find((card) => card.markerId === markerId);
}

export function findCardByBarcode(barcode: string): CardDef | undefined {
  const normalizedBarcode = barcode.trim().toUpperCase();
  return CARDS.find((card) => card.barcode === normalizedBarcode);
}

export function findCardByNfcPayload(payload: string): CardDef | undefined {
  const normalizedPayload = payload.trim().toLowerCase();
  return CARDS.find((card) => card.nfcPayload === normalizedPayload);
}

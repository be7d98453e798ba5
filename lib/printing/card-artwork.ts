import type { CardDef } from '../cards/card-def';
import { drawCardBack } from './card-back';
import { drawCardFront } from './card-front';
import { CARD_HEIGHT, CARD_WIDTH, createSvg } from './svg-elements';

export type CardFace = 'front' | 'back';

/** The SVG elements of one face. The background is the paper, so none is drawn. */
export function drawCardFace(card: CardDef, face: CardFace): string[] {
  return face === 'front' ? drawCardFront(card) : drawCardBack(card);
}

export function createCardSvg(card: CardDef, face: CardFace): string {
  return createSvg(CARD_WIDTH, CARD_HEIGHT, drawCardFace(card, face));
}

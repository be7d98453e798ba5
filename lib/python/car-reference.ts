import { CARD_CATEGORIES, type CardCategory, type CardDef } from '../cards/card-def';
import { CARDS } from '../cards/deck';
import { fillPythonTemplate } from './generate-python';

export interface ReferenceEntry {
  card: CardDef;
  /** The card's Python with its default values. */
  statement: string;
}

export interface ReferenceSection {
  category: CardCategory;
  entries: ReferenceEntry[];
}

/** Every card that calls a `car` function, grouped by category. */
export const CAR_REFERENCE: readonly ReferenceSection[] = CARD_CATEGORIES.map((category) => ({
  category,
  entries: CARDS.filter(
    (card) => card.category === category && card.pythonTemplate.includes('car.'),
  ).map((card) => ({ card, statement: fillPythonTemplate(card) })),
}));

import { CARD_CATEGORIES, type CardCategory, type CardDef, type ParamDef } from '../cards/card-def';
import { CARDS } from '../cards/deck';
import { formatParam } from '../cards/format-param';
import { i18n } from '../i18n/i18n';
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

/** The values that an argument accepts, such as "Distance: 1 to 200 cm". */
export function describeArgument(param: ParamDef): string {
  const name = i18n.t(`common.param.${param.key}`);
  return 'options' in param
    ? i18n.t('code.reference.optionList', { name, options: param.options.join(', ') })
    : i18n.t('code.reference.numberRange', {
        name,
        min: param.min,
        max: formatParam(param, param.max),
      });
}

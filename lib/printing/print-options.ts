import type { PageSize } from './printer-service';

export interface PrintOptions {
  paper: 'a4' | 'letter';
  sides: 'single' | 'double';
  cardSet: 'deck' | 'class';
}

export const DEFAULT_PRINT_OPTIONS: PrintOptions = {
  paper: 'a4',
  sides: 'double',
  cardSet: 'deck',
};

export const PAGE_SIZES: Record<PrintOptions['paper'], PageSize> = {
  a4: { widthPoints: 595, heightPoints: 842 },
  letter: { widthPoints: 612, heightPoints: 792 },
};

const LETTER_REGION_PATTERN = /-(US|CA|MX|PH)\b/;

/** The usual paper in the region of `locale`, a BCP 47 tag such as "en-US". */
export function getRegionalPaper(locale: string): PrintOptions['paper'] {
  return LETTER_REGION_PATTERN.test(locale) ? 'letter' : 'a4';
}

export const printing = {
  documentTitle: 'Trundle cards',
  sizeNote: 'Print at 100%. Each card is 63 × 88 mm.',
} as const;

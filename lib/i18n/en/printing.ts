export const printing = {
  title: 'Print the cards',
  documentTitle: 'Trundle cards',
  sizeNote: 'Print at 100%. Each card is 63 × 88 mm.',
  page: {
    front: 'Sheet {{sheetNumber, number}}, front',
    back: 'Sheet {{sheetNumber, number}}, back',
  },
  cardSet: {
    label: 'Cards',
    deck: 'One of each',
    class: 'Class set',
    cardCount: '{{count}} cards',
    hint: {
      deck: '{{count}} sheets. To build loops, the class set has more End cards.',
      class: '{{count}} sheets, with extra Forward, Turn, Repeat and End cards.',
    },
  },
  sides: {
    label: 'Sides',
    single: 'Single-sided',
    double: 'Double-sided',
    hint: {
      single: 'Print at 100%, with two-sided off.',
      double: 'Print at 100%, flipped on the long edge.',
    },
  },
  paper: { label: 'Paper', a4: 'A4', letter: 'Letter' },
  print: 'Print',
  share: 'Share',
  shareLabel: 'Share PDF',
  /** Keyed by `PrintNotice`. */
  notice: {
    preparing: 'Getting the cards ready…',
    submitted: 'Once they are printed, cut the cards along the marks.',
    cancelled: 'Printing was cancelled.',
    'print-failed': 'The cards could not be printed. Try again, or share the PDF.',
    'share-failed': 'The PDF could not be shared. Try again, or print it.',
  },
} as const;

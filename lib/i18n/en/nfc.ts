export const nfc = {
  scanTitle: 'Tap a card',
  scanPrompt: 'Hold card to the back of the phone',
  scanHint: 'Keep it there until its name appears.',
  added: '{{label}} added',
  useCamera: 'Use the camera',
  openNfcSettings: 'Turn on NFC',
  off: {
    title: 'NFC is off',
    scan: 'Turn it on to tap cards, or scan them with the camera.',
    write: 'Turn it on to write a sticker.',
  },
  unsupported: {
    title: 'This device has no NFC',
    scan: 'You can scan every card with the camera instead.',
    write: 'Write the sticker with a phone that has NFC. The camera reads cards without one.',
  },
  failed: { title: 'NFC did not start', message: 'Wait a moment, then try again.' },
  unknownCardHint: 'That is not a Trundle sticker. Try another card, or use the camera.',
  unreadable: {
    title: 'Could not read that card',
    message: 'Hold it flat and still against the phone.',
  },
  notAdded: '{{label}} was not added',
  acknowledge: 'OK',

  write: {
    title: 'Write an NFC sticker',
    prompt: 'Hold a sticker to the back of the phone',
    replacePrompt: 'Hold the same sticker to the phone again',
    hint: 'Keep it still. It will become the {{label}} card.',
    writeAnother: 'Write another',
    backToCard: 'Back to the card',
    written: {
      title: 'The sticker is ready',
      message: 'Stick it on the {{label}} card, away from the black squares and stripes.',
    },
    occupied: {
      title: 'This sticker is already used',
      byCard: 'It holds the {{oldLabel}} card. Replace it with {{label}}?',
      byOtherContent: 'It holds something that is not a card. Erase that and write {{label}}?',
      replace: 'Replace it',
      keep: 'Use another sticker',
    },
    locked: {
      title: 'This sticker is locked',
      message: 'It cannot be changed any more. Use a new sticker.',
    },
    'too-small': {
      title: 'This sticker is too small',
      message: 'The card does not fit in its memory. Use an NTAG213 sticker.',
    },
    unsupported: {
      title: 'This sticker does not work',
      message: 'Trundle cannot write this kind. Use an NTAG213 sticker.',
    },
    lost: {
      title: 'The sticker moved away',
      message: 'Hold it still against the phone until it is ready.',
    },
    mismatch: {
      title: 'The card was not saved',
      message: 'The sticker did not keep it. Try again, or use a new sticker.',
    },
  },
} as const;

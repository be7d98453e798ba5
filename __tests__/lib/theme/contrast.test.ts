import { CARD_CATEGORIES } from '@/lib/cards/card-def';
import { THEME_COLORS } from '@/lib/theme/theme-colors';

const SURFACES = [
  'background',
  'card',
  'muted',
  'primary-soft',
  'destructive-soft',
  'success-soft',
];
const CODE_TOKENS = ['plain', 'keyword', 'function', 'string', 'number', 'comment'].map(
  (name) => `code-${name}`,
);

function pairTokens(textTokens, surfaceTokens) {
  return textTokens.flatMap((text) => surfaceTokens.map((surface) => [text, surface]));
}

const TOKEN_PAIRS = [
  ...pairTokens(['foreground', 'muted-foreground', 'destructive-text', 'success'], SURFACES),
  ...pairTokens(CODE_TOKENS, ['code', 'code-highlight', 'code-error']),
  ...['primary', 'destructive', 'inverse', ...CARD_CATEGORIES].map((token) => [
    `${token}-foreground`,
    token,
  ]),
  ['inverse-accent', 'inverse'],
  ['ink', 'white'],
];

/** WCAG 2 relative luminance of a `#RRGGBB` color. */
function getLuminance(color) {
  const [red, green, blue] = color
    .match(/\w\w/g)
    .map((hex) => parseInt(hex, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each(['light', 'dark'])('the %s scheme', (scheme) => {
  it.each(TOKEN_PAIRS)('has a contrast of 4.5 for %s on %s', (textToken, surfaceToken) => {
    const luminances = [textToken, surfaceToken].map((token) =>
      getLuminance(THEME_COLORS[scheme][token]),
    );

    expect(
      (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05),
    ).toBeGreaterThanOrEqual(4.5);
  });
});

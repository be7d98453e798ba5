import { THEME_COLORS } from '../theme/theme-colors';

/** Artwork coordinates are tenths of a millimeter. */
export const CARD_WIDTH = 630;
export const CARD_HEIGHT = 880;
export const CARD_FONT_FAMILY = 'Nunito_800ExtraBold';
/** Paper is white, so the artwork uses the light theme in both color schemes. */
export const PRINT_COLORS = THEME_COLORS.light;

type Attributes = Record<string, string | number>;

function escapeXml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('"', '&quot;');
}

/** `children` are markup, and are inserted as they are. */
export function createElement(
  tagName: string,
  attributes: Attributes,
  children: readonly string[] = [],
): string {
  const attributeList = Object.entries(attributes)
    .map(([name, value]) => ` ${name}="${escapeXml(String(value))}"`)
    .join('');
  return `<${tagName}${attributeList}>${children.join('')}</${tagName}>`;
}

export function createText(text: string, attributes: Attributes): string {
  const fontAttributes = { 'font-family': `${CARD_FONT_FAMILY}, sans-serif` };
  return createElement('text', { ...fontAttributes, ...attributes }, [escapeXml(text)]);
}

export function createSvg(width: number, height: number, children: readonly string[]): string {
  const attributes = { xmlns: 'http://www.w3.org/2000/svg', viewBox: `0 0 ${width} ${height}` };
  return createElement('svg', attributes, children);
}

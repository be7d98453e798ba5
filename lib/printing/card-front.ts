import type { CardDef } from '../cards/card-def';
import { getCardIcon } from '../cards/card-icons';
import { i18n } from '../i18n/i18n';
import { drawBarcode, drawMarker } from './scan-codes';
import { CARD_WIDTH, createElement, createText, PRINT_COLORS } from './svg-elements';

const CENTER_X = CARD_WIDTH / 2;
export const FRONT_MARKER = { left: 52, top: 516, size: 200 };
export const BARCODE = { centerX: CENTER_X, top: 754, height: 86 };
const ICON = { centerY: 222, size: 176, haloRadius: 122 };
const LABEL = { baseline: 412, maxFontSize: 64, maxWidth: 510 };
const DESCRIPTION = { left: 288, fontSize: 28, lineHeight: 34, maxLineLength: 21 };
const LUCIDE_VIEW_BOX_SIZE = 24;
const AVERAGE_GLYPH_WIDTH_EM = 0.54;

// A program block, with a notch above and a tab below.
const PANEL_PATH = [
  'M66 32H92q8 0 13 6l10 11q5 6 13 6h48q8 0 13-6l10-11q5-6 13-6H564a34 34 0 0 1 34 34',
  'V414a34 34 0 0 1-34 34H212q-8 0-13 6l-10 11q-5 6-13 6h-48q-8 0-13-6l-10-11q-5-6-13-6',
  'H66a34 34 0 0 1-34-34V66a34 34 0 0 1 34-34z',
].join('');
const PANEL_EDGE_HEIGHT = 9;

function drawIcon(cardId: string, color: string): string {
  const shapes = getCardIcon(cardId).node.map(([tagName, attributes]) => {
    // `key` is meant for React, and is not an SVG attribute.
    const svgAttributes = Object.entries(attributes).filter(([name]) => name !== 'key');
    return createElement(tagName, Object.fromEntries(svgAttributes)).replaceAll(
      'currentColor',
      color,
    );
  });
  const origin = `${CENTER_X - ICON.size / 2} ${ICON.centerY - ICON.size / 2}`;
  const attributes = {
    transform: `translate(${origin}) scale(${ICON.size / LUCIDE_VIEW_BOX_SIZE})`,
    fill: 'none',
    stroke: color,
    'stroke-width': 2,
    'stroke-linecap': 'round',
    'stroke-linejoin': 'round',
  };
  return createElement('g', attributes, shapes);
}

// The halo is dark behind a light icon and light behind a dark one, so the two cancel out in a
// blurred frame. Otherwise a distant dark panel with a light center decodes as marker 17.
function drawHalo(iconColor: string): string {
  return createElement('circle', {
    cx: CENTER_X,
    cy: ICON.centerY,
    r: ICON.haloRadius,
    fill: iconColor === PRINT_COLORS.white ? PRINT_COLORS.black : PRINT_COLORS.white,
    'fill-opacity': 0.35,
  });
}

function drawPanel({ id, category, label }: CardDef): string[] {
  const foreground = PRINT_COLORS[`${category}-foreground`];
  const fittingFontSize = Math.floor(LABEL.maxWidth / (label.length * AVERAGE_GLYPH_WIDTH_EM));
  return [
    createElement('path', {
      d: PANEL_PATH,
      fill: PRINT_COLORS[`${category}-edge`],
      transform: `translate(0 ${PANEL_EDGE_HEIGHT})`,
    }),
    createElement('path', { d: PANEL_PATH, fill: PRINT_COLORS[category] }),
    createText(i18n.t(`common.category.${category}`).toUpperCase(), {
      x: 568,
      y: 78,
      fill: foreground,
      'font-size': 27,
      'letter-spacing': 2,
      'text-anchor': 'end',
    }),
    drawHalo(foreground),
    drawIcon(id, foreground),
    createText(label, {
      x: CENTER_X,
      y: LABEL.baseline,
      fill: foreground,
      'font-size': Math.min(LABEL.maxFontSize, fittingFontSize),
      'text-anchor': 'middle',
    }),
  ];
}

/** SVG text does not wrap, so the description is broken at spaces, line by line. */
function drawDescription(description: string): string[] {
  const linePattern = new RegExp(`\\S.{0,${DESCRIPTION.maxLineLength - 1}}(?=\\s|$)`, 'g');
  const lines = description.match(linePattern) ?? [];
  const top = FRONT_MARKER.top + (FRONT_MARKER.size - lines.length * DESCRIPTION.lineHeight) / 2;
  return lines.map((line, index) =>
    createText(line, {
      x: DESCRIPTION.left,
      y: top + index * DESCRIPTION.lineHeight + DESCRIPTION.fontSize,
      fill: PRINT_COLORS.foreground,
      'font-size': DESCRIPTION.fontSize,
    }),
  );
}

export function drawCardFront(card: CardDef): string[] {
  return [
    ...drawPanel(card),
    drawMarker(card.markerId, FRONT_MARKER),
    ...drawDescription(card.description),
    drawBarcode(card.barcode, BARCODE),
  ];
}

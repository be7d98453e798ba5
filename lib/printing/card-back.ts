import type { CardDef } from '../cards/card-def';
import { i18n } from '../i18n/i18n';
import { drawMarker } from './scan-codes';
import { createElement, createText, PRINT_COLORS } from './svg-elements';

export const BACK_MARKER = { left: 105, top: 105, size: 420 };
const PANEL = { x: 45, y: 620, width: 540, height: 215, rx: 34 };

export function drawCardBack(card: CardDef): string[] {
  return [
    drawMarker(card.markerId, BACK_MARKER),
    createElement('rect', { ...PANEL, fill: PRINT_COLORS['primary-soft'] }),
    createText(i18n.t('common.appName'), {
      x: 250,
      y: 735,
      fill: PRINT_COLORS.foreground,
      'font-size': 76,
    }),
  ];
}

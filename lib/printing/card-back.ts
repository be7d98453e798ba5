import { createMascotShapes } from '../artwork/mascot';
import type { CardDef } from '../cards/card-def';
import { i18n } from '../i18n/i18n';
import { drawMarker } from './scan-codes';
import { createElement, createText, PRINT_COLORS } from './svg-elements';

export const BACK_MARKER = { left: 105, top: 105, size: 420 };
// Nothing comes within 4.5 mm of the edge, because printers shift the back of a sheet a little.
const PANEL = { x: 45, y: 620, width: 540, height: 215, rx: 34 };
const TEXT_LEFT = 262;

export function drawCardBack(card: CardDef): string[] {
  return [
    drawMarker(card.markerId, BACK_MARKER),
    createElement('rect', { ...PANEL, fill: PRINT_COLORS['primary-soft'] }),
    createElement('g', { transform: 'translate(70 644) scale(1.4)' }, [
      createMascotShapes('happy'),
    ]),
    createText(i18n.t('common.appName'), {
      x: TEXT_LEFT,
      y: 734,
      fill: PRINT_COLORS.foreground,
      'font-size': 78,
    }),
    createText(card.label, {
      x: TEXT_LEFT + 2,
      y: 778,
      fill: PRINT_COLORS['muted-foreground'],
      'font-size': 28,
    }),
  ];
}

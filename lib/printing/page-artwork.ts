import { i18n } from '../i18n/i18n';
import { drawCardFace } from './card-artwork';
import { COLUMN_COUNT, ROW_COUNT, type PrintPage } from './create-sheets';
import type { PageSize } from './printer-service';
import {
  CARD_HEIGHT,
  CARD_WIDTH,
  createElement,
  createSvg,
  createText,
  PRINT_COLORS,
} from './svg-elements';

const UNITS_PER_POINT = 254 / 72;
const GRID_WIDTH = COLUMN_COUNT * CARD_WIDTH;
const GRID_HEIGHT = ROW_COUNT * CARD_HEIGHT;
const INNER_MARK_LENGTH = 18;
const OUTER_MARK_LENGTH = 55;
/** The artwork ends 2 mm above the page's edge, so that rounding never adds a blank page. */
const BOTTOM_CLEARANCE = 20;

/** A cross at each card corner, with longer arms where they reach into the margin. */
function drawCutMarks(): string {
  const getArmLength = (isOuter: boolean): number =>
    isOuter ? OUTER_MARK_LENGTH : INNER_MARK_LENGTH;
  let pathData = '';
  for (let y = 0; y <= GRID_HEIGHT; y += CARD_HEIGHT) {
    for (let x = 0; x <= GRID_WIDTH; x += CARD_WIDTH) {
      pathData += `M${x - getArmLength(x === 0)} ${y}H${x + getArmLength(x === GRID_WIDTH)}`;
      pathData += `M${x} ${y - getArmLength(y === 0)}V${y + getArmLength(y === GRID_HEIGHT)}`;
    }
  }
  return createElement('path', {
    d: pathData,
    stroke: PRINT_COLORS['muted-foreground'],
    'stroke-width': 1.5,
  });
}

function drawSizeNote(): string {
  return createText(i18n.t('printing.sizeNote'), {
    x: GRID_WIDTH / 2,
    y: -10,
    fill: PRINT_COLORS['muted-foreground'],
    'font-size': 22,
    'text-anchor': 'middle',
  });
}

function drawCards({ cards, face }: PrintPage): string[] {
  return cards.map((card, index) => {
    const frontColumnIndex = index % COLUMN_COUNT;
    // Turning the sheet over its long edge reverses the columns.
    const columnIndex = face === 'front' ? frontColumnIndex : COLUMN_COUNT - 1 - frontColumnIndex;
    const rowIndex = Math.floor(index / COLUMN_COUNT);
    const transform = `translate(${columnIndex * CARD_WIDTH} ${rowIndex * CARD_HEIGHT})`;
    return createElement('g', { transform }, drawCardFace(card, face));
  });
}

/**
 * One side of a sheet, as wide as the page, with the cards centered. Only the front has cut
 * marks: a printer shifts the back a little, which would leave its marks inside the cards.
 */
export function createPageSvg(page: PrintPage, { widthPoints, heightPoints }: PageSize): string {
  const width = widthPoints * UNITS_PER_POINT;
  const height = heightPoints * UNITS_PER_POINT;
  const transform = `translate(${(width - GRID_WIDTH) / 2} ${(height - GRID_HEIGHT) / 2})`;
  const guides = page.face === 'front' ? [drawCutMarks(), drawSizeNote()] : [];
  return createSvg(width, height - BOTTOM_CLEARANCE, [
    createElement('g', { transform }, [...drawCards(page), ...guides]),
  ]);
}

import type { Point } from '@/lib/aruco/types';
import type { CardDef } from '@/lib/cards/card-def';
import { getCard } from '@/lib/cards/deck';
import type { CardFace } from '@/lib/printing/card-artwork';
import { BARCODE } from '@/lib/printing/card-front';
import { CARD_HEIGHT, CARD_WIDTH } from '@/lib/printing/svg-elements';
import type { Size } from '@/lib/scanning/preview-geometry';
import { createPlacement, projectPoint } from '../frames/transform';
import { FOREIGN_CARD, GAP } from './camera-controls';

/** A card as the preview shows it, in preview coordinates. */
export interface PlacedCard {
  card: CardDef;
  face: CardFace;
  center: Point;
  /** Preview units per unit of the card artwork. */
  scale: number;
  rotationDegrees: number;
}

export type CardRows = readonly (readonly string[])[];

const FOREIGN_CARD_DEF: CardDef = {
  ...getCard('spin'),
  label: 'Other game',
  description: 'This card is not in the deck.',
  markerId: 42,
  barcode: 'ABC-12',
};
const HELD_CARD_ROTATION_DEGREES = -7;
/** Distance between the centers of neighboring cards, in card widths or heights. */
const CARD_PITCH = 1.08;
/** Repeats along a row, so that the cards look as if laid by hand. */
const CARD_ROTATIONS_DEGREES = [-2, 1.5, 0, 2.5, -1];

function getTableCard(entry: string): CardDef {
  return entry === FOREIGN_CARD ? FOREIGN_CARD_DEF : getCard(entry);
}

/** Maps a point of the card artwork to the preview. */
export function mapArtworkPoint(placedCard: PlacedCard, { x, y }: Point): Point {
  const { center, scale, rotationDegrees } = placedCard;
  const offset = { x: x - CARD_WIDTH / 2, y: y - CARD_HEIGHT / 2 };
  return projectPoint(createPlacement(center, scale, rotationDegrees), offset);
}

export function getBarcodeCenter(placedCard: PlacedCard): Point {
  return mapArtworkPoint(placedCard, { x: BARCODE.centerX, y: BARCODE.top + BARCODE.height / 2 });
}

function layOutRows(cardRows: CardRows, { width, height }: Size): PlacedCard[] {
  const columnCount = Math.max(...cardRows.map((row) => row.length));
  const scale = Math.min(
    (0.94 * width) / (columnCount * CARD_PITCH * CARD_WIDTH),
    (0.6 * height) / (cardRows.length * CARD_PITCH * CARD_HEIGHT),
  );

  return cardRows.flatMap((row, rowIndex) =>
    row.flatMap((entry, columnIndex): PlacedCard[] => {
      if (entry === GAP) return [];
      const center = {
        x: width / 2 + (columnIndex - (columnCount - 1) / 2) * CARD_PITCH * CARD_WIDTH * scale,
        y: height / 2 + (rowIndex - (cardRows.length - 1) / 2) * CARD_PITCH * CARD_HEIGHT * scale,
      };
      const rotationDegrees =
        CARD_ROTATIONS_DEGREES[(rowIndex + columnIndex) % CARD_ROTATIONS_DEGREES.length] ?? 0;
      return [{ card: getTableCard(entry), face: 'front', center, scale, rotationDegrees }];
    }),
  );
}

/** Shows the marker on the back, or the barcode on the front, in the middle of the preview. */
function holdUpCard(entry: string, face: CardFace, { width, height }: Size): PlacedCard {
  const scale = (0.32 * Math.max(width, height)) / CARD_HEIGHT;
  const barcodeOffset = face === 'front' ? (BARCODE.top - CARD_HEIGHT / 2) * scale : 0;
  return {
    card: getTableCard(entry),
    face,
    center: { x: width / 2, y: height / 2 - barcodeOffset },
    scale,
    rotationDegrees: HELD_CARD_ROTATION_DEGREES,
  };
}

/** One card is held up to the camera showing `heldFace`; several lie face up on the table. */
export function layOutCards(
  cardRows: CardRows,
  heldFace: CardFace,
  previewSize: Size,
): PlacedCard[] {
  const [firstEntry, ...otherEntries] = cardRows.flat();
  if (firstEntry === undefined) return [];
  if (otherEntries.length > 0 || firstEntry === GAP) return layOutRows(cardRows, previewSize);
  return [holdUpCard(firstEntry, heldFace, previewSize)];
}

import fc from 'fast-check';
import { projectRectangle } from '@/dev/frames/canvas';
import { composeTransforms, createPlacement, createTilt } from '@/dev/frames/transform';
import type { DetectedMarker } from '@/lib/aruco/types';
import { BACK_MARKER } from '@/lib/printing/card-back';
import { FRONT_MARKER } from '@/lib/printing/card-front';
import { CARD_HEIGHT, CARD_WIDTH } from '@/lib/printing/svg-elements';

const MILLIMETRES_PER_PRINT_UNIT = 0.1;

/** A card's centre on the table, in millimetres. */
export interface CardPosition {
  x: number;
  y: number;
  rotationDegrees?: number;
  face?: 'front' | 'back';
  /** Defaults to the card's index. */
  id?: number;
}

const VIEW_FROM_ABOVE = { rotationDegrees: 0, tiltDegrees: 0, tiltAxisDegrees: 0 };

export const anyView = fc.record({
  rotationDegrees: fc.integer({ min: 0, max: 359 }),
  tiltDegrees: fc.integer({ min: 0, max: 35 }),
  tiltAxisDegrees: fc.integer({ min: 0, max: 359 }),
});

/** Returns the markers of the printed cards as a camera that has them all in view sees them. */
export function viewCards(cards: CardPosition[], view = VIEW_FROM_ABOVE): DetectedMarker[] {
  const center = {
    x: Math.max(...cards.map(({ x }) => x)) / 2,
    y: Math.max(...cards.map(({ y }) => y)) / 2,
  };
  const cameraDistance = 2 * Math.max(center.x, center.y) + 150;
  const tilt = { degrees: view.tiltDegrees, axisDegrees: view.tiltAxisDegrees };
  const tableToFrame = composeTransforms(
    createPlacement({ x: 640, y: 360 }, 1100 / cameraDistance, view.rotationDegrees),
    createTilt(center, tilt, cameraDistance),
  );
  return cards.map((card, index) => {
    const { left, top, size } = card.face === 'back' ? BACK_MARKER : FRONT_MARKER;
    const cardToTable = createPlacement(card, MILLIMETRES_PER_PRINT_UNIT, card.rotationDegrees);
    const markerToCard = createPlacement({
      x: left + (size - CARD_WIDTH) / 2,
      y: top + (size - CARD_HEIGHT) / 2,
    });
    const markerToFrame = composeTransforms(
      tableToFrame,
      composeTransforms(cardToTable, markerToCard),
    );
    return { id: card.id ?? index, corners: projectRectangle(markerToFrame, size, size) };
  });
}

const anyCardOffsets = fc.record({
  gap: fc.integer({ min: 0, max: 35 }),
  verticalOffset: fc.integer({ min: -10, max: 10 }),
  rotationDegrees: fc.integer({ min: -10, max: 10 }),
});

/** Up to four untidy rows of card fronts, in reading order. No gap has room for a card. */
export const anyRows = fc
  .array(fc.array(anyCardOffsets, { minLength: 1, maxLength: 8 }), { minLength: 1, maxLength: 4 })
  .map((rows) =>
    rows.map((row, rowIndex) => {
      let x = -63;
      return row.map(({ gap, verticalOffset, rotationDegrees }): CardPosition => {
        x += 63 + gap;
        return { x, y: 110 * rowIndex + verticalOffset, rotationDegrees };
      });
    }),
  );

export function layOutRow(cardCount: number, y = 0): CardPosition[] {
  return Array.from({ length: cardCount }, (_, index) => ({ x: 68 * index, y }));
}

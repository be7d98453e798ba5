import type { LuminanceFrame } from '@/lib/aruco/types';
import { BACK_MARKER } from '@/lib/printing/card-back';
import { FRONT_MARKER } from '@/lib/printing/card-front';
import {
  getCoverRect,
  rotateUnitPoint,
  type FrameGeometry,
  type FrameRotation,
  type Size,
} from '@/lib/scanning/preview-geometry';
import { renderMarkerFrame, type SceneMarker } from '../frames/render-marker-frame';
import { mapArtworkPoint, type PlacedCard } from './table-layout';

const INVERSE_ROTATIONS: Record<FrameRotation, FrameRotation> = {
  0: 0,
  90: 270,
  180: 180,
  270: 90,
};

/** Renders the cards' markers as the sensor would see them: unrotated and uncropped. */
export function renderTableFrame(
  cards: readonly PlacedCard[],
  geometry: FrameGeometry,
  previewSize: Size,
): LuminanceFrame {
  const { width, height, rotation } = geometry;
  const cover = getCoverRect(geometry, previewSize);
  const pixelsPerPreviewUnit = Math.max(width, height) / Math.max(cover.width, cover.height);

  const markers = cards.map((placedCard): SceneMarker => {
    const { left, top, size } = placedCard.face === 'front' ? FRONT_MARKER : BACK_MARKER;
    const { x, y } = mapArtworkPoint(placedCard, { x: left + size / 2, y: top + size / 2 });
    const unitCenter = rotateUnitPoint(
      { x: (x - cover.x) / cover.width, y: (y - cover.y) / cover.height },
      INVERSE_ROTATIONS[rotation],
    );
    return {
      markerId: placedCard.card.markerId,
      center: { x: unitCenter.x * width, y: unitCenter.y * height },
      sideLength: size * placedCard.scale * pixelsPerPreviewUnit,
      rotationDegrees: placedCard.rotationDegrees - rotation,
    };
  });
  return renderMarkerFrame({ width, height, markers });
}

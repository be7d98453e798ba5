import { useMemo, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { detectMarkers } from '@/lib/aruco/detect-markers';
import type { MarkerCameraProps } from '@/lib/scanning/camera-service';
import type { FrameGeometry } from '@/lib/scanning/preview-geometry';
import type { CameraControlsStore } from './camera-controls';
import { CardTray } from './card-tray';
import { renderTableFrame } from './render-table-frame';
import { layOutCards } from './table-layout';
import { TableView } from './table-view';
import { useFrameTimer } from './use-frame-timer';

export function FakeMarkerCamera<Detection>({
  controls,
  previewSize,
  resolution,
  isActive,
  isTorchOn,
  analyzeFrame,
  onDetect,
  onError,
}: MarkerCameraProps<Detection> & { controls: CameraControlsStore }): ReactElement {
  const cardRows = useStore(controls, (state) => state.cardRows);

  // The table is still, so every frame is the same and one detection serves them all.
  const { cards, geometry, detection } = useMemo(() => {
    const isPortrait = previewSize.height > previewSize.width;
    const geometry: FrameGeometry = { ...resolution, rotation: isPortrait ? 90 : 0 };
    const cards = layOutCards(cardRows, 'back', previewSize);
    return {
      cards,
      geometry,
      detection: analyzeFrame(renderTableFrame(cards, geometry, previewSize)),
    };
  }, [cardRows, analyzeFrame, previewSize, resolution]);

  useFrameTimer(isActive, () => {
    if (controls.getState().isMarkerCameraFailing) onError();
    else onDetect(detection, geometry);
  });

  return (
    <>
      <TableView cards={cards} isTorchOn={isTorchOn} />
      <CardTray controls={controls} isRowMode={analyzeFrame === detectMarkers} />
    </>
  );
}

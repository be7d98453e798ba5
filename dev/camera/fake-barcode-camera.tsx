import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { BarcodeCameraProps } from '@/lib/scanning/camera-service';
import type { CameraControlsStore } from './camera-controls';
import { CardTray } from './card-tray';
import { getBarcodeCenter, layOutCards } from './table-layout';
import { TableView } from './table-view';
import { useFrameTimer } from './use-frame-timer';

/** Reports the text and position of each barcode in view. It decodes no pixels. */
export function FakeBarcodeCamera({
  controls,
  previewSize,
  isActive,
  isTorchOn,
  onBarcode,
  onError,
}: BarcodeCameraProps & { controls: CameraControlsStore }): ReactElement {
  const cardRows = useStore(controls, (state) => state.cardRows);
  const cards = layOutCards(cardRows, 'front', previewSize);

  useFrameTimer(isActive, () => {
    if (controls.getState().isBarcodeCameraFailing) return onError();
    for (const placedCard of cards) {
      onBarcode({ data: placedCard.card.barcode, center: getBarcodeCenter(placedCard) });
    }
  });

  return (
    <>
      <TableView cards={cards} isTorchOn={isTorchOn} />
      <CardTray controls={controls} />
    </>
  );
}

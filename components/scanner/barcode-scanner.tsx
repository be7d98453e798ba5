import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/lib/app-context';
import { findCardByBarcode } from '@/lib/cards/deck';
import type { Barcode, CameraViewProps } from '@/lib/scanning/camera-service';
import { getBarcodeGuideRect, isBarcodeInGuide } from '@/lib/scanning/guide-frame';
import { ScanOverlay } from './scan-overlay';
import type { CardScans } from './use-card-scans';

export function BarcodeScanner({
  scans,
  ...cameraProps
}: CameraViewProps & { scans: CardScans }): ReactElement {
  const { t } = useTranslation();
  const { BarcodeCamera } = useServices().camera;
  const { previewSize } = cameraProps;

  // Code 128 has a checksum, so one reading needs no second frame to confirm it.
  function scanBarcode({ data, center }: Barcode): void {
    if (isBarcodeInGuide(center, previewSize)) scans.scanCard(findCardByBarcode(data));
  }

  return (
    <>
      <BarcodeCamera {...cameraProps} onBarcode={scanBarcode} />
      <ScanOverlay
        guideRect={getBarcodeGuideRect(previewSize)}
        previewSize={previewSize}
        scans={scans}
        hint={t('scanner.hint.barcode')}
      />
    </>
  );
}

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/lib/app-context';
import { findCardByMarkerId } from '@/lib/cards/deck';
import type { CameraViewProps } from '@/lib/scanning/camera-service';
import { detectMarker } from '@/lib/scanning/detect-marker';
import { createFrameAgreement } from '@/lib/scanning/frame-agreement';
import { getMarkerGuideRect } from '@/lib/scanning/guide-frame';
import { isSameGeometry, type FrameGeometry, type Size } from '@/lib/scanning/preview-geometry';
import { ScanOverlay } from './scan-overlay';
import type { CardScans } from './use-card-scans';

const RESOLUTION: Size = { width: 640, height: 480 };

export function MarkerScanner({
  scans,
  ...cameraProps
}: CameraViewProps & { scans: CardScans }): ReactElement {
  const { t } = useTranslation();
  const { MarkerCamera } = useServices().camera;
  const { previewSize } = cameraProps;
  const [confirmMarker] = useState(createFrameAgreement);
  // Until the first frame, assumes the requested size from a landscape sensor.
  const [geometry, setGeometry] = useState<FrameGeometry>({
    ...RESOLUTION,
    rotation: previewSize.height > previewSize.width ? 90 : 0,
  });

  function scanFrame(markerId: number | null, frameGeometry: FrameGeometry): void {
    if (!isSameGeometry(geometry, frameGeometry)) setGeometry(frameGeometry);
    const confirmedId = confirmMarker(markerId);
    if (confirmedId !== null) scans.scanCard(findCardByMarkerId(confirmedId));
  }

  return (
    <>
      <MarkerCamera
        {...cameraProps}
        resolution={RESOLUTION}
        analyzeFrame={detectMarker}
        onDetect={scanFrame}
      />
      <ScanOverlay
        guideRect={getMarkerGuideRect(geometry, previewSize)}
        previewSize={previewSize}
        scans={scans}
        hint={t('scanner.hint.card')}
      />
    </>
  );
}

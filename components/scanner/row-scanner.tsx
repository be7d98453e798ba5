import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '@/components/ui/sheet';
import { useServices } from '@/lib/app-context';
import { detectMarkers } from '@/lib/aruco/detect-markers';
import { i18n } from '@/lib/i18n/i18n';
import type { Program } from '@/lib/program/program';
import type { CameraViewProps } from '@/lib/scanning/camera-service';
import type { Size } from '@/lib/scanning/preview-geometry';
import { getRowCardIds, type RowMarker } from '@/lib/scanning/read-row';
import { MIN_ROW_LENGTH } from '@/lib/scanning/row-stability';
import { PreviewFooter, PreviewHint } from './preview-footer';
import { RowOutlines } from './row-outlines';
import { RowReview } from './row-review';
import { useRowScan } from './use-row-scan';

const RESOLUTION: Size = { width: 1280, height: 720 };

function getHint(row: readonly RowMarker[]): string {
  const count = getRowCardIds(row).length;
  if (row.length > 0 && count === 0) return i18n.t('common.cardNotRecognized');
  if (row.length < MIN_ROW_LENGTH) return i18n.t('scanner.hint.row');
  return i18n.t('scanner.hint.rowFound', { count });
}

export function RowScanner({
  program,
  ...cameraProps
}: CameraViewProps & { program: Program }): ReactElement {
  const { t } = useTranslation();
  const { MarkerCamera } = useServices().camera;
  const { row, isInReview, scanMarkers, restartScan } = useRowScan(cameraProps.previewSize);

  return (
    <>
      <MarkerCamera
        {...cameraProps}
        isActive={cameraProps.isActive && !isInReview}
        resolution={RESOLUTION}
        analyzeFrame={detectMarkers}
        onDetect={scanMarkers}
      />
      <RowOutlines row={row} />
      {!isInReview && (
        <PreviewFooter>
          <PreviewHint text={getHint(row)} />
        </PreviewFooter>
      )}
      <Sheet
        isOpen={isInReview}
        onClose={restartScan}
        title={t('scanner.review.title', { count: getRowCardIds(row).length })}
        hasDraggableContent
      >
        <RowReview program={program} row={row} onScanAgain={restartScan} />
      </Sheet>
    </>
  );
}

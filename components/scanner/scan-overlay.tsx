import Undo2 from 'lucide-react-native/icons/undo-2';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { Banner } from '@/components/ui/banner';
import { IconButton } from '@/components/ui/icon-button';
import { i18n } from '@/lib/i18n/i18n';
import type { Rect, Size } from '@/lib/scanning/preview-geometry';
import { GuideFrame } from './guide-frame';
import { PreviewFooter, PreviewHint } from './preview-footer';
import { ScanConfirmation } from './scan-confirmation';
import { ScannedCards } from './scanned-cards';
import type { CardScans, ScanNotice } from './use-card-scans';

function describeNotice(notice: ScanNotice): string {
  switch (notice.kind) {
    case 'added':
      return i18n.t('scanner.added', { label: notice.card.label, position: notice.position });
    case 'undone':
      return i18n.t('scanner.undone', { label: notice.card.label });
    case 'unknown':
      return i18n.t('common.cardNotRecognized');
    case 'refused':
      return i18n.t(`common.editRefused.${notice.reason}`);
  }
}

function ScanStatus({ scans, hint }: { scans: CardScans; hint: string }): ReactElement {
  const { t } = useTranslation();
  const { notice, scannedCards, undoLastScan } = scans;
  const undoButton = (
    <IconButton icon={Undo2} accessibilityLabel={t('scanner.undoScan')} onPress={undoLastScan} />
  );

  if (notice?.kind === 'added') {
    const { card, position } = notice;
    return (
      <ScanConfirmation key={position} card={card} position={position} undoButton={undoButton} />
    );
  }
  if (notice && notice.kind !== 'undone')
    return <Banner tone="error" message={describeNotice(notice)} />;
  if (scannedCards.length > 0) return <ScannedCards cards={scannedCards} undoButton={undoButton} />;
  return <PreviewHint text={notice ? describeNotice(notice) : hint} />;
}

interface ScanOverlayProps {
  guideRect: Rect;
  previewSize: Size;
  scans: CardScans;
  hint: string;
}

/** What the marker and barcode modes draw over the preview. */
export function ScanOverlay({
  guideRect,
  previewSize,
  scans,
  hint,
}: ScanOverlayProps): ReactElement {
  const { notice } = scans;

  // Not `useAnnouncement`, which skips a repeated message, such as for two undone Beep cards.
  useEffect(() => {
    if (notice) AccessibilityInfo.announceForAccessibility(describeNotice(notice));
  }, [notice]);

  return (
    <>
      <GuideFrame rect={guideRect} previewSize={previewSize} notice={notice} />
      <PreviewFooter minHeight={previewSize.height - guideRect.y - guideRect.height}>
        <ScanStatus scans={scans} hint={hint} />
      </PreviewFooter>
    </>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '@/components/ui/sheet';
import { NfcScanner } from './nfc-scanner';

interface NfcScanSheetProps {
  programId: string;
  isOpen: boolean;
  onClose: () => void;
}

export function NfcScanSheet({ programId, isOpen, onClose }: NfcScanSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('nfc.scanTitle')}>
      <NfcScanner programId={programId} onClose={onClose} />
    </Sheet>
  );
}

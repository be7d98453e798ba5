import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '@/components/ui/sheet';
import { GateForm } from './gate-form';

interface AdultGateSheetProps {
  isOpen: boolean;
  onPass: () => void;
  onCancel: () => void;
}

export function AdultGateSheet({ isOpen, onPass, onCancel }: AdultGateSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} onClose={onCancel} title={t('gate.title')}>
      <GateForm onPass={onPass} />
    </Sheet>
  );
}

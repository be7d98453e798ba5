import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '@/components/ui/sheet';
import type { Program } from '@/lib/program/program';
import { RenameForm } from './rename-form';

interface RenameSheetProps {
  /** An opened program; null closes the sheet. */
  program: Pick<Program, 'id' | 'name'> | null;
  onClose: () => void;
}

export function RenameSheet({ program, onClose }: RenameSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={program !== null} onClose={onClose} title={t('home.rename')}>
      {program && <RenameForm program={program} onRenamed={onClose} />}
    </Sheet>
  );
}

import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/list-row';
import { Panel } from '@/components/ui/panel';
import type { Program } from '@/lib/program/program';
import { RenameForm } from './rename-form';

interface ProgramOptionsProps {
  program: Program;
  onRenamed: () => void;
  onDuplicate: () => void;
  onDelete: () => void;
}

export function ProgramOptions({
  program,
  onRenamed,
  onDuplicate,
  onDelete,
}: ProgramOptionsProps): ReactElement {
  const { t } = useTranslation();
  const [isRenaming, setIsRenaming] = useState(false);

  if (isRenaming) return <RenameForm program={program} onRenamed={onRenamed} />;
  return (
    <Panel className="py-1.5">
      <ListRow icon={Pencil} label={t('home.rename')} onPress={() => setIsRenaming(true)} />
      <ListRow icon={Copy} label={t('home.duplicate')} onPress={onDuplicate} />
      <ListRow icon={Trash} label={t('home.delete')} onPress={onDelete} isDestructive />
    </Panel>
  );
}

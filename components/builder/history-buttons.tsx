import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { IconButton } from '@/components/ui/icon-button';
import { useStores } from '@/lib/app-context';
import { EMPTY_HISTORY } from '@/lib/program/edit-history';
import type { BlockActions } from './use-block-actions';

interface HistoryButtonsProps {
  programId: string;
  actions: BlockActions;
}

export function HistoryButtons({ programId, actions }: HistoryButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { undoStack, redoStack } = useStore(
    useStores().programs,
    (state) => state.histories[programId] ?? EMPTY_HISTORY,
  );
  return (
    <>
      <IconButton
        icon={Undo2}
        accessibilityLabel={t('builder.undo')}
        isDisabled={undoStack.length === 0}
        onPress={actions.undoEdit}
      />
      <IconButton
        icon={Redo2}
        accessibilityLabel={t('builder.redo')}
        isDisabled={redoStack.length === 0}
        onPress={actions.redoEdit}
      />
    </>
  );
}

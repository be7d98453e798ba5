import { router, useNavigation } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useStores } from '@/lib/app-context';
import { useFeedback } from '@/lib/feedback/use-feedback';
import type { Program } from '@/lib/program/program';
import { getOpenedProgram } from '@/lib/program/program-state';

interface ProgramActions {
  showProgram: (programId: string) => void;
  showNewProgram: () => void;
  duplicateProgram: (program: Program) => void;
  deleteProgramWithUndo: (program: Program) => void;
}

/** Home's actions on programs, with their navigation and toasts. */
export function useProgramActions(): ProgramActions {
  const { t } = useTranslation();
  const { programs, toasts } = useStores();
  const navigation = useNavigation();
  const playFeedback = useFeedback();
  const { showToast } = toasts.getState();

  function showLimitToast(): void {
    showToast({ message: t('home.programLimit') });
  }

  function showProgram(programId: string): void {
    // Home has lost focus by the second tap of a double tap, which would stack a second Builder.
    if (navigation.isFocused()) router.push(`/program/${programId}`);
  }

  return {
    showProgram,

    showNewProgram: () => {
      const programId = programs.getState().createProgram();
      if (programId === null) showLimitToast();
      else showProgram(programId);
    },

    duplicateProgram: (program) => {
      const copyId = programs.getState().duplicateProgram(program.id);
      if (copyId === null) return showLimitToast();
      const { name } = getOpenedProgram(programs.getState(), copyId);
      showToast({ message: t('home.duplicated', { name }) });
    },

    deleteProgramWithUndo: (program) => {
      programs.getState().deleteProgram(program.id);
      playFeedback({ sound: 'remove', haptic: 'impact' });
      showToast({
        message: t('home.deleted', { name: program.name }),
        action: {
          label: t('common.undo'),
          onPress: () => {
            if (!programs.getState().restoreProgram(program)) showLimitToast();
          },
        },
      });
    },
  };
}

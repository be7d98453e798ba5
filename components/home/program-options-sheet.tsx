import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { useStores } from '@/lib/app-context';
import type { ProgramListItem } from '@/lib/program/program-list';
import { ProgramOptions } from './program-options';
import { useProgramActions } from './use-program-actions';

interface ProgramOptionsSheetProps {
  /** A program that `loadProgram` has been tried on; undefined closes the sheet. */
  item: ProgramListItem | undefined;
  onClose: () => void;
}

export function ProgramOptionsSheet({ item, onClose }: ProgramOptionsSheetProps): ReactElement {
  const { t } = useTranslation();
  const { programs } = useStores();
  const program = useStore(programs, (state) => item && state.programs[item.id]);
  const { showProgram, duplicateProgram, deleteProgramWithUndo } = useProgramActions();

  function closeAfter(action: () => void): void {
    action();
    onClose();
  }

  return (
    <Sheet isOpen={item !== undefined} onClose={onClose} title={item?.name ?? ''}>
      {program && (
        <ProgramOptions
          program={program}
          onRenamed={onClose}
          onDuplicate={() => closeAfter(() => duplicateProgram(program))}
          onDelete={() => closeAfter(() => deleteProgramWithUndo(program))}
        />
      )}
      {item?.isUnreadable && (
        <View className="gap-3">
          <Banner tone="error" message={t('home.unreadable.message')} className="py-3" />
          <Button
            variant="secondary"
            icon={RotateCw}
            label={t('common.tryAgain')}
            onPress={() => closeAfter(() => showProgram(item.id))}
          />
          <Button
            variant="destructive"
            label={t('home.unreadable.delete')}
            onPress={() => closeAfter(() => programs.getState().deleteProgram(item.id))}
          />
        </View>
      )}
    </Sheet>
  );
}

import { router } from 'expo-router';
import Printer from 'lucide-react-native/icons/printer';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { useStore } from 'zustand';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { useStores } from '@/lib/app-context';
import type { CardDef } from '@/lib/cards/card-def';
import { useFeedback } from '@/lib/feedback/use-feedback';
import { getOpenedProgram } from '@/lib/program/program-state';
import { AddControls } from './add-controls';
import { CardBrowser } from './card-browser';
import { CardSheet } from './card-sheet';
import { ProgramTray } from './program-tray';
import { useAppendCard } from './use-append-card';

interface LibraryScreenProps {
  /** The program that is open in the Builder. Without it, cards go to the last program. */
  programId?: string;
}

export function LibraryScreen({ programId }: LibraryScreenProps): ReactElement {
  const { t } = useTranslation();
  const { programs, settings, toasts } = useStores();
  const playFeedback = useFeedback();
  const appendCard = useAppendCard();
  const [openedCard, setOpenedCard] = useState<CardDef | null>(null);
  const [addedCount, setAddedCount] = useState(0);

  const builderProgram = useStore(programs, (state) =>
    Object.values(state.programs).find(({ id }) => id === programId),
  );
  const lastProgramId = useStore(settings, (state) => state.lastProgramId);
  const lastProgram = useStore(programs, (state) =>
    state.summaries.find(({ id }) => id === lastProgramId),
  );

  // After a deep link, no Builder has opened the program.
  useEffect(() => {
    if (programId !== undefined) void programs.getState().openProgram(programId);
  }, [programs, programId]);

  function confirmAddition(targetId: string, card: CardDef): void {
    const { name } = getOpenedProgram(programs.getState(), targetId);
    const message = t('library.added', { label: card.label, name });
    setOpenedCard(null);
    if (builderProgram) {
      setAddedCount((count) => count + 1);
      AccessibilityInfo.announceForAccessibility(message);
    } else {
      const openBuilder = (): void => router.navigate(`/program/${targetId}`);
      toasts.getState().showToast({
        message,
        action: { label: t('library.openProgram'), onPress: openBuilder },
      });
    }
  }

  function addCardDirectly(targetId: string, card: CardDef): boolean {
    const result = appendCard(targetId, card);
    if (result === 'applied') {
      confirmAddition(targetId, card);
    } else {
      Keyboard.dismiss();
      toasts.getState().showToast({ message: t(`common.editRefused.${result}`) });
    }
    return result === 'applied';
  }

  function undoAddition(targetId: string): void {
    programs.getState().undoEdit(targetId);
    playFeedback({ sound: 'remove', haptic: 'impact' });
    setAddedCount((count) => count - 1);
  }

  return (
    <Screen
      title={t('library.title')}
      isFullWidth
      actions={
        <IconButton
          icon={Printer}
          accessibilityLabel={t('home.printCards')}
          onPress={() => router.navigate('/print')}
        />
      }
      footerVariant={builderProgram ? 'bar' : 'plain'}
      footer={
        builderProgram && (
          <ProgramTray
            program={builderProgram}
            canUndo={addedCount > 0}
            onUndo={() => undoAddition(builderProgram.id)}
          />
        )
      }
    >
      <CardBrowser
        onOpen={setOpenedCard}
        onQuickAdd={builderProgram && ((card) => addCardDirectly(builderProgram.id, card))}
      />
      <CardSheet
        card={openedCard}
        onClose={() => setOpenedCard(null)}
        renderAddControls={(card) => (
          <AddControls
            card={card}
            target={builderProgram ?? lastProgram}
            canStartProgram={!builderProgram}
            onAdded={confirmAddition}
          />
        )}
      />
    </Screen>
  );
}

import Plus from 'lucide-react-native/icons/plus';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { useStores } from '@/lib/app-context';
import type { CardDef } from '@/lib/cards/card-def';
import type { Program } from '@/lib/program/program';
import { useAppendCard } from './use-append-card';

interface AddControlsProps {
  card: CardDef;
  /** The program that receives the card; without one, the card starts a new program. */
  target: Pick<Program, 'id' | 'name'> | undefined;
  /** Offers a new program when `target` refuses the card. */
  canStartProgram: boolean;
  onAdded: (programId: string, card: CardDef) => void;
}

interface Refusal {
  message: string;
  isNewProgramOffered: boolean;
}

/** "Add to program" with the name of that program, or the reason why the card was refused. */
export function AddControls({
  card,
  target,
  canStartProgram,
  onAdded,
}: AddControlsProps): ReactElement {
  const { t } = useTranslation();
  const { programs } = useStores();
  const status = useStore(programs, (state) => state.status);
  const appendCard = useAppendCard();
  const [refusal, setRefusal] = useState<Refusal | null>(null);
  const isAddingRef = useRef(false);
  useAnnouncement(refusal?.message);

  async function addToProgram(programId: string): Promise<void> {
    // The second tap of a double tap can arrive while the program is being read.
    if (isAddingRef.current) return;
    isAddingRef.current = true;
    const isOpened = (await programs.getState().openProgram(programId)) === 'opened';
    const result = isOpened ? appendCard(programId, card) : 'unreadable';
    if (result === 'applied') return onAdded(programId, card);
    isAddingRef.current = false;
    const message =
      result === 'unreadable' ? t('library.unreadableProgram') : t(`common.editRefused.${result}`);
    setRefusal({ message, isNewProgramOffered: canStartProgram });
  }

  function addToNewProgram(): void {
    const programId = programs.getState().createProgram();
    if (programId !== null) return void addToProgram(programId);
    const message = t(status === 'error' ? 'home.loadFailed.title' : 'home.programLimit');
    setRefusal({ message, isNewProgramOffered: false });
  }

  if (refusal) {
    return (
      <View className="gap-3">
        <Banner message={refusal.message} />
        {refusal.isNewProgramOffered && (
          <Button icon={Plus} label={t('library.addToNewProgram')} onPress={addToNewProgram} />
        )}
      </View>
    );
  }
  return (
    <View className="gap-1.5">
      <Button
        icon={Plus}
        label={t('library.add')}
        isLoading={status === 'loading'}
        onPress={target ? () => void addToProgram(target.id) : addToNewProgram}
      />
      <Text variant="caption" className="text-center">
        {target ? t('library.addsToProgram', { name: target.name }) : t('library.addsToNewProgram')}
      </Text>
    </View>
  );
}

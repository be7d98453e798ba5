import { useStores } from '@/lib/app-context';
import type { CardDef } from '@/lib/cards/card-def';
import { useFeedback } from '@/lib/feedback/use-feedback';
import type { EditResult } from '@/lib/program/program-state';

/** Returns a function that appends a card to an opened program and plays the matching feedback. */
export function useAppendCard(): (programId: string, card: CardDef) => EditResult {
  const { programs } = useStores();
  const playFeedback = useFeedback();

  return (programId, card) => {
    const result = programs.getState().appendCards(programId, [card.id]);
    playFeedback(
      result === 'applied'
        ? { sound: 'snap', haptic: 'impact' }
        : { sound: 'error', haptic: 'error' },
    );
    return result;
  };
}

import { clsx } from 'clsx';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import type { CardDef } from '@/lib/cards/card-def';

const CHECK_MARK_DURATION_MS = 700;

interface QuickAddButtonProps {
  card: CardDef;
  /** Returns whether the card was added. */
  onAdd: (card: CardDef) => boolean;
}

/** Confirms with a check mark of its own, because the keyboard can cover the program tray. */
export function QuickAddButton({ card, onAdd }: QuickAddButtonProps): ReactElement {
  const { t } = useTranslation();
  // The id, not a flag: the list recycles this button for other cards.
  const [addedCardId, setAddedCardId] = useState<string | null>(null);
  const isConfirming = addedCardId === card.id;

  useEffect(() => {
    if (addedCardId === null) return;
    const timer = setTimeout(() => setAddedCardId(null), CHECK_MARK_DURATION_MS);
    return () => clearTimeout(timer);
  }, [addedCardId]);

  return (
    <Pressable
      role="button"
      aria-label={t('library.quickAdd', { label: card.label })}
      onPress={() => setAddedCardId(onAdd(card) ? card.id : null)}
      className="absolute right-1.5 top-1.5 h-[52px] w-[52px] items-center justify-center active:opacity-60"
    >
      <View
        className={clsx(
          'h-9 w-9 items-center justify-center rounded-full',
          isConfirming ? 'bg-primary' : 'bg-white',
        )}
      >
        <Icon icon={isConfirming ? Check : Plus} color="ink" size={22} />
      </View>
    </Pressable>
  );
}

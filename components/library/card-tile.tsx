import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { CardIcon } from '@/components/blocks/card-icon';
import { CATEGORY_CLASSES } from '@/components/blocks/category-classes';
import { Text } from '@/components/ui/text';
import { useIsWideLayout } from '@/components/ui/use-is-wide-layout';
import type { CardDef } from '@/lib/cards/card-def';
import { QuickAddButton } from './quick-add-button';

export interface CardTileActions {
  onOpen: (card: CardDef) => void;
  /** Adds a + button to the tile. Returns whether the card was added. */
  onQuickAdd?: (card: CardDef) => boolean;
}

export function CardTile({
  card,
  onOpen,
  onQuickAdd,
}: CardTileActions & { card: CardDef }): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWideLayout();
  const { surface, text } = CATEGORY_CLASSES[card.category];

  return (
    <View className="grow p-1.5">
      <Pressable
        role="button"
        aria-label={t('library.tileLabel', {
          label: card.label,
          category: t(`common.category.${card.category}`),
        })}
        onPress={() => onOpen(card)}
        className={clsx(
          'grow items-center justify-center gap-2 rounded-3xl border-2 border-b-[6px] px-2 pb-2.5 pt-3.5 active:opacity-60',
          isWide ? 'min-h-36' : 'min-h-[116px]',
          surface,
        )}
      >
        <CardIcon card={card} size={isWide ? 56 : 40} />
        <Text
          className={clsx(
            'text-center font-extrabold',
            isWide ? 'text-xl' : 'text-lg leading-[22px]',
            text,
          )}
        >
          {card.label}
        </Text>
      </Pressable>
      {onQuickAdd && <QuickAddButton card={card} onAdd={onQuickAdd} />}
    </View>
  );
}

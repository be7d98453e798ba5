import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import type { CardDef } from '@/lib/cards/card-def';
import { CardIcon } from './card-icon';
import { CATEGORY_CLASSES } from './category-classes';

interface CardChipProps {
  card: CardDef;
  /** Shows a square with the icon alone, for use beside a heading that names the card. */
  isIconOnly?: boolean;
}

export function CardChip({ card, isIconOnly = false }: CardChipProps): ReactElement {
  const { surface, text } = CATEGORY_CLASSES[card.category];
  return (
    <View
      className={clsx(
        'flex-row items-center justify-center gap-2.5 rounded-2xl border-2',
        surface,
        isIconOnly ? 'h-12 w-12' : 'min-h-14 px-4 py-1',
      )}
    >
      <CardIcon card={card} />
      {!isIconOnly && (
        <Text className={clsx('shrink font-extrabold text-xl', text)}>{card.label}</Text>
      )}
    </View>
  );
}

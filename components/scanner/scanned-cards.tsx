import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { CardChip } from '@/components/blocks/card-chip';
import type { CardDef } from '@/lib/cards/card-def';

const NARROW_WINDOW_WIDTH = 380;

interface ScannedCardsProps {
  cards: readonly CardDef[];
  undoButton: ReactNode;
}

/** The latest of `cards`, as many as fit. */
export function ScannedCards({ cards, undoButton }: ScannedCardsProps): ReactElement {
  const { t } = useTranslation();
  const visibleCount = useWindowDimensions().width < NARROW_WINDOW_WIDTH ? 3 : 5;

  return (
    <View className="min-h-[72px] flex-row items-center gap-3 rounded-3xl border-2 border-border bg-card px-3">
      <View
        accessible
        role="img"
        aria-label={t('scanner.scannedCount', { count: cards.length })}
        className="flex-1 flex-row gap-1"
      >
        {cards.slice(-visibleCount).map((card, index) => (
          <CardChip key={index} card={card} isIconOnly />
        ))}
      </View>
      {undoButton}
    </View>
  );
}

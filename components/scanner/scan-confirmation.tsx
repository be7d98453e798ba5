import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { CATEGORY_CLASSES } from '@/components/blocks/category-classes';
import { CardPicture } from '@/components/printing/card-picture';
import { MAX_COMPACT_FONT_SCALE, Text } from '@/components/ui/text';
import type { CardDef } from '@/lib/cards/card-def';

const PICTURE_WIDTH = 54;

interface ScanConfirmationProps {
  card: CardDef;
  position: number;
  undoButton: ReactNode;
}

export function ScanConfirmation({
  card,
  position,
  undoButton,
}: ScanConfirmationProps): ReactElement {
  const { t } = useTranslation();
  const { surface, text } = CATEGORY_CLASSES[card.category];

  return (
    <View
      testID="scan-confirmation"
      className={clsx(
        'min-h-[72px] flex-row items-center gap-3 rounded-3xl border-2 px-3',
        surface,
      )}
    >
      <Animated.View entering={ZoomIn.duration(180)} style={{ marginVertical: -10 }}>
        <View style={{ transform: [{ rotate: '-5deg' }] }}>
          <CardPicture card={card} face="front" width={PICTURE_WIDTH} />
        </View>
      </Animated.View>
      <View className="flex-1 py-1">
        <Text
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          className={clsx('font-extrabold text-xl leading-6', text)}
        >
          {card.label}
        </Text>
        <Text variant="caption" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} className={text}>
          {t('scanner.addedPosition', { position })}
        </Text>
      </View>
      {undoButton}
    </View>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Text } from '@/components/ui/text';
import { CardFan } from './card-fan';

/** At font scale 1. In a shorter window the message would be cut off by the buttons. */
const MESSAGE_MIN_WINDOW_HEIGHT = 660;
/** The header, the robot chip and the two buttons. */
const CONTROLS_HEIGHT = 280;

export function EmptyHome(): ReactElement {
  const { t } = useTranslation();
  const window = useWindowDimensions();
  const fanHeight = Math.min(280, window.width * 0.58, (window.height - CONTROLS_HEIGHT) / 2);
  const hasMessage = window.height >= MESSAGE_MIN_WINDOW_HEIGHT * window.fontScale;

  return (
    <ScrollView contentContainerClassName="grow items-center justify-center gap-6 px-4 py-3">
      <CardFan height={fanHeight} />
      <View className="max-w-[340px] gap-2">
        <Text variant="title" className="text-center">
          {t('home.empty.title')}
        </Text>
        {hasMessage && (
          <Text className="text-center text-lg leading-6 text-muted-foreground">
            {t('home.empty.message')}
          </Text>
        )}
      </View>
    </ScrollView>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Text } from '@/components/ui/text';
import { CardFan } from './card-fan';

export function EmptyHome(): ReactElement {
  const { t } = useTranslation();
  const window = useWindowDimensions();
  const fanHeight = Math.min(280, window.width * 0.58, (window.height - 320) * 0.55);

  return (
    <ScrollView contentContainerClassName="grow items-center justify-center gap-6 px-4 py-3">
      <CardFan height={fanHeight} />
      <View className="max-w-sm gap-2">
        <Text variant="title" className="text-center">
          {t('home.empty.title')}
        </Text>
        <Text className="text-center text-lg leading-6 text-muted-foreground">
          {t('home.empty.message')}
        </Text>
      </View>
    </ScrollView>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { GUTTER_WIDTH, RIGHT_MARGIN } from '@/components/blocks/block-metrics';
import { StatusMessage } from '@/components/ui/status-message';
import { BlockPlaceholder } from './block-placeholder';

export function EmptyProgram({ onAddCard }: { onAddCard: (cardId: string) => void }): ReactElement {
  const { t } = useTranslation();
  return (
    // The padding matches the gutter, which has no numbers yet, so that the content is centered.
    <ScrollView contentContainerStyle={{ paddingRight: GUTTER_WIDTH - RIGHT_MARGIN }}>
      <BlockPlaceholder cardId="start" onPress={() => onAddCard('start')} />
      <View className="py-2" style={{ paddingLeft: GUTTER_WIDTH, paddingRight: RIGHT_MARGIN }}>
        <StatusMessage
          title={t('builder.placeholder.middle')}
          message={t('builder.placeholder.hint')}
        />
      </View>
      <BlockPlaceholder cardId="end" onPress={() => onAddCard('end')} />
    </ScrollView>
  );
}

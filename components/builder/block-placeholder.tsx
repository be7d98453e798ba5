import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Plus from 'lucide-react-native/icons/plus';
import { GUTTER_WIDTH, RIGHT_MARGIN } from '@/components/blocks/block-metrics';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

interface BlockPlaceholderProps {
  cardId: 'start' | 'end';
  onPress: () => void;
}

/** The outline of a missing Start or End. Pressing it adds that card. */
export function BlockPlaceholder({ cardId, onPress }: BlockPlaceholderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="py-3" style={{ paddingLeft: GUTTER_WIDTH, paddingRight: RIGHT_MARGIN }}>
      <Pressable
        role="button"
        onPress={onPress}
        className="min-h-14 flex-row items-center justify-center gap-2 rounded-[20px] border-2 border-dashed border-success bg-background px-3 active:opacity-60"
      >
        <Icon icon={Plus} color="success" size={20} />
        <Text variant="label" className="shrink font-extrabold text-success">
          {t(`builder.placeholder.${cardId}`)}
        </Text>
      </Pressable>
    </View>
  );
}

import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { MAX_COMPACT_FONT_SCALE, Text } from '@/components/ui/text';

interface BuilderTitleProps {
  name: string;
  onPress: () => void;
}

export function BuilderTitle({ name, onPress }: BuilderTitleProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      aria-label={t('builder.rename', { name })}
      onPress={onPress}
      className="min-h-12 flex-row items-center gap-1.5 active:opacity-60"
    >
      <Text
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        className="shrink pl-1 font-extrabold text-xl leading-6"
      >
        {name}
      </Text>
      <View>
        <Icon icon={Pencil} color="muted-foreground" size={16} />
      </View>
    </Pressable>
  );
}

import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from './icon-button';
import { navigateBack } from './navigation';
import { MAX_COMPACT_FONT_SCALE, Text } from './text';

export interface ScreenHeaderProps {
  /** A string is shown as the heading; an element takes the heading's space. */
  title: string | ReactElement;
  /** Defaults to going back one screen; null removes the button. */
  onBack?: (() => void) | null;
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  onBack = navigateBack,
  actions,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2 px-4 py-2">
      {onBack && (
        <IconButton
          icon={ChevronLeft}
          accessibilityLabel={t('common.back')}
          onPress={() => onBack()}
        />
      )}
      <View className="min-h-12 flex-1 justify-center">
        {typeof title === 'string' ? (
          <Text
            variant="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            className="pl-1 text-[22px] leading-7"
          >
            {title}
          </Text>
        ) : (
          title
        )}
      </View>
      {actions}
    </View>
  );
}

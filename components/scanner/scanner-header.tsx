import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { IconButton } from '@/components/ui/icon-button';
import { MAX_COMPACT_FONT_SCALE, Text } from '@/components/ui/text';
import { useThemeColors } from '@/components/ui/use-theme-colors';

const SHADE_HEIGHT = 116;

interface ScannerHeaderProps {
  title: string;
  onBack: () => void;
  action: ReactNode;
}

/** Lies over the preview, on a shade that keeps white text readable above a white table. */
export function ScannerHeader({ title, onBack, action }: ScannerHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { ink } = useThemeColors();
  const insets = useSafeAreaInsets();

  return (
    <View pointerEvents="box-none" className="absolute inset-x-0 top-0">
      <View pointerEvents="none" className="absolute inset-x-0 top-0">
        <Svg width="100%" height={insets.top + SHADE_HEIGHT}>
          <Defs>
            <LinearGradient id="scanner-shade" x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0.4" stopColor={ink} stopOpacity={0.65} />
              <Stop offset="1" stopColor={ink} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill="url(#scanner-shade)" />
        </Svg>
      </View>
      <View
        className="flex-row items-center gap-2 px-4 py-2"
        style={{ marginTop: insets.top, marginLeft: insets.left, marginRight: insets.right }}
      >
        <IconButton
          variant="overlay"
          icon={ChevronLeft}
          accessibilityLabel={t('common.back')}
          onPress={onBack}
        />
        <Text
          variant="heading"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          className="flex-1 pl-1 text-[22px] leading-7 text-white"
        >
          {title}
        </Text>
        {action}
      </View>
    </View>
  );
}

import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './icon-button';
import { Text } from './text';
import { useThemeColors } from './use-theme-colors';

export const SHEET_ANIMATION_MS = 220;
const ANIMATION_CONFIG = { duration: SHEET_ANIMATION_MS };
const MAX_SHEET_WIDTH = 560;
const TOP_GAP = 16;

export interface SheetProps {
  isOpen: boolean;
  /** Called for the close button, a swipe down, the backdrop and Android's back button. */
  onClose: () => void;
  title: string;
  /** Shown before the title. */
  leading?: ReactNode;
  children: ReactNode;
  /** Set for content with its own drag gestures; the handle still closes the sheet. */
  hasDraggableContent?: boolean;
}

function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} accessible={false} />
  );
}

/** One presentation of a sheet: slides in when mounted, and out when `isOpen` becomes false. */
export function SheetSurface({
  isOpen,
  onClose,
  title,
  leading,
  children,
  hasDraggableContent = false,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const sheetRef = useRef<BottomSheet>(null);

  useEffect(() => {
    if (isOpen) return;
    Keyboard.dismiss();
    sheetRef.current?.close();
  }, [isOpen]);

  return (
    <View
      role="dialog"
      aria-label={title}
      aria-hidden={!isOpen}
      pointerEvents={isOpen ? 'auto' : 'none'}
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}
    >
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        enablePanDownToClose
        enableContentPanningGesture={!hasDraggableContent}
        keyboardBlurBehavior="restore"
        animationConfigs={ANIMATION_CONFIG}
        topInset={insets.top + TOP_GAP}
        backdropComponent={SheetBackdrop}
        onClose={isOpen ? onClose : undefined}
        style={{ marginHorizontal: Math.max(0, (window.width - MAX_SHEET_WIDTH) / 2) }}
        backgroundStyle={{
          backgroundColor: colors.background,
          borderTopLeftRadius: 32,
          borderTopRightRadius: 32,
        }}
        handleIndicatorStyle={{ backgroundColor: colors['canvas-dot'], width: 44, height: 5 }}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View className="gap-4 px-4" style={{ paddingBottom: insets.bottom + 16 }}>
            <View className="flex-row items-center gap-3">
              {leading}
              <Text variant="heading" className="flex-1 pl-1 text-[22px] leading-7">
                {title}
              </Text>
              <IconButton
                icon={X}
                accessibilityLabel={t('common.close')}
                onPress={() => onClose()}
              />
            </View>
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

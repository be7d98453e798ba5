import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DoubleTapGuard } from './double-tap-guard';
import {
  SheetBackdrop,
  SheetBackground,
  SheetHandle,
  SheetHeader,
  type SheetHeaderProps,
} from './sheet-parts';

export const SHEET_ANIMATION_MS = 220;
const ANIMATION_CONFIG = { duration: SHEET_ANIMATION_MS };
const CLOSED_INDEX = -1;
const MAX_SHEET_WIDTH = 560;
const TOP_GAP = 16;

export interface SheetProps extends SheetHeaderProps {
  isOpen: boolean;
  children: ReactNode;
  /** Set for content with its own drag gestures; the handle still closes the sheet. */
  hasDraggableContent?: boolean;
}

/** One presentation of a sheet: slides in when mounted, and out when `isOpen` becomes false. */
export function SheetSurface({
  isOpen,
  children,
  hasDraggableContent = false,
  ...headerProps
}: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const sheetRef = useRef<BottomSheet>(null);
  const [contentHeight, setContentHeight] = useState(0);

  useEffect(() => {
    if (isOpen) return;
    Keyboard.dismiss();
    sheetRef.current?.close();
  }, [isOpen]);

  function reportClose(): void {
    if (isOpen) headerProps.onClose();
  }

  return (
    <View
      role="dialog"
      aria-label={headerProps.title}
      aria-hidden={!isOpen}
      pointerEvents={isOpen ? 'auto' : 'none'}
      onAccessibilityEscape={reportClose}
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
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        // The library skips `onClose` if the content or the keyboard changes height during the
        // slide, and `onAnimate` if the sheet has not finished opening.
        onAnimate={(_, toIndex) => toIndex === CLOSED_INDEX && reportClose()}
        onClose={reportClose}
        style={{ marginHorizontal: Math.max(0, (window.width - MAX_SHEET_WIDTH) / 2) }}
      >
        <BottomSheetScrollView
          keyboardShouldPersistTaps="handled"
          onContentSizeChange={(_, height) => setContentHeight(Math.round(height))}
        >
          <View className="gap-4 px-4" style={{ paddingBottom: insets.bottom + 16 }}>
            <SheetHeader {...headerProps} />
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
      <DoubleTapGuard contentKey={contentHeight} />
    </View>
  );
}

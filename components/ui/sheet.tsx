import { Portal } from '@gorhom/portal';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useId, useState, type ReactElement } from 'react';
import { BackHandler } from 'react-native';
import { useSheetRegistration } from './sheet-host';
import { SHEET_ANIMATION_MS, SheetSurface, type SheetProps } from './sheet-surface';

interface Presentation {
  key: number;
  /** The props as of the last open render, which stay visible while the sheet slides out. */
  props: SheetProps;
  isOpen: boolean;
}

/**
 * A bottom sheet controlled by `isOpen`. Each opening mounts a new `BottomSheet`, because
 * `BottomSheetModal` can stop responding when `present` and `dismiss` overlap.
 */
export function Sheet(props: SheetProps): ReactElement | null {
  // The portal renders all sheets as siblings, so their keys must differ.
  const sheetId = useId();
  const isFocused = useIsFocused();
  const isOpen = props.isOpen && isFocused;
  const [presentation, setPresentation] = useState<Presentation | null>(null);

  if (isOpen && (presentation?.props !== props || !presentation.isOpen)) {
    const key = (presentation?.key ?? 0) + (presentation?.isOpen ? 0 : 1);
    setPresentation({ key, props, isOpen });
  } else if (!isOpen && presentation?.isOpen) {
    setPresentation({ ...presentation, isOpen });
  }

  useSheetRegistration(isOpen);

  const closeSheet = useEffectEvent(() => props.onClose());
  useEffect(() => {
    if (!isOpen) {
      const timer = setTimeout(() => setPresentation(null), SHEET_ANIMATION_MS);
      return () => clearTimeout(timer);
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      closeSheet();
      return true;
    });
    return () => subscription.remove();
  }, [isOpen]);

  if (!presentation) return null;
  return (
    <Portal>
      <SheetSurface
        key={`${sheetId}-${presentation.key}`}
        {...presentation.props}
        isOpen={isOpen}
      />
    </Portal>
  );
}

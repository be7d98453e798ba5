import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from './icon-button';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

// The library's backdrop, background and handle would each be an untranslated screen reader stop.

export function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    />
  );
}

export function SheetBackground({ pointerEvents }: BottomSheetBackgroundProps): ReactElement {
  return (
    <View
      pointerEvents={pointerEvents}
      className="absolute inset-0 rounded-t-[32px] border-t-2 border-border bg-background"
    />
  );
}

export function SheetHandle(): ReactElement {
  return (
    <View className="items-center py-2.5">
      <View className="h-[5px] w-11 rounded-full bg-canvas-dot" />
    </View>
  );
}

export interface SheetHeaderProps {
  title: string;
  subtitle?: string;
  /** Shown before the title. */
  leading?: ReactNode;
  /** Called for the close button, a swipe down, the backdrop and Android's back button. */
  onClose: () => void;
}

export function SheetHeader({ title, subtitle, leading, onClose }: SheetHeaderProps): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(title);
  return (
    <View className="flex-row items-center gap-3">
      {leading}
      <View className="flex-1 pl-1">
        <Text variant="heading" className="text-[22px] leading-7">
          {title}
        </Text>
        {subtitle !== undefined && <Text variant="caption">{subtitle}</Text>}
      </View>
      <IconButton icon={X} accessibilityLabel={t('common.close')} onPress={() => onClose()} />
    </View>
  );
}

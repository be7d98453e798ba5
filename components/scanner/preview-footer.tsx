import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';

/** How far the preview extends under the rounded corners of the mode panel. */
export const PANEL_OVERLAP = 28;

interface PreviewFooterProps {
  /** Height of the space that the content is centered in. Taller content grows upwards. */
  minHeight?: number;
  children: ReactNode;
}

/** Holds hints and notices over the bottom of the preview. */
export function PreviewFooter({ minHeight, children }: PreviewFooterProps): ReactElement {
  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-0 bottom-0 items-center justify-center px-4 pt-2"
      style={{ minHeight, paddingBottom: PANEL_OVERLAP + 10 }}
    >
      <View className="w-full max-w-sm">{children}</View>
    </View>
  );
}

export function PreviewHint({ text }: { text: string }): ReactElement {
  return (
    <View className="self-center rounded-3xl bg-ink px-4 py-2.5">
      <Text className="text-center font-bold leading-5 text-white">{text}</Text>
    </View>
  );
}

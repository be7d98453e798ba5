import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, View, type ViewStyle } from 'react-native';
import type { ColorToken } from '@/lib/theme/theme-colors';
import { Icon } from './icon';
import { mergeClassNames } from './merge-class-names';
import { MAX_COMPACT_FONT_SCALE, MAX_FONT_SCALE, Text } from './text';
import { useThemeColors } from './use-theme-colors';

const VARIANTS = {
  primary: { face: 'bg-primary', edge: 'bg-primary-edge', content: 'primary-foreground' },
  secondary: { face: 'border-2 border-border bg-card', edge: 'bg-border', content: 'foreground' },
  destructive: {
    face: 'bg-destructive',
    edge: 'bg-destructive-edge',
    content: 'destructive-foreground',
  },
  inverse: { face: 'bg-inverse', edge: 'bg-muted-foreground', content: 'inverse-foreground' },
  ghost: { face: '', edge: '', content: 'foreground' },
} satisfies Record<string, { face: string; edge: string; content: ColorToken }>;

const DISABLED_VARIANT = {
  face: 'bg-muted',
  edge: 'bg-muted',
  content: 'muted-foreground',
} as const;

// With the 4 dp edge, the heights are 48, 60 and 88 dp.
const SIZES = {
  regular: { face: 'min-h-11 px-4', label: 'text-base', iconSize: 20 },
  large: { face: 'min-h-14 px-4', label: 'text-xl', iconSize: 24 },
  huge: { face: 'min-h-[84px] px-6', label: 'text-3xl', iconSize: 32 },
};

function getPressStyle(isPressed: boolean): ViewStyle {
  return { transform: [{ translateY: isPressed ? 3 : 0 }] };
}

interface ButtonProps {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Limits the label's font scale, for a button that shares a row. */
  isCompact?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  size = 'large',
  isDisabled = false,
  isLoading = false,
  isCompact = false,
  accessibilityLabel = label,
  className,
}: ButtonProps): ReactElement {
  const colors = useThemeColors();
  const { face, edge, content } = isDisabled ? DISABLED_VARIANT : VARIANTS[variant];

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      className={mergeClassNames('justify-center pb-1', className)}
    >
      {({ pressed }) => (
        // The layers are absolute because Yoga expands a `grow` child of a content-sized parent.
        <>
          <View
            className={mergeClassNames('absolute inset-x-0 bottom-0 top-1 rounded-[44px]', edge)}
          />
          <View
            className={mergeClassNames('absolute inset-x-0 bottom-1 top-0 rounded-[44px]', face)}
            style={getPressStyle(pressed)}
          />
          <View
            className={mergeClassNames(
              'flex-row items-center justify-center gap-2 py-1',
              SIZES[size].face,
            )}
            style={getPressStyle(pressed)}
          >
            {isLoading && <ActivityIndicator color={colors[content]} />}
            {icon && !isLoading && <Icon icon={icon} color={content} size={SIZES[size].iconSize} />}
            <Text
              maxFontSizeMultiplier={isCompact ? MAX_COMPACT_FONT_SCALE : MAX_FONT_SCALE}
              className={mergeClassNames('shrink text-center font-extrabold', SIZES[size].label)}
              style={{ color: colors[content] }}
            >
              {label}
            </Text>
          </View>
        </>
      )}
    </Pressable>
  );
}

import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { Icon } from './icon';
import { mergeClassNames } from './merge-class-names';
import { MAX_COMPACT_FONT_SCALE, Text } from './text';

interface ToolButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  isDisabled?: boolean;
  isDestructive?: boolean;
  className?: string;
}

/** An icon above a short label. Tool buttons share the width of their row equally. */
export function ToolButton({
  icon,
  label,
  onPress,
  accessibilityLabel = label,
  isDisabled = false,
  isDestructive = false,
  className,
}: ToolButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      className={mergeClassNames(
        'min-h-14 min-w-12 flex-1 items-center gap-0.5 rounded-2xl pt-1.5 active:opacity-60',
        isDisabled && 'opacity-40',
        className,
      )}
    >
      <Icon icon={icon} color={isDestructive ? 'destructive-text' : 'foreground'} />
      <Text
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        className={mergeClassNames(
          'text-center font-extrabold text-sm',
          isDestructive && 'text-destructive-text',
        )}
      >
        {label}
      </Text>
    </Pressable>
  );
}

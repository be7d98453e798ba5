import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import type { ColorToken } from '@/lib/theme/theme-colors';
import { Icon } from './icon';
import { mergeClassNames } from './merge-class-names';

const VARIANTS = {
  card: { className: 'border-2 border-border bg-card', color: 'foreground' },
  ghost: { className: '', color: 'foreground' },
  primary: { className: 'bg-primary', color: 'primary-foreground' },
  overlay: { className: 'bg-scrim', color: 'white' },
} satisfies Record<string, { className: string; color: ColorToken }>;

interface IconButtonProps extends Pick<
  PressableProps,
  'onPress' | 'onLongPress' | 'onPressOut' | 'className'
> {
  icon: LucideIcon;
  accessibilityLabel: string;
  variant?: keyof typeof VARIANTS;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  variant = 'card',
  isDisabled = false,
  className,
  ...pressHandlers
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      className={mergeClassNames(
        'h-12 w-12 items-center justify-center rounded-full active:opacity-60',
        VARIANTS[variant].className,
        isDisabled && 'opacity-40',
        className,
      )}
      {...pressHandlers}
    >
      <Icon icon={icon} color={VARIANTS[variant].color} />
    </Pressable>
  );
}

import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { ColorToken } from '@/lib/theme/theme-colors';
import { Button } from './button';
import { Icon } from './icon';
import { mergeClassNames } from './merge-class-names';
import { Text } from './text';

// Times the font scale. A message that would be narrower moves the action to a row of its own.
const MIN_MESSAGE_WIDTH = 140;

const TONES = {
  info: { className: 'border-border bg-card', icon: Info, color: 'foreground' },
  warning: {
    className: 'border-primary bg-primary-soft',
    icon: TriangleAlert,
    color: 'foreground',
  },
  error: {
    className: 'border-destructive-text bg-destructive-soft',
    icon: CircleAlert,
    color: 'destructive-text',
  },
  success: { className: 'border-success bg-success-soft', icon: CircleCheck, color: 'success' },
} satisfies Record<string, { className: string; icon: LucideIcon; color: ColorToken }>;

interface BannerProps {
  message: string;
  tone?: keyof typeof TONES;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
  className?: string;
}

export function Banner({
  message,
  tone = 'warning',
  icon = TONES[tone].icon,
  action,
  className,
}: BannerProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View
      className={mergeClassNames(
        'min-h-14 flex-row flex-wrap content-center items-center justify-end gap-x-2.5 gap-y-1 rounded-[20px] border-2 px-3 py-2',
        TONES[tone].className,
        className,
      )}
    >
      <View
        className="shrink grow flex-row items-center gap-2.5"
        style={{ flexBasis: MIN_MESSAGE_WIDTH * fontScale }}
      >
        <Icon icon={icon} color={TONES[tone].color} size={22} />
        <Text className="flex-1 font-bold leading-5">{message}</Text>
      </View>
      {action && <Button {...action} variant="inverse" size="regular" isCompact />}
    </View>
  );
}

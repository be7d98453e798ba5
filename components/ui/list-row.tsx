import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from './icon';
import { mergeClassNames } from './merge-class-names';
import { Text } from './text';

export interface ListRowProps {
  icon: LucideIcon;
  label: string;
  description?: string;
  onPress: () => void;
  trailing?: ReactNode;
  isDestructive?: boolean;
  /** Makes the row a switch for screen readers. */
  isChecked?: boolean;
}

export function ListRow({
  icon,
  label,
  description,
  onPress,
  trailing,
  isDestructive = false,
  isChecked,
}: ListRowProps): ReactElement {
  return (
    <Pressable
      role={isChecked === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isChecked}
      accessibilityHint={description}
      onPress={onPress}
      className="min-h-16 flex-row items-center gap-3 px-4 py-2.5 active:opacity-60"
    >
      <View
        className={mergeClassNames(
          'h-11 w-11 items-center justify-center rounded-2xl',
          isDestructive ? 'bg-destructive-soft' : 'bg-muted',
        )}
      >
        <Icon icon={icon} size={22} color={isDestructive ? 'destructive-text' : 'foreground'} />
      </View>
      <View className="flex-1">
        <Text variant="label" className={isDestructive ? 'text-destructive-text' : undefined}>
          {label}
        </Text>
        {description !== undefined && <Text className="text-muted-foreground">{description}</Text>}
      </View>
      {trailing}
    </Pressable>
  );
}

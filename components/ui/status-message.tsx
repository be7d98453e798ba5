import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { MascotExpression } from '@/lib/artwork/mascot';
import { Icon } from './icon';
import { Mascot } from './mascot';
import { Text } from './text';

export interface StatusMessageProps {
  title: string;
  message?: string;
  expression?: MascotExpression;
  /** A badge beside the mascot that names the subject, such as a crossed-out camera. */
  icon?: LucideIcon;
  children?: ReactNode;
}

/** The mascot above a title and a message; the body of every empty, denied and error state. */
export function StatusMessage({
  title,
  message,
  expression,
  icon,
  children,
}: StatusMessageProps): ReactElement {
  const pictureSize = Math.min(176, useWindowDimensions().height * 0.21);
  return (
    <View className="w-full max-w-md items-center gap-2 self-center">
      <View
        className="mb-2 items-center justify-center rounded-full bg-primary-soft"
        style={{ width: pictureSize, height: pictureSize }}
      >
        <Mascot size={pictureSize * 0.72} expression={expression} />
        {icon && (
          <View className="absolute -right-2 top-0 h-12 w-12 items-center justify-center rounded-full border-2 border-border bg-card">
            <Icon icon={icon} />
          </View>
        )}
      </View>
      <Text variant="title" className="text-center">
        {title}
      </Text>
      {message !== undefined && (
        <Text className="text-center text-lg leading-6 text-muted-foreground">{message}</Text>
      )}
      {children !== undefined && <View className="mt-3 gap-3 self-stretch">{children}</View>}
    </View>
  );
}

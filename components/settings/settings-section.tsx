import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Panel } from '@/components/ui/panel';
import { Text } from '@/components/ui/text';

export function SectionHeading({ title }: { title: string }): ReactElement {
  return (
    <Text variant="heading" className="px-1 text-lg text-muted-foreground">
      {title}
    </Text>
  );
}

export function SettingsSection({
  title,
  children,
}: {
  title?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View className="gap-2">
      {title !== undefined && <SectionHeading title={title} />}
      <Panel className="py-1.5">{children}</Panel>
    </View>
  );
}

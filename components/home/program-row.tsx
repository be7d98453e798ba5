import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { IconButton } from '@/components/ui/icon-button';
import { Panel } from '@/components/ui/panel';
import { Text } from '@/components/ui/text';
import { formatProgramDetails, type ProgramListItem } from '@/lib/program/program-list';
import { ProgramThumbnail } from './program-thumbnail';

interface ProgramRowProps {
  item: ProgramListItem;
  now: Date;
  onOpen: () => void;
  onShowOptions: () => void;
}

export function ProgramRow({ item, now, onOpen, onShowOptions }: ProgramRowProps): ReactElement {
  const { t } = useTranslation();
  const details = formatProgramDetails(item, now);

  return (
    <Panel className="m-1.5 grow flex-row items-center">
      <Pressable
        role="button"
        aria-label={`${item.name}, ${details}`}
        onPress={item.isUnreadable ? onShowOptions : onOpen}
        onLongPress={onShowOptions}
        className="flex-1 flex-row items-center gap-3 self-stretch py-3 pl-3 active:opacity-60"
      >
        <ProgramThumbnail item={item} />
        <View className="flex-1">
          <Text variant="label" className="font-extrabold text-xl leading-6">
            {item.name}
          </Text>
          <Text className={item.isUnreadable ? 'text-destructive-text' : 'text-muted-foreground'}>
            {details}
          </Text>
        </View>
      </Pressable>
      <IconButton
        variant="ghost"
        icon={EllipsisVertical}
        accessibilityLabel={t('home.options', { name: item.name })}
        onPress={onShowOptions}
      />
    </Panel>
  );
}

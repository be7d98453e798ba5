import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { IconButton } from '@/components/ui/icon-button';
import { Panel } from '@/components/ui/panel';
import { Text } from '@/components/ui/text';
import { formatProgramDetails, type ProgramListItem } from '@/lib/program/program-list';
import { ProgramThumbnail } from './program-thumbnail';
import { useProgramActions } from './use-program-actions';

type ProgramRowProps = ProgramListItem & {
  now: Date;
  hasThumbnail: boolean;
  onShowOptions: (programId: string) => void;
};

/** Memoized, because Home stays mounted under the Builder and each edit changes one summary. */
export const ProgramRow = memo(function ProgramRow({
  now,
  hasThumbnail,
  onShowOptions,
  ...item
}: ProgramRowProps): ReactElement {
  const { t } = useTranslation();
  const { showProgram } = useProgramActions();
  const showOptions = (): void => onShowOptions(item.id);
  const details = formatProgramDetails(item, now);

  return (
    <Panel className="m-1.5 grow flex-row items-center">
      <Pressable
        role="button"
        aria-label={`${item.name}, ${details}`}
        onPress={item.isUnreadable ? showOptions : () => showProgram(item.id)}
        onLongPress={showOptions}
        className="flex-1 flex-row items-center gap-3 self-stretch py-3 pl-3 active:opacity-60"
      >
        {hasThumbnail && <ProgramThumbnail item={item} />}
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
        onPress={showOptions}
      />
    </Panel>
  );
});

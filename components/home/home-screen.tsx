import { router } from 'expo-router';
import Layers from 'lucide-react-native/icons/layers';
import Plus from 'lucide-react-native/icons/plus';
import Printer from 'lucide-react-native/icons/printer';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Settings from 'lucide-react-native/icons/settings';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { RobotStatusChip } from '@/components/robot/robot-status-chip';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Mascot } from '@/components/ui/mascot';
import { Screen } from '@/components/ui/screen';
import { LoadingView, StatusView } from '@/components/ui/status-view';
import { MAX_COMPACT_FONT_SCALE, Text } from '@/components/ui/text';
import { useStores } from '@/lib/app-context';
import { listPrograms } from '@/lib/program/program-list';
import { EmptyHome } from './empty-home';
import { ProgramList } from './program-list';
import { useProgramActions } from './use-program-actions';

function HomeTitle(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2">
      <Mascot size={44} />
      <Text variant="title" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} className="text-[26px]">
        {t('common.appName')}
      </Text>
    </View>
  );
}

function HomeActions(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <IconButton
        icon={Layers}
        accessibilityLabel={t('home.cardLibrary')}
        onPress={() => router.navigate('/library')}
      />
      <IconButton
        icon={Settings}
        accessibilityLabel={t('home.settings')}
        onPress={() => router.navigate('/settings')}
      />
    </>
  );
}

function HomeFooter({ hasPrograms }: { hasPrograms: boolean }): ReactElement {
  const { t } = useTranslation();
  const { showNewProgram } = useProgramActions();
  return (
    <View className="w-full max-w-md gap-3 self-center">
      <Button icon={Plus} label={t('home.newProgram')} onPress={showNewProgram} />
      {!hasPrograms && (
        <Button
          variant="secondary"
          icon={Printer}
          label={t('home.printCards')}
          onPress={() => router.navigate('/print')}
        />
      )}
    </View>
  );
}

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const { programs, loadData } = useStores();
  const status = useStore(programs, (state) => state.status);
  const summaries = useStore(programs, (state) => state.summaries);
  const unreadableIds = useStore(programs, (state) => state.unreadableIds);
  const items = useMemo(
    () => listPrograms({ summaries, unreadableIds }),
    [summaries, unreadableIds],
  );
  const hasPrograms = items.length > 0;

  return (
    <Screen
      title={<HomeTitle />}
      onBack={null}
      actions={<HomeActions />}
      footer={status === 'ready' && <HomeFooter hasPrograms={hasPrograms} />}
      isFullWidth
    >
      <View className="items-start px-4 pb-2 pt-1">
        <RobotStatusChip />
      </View>
      {status === 'loading' && <LoadingView />}
      {status === 'error' && (
        <StatusView
          expression="worried"
          title={t('home.loadFailed.title')}
          message={t('home.loadFailed.message')}
        >
          <Button icon={RotateCw} label={t('common.tryAgain')} onPress={() => void loadData()} />
        </StatusView>
      )}
      {status === 'ready' && (hasPrograms ? <ProgramList items={items} /> : <EmptyHome />)}
    </Screen>
  );
}

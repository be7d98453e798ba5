import { clsx } from 'clsx';
import { router } from 'expo-router';
import Blocks from 'lucide-react-native/icons/blocks';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useRunLauncher } from '@/components/run/use-run-launcher';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { useIsWideLayout } from '@/components/ui/use-is-wide-layout';
import type { Program } from '@/lib/program/program';
import { canTestDrive } from '@/lib/simulator/can-test-drive';
import { useTestDrive } from '@/lib/simulator/use-test-drive';
import { DriveBlockList } from './drive-block-list';
import { DriveControls } from './drive-controls';
import { DriveRemote } from './drive-remote';
import { DriveScene } from './drive-scene';
import { DriveUnavailable } from './drive-unavailable';

interface TestDriveScreenProps {
  program: Program;
}

function PlayableScreen({ program: { blocks } }: TestDriveScreenProps): ReactElement {
  const { t } = useTranslation();
  const store = useTestDrive(blocks);
  const isWide = useIsWideLayout();
  const isRemote = useStore(store, (state) => state.remoteMode !== null);
  // On a phone the remote controls take the list's space.
  const hasBlockList = isWide || !isRemote;

  return (
    <Screen
      title={t('simulator.title')}
      footer={<DriveControls store={store} />}
      footerVariant="bar"
      isFullWidth
    >
      <View className={clsx('flex-1', isWide && 'flex-row-reverse')}>
        <View className={clsx('flex-[3] pr-4', isWide ? 'pb-4' : 'pl-4')}>
          <DriveScene store={store} />
        </View>
        <View className={clsx(hasBlockList && 'flex-[2]', isWide && 'max-w-sm')}>
          {hasBlockList && (
            <View className={clsx('flex-1', !isWide && 'mt-2.5 border-t-2 border-border')}>
              <DriveBlockList store={store} blocks={blocks} />
            </View>
          )}
          <DriveRemote store={store} />
        </View>
      </View>
    </Screen>
  );
}

function UnavailableScreen({ program }: TestDriveScreenProps): ReactElement {
  const { t } = useTranslation();
  const { launchRun, sheet } = useRunLauncher(program);
  const action =
    program.source === 'code' ? (
      <Button label={t('simulator.unavailable.runOnRobot')} icon={Bluetooth} onPress={launchRun} />
    ) : (
      <Button
        label={t('simulator.unavailable.openBlocks')}
        icon={Blocks}
        onPress={() => router.dismissTo(`/program/${program.id}`)}
      />
    );

  return (
    <Screen title={t('simulator.title')} footer={action}>
      <DriveUnavailable program={program} />
      {sheet}
    </Screen>
  );
}

export function TestDriveScreen({ program }: TestDriveScreenProps): ReactElement {
  return canTestDrive(program) ? (
    <PlayableScreen program={program} />
  ) : (
    <UnavailableScreen program={program} />
  );
}

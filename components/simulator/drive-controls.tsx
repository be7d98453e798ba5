import FastForward from 'lucide-react-native/icons/fast-forward';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import StepForward from 'lucide-react-native/icons/step-forward';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/button';
import { ToolButton } from '@/components/ui/tool-button';
import type { TestDriveStore } from '@/lib/simulator/test-drive-store';

export function DriveControls({ store }: { store: TestDriveStore }): ReactElement {
  const { t } = useTranslation();
  const phase = useStore(store, (state) => state.phase);
  const rate = useStore(store, (state) => state.playbackRate);
  const isRemote = useStore(store, (state) => state.remoteMode !== null);
  const { playDrive, pauseDrive, playStep, restartDrive, setPlaybackRate } = store.getState();
  const isPlaying = phase === 'playing';
  const nextRate = rate === 1 ? 4 : 1;

  return (
    <View className="flex-row items-center">
      <ToolButton
        icon={FastForward}
        label={t('simulator.rate', { rate })}
        accessibilityLabel={t('simulator.rateLabel', { rate, nextRate })}
        isDisabled={isRemote}
        onPress={() => setPlaybackRate(nextRate)}
        className={rate === 4 ? 'bg-primary-soft' : undefined}
      />
      <ToolButton
        icon={RotateCcw}
        label={t('simulator.restart')}
        isDisabled={phase === 'ready'}
        onPress={restartDrive}
      />
      <ToolButton
        icon={StepForward}
        label={t('simulator.step')}
        accessibilityLabel={t('simulator.stepLabel')}
        isDisabled={isRemote}
        onPress={playStep}
      />
      <Button
        icon={isPlaying ? Pause : Play}
        label={t(isPlaying ? 'simulator.pause' : 'simulator.play')}
        isCompact
        onPress={isPlaying ? pauseDrive : playDrive}
        className="ml-1 w-2/5"
      />
    </View>
  );
}

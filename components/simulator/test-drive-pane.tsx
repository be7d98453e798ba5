import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { Panel } from '@/components/ui/panel';
import type { Program } from '@/lib/program/program';
import { canTestDrive } from '@/lib/simulator/can-test-drive';
import { getDriveProgress, type DriveProgress } from '@/lib/simulator/test-drive-state';
import { useTestDrive } from '@/lib/simulator/use-test-drive';
import { DriveControls } from './drive-controls';
import { DriveRemote } from './drive-remote';
import { DriveScene } from './drive-scene';
import { DriveUnavailable } from './drive-unavailable';

interface TestDrivePaneProps {
  program: Program;
  /** Called when the marked block or a loop count changes, and with null on unmount. */
  onProgress?: (progress: DriveProgress | null) => void;
}

/** Test drive without the block list; fills its parent. An edit restarts it and keeps the boxes. */
export function TestDrivePane({ program, onProgress }: TestDrivePaneProps): ReactElement {
  const store = useTestDrive(program.blocks);
  const progress = useStore(store, useShallow(getDriveProgress));
  const isPlayable = canTestDrive(program);

  const reportProgress = useEffectEvent((value: DriveProgress | null) => onProgress?.(value));
  useEffect(() => {
    reportProgress(progress);
    return () => reportProgress(null);
  }, [progress]);

  if (!isPlayable) {
    return (
      <Panel className="flex-1">
        <DriveUnavailable program={program} />
      </Panel>
    );
  }
  return (
    <View className="flex-1 gap-2">
      <DriveScene store={store} />
      <DriveRemote store={store} />
      <DriveControls store={store} />
    </View>
  );
}

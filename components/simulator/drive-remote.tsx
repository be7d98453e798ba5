import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { RemoteControls } from '@/components/run/remote-controls';
import type { TestDriveStore } from '@/lib/simulator/test-drive-store';

const MAX_CONTROL_HEIGHT = 180;

/** The joystick or the levers, while the drive takes remote control. */
export function DriveRemote({ store }: { store: TestDriveStore }): ReactElement | null {
  const remoteMode = useStore(store, (state) => state.remoteMode);
  const height = Math.min(MAX_CONTROL_HEIGHT, useWindowDimensions().height * 0.22);
  if (!remoteMode) return null;
  return (
    <View className="px-4 py-3">
      <RemoteControls mode={remoteMode} height={height} onDrive={store.getState().driveRemotely} />
    </View>
  );
}

import { router } from 'expo-router';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BluetoothConnected from 'lucide-react-native/icons/bluetooth-connected';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { useStore } from 'zustand';
import { Icon } from '@/components/ui/icon';
import { mergeClassNames } from '@/components/ui/merge-class-names';
import { Text } from '@/components/ui/text';
import { useStores } from '@/lib/app-context';

export function RobotStatusChip(): ReactElement {
  const { t } = useTranslation();
  const { robot, settings } = useStores();
  const connection = useStore(robot, (state) => state.connection);
  const isBluetoothOff = useStore(robot, (state) => state.adapterState === 'off');
  const rememberedName = useStore(settings, (state) => state.robot?.name);
  const isConnected = connection.phase === 'connected';
  const idleIcon = isBluetoothOff ? BluetoothOff : Bluetooth;

  function getLabel(): string {
    if (connection.phase === 'connected' || connection.phase === 'connecting') {
      return t(`robot.chip.${connection.phase}`, { name: connection.robot.name });
    }
    if (isBluetoothOff) return t('robot.chip.bluetoothOff');
    if (rememberedName === undefined) return t('robot.chip.none');
    return t('robot.chip.disconnected', { name: rememberedName });
  }

  return (
    <Pressable
      role="button"
      accessibilityHint={t('robot.chip.hint')}
      onPress={() => router.navigate('/connect')}
      className={mergeClassNames(
        'min-h-12 max-w-full flex-row items-center gap-2 self-start rounded-3xl border-2 px-4 py-1 active:opacity-60',
        isConnected ? 'border-success bg-success-soft' : 'border-border bg-card',
      )}
    >
      <Icon
        icon={isConnected ? BluetoothConnected : idleIcon}
        color={isConnected ? 'success' : 'foreground'}
        size={20}
      />
      <Text className="shrink font-extrabold">{getLabel()}</Text>
    </Pressable>
  );
}

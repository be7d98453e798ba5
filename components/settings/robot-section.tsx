import { router } from 'expo-router';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Radar from 'lucide-react-native/icons/radar';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Mascot } from '@/components/ui/mascot';
import { Text } from '@/components/ui/text';
import { useStores } from '@/lib/app-context';
import type { RememberedRobot } from '@/lib/settings/settings';
import { SettingsSection } from './settings-section';

const STATUS_KEYS = {
  connected: 'settings.robot.connected',
  connecting: 'settings.robot.connecting',
  disconnected: 'settings.robot.notConnected',
  failed: 'settings.robot.notConnected',
} as const;

function showConnectScreen(): void {
  router.navigate('/connect');
}

function RememberedRobotRows({ robot }: { robot: RememberedRobot }): ReactElement {
  const { t } = useTranslation();
  const stores = useStores();
  const phase = useStore(stores.robot, (state) => state.connection.phase);
  const isConnected = phase === 'connected';
  const { showToast } = stores.toasts.getState();

  async function findRobot(): Promise<void> {
    const { identifyRobot, connectRobot } = stores.robot.getState();
    if (isConnected) identifyRobot();
    // A new connection makes the robot flash and beep too.
    else await connectRobot(robot);

    const finalPhase = stores.robot.getState().connection.phase;
    if (finalPhase === 'connected') showToast({ message: t('settings.robot.found') });
    if (finalPhase === 'failed') {
      showToast({
        message: t('settings.robot.notFound', { name: robot.name }),
        action: { label: t('settings.robot.notFoundAction'), onPress: showConnectScreen },
      });
    }
  }

  async function forgetRobot(): Promise<void> {
    await stores.robot.getState().forgetRobot();
    showToast({ message: t('settings.robot.forgotten', { name: robot.name }) });
  }

  return (
    <>
      <View className="mb-1.5 flex-row items-center gap-3 border-b-2 border-border px-4 pb-3 pt-1.5">
        <Mascot size={56} expression={isConnected ? 'happy' : 'sleepy'} />
        <View className="flex-1">
          <Text variant="label" className="font-extrabold text-xl">
            {robot.name}
          </Text>
          <Text className={isConnected ? 'font-bold text-success' : 'text-muted-foreground'}>
            {t(STATUS_KEYS[phase])}
          </Text>
        </View>
      </View>
      <ListRow
        icon={Radar}
        label={t('settings.robot.find')}
        description={t('settings.robot.findDescription')}
        onPress={() => void findRobot()}
      />
      <ListRow
        icon={Unlink}
        label={t('settings.robot.forget')}
        description={t('settings.robot.forgetDescription')}
        onPress={() => void forgetRobot()}
      />
    </>
  );
}

export function RobotSection(): ReactElement {
  const { t } = useTranslation();
  const robot = useStore(useStores().settings, (state) => state.robot);

  return (
    <SettingsSection title={t('settings.robot.title')}>
      {robot ? (
        <RememberedRobotRows robot={robot} />
      ) : (
        <ListRow
          icon={Bluetooth}
          label={t('settings.robot.connect')}
          description={t('settings.robot.none')}
          trailing={<Icon icon={ChevronRight} color="muted-foreground" />}
          onPress={showConnectScreen}
        />
      )}
    </SettingsSection>
  );
}

import BellRing from 'lucide-react-native/icons/bell-ring';
import BluetoothConnected from 'lucide-react-native/icons/bluetooth-connected';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Unplug from 'lucide-react-native/icons/unplug';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Button } from '@/components/ui/button';
import { navigateBack } from '@/components/ui/navigation';
import { useThemeColors } from '@/components/ui/use-theme-colors';
import { useStores } from '@/lib/app-context';
import type { ConnectionState } from '@/lib/robot/robot-connector';
import { RobotStatusScreen } from './robot-status-screen';

const PICTURES = {
  connecting: { icon: BluetoothSearching, expression: 'curious' },
  connected: { icon: BluetoothConnected, expression: 'cheering' },
  failed: { icon: Unplug, expression: 'worried' },
} as const;

interface ConnectionViewProps {
  connection: Exclude<ConnectionState, { phase: 'disconnected' }>;
  onRetry: () => void;
  /** Set when a program is waiting to run; Run then replaces Done. */
  onRun?: () => void;
}

export function ConnectionView({ connection, onRetry, onRun }: ConnectionViewProps): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const { startScan, identifyRobot } = useStores().robot.getState();
  const { phase, robot } = connection;

  const isReadyToRun = phase === 'connected' && onRun !== undefined;
  const message = isReadyToRun
    ? t('robot.connected.runMessage')
    : t(`robot.${phase}.message`, { name: robot.name });

  const mainButtons = {
    connecting: null,
    connected: onRun ? (
      <Button label={t('run.start')} icon={Play} onPress={onRun} />
    ) : (
      <Button label={t('common.done')} icon={Check} onPress={navigateBack} />
    ),
    failed: <Button label={t('common.tryAgain')} icon={RefreshCw} onPress={onRetry} />,
  };
  const details = {
    connecting: <ActivityIndicator size="large" color={colors['primary-edge']} />,
    connected: (
      <Button
        label={t('robot.identify')}
        icon={BellRing}
        variant="secondary"
        size="regular"
        className="self-center"
        onPress={identifyRobot}
      />
    ),
    failed: undefined,
  };

  return (
    <RobotStatusScreen
      {...PICTURES[phase]}
      title={t(`robot.${phase}.title`, { name: robot.name })}
      message={message}
      footer={
        <>
          {mainButtons[phase]}
          <Button
            label={t('robot.chooseAnother')}
            variant="secondary"
            onPress={() => void startScan()}
          />
        </>
      }
    >
      {details[phase]}
    </RobotStatusScreen>
  );
}

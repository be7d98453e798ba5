import type { LucideIcon } from 'lucide-react-native';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import Lock from 'lucide-react-native/icons/lock';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import SearchX from 'lucide-react-native/icons/search-x';
import Settings from 'lucide-react-native/icons/settings';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { useServices, useStores } from '@/lib/app-context';
import type { MascotExpression } from '@/lib/artwork/mascot';
import type { ScanProblem } from '@/lib/robot/find-scan-problem';
import type { SettingsPage } from '@/lib/system/system-service';
import { RobotStatusScreen } from './robot-status-screen';

interface ProblemPresentation {
  icon: LucideIcon;
  expression: MascotExpression;
  settingsPage?: SettingsPage;
  canRetry?: boolean;
}

const PRESENTATIONS: Record<ScanProblem, ProblemPresentation> = {
  off: { icon: BluetoothOff, expression: 'sleepy', settingsPage: 'bluetooth' },
  unauthorized: { icon: Lock, expression: 'worried', settingsPage: 'app', canRetry: true },
  'location-off': {
    icon: MapPinOff,
    expression: 'curious',
    settingsPage: 'location',
    canRetry: true,
  },
  unsupported: { icon: BluetoothOff, expression: 'worried' },
  failed: { icon: TriangleAlert, expression: 'worried', canRetry: true },
  'none-found': { icon: SearchX, expression: 'curious', canRetry: true },
};

export function ScanProblemView({ problem }: { problem: ScanProblem }): ReactElement {
  const { t } = useTranslation();
  const { system } = useServices();
  const { robot } = useStores();
  const { icon, expression, settingsPage, canRetry } = PRESENTATIONS[problem];

  return (
    <RobotStatusScreen
      title={t(`robot.problem.${problem}.title`)}
      message={t(`robot.problem.${problem}.message`)}
      icon={icon}
      expression={expression}
      footer={
        <>
          {settingsPage && (
            <Button
              label={t('common.openSettings')}
              icon={Settings}
              onPress={() => void system.openSettings(settingsPage)}
            />
          )}
          {canRetry && (
            <Button
              label={t('common.tryAgain')}
              icon={RefreshCw}
              variant={settingsPage ? 'secondary' : 'primary'}
              onPress={() => void robot.getState().startScan()}
            />
          )}
        </>
      }
    />
  );
}

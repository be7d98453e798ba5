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
import { RobotStatusScreen } from './robot-status-screen';

interface ProblemPresentation {
  icon: LucideIcon;
  expression: MascotExpression;
  actions: ('settings' | 'retry')[];
}

const PRESENTATIONS: Record<ScanProblem, ProblemPresentation> = {
  off: { icon: BluetoothOff, expression: 'sleepy', actions: ['settings'] },
  unauthorized: { icon: Lock, expression: 'worried', actions: ['settings', 'retry'] },
  'location-off': { icon: MapPinOff, expression: 'curious', actions: ['settings', 'retry'] },
  unsupported: { icon: BluetoothOff, expression: 'worried', actions: [] },
  failed: { icon: TriangleAlert, expression: 'worried', actions: ['retry'] },
  'none-found': { icon: SearchX, expression: 'curious', actions: ['retry'] },
};

export function ScanProblemView({ problem }: { problem: ScanProblem }): ReactElement {
  const { t } = useTranslation();
  const { system } = useServices();
  const { robot } = useStores();
  const { icon, expression, actions } = PRESENTATIONS[problem];
  const buttons = {
    settings: { label: t('common.openSettings'), icon: Settings, onPress: system.openSettings },
    retry: { label: t('common.tryAgain'), icon: RefreshCw, onPress: robot.getState().startScan },
  };

  return (
    <RobotStatusScreen
      title={t(`robot.problem.${problem}.title`)}
      message={t(`robot.problem.${problem}.message`)}
      icon={icon}
      expression={expression}
      footer={actions.map((action, index) => (
        <Button
          key={action}
          {...buttons[action]}
          variant={index === 0 ? 'primary' : 'secondary'}
          onPress={() => void buttons[action].onPress()}
        />
      ))}
    />
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Mascot } from '@/components/ui/mascot';
import { mergeClassNames } from '@/components/ui/merge-class-names';
import { Panel } from '@/components/ui/panel';
import { Text } from '@/components/ui/text';
import type { NearbyRobot, SignalStrength } from '@/lib/robot/nearby-robots';

const BAR_HEIGHTS = [10, 18, 26];
const FILLED_BAR_COUNTS: Record<SignalStrength, number> = { weak: 1, good: 2, strong: 3 };

function SignalBars({ strength }: { strength: SignalStrength }): ReactElement {
  return (
    <View className="flex-row items-end gap-1">
      {BAR_HEIGHTS.map((height, index) => (
        <View
          key={height}
          className={mergeClassNames(
            'w-2 rounded-full',
            index < FILLED_BAR_COUNTS[strength] ? 'bg-success' : 'bg-border',
          )}
          style={{ height }}
        />
      ))}
    </View>
  );
}

interface RobotRowProps {
  robot: NearbyRobot;
  isRemembered: boolean;
  onPress: () => void;
}

export function RobotRow({ robot, isRemembered, onPress }: RobotRowProps): ReactElement {
  const { t } = useTranslation();
  const signalText = t(`robot.signal.${robot.signalStrength}`);
  const details = isRemembered ? [t('robot.lastUsed'), signalText] : [signalText];

  return (
    <Pressable
      role="button"
      aria-label={[robot.name, ...details].join(', ')}
      onPress={onPress}
      className="active:opacity-60"
    >
      <Panel
        className={mergeClassNames(
          'flex-row items-center gap-3 py-2 pl-2.5 pr-5',
          isRemembered && 'border-primary',
        )}
      >
        <View className="h-12 w-12 items-center justify-center rounded-2xl bg-primary-soft">
          <Mascot size={40} />
        </View>
        <View className="flex-1">
          <Text variant="label" className="font-extrabold">
            {robot.name}
          </Text>
          <View className="flex-row flex-wrap gap-x-2">
            {isRemembered && <Text className="font-extrabold">{t('robot.lastUsed')}</Text>}
            <Text className="text-muted-foreground">{signalText}</Text>
          </View>
        </View>
        <SignalBars strength={robot.signalStrength} />
      </Panel>
    </Pressable>
  );
}

import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { useStores } from '@/lib/app-context';
import type { RobotIdentity } from '@/lib/robot/nearby-robots';
import { RobotRow } from './robot-row';
import { SearchPulse } from './search-pulse';

interface RobotListViewProps {
  /** The name of the program that starts once a robot is connected. */
  programName?: string;
  onPick: (robot: RobotIdentity) => void;
}

export function RobotListView({ programName, onPick }: RobotListViewProps): ReactElement {
  const { t } = useTranslation();
  const { robot, settings } = useStores();
  const nearbyRobots = useStore(robot, (state) => state.nearbyRobots);
  const isScanning = useStore(robot, (state) => state.scanPhase !== 'finished');
  const rememberedId = useStore(settings, (state) => state.robot?.deviceId);
  const pulseSize = Math.min(200, useWindowDimensions().height * 0.22);

  const foundText = t('robot.found', { count: nearbyRobots.length });
  const pickHint = programName ? t('robot.pickToRunHint', { programName }) : t('robot.pickHint');
  const isEmpty = nearbyRobots.length === 0;
  useAnnouncement(isEmpty ? null : foundText);

  const searchButton = (
    <Button
      label={t('robot.searchAgain')}
      icon={RefreshCw}
      variant="secondary"
      onPress={() => void robot.getState().startScan()}
    />
  );

  return (
    <Screen title={t('robot.title')} footer={!isScanning && searchButton}>
      <ScrollView contentContainerClassName="gap-3 px-4 pb-4">
        <View className="mb-1 items-center gap-1">
          <SearchPulse size={pulseSize} isActive={isScanning} />
          <Text variant="title" className="text-center">
            {isScanning ? t('robot.searching') : foundText}
          </Text>
          <Text className="text-center text-lg leading-6 text-muted-foreground">
            {isEmpty ? t('robot.searchingHint') : pickHint}
          </Text>
        </View>
        {isEmpty && (
          <View className="min-h-[84px] items-center justify-center rounded-3xl border-2 border-dashed border-canvas-dot p-3">
            <Text className="text-center font-bold text-muted-foreground">
              {t('robot.emptyList')}
            </Text>
          </View>
        )}
        {nearbyRobots.map((nearbyRobot) => (
          <RobotRow
            key={nearbyRobot.deviceId}
            robot={nearbyRobot}
            isRemembered={nearbyRobot.deviceId === rememberedId}
            onPress={() => onPick(nearbyRobot)}
          />
        ))}
      </ScrollView>
    </Screen>
  );
}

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

const MAX_PULSE_SIZE = 280;
const HEADER_PULSE_SIZE = 72;

function EmptyListView(): ReactElement {
  const { t } = useTranslation();
  const pulseSize = Math.min(MAX_PULSE_SIZE, useWindowDimensions().height * 0.36);

  return (
    <ScrollView contentContainerClassName="grow items-center justify-center gap-2 px-6 pb-20 pt-4">
      <SearchPulse size={pulseSize} isActive />
      <Text variant="title" className="text-center">
        {t('robot.searching')}
      </Text>
      <Text className="text-center text-lg leading-6 text-muted-foreground">
        {t('robot.searchingHint')}
      </Text>
    </ScrollView>
  );
}

interface RobotListViewProps {
  onPick: (robot: RobotIdentity) => void;
}

export function RobotListView({ onPick }: RobotListViewProps): ReactElement {
  const { t } = useTranslation();
  const { robot, settings } = useStores();
  const nearbyRobots = useStore(robot, (state) => state.nearbyRobots);
  const isScanning = useStore(robot, (state) => state.scanPhase !== 'finished');
  const rememberedId = useStore(settings, (state) => state.robot?.deviceId);

  const foundText = t('robot.found', { count: nearbyRobots.length });
  const isEmpty = nearbyRobots.length === 0;
  useAnnouncement(isEmpty ? null : foundText);

  // The header keeps its text when the scan ends, so that no row moves under a finger.
  const list = (
    <ScrollView contentContainerClassName="gap-2.5 px-4 pb-4">
      <View className="flex-row items-center gap-3">
        <SearchPulse size={HEADER_PULSE_SIZE} isActive={isScanning} />
        <View className="flex-1">
          <Text variant="heading">{foundText}</Text>
          <Text className="text-muted-foreground">{t('robot.pickHint')}</Text>
        </View>
      </View>
      {nearbyRobots.map((nearbyRobot) => (
        <RobotRow
          key={nearbyRobot.deviceId}
          robot={nearbyRobot}
          isRemembered={nearbyRobot.deviceId === rememberedId}
          onPress={() => onPick(nearbyRobot)}
        />
      ))}
      {isScanning ? (
        <Text className="py-3 text-center font-bold text-muted-foreground">
          {t('robot.searchingForMore')}
        </Text>
      ) : (
        <Button
          label={t('robot.searchAgain')}
          icon={RefreshCw}
          variant="secondary"
          size="regular"
          className="mt-1 self-center"
          onPress={() => void robot.getState().startScan()}
        />
      )}
    </ScrollView>
  );

  return <Screen title={t('robot.title')}>{isEmpty ? <EmptyListView /> : list}</Screen>;
}

import { router } from 'expo-router';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Route from 'lucide-react-native/icons/route';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Mascot } from '@/components/ui/mascot';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useStores } from '@/lib/app-context';
import type { Program } from '@/lib/program/program';

interface RunLauncher {
  /** Starts `program` and opens the Run screen; with no robot it opens `sheet` instead. */
  launchRun: () => void;
  /** The caller renders this. */
  sheet: ReactElement;
}

/** With `onTestDrive`, the sheet also offers Test drive for a block program. */
export function useRunLauncher(program: Program, onTestDrive?: () => void): RunLauncher {
  const { t } = useTranslation();
  const { run } = useStores();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function launchRun(): void {
    const result = run.getState().startRun(program);
    if (result === 'started') router.push(`/program/${program.id}/run`);
    if (result === 'no-robot') setIsSheetOpen(true);
  }

  function openConnect(): void {
    setIsSheetOpen(false);
    router.navigate(`/connect?runProgramId=${program.id}`);
  }

  function openTestDrive(): void {
    setIsSheetOpen(false);
    onTestDrive?.();
  }

  const sheet = (
    <Sheet
      isOpen={isSheetOpen}
      onClose={() => setIsSheetOpen(false)}
      title={t('run.noRobot.title')}
      leading={<Mascot size={48} expression="sleepy" />}
    >
      <View className="gap-3">
        <Text className="mb-1 text-lg leading-6 text-muted-foreground">
          {t(`run.noRobot.message.${program.source}`)}
        </Text>
        <Button label={t('run.connect')} icon={Bluetooth} onPress={openConnect} />
        {onTestDrive && program.source === 'blocks' && (
          <Button
            label={t('run.testDrive')}
            icon={Route}
            variant="secondary"
            onPress={openTestDrive}
          />
        )}
      </View>
    </Sheet>
  );

  return { launchRun, sheet };
}

import { router } from 'expo-router';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ProgressBar } from '@/components/ui/progress-bar';
import { useStores } from '@/lib/app-context';
import { canRunProgram } from '@/lib/program/can-run-program';
import type { Program } from '@/lib/program/program';
import type { RunOutcome } from '@/lib/robot/describe-run';
import { isRunActive, type RunState } from '@/lib/robot/run-state';
import { OutcomePanel } from './outcome-panel';

function StartControl({ program, hasRun }: { program: Program; hasRun: boolean }): ReactElement {
  const { t } = useTranslation();
  const { robot, run } = useStores();
  const isConnected = useStore(robot, (state) => state.connection.phase === 'connected');

  if (!canRunProgram(program)) {
    const openBuilder = (): void => router.dismissTo(`/program/${program.id}`);
    return (
      <Banner
        message={t('run.notReady')}
        action={{ label: t('run.fixIt'), onPress: openBuilder }}
      />
    );
  }
  if (!isConnected) {
    return (
      <Button
        label={t('run.connect')}
        icon={Bluetooth}
        onPress={() => router.replace(`/connect?runProgramId=${program.id}`)}
      />
    );
  }
  return (
    <Button
      label={hasRun ? t('run.runAgain') : t('run.start')}
      icon={hasRun ? RotateCcw : Play}
      onPress={() => run.getState().startRun(program)}
    />
  );
}

interface RunFooterProps {
  program: Program;
  run: RunState;
  outcome: RunOutcome | null;
}

export function RunFooter({ program, run, outcome }: RunFooterProps): ReactElement {
  const { t } = useTranslation();
  const { stopRun } = useStores().run.getState();

  if (isRunActive(run.phase)) {
    return (
      <>
        {run.phase === 'sending' && (
          <ProgressBar
            fraction={run.uploadFraction}
            accessibilityLabel={t('run.sendingProgress')}
          />
        )}
        <Button
          label={t('run.stop')}
          icon={Square}
          variant="destructive"
          size="huge"
          isLoading={run.phase === 'stopping'}
          onPress={stopRun}
        />
      </>
    );
  }
  // The outcome comes last, so that a second tap on Stop's position cannot restart the car.
  return (
    <>
      <StartControl program={program} hasRun={outcome !== null} />
      {outcome && <OutcomePanel {...outcome} />}
    </>
  );
}

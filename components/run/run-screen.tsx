import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { BlockList } from '@/components/blocks/block-list';
import { CodeListing } from '@/components/code/code-listing';
import { Screen } from '@/components/ui/screen';
import { useIsWideLayout } from '@/components/ui/use-is-wide-layout';
import { useStores } from '@/lib/app-context';
import type { Program } from '@/lib/program/program';
import { getProgramCode } from '@/lib/python/get-program-code';
import { describeRunOutcome, describeRunProgress } from '@/lib/robot/describe-run';
import { IDLE_RUN } from '@/lib/robot/run-state';
import { Confetti } from './confetti';
import { OutputPanel } from './output-panel';
import { RemoteView } from './remote-view';
import { RunFooter } from './run-footer';
import { useRunMarks } from './use-run-marks';

/** Shows the run of `program`. Opening it never starts one; leaving it always stops one. */
export function RunScreen({ program }: { program: Program }): ReactElement {
  const { run: runStore } = useStores();
  const run = useStore(runStore, (state) =>
    state.run.programId === program.id ? state.run : IDLE_RUN,
  );
  const code = useMemo(() => getProgramCode(program), [program]);
  const marks = useRunMarks(run, code, program.source);
  const isWideLayout = useIsWideLayout();
  const hasBlocks = program.source === 'blocks';

  useFocusEffect(useCallback(() => runStore.getState().closeRun, [runStore]));

  const programView = (
    <View className="flex-1 flex-row">
      {hasBlocks && (
        <View className="flex-1">
          <BlockList
            blocks={program.blocks}
            activePosition={marks.activePosition}
            errorPosition={marks.errorPosition}
            loopIterations={run.loopIterations}
          />
        </View>
      )}
      {(!hasBlocks || isWideLayout) && (
        <View className="flex-1 px-4 pt-1">
          <CodeListing code={code} activeLine={marks.activeLine} errorLine={marks.errorLine} />
        </View>
      )}
    </View>
  );

  return (
    <Screen
      title={describeRunProgress(run, marks) ?? program.name}
      isFullWidth={isWideLayout && hasBlocks}
      footer={<RunFooter program={program} run={run} outcome={describeRunOutcome(run, marks)} />}
    >
      {run.remoteMode ? <RemoteView mode={run.remoteMode} /> : programView}
      {run.outputLines.length > 0 && <OutputPanel lines={run.outputLines} />}
      {run.phase === 'done' && <Confetti />}
    </Screen>
  );
}

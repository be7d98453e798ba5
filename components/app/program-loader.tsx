import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { Screen } from '@/components/ui/screen';
import { LoadingView } from '@/components/ui/status-view';
import { useStores } from '@/lib/app-context';
import type { Program } from '@/lib/program/program';
import type { OpenResult } from '@/lib/program/program-state';
import { ProblemScreen } from './problem-screen';

interface ProgramLoaderProps {
  children: (program: Program) => ReactElement;
}

/** Opens the program in the route's `id` parameter and renders `children` with its live value. */
export function ProgramLoader({ children }: ProgramLoaderProps): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { programs } = useStores();
  const program = useStore(programs, (state) =>
    Object.hasOwn(state.programs, id) ? state.programs[id] : undefined,
  );
  const [openResult, setOpenResult] = useState<OpenResult | null>(null);

  useEffect(() => {
    if (openResult === null) void programs.getState().openProgram(id).then(setOpenResult);
  }, [programs, id, openResult]);

  if (program) return children(program);
  if (openResult === null) {
    return (
      <Screen title="">
        <LoadingView />
      </Screen>
    );
  }
  if (openResult === 'unreadable')
    return <ProblemScreen problem="unreadableProgram" onRetry={() => setOpenResult(null)} />;
  return <ProblemScreen problem="missingProgram" />;
}

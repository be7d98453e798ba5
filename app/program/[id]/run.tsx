import type { ReactElement } from 'react';
import { ProgramLoader } from '@/components/app/program-loader';
import { RunScreen } from '@/components/run/run-screen';

export default function RunRoute(): ReactElement {
  return <ProgramLoader>{(program) => <RunScreen program={program} />}</ProgramLoader>;
}

import type { ReactElement } from 'react';
import { ProgramLoader } from '@/components/app/program-loader';
import { BuilderScreen } from '@/components/builder/builder-screen';

export default function BuilderRoute(): ReactElement {
  return <ProgramLoader>{(program) => <BuilderScreen program={program} />}</ProgramLoader>;
}

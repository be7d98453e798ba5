import type { ReactElement } from 'react';
import { ProgramLoader } from '@/components/app/program-loader';
import { CodeScreen } from '@/components/code/code-screen';

export default function CodeRoute(): ReactElement {
  return <ProgramLoader>{(program) => <CodeScreen program={program} />}</ProgramLoader>;
}

import type { ReactElement } from 'react';
import { ProgramLoader } from '@/components/app/program-loader';
import { TestDriveScreen } from '@/components/simulator/test-drive-screen';

export default function TestDriveRoute(): ReactElement {
  return <ProgramLoader>{(program) => <TestDriveScreen program={program} />}</ProgramLoader>;
}

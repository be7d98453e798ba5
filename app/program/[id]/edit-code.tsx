import type { ReactElement } from 'react';
import { ProgramLoader } from '@/components/app/program-loader';
import { EditorScreen } from '@/components/code/editor/editor-screen';
import { AdultGate } from '@/components/gate/adult-gate';
import { navigateBack } from '@/components/ui/navigation';

export default function EditCodeRoute(): ReactElement {
  return (
    <ProgramLoader>
      {(program) => (
        <AdultGate key={program.id} onCancel={navigateBack}>
          <EditorScreen program={program} />
        </AdultGate>
      )}
    </ProgramLoader>
  );
}

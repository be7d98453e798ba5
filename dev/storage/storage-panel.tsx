import type { ReactElement } from 'react';
import { PanelChoice, PanelSection } from '../panel/panel-controls';
import type { FakeStorage, StorageBehavior } from './fake-storage';

const BEHAVIORS: readonly StorageBehavior[] = ['succeed', 'fail', 'hang'];

export function StoragePanel({ storage }: { storage: FakeStorage }): ReactElement {
  return (
    <PanelSection title="Storage">
      <PanelChoice label="Reads" controls={storage.controls} field="reads" values={BEHAVIORS} />
      <PanelChoice label="Writes" controls={storage.controls} field="writes" values={BEHAVIORS} />
    </PanelSection>
  );
}

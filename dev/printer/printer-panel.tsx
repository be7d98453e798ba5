import type { ReactElement } from 'react';
import { PanelChoice, PanelSection } from '../panel/panel-controls';
import type { FakePrinter } from './fake-printer';

export function PrinterPanel({ printer }: { printer: FakePrinter }): ReactElement {
  return (
    <PanelSection title="Printer">
      <PanelChoice
        label="Outcome"
        controls={printer.controls}
        field="outcome"
        values={['submitted', 'cancelled', 'failed', 'pending']}
      />
    </PanelSection>
  );
}

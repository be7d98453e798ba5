import type { ReactElement } from 'react';
import { CARDS } from '../../lib/cards/deck';
import { PanelButton, PanelChoice, PanelRow, PanelSection } from '../panel/panel-controls';
import type { FakeNfc } from './fake-nfc';
import { TAG_FAULTS } from './fake-tag';

export function NfcPanel({ nfc }: { nfc: FakeNfc }): ReactElement {
  return (
    <PanelSection title="NFC">
      <PanelChoice
        label="Reader"
        controls={nfc.controls}
        field="availability"
        values={['on', 'off', 'unsupported']}
      />
      <PanelChoice label="Tag fault" controls={nfc.controls} field="tagFault" values={TAG_FAULTS} />
      <PanelRow label="Session">
        <PanelButton label="Dismiss iOS sheet" onPress={() => nfc.interruptSession('cancelled')} />
        <PanelButton label="Fail" onPress={() => nfc.interruptSession('failed')} />
      </PanelRow>
      <PanelRow label="Tap">
        <PanelButton label="Blank tag" onPress={() => nfc.tapTag(null)} />
        <PanelButton label="Foreign tag" onPress={() => nfc.tapTag('Library book 1207')} />
        {CARDS.map((card) => (
          <PanelButton
            key={card.id}
            label={card.label}
            onPress={() => nfc.tapTag(card.nfcPayload)}
          />
        ))}
      </PanelRow>
    </PanelSection>
  );
}

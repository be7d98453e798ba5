import type { ReactElement } from 'react';
import { PanelChoice, PanelSection } from '../panel/panel-controls';
import type { FakeSpeech } from './fake-speech';

export function SpeechPanel({ speech: { controls } }: { speech: FakeSpeech }): ReactElement {
  return (
    <PanelSection title="Voice">
      <PanelChoice
        label="When the library opens"
        controls={controls}
        field="availability"
        values={['available', 'denied', 'unsupported']}
      />
      <PanelChoice
        label="Next outcome"
        controls={controls}
        field="outcome"
        values={['completed', 'no-speech', 'denied', 'unsupported', 'failed']}
      />
      <PanelChoice
        label="Phrase"
        controls={controls}
        field="phrase"
        values={['Turn left.', 'make it go backwards please', 'banana']}
      />
    </PanelSection>
  );
}

import { createStore, type StoreApi } from 'zustand/vanilla';
import type {
  SpeechAvailability,
  SpeechOutcome,
  SpeechService,
} from '../../lib/speech/speech-service';

export const RECOGNITION_DELAY_MS = 1500;

export interface SpeechControls {
  availability: SpeechAvailability;
  /** How the next recognition ends; `denied` is a refusal at the permission prompt. */
  outcome: SpeechOutcome;
  /** The transcript of a `completed` recognition. */
  phrase: string;
  /** Output: whether the microphone is open. */
  isListening: boolean;
}

export interface FakeSpeech extends SpeechService {
  controls: StoreApi<SpeechControls>;
}

export function createFakeSpeech(): FakeSpeech {
  const controls = createStore<SpeechControls>(() => ({
    availability: 'available',
    outcome: 'completed',
    phrase: 'Turn left.',
    isListening: false,
  }));

  return {
    controls,
    getAvailability: () => Promise.resolve(controls.getState().availability),
    recognizePhrase: async ({ signal, onTranscript }) => {
      const { availability, outcome, phrase } = controls.getState();
      if (availability !== 'available') return availability;
      if (outcome === 'denied' || outcome === 'unsupported') {
        controls.setState({ availability: outcome, outcome: 'completed' });
        return outcome;
      }

      controls.setState({ isListening: true });
      await new Promise<void>((resolve) => {
        const timer = setTimeout(resolve, RECOGNITION_DELAY_MS);
        signal.addEventListener('abort', () => {
          clearTimeout(timer);
          resolve();
        });
      });
      controls.setState({ isListening: false });

      if (signal.aborted) return 'completed';
      if (outcome === 'completed') onTranscript(phrase);
      return outcome;
    },
  };
}

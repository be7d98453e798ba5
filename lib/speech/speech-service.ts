/**
 * `unsupported`: the phone cannot recognize English on the device.
 * `available` includes a microphone permission that has not been requested yet.
 */
export type SpeechAvailability = 'available' | 'denied' | 'unsupported';

export type SpeechOutcome = 'completed' | 'no-speech' | 'denied' | 'unsupported' | 'failed';

export interface SpeechOptions {
  /** Phrases that the recognizer should prefer. */
  expectedPhrases: string[];
  /** Aborting ends recognition as `completed`; `onTranscript` is not called afterwards. */
  signal: AbortSignal;
  /** Receives the whole transcript each time it changes. */
  onTranscript: (transcript: string) => void;
}

export interface SpeechService {
  getAvailability: () => Promise<SpeechAvailability>;
  /** Requests the microphone and recognizes one phrase on the device. Never rejects. */
  recognizePhrase: (options: SpeechOptions) => Promise<SpeechOutcome>;
}

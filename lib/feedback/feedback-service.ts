export type SoundName = 'snap' | 'scan' | 'remove' | 'error' | 'done' | 'horn' | 'beep';
export type HapticName = 'selection' | 'impact' | 'success' | 'error';

export interface FeedbackService {
  playSound: (name: SoundName) => Promise<void>;
  playHaptic: (name: HapticName) => Promise<void>;
}

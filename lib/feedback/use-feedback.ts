import { useCallback } from 'react';
import { useServices, useStores } from '../app-context';
import type { HapticName, SoundName } from './feedback-service';

type PlayFeedback = (feedback: { sound?: SoundName; haptic?: HapticName }) => void;

/** Returns a function that plays a sound and a haptic, each only if its setting is on. */
export function useFeedback(): PlayFeedback {
  const { feedback } = useServices();
  const { settings } = useStores();

  return useCallback<PlayFeedback>(
    ({ sound, haptic }) => {
      const { soundOn, hapticsOn } = settings.getState();
      // Every feedback also has a visual form, so a rejection needs no handling.
      void Promise.allSettled([
        sound && soundOn ? feedback.playSound(sound) : undefined,
        haptic && hapticsOn ? feedback.playHaptic(haptic) : undefined,
      ]);
    },
    [feedback, settings],
  );
}

import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import * as Haptics from 'expo-haptics';
import beep from '@/assets/sounds/beep.wav';
import done from '@/assets/sounds/done.wav';
import error from '@/assets/sounds/error.wav';
import horn from '@/assets/sounds/horn.wav';
import remove from '@/assets/sounds/remove.wav';
import scan from '@/assets/sounds/scan.wav';
import snap from '@/assets/sounds/snap.wav';
import type { FeedbackService, HapticName, SoundName } from '@/lib/feedback/feedback-service';

const SOUND_ASSETS: Record<SoundName, number> = { beep, done, error, horn, remove, scan, snap };

// iOS would otherwise deactivate the audio session after each sound, which ends a voice search.
const PLAYER_OPTIONS = { keepAudioSessionActive: true };

const HAPTICS: Record<HapticName, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export function createDeviceFeedback(): FeedbackService {
  const players = new Map<SoundName, AudioPlayer>();

  return {
    async playSound(name) {
      if (players.size === 0) {
        await setAudioModeAsync({ playsInSilentMode: false, interruptionMode: 'mixWithOthers' });
      }
      const player = players.get(name) ?? createAudioPlayer(SOUND_ASSETS[name], PLAYER_OPTIONS);
      players.set(name, player);
      await player.seekTo(0);
      player.play();
    },
    playHaptic: (name) => HAPTICS[name](),
  };
}

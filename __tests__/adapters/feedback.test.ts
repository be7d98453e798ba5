import { createAudioPlayer } from 'expo-audio';
import { createDeviceFeedback } from '@/adapters/feedback';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

describe('the feedback adapter', () => {
  it('rewinds one player for each repetition of a sound', async () => {
    const calls = [];
    createAudioPlayer.mockImplementation(() => {
      calls.push('create');
      return { seekTo: (seconds) => calls.push(`seek ${seconds}`), play: () => calls.push('play') };
    });
    const feedback = createDeviceFeedback();

    await feedback.playSound('snap');
    await feedback.playSound('snap');

    expect(calls).toEqual(['create', 'seek 0', 'play', 'seek 0', 'play']);
  });
});

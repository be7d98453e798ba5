import { EventEmitter } from 'node:events';

const AUDIO_CATEGORY = { category: 'ambient', categoryOptions: [], mode: 'default' };
const IOS = { OS: 'ios', Version: '18.0' };
const ANDROID = { OS: 'android', Version: 34 };

const flushPromises = () => new Promise((resolve) => setTimeout(resolve));

function loadSpeechAdapter({
  platform = ANDROID,
  deviceLocale = 'en-GB',
  installedLocales = ['de-DE', 'en-US', 'en-GB'],
  supportsOnDevice = true,
  permission = 'granted',
} = {}) {
  const events = new EventEmitter();
  const getPermission = async () => ({ status: permission, granted: permission === 'granted' });
  const recognizer = {
    supportsOnDeviceRecognition: () => supportsOnDevice,
    getSupportedLocales: jest.fn(async () => ({ installedLocales })),
    getMicrophonePermissionsAsync: getPermission,
    requestMicrophonePermissionsAsync: getPermission,
    getAudioSessionCategoryAndOptionsIOS: () => AUDIO_CATEGORY,
    setCategoryIOS: jest.fn(),
    start: jest.fn(),
    abort: jest.fn(),
    addListener: (name, listener) => {
      events.on(name, listener);
      return { remove: () => events.off(name, listener) };
    },
  };

  jest.resetModules();
  jest.doMock('react-native', () => ({ Platform: platform }));
  jest.doMock('expo', () => ({ PermissionStatus: { DENIED: 'denied' } }));
  jest.doMock('expo-localization', () => ({ getLocales: () => [{ languageTag: deviceLocale }] }));
  jest.doMock('expo-speech-recognition', () => ({ ExpoSpeechRecognitionModule: recognizer }));
  const speech = jest.requireActual('@/adapters/speech').createDeviceSpeech();
  return { speech, recognizer, events };
}

async function startRecognition(deviceOptions) {
  const adapter = loadSpeechAdapter(deviceOptions);
  const controller = new AbortController();
  const onTranscript = jest.fn();
  const outcome = adapter.speech.recognizePhrase({
    expectedPhrases: ['Turn Left'],
    signal: controller.signal,
    onTranscript,
  });
  await flushPromises();
  const emitTranscript = (transcript) =>
    adapter.events.emit('result', { results: [{ transcript }] });
  return { ...adapter, controller, onTranscript, outcome, emitTranscript };
}

describe.each([
  ['Android 12', { platform: { OS: 'android', Version: 32 } }],
  ['Android without an English model', { installedLocales: ['de-DE'] }],
  ['iOS without on-device support', { platform: IOS, supportsOnDevice: false }],
  ['iOS set to German', { platform: IOS, deviceLocale: 'de-DE' }],
  ['iOS set to an English region that has no model', { platform: IOS, deviceLocale: 'en-DE' }],
])('on %s', (_, deviceOptions) => {
  it('is unsupported', async () => {
    expect(await loadSpeechAdapter(deviceOptions).speech.getAvailability()).toBe('unsupported');
  });

  it('never starts the recognizer', async () => {
    const { recognizer, outcome } = await startRecognition(deviceOptions);
    expect(await outcome).toBe('unsupported');
    expect(recognizer.start).not.toHaveBeenCalled();
  });
});

describe('getAvailability', () => {
  it.each([
    ['granted', 'available'],
    ['undetermined', 'available'],
    ['denied', 'denied'],
  ])('maps the permission %s to %s', async (permission, expectedAvailability) => {
    const { speech } = loadSpeechAdapter({ permission });
    expect(await speech.getAvailability()).toBe(expectedAvailability);
  });

  it('is unsupported when the installed locales cannot be listed', async () => {
    const { speech, recognizer } = loadSpeechAdapter();
    recognizer.getSupportedLocales.mockRejectedValue(new Error('error_14'));
    expect(await speech.getAvailability()).toBe('unsupported');
  });
});

describe('recognizePhrase', () => {
  it.each([
    [{ platform: IOS }, 'en-GB'],
    [{ platform: ANDROID }, 'en-GB'],
    [{ platform: ANDROID, deviceLocale: 'de-DE' }, 'en-US'],
  ])('with %j requires on-device recognition of %s', async (deviceOptions, lang) => {
    const { recognizer } = await startRecognition(deviceOptions);
    expect(recognizer.start).toHaveBeenCalledWith(
      expect.objectContaining({ lang, requiresOnDeviceRecognition: true }),
    );
  });

  it('does not start when the microphone is refused', async () => {
    const { recognizer, outcome } = await startRecognition({ permission: 'denied' });
    expect(await outcome).toBe('denied');
    expect(recognizer.start).not.toHaveBeenCalled();
  });

  it('fails without rejecting when the recognizer throws', async () => {
    const { speech, recognizer } = loadSpeechAdapter();
    recognizer.start.mockImplementation(() => {
      throw new Error('The recognizer is not ready.');
    });
    const { signal } = new AbortController();
    expect(
      await speech.recognizePhrase({ expectedPhrases: [], signal, onTranscript: jest.fn() }),
    ).toBe('failed');
  });

  it('reports each transcript and completes at the end event', async () => {
    const { events, emitTranscript, onTranscript, outcome } = await startRecognition();
    ['Turn', 'Turn left.', ''].forEach(emitTranscript);
    events.emit('end');
    expect(await outcome).toBe('completed');
    expect(onTranscript.mock.calls).toEqual([['Turn'], ['Turn left.']]);
  });

  it.each([
    [ANDROID, 'no-speech', 'no-speech'],
    [ANDROID, 'aborted', 'completed'],
    [ANDROID, 'service-not-allowed', 'denied'],
    [IOS, 'service-not-allowed', 'unsupported'],
    [ANDROID, 'language-not-supported', 'unsupported'],
    [ANDROID, 'audio-capture', 'failed'],
  ])('on %j maps the error %s to %s', async (platform, error, expectedOutcome) => {
    const { events, outcome } = await startRecognition({ platform });
    events.emit('error', { error });
    events.emit('end');
    expect(await outcome).toBe(expectedOutcome);
  });

  it('aborts the recognizer and drops later transcripts', async () => {
    const { recognizer, controller, emitTranscript, onTranscript } = await startRecognition();
    controller.abort();
    emitTranscript('Horn');
    expect(recognizer.abort).toHaveBeenCalledTimes(1);
    expect(onTranscript).not.toHaveBeenCalled();
  });

  it('removes its listeners at the end', async () => {
    const { events } = await startRecognition();
    events.emit('end');
    expect(events.eventNames()).toEqual([]);
  });

  it('restores the iOS audio category at the end', async () => {
    const { recognizer, events } = await startRecognition({ platform: IOS });
    events.emit('end');
    expect(recognizer.setCategoryIOS).toHaveBeenCalledWith(AUDIO_CATEGORY);
  });
});

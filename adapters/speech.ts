import { getLocales } from 'expo-localization';
import {
  ExpoSpeechRecognitionModule as Recognizer,
  type ExpoSpeechRecognitionErrorCode,
} from 'expo-speech-recognition';
import { PermissionStatus } from 'expo';
import { Platform } from 'react-native';
import type {
  SpeechAvailability,
  SpeechOptions,
  SpeechOutcome,
  SpeechService,
} from '@/lib/speech/speech-service';

/** Below this API level, Android treats on-device recognition as a preference only. */
const MIN_ANDROID_API_LEVEL = 33;

const OUTCOME_BY_ERROR_CODE: Partial<Record<ExpoSpeechRecognitionErrorCode, SpeechOutcome>> = {
  aborted: 'completed',
  'no-speech': 'no-speech',
  'speech-timeout': 'no-speech',
  'not-allowed': 'denied',
  // Android's code for a missing permission. On iOS it means that dictation is switched off.
  'service-not-allowed': Platform.OS === 'android' ? 'denied' : 'unsupported',
  'language-not-supported': 'unsupported',
};

/**
 * Returns an English locale that is recognized on the device. With any other locale,
 * `requiresOnDeviceRecognition` can be ignored and the audio sent to a server.
 */
async function findOnDeviceLocale(): Promise<string | undefined> {
  if (Platform.OS === 'android' && Platform.Version < MIN_ANDROID_API_LEVEL) return undefined;
  if (!Recognizer.supportsOnDeviceRecognition()) return undefined;

  const { installedLocales } = await Recognizer.getSupportedLocales({}).catch(() => ({
    installedLocales: [],
  }));
  const englishLocales = installedLocales.filter((locale) => locale.startsWith('en-'));
  const deviceLocale = englishLocales.find((locale) => locale === getLocales()[0].languageTag);
  // iOS lists every locale as installed, and reports on-device support for the device's only.
  return Platform.OS === 'ios' ? deviceLocale : (deviceLocale ?? englishLocales[0]);
}

async function getAvailability(): Promise<SpeechAvailability> {
  if (!(await findOnDeviceLocale())) return 'unsupported';
  const { status } = await Recognizer.getMicrophonePermissionsAsync();
  return status === PermissionStatus.DENIED ? 'denied' : 'available';
}

function runRecognizer(locale: string, options: SpeechOptions): Promise<SpeechOutcome> {
  const { expectedPhrases, signal, onTranscript } = options;
  const abortRecognizer = (): void => Recognizer.abort();
  // On iOS the recognizer leaves the audio session in a recording mode, which lowers other sounds.
  const audioCategory = Platform.OS === 'ios' && Recognizer.getAudioSessionCategoryAndOptionsIOS();

  return new Promise((resolve) => {
    let outcome: SpeechOutcome = 'no-speech';
    const subscriptions = [
      Recognizer.addListener('result', ({ results: [result] }) => {
        if (!result?.transcript || signal.aborted) return;
        outcome = 'completed';
        onTranscript(result.transcript);
      }),
      Recognizer.addListener('error', ({ error }) => {
        if (outcome !== 'completed') outcome = OUTCOME_BY_ERROR_CODE[error] ?? 'failed';
      }),
      Recognizer.addListener('end', () => {
        subscriptions.forEach((subscription) => subscription.remove());
        signal.removeEventListener('abort', abortRecognizer);
        resolve(outcome);
        if (audioCategory) Recognizer.setCategoryIOS(audioCategory);
      }),
    ];
    signal.addEventListener('abort', abortRecognizer);

    Recognizer.start({
      lang: locale,
      requiresOnDeviceRecognition: true,
      interimResults: true,
      contextualStrings: expectedPhrases,
      iosTaskHint: 'confirmation',
      androidIntentOptions: { EXTRA_LANGUAGE_MODEL: 'web_search' },
    });
  });
}

async function recognizePhrase(options: SpeechOptions): Promise<SpeechOutcome> {
  const locale = await findOnDeviceLocale();
  if (!locale) return 'unsupported';
  // Not requestPermissionsAsync: on iOS that also authorizes server recognition.
  const { granted } = await Recognizer.requestMicrophonePermissionsAsync();
  if (!granted) return 'denied';
  return options.signal.aborted ? 'completed' : runRecognizer(locale, options);
}

export function createDeviceSpeech(): SpeechService {
  return {
    getAvailability,
    recognizePhrase: (options) => recognizePhrase(options).catch(() => 'failed'),
  };
}

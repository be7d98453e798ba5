import { Platform } from 'react-native';
import NfcManager, { NfcAdapter, NfcError, NfcEvents, NfcTech } from 'react-native-nfc-manager';
import type {
  NfcAvailability,
  NfcClosingMessage,
  NfcService,
  NfcSessionOptions,
  NfcSessionOutcome,
} from '@/lib/nfc/nfc-service';
import { connectedTag } from './nfc-tag';

// Without reader mode, Android pauses the activity for every tag. The default flags select nothing.
const READER_MODE_OPTIONS = {
  isReaderModeEnabled: true,
  readerModeFlags:
    NfcAdapter.FLAG_READER_NFC_A |
    NfcAdapter.FLAG_READER_NFC_B |
    NfcAdapter.FLAG_READER_NFC_F |
    NfcAdapter.FLAG_READER_NFC_V,
};

const CANCEL_RETRY_INTERVAL_MS = 100;

async function getAvailability(): Promise<NfcAvailability> {
  if (!(await NfcManager.isSupported())) return 'unsupported';
  await NfcManager.start();
  return (await NfcManager.isEnabled()) ? 'on' : 'off';
}

/** Resolves when a tag is detected, and rejects when the request is cancelled or fails. */
async function requestTag(prompt: string, signal: AbortSignal): Promise<void> {
  const request = NfcManager.requestTechnology(NfcTech.Ndef, {
    ...READER_MODE_OPTIONS,
    alertMessage: prompt,
  });
  let isPending = true;
  let cancellation = Promise.resolve();

  // A cancel does nothing until the native request exists, so it repeats until `request` settles.
  async function cancelRequest(): Promise<void> {
    while (isPending) {
      await NfcManager.cancelTechnologyRequest();
      await new Promise<void>((resolve) => setTimeout(resolve, CANCEL_RETRY_INTERVAL_MS));
    }
  }
  const startCancellation = (): void => {
    cancellation = cancelRequest();
  };

  signal.addEventListener('abort', startCancellation);
  try {
    await request;
  } finally {
    isPending = false;
    signal.removeEventListener('abort', startCancellation);
    await cancellation;
  }
}

/** Android has no system sheet. On iOS this fails harmlessly if the sheet has already closed. */
async function showClosingMessage({ text, isError }: NfcClosingMessage): Promise<void> {
  if (Platform.OS !== 'ios') return;
  await Promise.allSettled([
    isError ? NfcManager.invalidateSessionWithErrorIOS(text) : NfcManager.setAlertMessageIOS(text),
  ]);
}

async function handleOneTag(options: NfcSessionOptions): Promise<NfcSessionOutcome> {
  const { prompt, signal, onTag } = options;
  try {
    if (!signal.aborted) await requestTag(prompt, signal);
    if (signal.aborted) return 'cancelled';
    await showClosingMessage(await onTag(connectedTag));
    return 'completed';
  } catch (error) {
    const isCancelled =
      signal.aborted || error instanceof NfcError.UserCancel || error instanceof NfcError.Timeout;
    return isCancelled ? 'cancelled' : 'failed';
  }
}

export function createDeviceNfc(): NfcService {
  const listeners = new Set<(availability: NfcAvailability) => void>();
  let previousCleanup = Promise.resolve();

  // The library keeps one listener per event. `turning_on` and `turning_off` are transient.
  NfcManager.setEventListener(NfcEvents.StateChanged, ({ state }) => {
    if (state === 'on' || state === 'off') listeners.forEach((listener) => listener(state));
  });

  return {
    // The library rejects when it cannot reach the NFC adapter.
    getAvailability: () => getAvailability().catch(() => 'unsupported'),
    subscribeToAvailability: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    openNfcSettings: async () => {
      await NfcManager.goToNfcSetting();
    },
    // Android's cleanup takes 1 s and disables any request made meanwhile. The next session
    // therefore waits for it, while the caller gets its outcome at once.
    runSession: (options) => {
      const outcome = previousCleanup.then(() => handleOneTag(options));
      previousCleanup = outcome.then(() => NfcManager.cancelTechnologyRequest());
      return outcome;
    },
  };
}

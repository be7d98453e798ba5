import { createTextRecord } from '@/dev/nfc/fake-tag';
import { loadNfcAdapter } from '@/test/nfc/load-nfc-adapter';

const CARD_TAG = { ndefMessage: [createTextRecord('trundle:forward')] };
const ANDROID_CLEANUP_MS = 1000;

const advanceTime = (durationMs = 100) => jest.advanceTimersByTimeAsync(durationMs);

function startSession(nfc, closingMessage = { text: 'Added', isError: false }) {
  const controller = new AbortController();
  const session = {
    abort: () => controller.abort(),
    onTag: jest.fn(() => Promise.resolve(closingMessage)),
    outcome: 'pending',
  };
  nfc
    .runSession({ prompt: 'Hold the card', signal: controller.signal, onTag: session.onTag })
    .then((outcome) => (session.outcome = outcome));
  return session;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('availability', () => {
  it.each([
    ['android', {}, 'on'],
    ['android', { isEnabled: false }, 'off'],
    ['android', { isSupported: false }, 'unsupported'],
    ['ios', {}, 'on'],
    ['ios', { isSupported: false }, 'unsupported'],
  ])('on %s with %j is %s', async (platform, deviceState, expectedAvailability) => {
    const { nfc, device } = loadNfcAdapter(platform);
    Object.assign(device, deviceState);
    const availability = nfc.getAvailability();
    await advanceTime();
    expect(await availability).toBe(expectedAvailability);
  });

  it('reports the settled states of the NFC switch until unsubscribed', () => {
    const { nfc, emitState } = loadNfcAdapter('android');
    const listener = jest.fn();
    const unsubscribe = nfc.subscribeToAvailability(listener);
    ['turning_off', 'off', 'turning_on', 'on'].forEach(emitState);
    unsubscribe();
    emitState('off');
    expect(listener.mock.calls).toEqual([['off'], ['on']]);
  });
});

describe.each(['android', 'ios'])('a session on %s', (platform) => {
  it('completes before its cleanup has finished', async () => {
    const { nfc, tapTag } = loadNfcAdapter(platform);
    const session = startSession(nfc);
    await advanceTime();
    tapTag(CARD_TAG);
    await advanceTime();
    expect(session.outcome).toBe('completed');
  });

  it('releases the reader after a tag', async () => {
    const { nfc, device, tapTag } = loadNfcAdapter(platform);
    startSession(nfc);
    await advanceTime();
    tapTag(CARD_TAG);
    await advanceTime(2 * ANDROID_CLEANUP_MS);
    expect(device).toMatchObject({ request: null, registration: null });
  });

  it.each([0, 3, 8, 12, 100])('releases the reader when aborted after %d ms', async (delayMs) => {
    const { nfc, device } = loadNfcAdapter(platform);
    const session = startSession(nfc);
    await advanceTime(delayMs);
    session.abort();
    await advanceTime(3 * ANDROID_CLEANUP_MS);
    expect(session.outcome).toBe('cancelled');
    expect(device).toMatchObject({ request: null, registration: null });
  });

  it('drops a tag that arrives after the abort', async () => {
    const { nfc, tapTag } = loadNfcAdapter(platform);
    const session = startSession(nfc);
    await advanceTime();
    session.abort();
    tapTag(CARD_TAG);
    await advanceTime(3 * ANDROID_CLEANUP_MS);
    expect(session.onTag).not.toHaveBeenCalled();
  });

  it('reads one tag when reopened while a cancel is pending', async () => {
    const { nfc, tapTag } = loadNfcAdapter(platform);
    const firstSession = startSession(nfc);
    await advanceTime();
    firstSession.abort();
    const secondSession = startSession(nfc);
    await advanceTime(3 * ANDROID_CLEANUP_MS);
    tapTag(CARD_TAG);
    await advanceTime();
    expect(firstSession.onTag).not.toHaveBeenCalled();
    expect(secondSession.onTag).toHaveBeenCalledTimes(1);
  });
});

describe('a session on Android', () => {
  it('uses reader mode for the four tag technologies', async () => {
    const { nfc, device } = loadNfcAdapter('android');
    startSession(nfc);
    await advanceTime();
    expect(device.registration).toMatchObject({ isReaderModeEnabled: true, readerModeFlags: 0xf });
  });
});

describe('the iOS system sheet', () => {
  it('shows the prompt', async () => {
    const { nfc, device } = loadNfcAdapter('ios');
    startSession(nfc);
    await advanceTime();
    expect(device.sheet).toEqual({ message: 'Hold the card' });
  });

  it.each([
    [{ text: 'Added', isError: false }, { message: 'Added' }],
    [{ text: 'Unknown', isError: true }, { errorMessage: 'Unknown' }],
  ])('closes with %j', async (closingMessage, expectedSheet) => {
    const { nfc, device, tapTag } = loadNfcAdapter('ios');
    startSession(nfc, closingMessage);
    await advanceTime();
    tapTag(CARD_TAG);
    await advanceTime();
    expect(device.sheet).toEqual(expectedSheet);
  });

  it.each([
    ['a dismissal', 'NFCError:200', 'cancelled'],
    ['its timeout', 'NFCError:201', 'cancelled'],
    ['a busy reader', 'NFCError:203', 'failed'],
  ])('reports %s (%s) as %s', async (_, nativeError, expectedOutcome) => {
    const { nfc, closeRequest } = loadNfcAdapter('ios');
    const session = startSession(nfc);
    await advanceTime();
    closeRequest(nativeError);
    await advanceTime();
    expect(session.outcome).toBe(expectedOutcome);
  });

  it('reads a tag in the session after a dismissal', async () => {
    const { nfc, closeRequest, tapTag } = loadNfcAdapter('ios');
    startSession(nfc);
    await advanceTime();
    closeRequest();
    const session = startSession(nfc);
    await advanceTime();
    tapTag(CARD_TAG);
    await advanceTime();
    expect(session.outcome).toBe('completed');
  });
});

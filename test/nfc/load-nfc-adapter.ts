import { EventEmitter } from 'node:events';

const IOS_USER_CANCEL = 'NFCError:200';
/** Every native call takes this long, so that a test can act between two of them. */
const NATIVE_LATENCY_MS = 5;

/**
 * Loads the adapter over the library's real JavaScript and a fake of its native module, which
 * follows NfcManager.java and RNNfcManager.swift. Needs Jest's fake timers.
 */
export function loadNfcAdapter(platform: 'ios' | 'android') {
  const events = new EventEmitter();
  const device = {
    isSupported: true,
    isEnabled: true,
    /** Android: the options of the active tag registration. */
    registration: null,
    /** The open technology request; `callback` is cleared once it has been answered. */
    request: null,
    /** `{ ndefMessage, readError, writeStatus }`, each optional. */
    tag: null,
    writtenBytes: null,
    /** iOS: what the system sheet showed last. */
    sheet: null,
  };

  function answerRequest(...response) {
    device.request?.callback?.(...response);
    if (device.request) device.request.callback = null;
  }

  function closeRequest(error = platform === 'ios' ? IOS_USER_CANCEL : 'cancelled') {
    answerRequest(error);
    device.request = null;
  }

  const nativeMethods = {
    isSupported: (_, callback) => callback(null, device.isSupported),
    start: (callback) => callback(device.isSupported ? null : 'no nfc support'),
    isEnabled: (callback) => callback(null, device.isEnabled),
    hasTagEventRegistration: (callback) => callback(null, device.registration !== null),
    registerTagEvent: (options, callback) => {
      device.registration = options;
      callback();
    },
    unregisterTagEvent: (callback) => {
      device.registration = null;
      callback();
    },
    requestTechnology: (_, options, callback) => {
      if (device.request) return callback('You can only issue one request at a time');
      device.request = { callback };
      device.sheet = { message: options.alertMessage };
    },
    cancelTechnologyRequest: (callback) => {
      const error = platform === 'ios' && !device.request ? 'Not even registered' : null;
      closeRequest();
      callback(error);
    },
    setAlertMessage: (message, callback) => {
      device.sheet = { message };
      callback();
    },
    invalidateSessionWithError: (errorMessage, callback) => {
      device.sheet = { errorMessage };
      closeRequest();
      callback();
    },
    getTag: (_, callback) => callback(null, { ndefMessage: device.tag.ndefMessage }),
    getNdefMessage: (callback) => callback(device.tag.readError, device.tag),
    queryNdefStatus: (callback) => callback(null, device.tag.writeStatus),
    writeNdefMessage: (bytes, _, callback) => {
      device.writtenBytes = bytes;
      callback();
    },
  };
  const delayedMethods = Object.entries(nativeMethods).map(([name, method]) => [
    name,
    (...args) => setTimeout(() => method(...args), NATIVE_LATENCY_MS),
  ]);

  jest.resetModules();
  jest.doMock('react-native', () => ({
    Platform: { OS: platform },
    NativeModules: { NfcManager: Object.fromEntries(delayedMethods) },
    NativeEventEmitter: function createEmitter() {
      return events;
    },
  }));

  return {
    nfc: jest.requireActual('@/adapters/nfc').createDeviceNfc(),
    device,
    /** Ends the session from the system's side, with a native error string. */
    closeRequest,
    emitState: (state) => events.emit('NfcManagerStateChanged', { state }),
    tapTag: (tag) => {
      if (platform === 'android' && !device.registration) return;
      device.tag = tag;
      answerRequest(null, 'Ndef');
    },
  };
}

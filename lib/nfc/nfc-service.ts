export type NfcAvailability = 'on' | 'off' | 'unsupported';

export interface NdefRecord {
  /** Type name format: 0 is an empty record, 1 a well-known type such as text. */
  tnf: number;
  type: number[] | string;
  payload: number[];
}

export interface NfcWriteStatus {
  access: 'writable' | 'read-only' | 'unsupported';
  capacityBytes: number;
}

/** The tag of a running session. A method rejects when the tag has left or has no NDEF area. */
export interface NfcTag {
  /** The records that were read on detection, so a short tap is enough. */
  getDetectedRecords: () => Promise<NdefRecord[]>;
  /** The records that the tag holds now; an empty list for a blank tag. */
  readRecords: () => Promise<NdefRecord[]>;
  getWriteStatus: () => Promise<NfcWriteStatus>;
  /** Replaces the tag's content with one UTF-8 text record. */
  writeText: (text: string) => Promise<void>;
}

/** The last message of the iOS system sheet, which covers the app during a session. */
export interface NfcClosingMessage {
  text: string;
  isError: boolean;
}

export interface NfcSessionOptions {
  /** Shown on the iOS system sheet while it waits for a tag. */
  prompt: string;
  /** Aborting cancels the session; `onTag` is not called afterwards. */
  signal: AbortSignal;
  onTag: (tag: NfcTag) => Promise<NfcClosingMessage>;
}

/** `cancelled` covers an abort, a dismissed iOS sheet and that sheet's timeout. */
export type NfcSessionOutcome = 'completed' | 'cancelled' | 'failed';

export interface NfcService {
  getAvailability: () => Promise<NfcAvailability>;
  /** Reports NFC being switched on or off. Returns the function that unsubscribes `listener`. */
  subscribeToAvailability: (listener: (availability: NfcAvailability) => void) => () => void;
  /** Opens the phone's NFC switch. Only Android has one, so only Android reports `off`. */
  openNfcSettings: () => Promise<void>;
  /** Waits for one tag and passes it to `onTag`. Sessions run one after another. Never rejects. */
  runSession: (options: NfcSessionOptions) => Promise<NfcSessionOutcome>;
}

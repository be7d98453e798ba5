import type { NdefRecord, NfcTag, NfcWriteStatus } from '../../lib/nfc/nfc-service';

export const TAG_FAULTS = [
  'none',
  'unreadable',
  'locked',
  'small',
  'lost-during-write',
  'ignores-write',
] as const;
export type TagFault = (typeof TAG_FAULTS)[number];

const NTAG213_STATUS: NfcWriteStatus = { access: 'writable', capacityBytes: 137 };
const WRITE_STATUS_BY_FAULT: Partial<Record<TagFault, NfcWriteStatus>> = {
  unreadable: { access: 'unsupported', capacityBytes: 0 },
  locked: { ...NTAG213_STATUS, access: 'read-only' },
  small: { ...NTAG213_STATUS, capacityBytes: 8 },
};

/** Creates a UTF-8 NDEF text record with the language code `en`. */
export function createTextRecord(text: string): NdefRecord {
  const languageCode = 'en';
  const bytes = new TextEncoder().encode(languageCode + text);
  return { tnf: 1, type: [0x54], payload: [languageCode.length, ...bytes] };
}

export function createFakeTag(
  initialRecords: NdefRecord[],
  fault: TagFault = 'none',
  onWrite?: (text: string) => void,
): NfcTag {
  let records = initialRecords;
  const rejectWithFault = (): Promise<never> => Promise.reject(new Error(`fault is "${fault}".`));
  const readRecords = (): Promise<NdefRecord[]> =>
    fault === 'unreadable' ? rejectWithFault() : Promise.resolve(records);

  return {
    getDetectedRecords: readRecords,
    readRecords,
    getWriteStatus: () => Promise.resolve(WRITE_STATUS_BY_FAULT[fault] ?? NTAG213_STATUS),
    writeText: (text) => {
      if (fault === 'lost-during-write') return rejectWithFault();
      if (fault !== 'ignores-write') {
        records = [createTextRecord(text)];
        onWrite?.(text);
      }
      return Promise.resolve();
    },
  };
}

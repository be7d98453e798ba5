import type { NdefRecord } from '../../lib/nfc/nfc-service';

/** Creates a UTF-8 NDEF text record with the language code `en`. */
export function createTextRecord(text: string): NdefRecord {
  const languageCode = 'en';
  const bytes = new TextEncoder().encode(languageCode + text);
  return { tnf: 1, type: [0x54], payload: [languageCode.length, ...bytes] };
}

import type { NdefRecord } from '@/lib/nfc/nfc-service';

const ENCODERS = {
  'UTF-8': (text: string) => Buffer.from(text),
  'UTF-16 without a BOM': (text: string) => Buffer.from(text, 'utf16le').swap16(),
  'UTF-16BE with a BOM': (text: string) => Buffer.from(`\ufeff${text}`, 'utf16le').swap16(),
  'UTF-16LE with a BOM': (text: string) => Buffer.from(`\ufeff${text}`, 'utf16le'),
};

export const TEXT_ENCODINGS = Object.keys(ENCODERS);

/** A record for `https://a.b`. */
export const URI_RECORD: NdefRecord = { tnf: 1, type: [0x55], payload: [4, 0x61, 0x2e, 0x62] };

export function buildTextRecord(text, { encoding = 'UTF-8', language = 'en' } = {}): NdefRecord {
  const statusByte = (encoding === 'UTF-8' ? 0 : 0x80) | language.length;
  const payload = [statusByte, ...Buffer.from(language), ...ENCODERS[encoding](text)];
  return { tnf: 1, type: [0x54], payload };
}

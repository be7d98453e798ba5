import type { NdefRecord } from './nfc-service';

const TNF_WELL_KNOWN = 1;
const TEXT_TYPE = 'T';
const UTF16_FLAG = 0x80;
const LANGUAGE_LENGTH_MASK = 0x3f;

function isTextRecord({ tnf, type }: NdefRecord): boolean {
  const isTextType =
    typeof type === 'string'
      ? type === TEXT_TYPE
      : type.length === 1 && type[0] === TEXT_TYPE.charCodeAt(0);
  return tnf === TNF_WELL_KNOWN && isTextType;
}

/** Expo's TextDecoder supports only UTF-8. Without a byte order mark, NDEF text is big-endian. */
function decodeUtf16(bytes: Uint8Array): string {
  const isLittleEndian = bytes[0] === 0xff && bytes[1] === 0xfe;
  const view = new DataView(bytes.buffer);
  let text = '';
  for (let offset = 0; offset + 1 < bytes.length; offset += 2) {
    text += String.fromCharCode(view.getUint16(offset, isLittleEndian));
  }
  return text.replace(/^\ufeff/, '');
}

/** Returns the text of an NDEF text record, or null for a record of any other type. */
export function decodeTextRecord(record: NdefRecord): string | null {
  if (!isTextRecord(record)) return null;
  // The payload is a status byte, a language code and the text.
  const statusByte = record.payload[0] ?? 0;
  const textOffset = 1 + (statusByte & LANGUAGE_LENGTH_MASK);
  const textBytes = Uint8Array.from(record.payload.slice(textOffset));
  return statusByte & UTF16_FLAG ? decodeUtf16(textBytes) : new TextDecoder().decode(textBytes);
}

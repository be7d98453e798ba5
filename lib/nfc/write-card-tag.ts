import type { CardDef } from '../cards/card-def';
import type { NdefRecord, NfcTag } from './nfc-service';
import { findCardInRecords } from './read-card-tag';

/** Record header (3), type (1), status byte (1) and the language code `en` (2). */
export const TEXT_MESSAGE_OVERHEAD_BYTES = 7;

export type TagWriteResult =
  | { status: 'written' | 'locked' | 'too-small' | 'unsupported' | 'lost' | 'mismatch' }
  | { status: 'occupied'; records: NdefRecord[] };

function isBlank(records: readonly NdefRecord[]): boolean {
  return records.every((record) => record.payload.length === 0);
}

function hasSamePayloads(first: readonly NdefRecord[], second: readonly NdefRecord[]): boolean {
  const serializePayloads = (records: readonly NdefRecord[]): string =>
    JSON.stringify(records.map((record) => record.payload));
  return serializePayloads(first) === serializePayloads(second);
}

/**
 * Writes `card` to `tag` and reads it back. Other content is replaced only if it equals
 * `replaceableRecords`; otherwise it is returned as `occupied`. The question to the user thus falls
 * between two sessions, when the iOS system sheet does not cover the app.
 */
export async function writeCardTag(
  tag: NfcTag,
  card: CardDef,
  replaceableRecords: readonly NdefRecord[] = [],
): Promise<TagWriteResult> {
  try {
    const { access, capacityBytes } = await tag.getWriteStatus();
    if (access === 'unsupported') return { status: 'unsupported' };

    const records = await tag.readRecords();
    if (findCardInRecords(records) === card) return { status: 'written' };
    if (access === 'read-only') return { status: 'locked' };
    // Payloads are ASCII, so the length in characters is the length in bytes.
    if (capacityBytes < TEXT_MESSAGE_OVERHEAD_BYTES + card.nfcPayload.length) {
      return { status: 'too-small' };
    }
    if (!isBlank(records) && !hasSamePayloads(records, replaceableRecords)) {
      return { status: 'occupied', records };
    }

    await tag.writeText(card.nfcPayload);
    return { status: findCardInRecords(await tag.readRecords()) === card ? 'written' : 'mismatch' };
  } catch {
    return { status: 'lost' };
  }
}

import type { CardDef } from '../cards/card-def';
import { findCardByNfcPayload } from '../cards/deck';
import { decodeTextRecord } from './decode-text-record';
import type { NdefRecord, NfcTag } from './nfc-service';

export type TagReadResult =
  { status: 'recognized'; card: CardDef } | { status: 'unknown-card' | 'unreadable' };

/** Returns the card named by the first text record that names one. */
export function findCardInRecords(records: readonly NdefRecord[]): CardDef | undefined {
  return records
    .map((record) => findCardByNfcPayload(decodeTextRecord(record) ?? ''))
    .find((card) => card !== undefined);
}

export async function readCardTag(tag: NfcTag): Promise<TagReadResult> {
  const records = await tag.getDetectedRecords().catch(() => null);
  if (!records) return { status: 'unreadable' };
  const card = findCardInRecords(records);
  return card ? { status: 'recognized', card } : { status: 'unknown-card' };
}

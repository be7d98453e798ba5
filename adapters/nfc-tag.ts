import NfcManager, { Ndef, NdefStatus, NfcError } from 'react-native-nfc-manager';
import type { NdefRecord, NfcTag, NfcWriteStatus } from '@/lib/nfc/nfc-service';

const ACCESS_BY_STATUS: Record<NdefStatus, NfcWriteStatus['access']> = {
  [NdefStatus.ReadWrite]: 'writable',
  [NdefStatus.ReadOnly]: 'read-only',
  [NdefStatus.NotSupported]: 'unsupported',
};

async function getDetectedRecords(): Promise<NdefRecord[]> {
  const tag = await NfcManager.getTag();
  // Absent for a tag without NDEF, and on iOS after a failed read.
  if (!tag?.ndefMessage) throw new Error('getTag() returned no ndefMessage.');
  return tag.ndefMessage;
}

async function readRecords(): Promise<NdefRecord[]> {
  try {
    const tag = await NfcManager.ndefHandler.getNdefMessage();
    return tag?.ndefMessage ?? [];
  } catch (error) {
    // iOS reports a blank tag as an error.
    if (error instanceof NfcError.ZeroLengthMessage) return [];
    throw error;
  }
}

async function getWriteStatus(): Promise<NfcWriteStatus> {
  const { status, capacity } = await NfcManager.ndefHandler.getNdefStatus();
  return { access: ACCESS_BY_STATUS[status], capacityBytes: capacity };
}

function writeText(text: string): Promise<void> {
  return NfcManager.ndefHandler.writeNdefMessage(Ndef.encodeMessage([Ndef.textRecord(text)]));
}

/** The library has no tag handle: its methods address the tag of the current session. */
export const connectedTag: NfcTag = { getDetectedRecords, readRecords, getWriteStatus, writeText };

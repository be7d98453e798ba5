import { createTextRecord } from '@/dev/nfc/fake-tag';
import { TEXT_MESSAGE_OVERHEAD_BYTES } from '@/lib/nfc/write-card-tag';
import { loadNfcAdapter } from '@/test/nfc/load-nfc-adapter';

const RECORDS = [createTextRecord('trundle:beep')];

/** Runs `operation` on `nativeTag` in a session; `result` is its value or its error. */
async function runOnTag(platform, nativeTag, operation) {
  const { nfc, device, tapTag } = loadNfcAdapter(platform);
  let result;
  nfc.runSession({
    prompt: '',
    signal: new AbortController().signal,
    onTag: async (tag) => {
      result = await operation(tag).catch((error) => error);
      return { text: '', isError: false };
    },
  });
  await jest.runAllTimersAsync();
  tapTag(nativeTag);
  await jest.runAllTimersAsync();
  return { result, device };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('the connected tag', () => {
  it('returns the detected records even if the tag has left', async () => {
    const nativeTag = { ndefMessage: RECORDS, readError: 'android.nfc.TagLostException' };
    const { result } = await runOnTag('android', nativeTag, (tag) => tag.getDetectedRecords());
    expect(result).toEqual(RECORDS);
  });

  it('rejects when detection gave no NDEF message', async () => {
    const { result } = await runOnTag('ios', {}, (tag) => tag.getDetectedRecords());
    expect(result).toBeInstanceOf(Error);
  });

  it('reads the current records', async () => {
    const { result } = await runOnTag('ios', { ndefMessage: RECORDS }, (tag) => tag.readRecords());
    expect(result).toEqual(RECORDS);
  });

  it('reads the zero-length error of iOS as a blank tag', async () => {
    const nativeTag = { readError: 'NFCError:403' };
    const { result } = await runOnTag('ios', nativeTag, (tag) => tag.readRecords());
    expect(result).toEqual([]);
  });

  it('does not read a lost tag as blank', async () => {
    const nativeTag = { readError: 'NFCError:100' };
    const { result } = await runOnTag('ios', nativeTag, (tag) => tag.readRecords());
    expect(result).toBeInstanceOf(Error);
  });

  it.each([
    ['android', { isWritable: true, maxSize: 137 }, 'writable'],
    ['android', { isWritable: false, maxSize: 137 }, 'read-only'],
    ['ios', { status: 1, capacity: 137 }, 'unsupported'],
  ])('maps the %s status %j to %s', async (platform, writeStatus, access) => {
    const { result } = await runOnTag(platform, { writeStatus }, (tag) => tag.getWriteStatus());
    expect(result).toEqual({ access, capacityBytes: 137 });
  });

  it('writes one short text record', async () => {
    const { device } = await runOnTag('android', {}, (tag) => tag.writeText('trundle:beep'));
    expect(device.writtenBytes).toEqual([0xd1, 1, 15, 0x54, ...RECORDS[0].payload]);
  });

  it('adds the overhead that the capacity check assumes', async () => {
    const { device } = await runOnTag('android', {}, (tag) => tag.writeText('abc'));
    expect(device.writtenBytes).toHaveLength(TEXT_MESSAGE_OVERHEAD_BYTES + 3);
  });
});

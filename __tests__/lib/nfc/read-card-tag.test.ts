import { createFakeTag } from '@/dev/nfc/fake-tag';
import { getCard } from '@/lib/cards/deck';
import { readCardTag } from '@/lib/nfc/read-card-tag';
import { buildTextRecord, TEXT_ENCODINGS, URI_RECORD } from '@/test/nfc/build-text-record';

const FORWARD_RESULT = { status: 'recognized', card: getCard('forward') };
const readRecords = (...records) => readCardTag(createFakeTag(records));

describe('readCardTag', () => {
  it.each(TEXT_ENCODINGS)('recognizes a card in %s with the language en-US', async (encoding) => {
    const record = buildTextRecord('trundle:forward', { encoding, language: 'en-US' });
    expect(await readRecords(record)).toEqual(FORWARD_RESULT);
  });

  it('recognizes a card in a later record', async () => {
    const records = [URI_RECORD, buildTextRecord('Class 4'), buildTextRecord('trundle:forward')];
    expect(await readRecords(...records)).toEqual(FORWARD_RESULT);
  });

  it('recognizes a payload typed with capitals and a trailing space', async () => {
    expect(await readRecords(buildTextRecord('Trundle:Forward '))).toEqual(FORWARD_RESULT);
  });

  it.each([
    ['other text', [buildTextRecord('trundle:fly')]],
    ['a link', [URI_RECORD]],
    ['no record', []],
  ])('reports a tag with %s as an unknown card', async (_, records) => {
    expect(await readRecords(...records)).toEqual({ status: 'unknown-card' });
  });

  it('reports a failed read as unreadable', async () => {
    expect(await readCardTag(createFakeTag([], 'unreadable'))).toEqual({ status: 'unreadable' });
  });
});

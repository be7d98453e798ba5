import { createFakeTag, createTextRecord } from '@/dev/nfc/fake-tag';
import { CARDS, getCard } from '@/lib/cards/deck';
import { readCardTag } from '@/lib/nfc/read-card-tag';
import { writeCardTag } from '@/lib/nfc/write-card-tag';
import { URI_RECORD } from '@/test/nfc/build-text-record';

const BEEP = getCard('beep');
const HORN_RECORDS = [createTextRecord('trundle:horn')];

describe('writeCardTag', () => {
  it('writes every card so that a scan recognizes it', async () => {
    for (const card of CARDS) {
      const tag = createFakeTag([]);
      await writeCardTag(tag, card);
      expect(await readCardTag(tag)).toEqual({ status: 'recognized', card });
    }
  });

  it('treats the empty record of a new sticker as blank', async () => {
    const tag = createFakeTag([{ tnf: 0, type: [], payload: [] }]);
    expect(await writeCardTag(tag, BEEP)).toEqual({ status: 'written' });
  });

  it('leaves other content untouched and returns it', async () => {
    const tag = createFakeTag([URI_RECORD]);
    expect(await writeCardTag(tag, BEEP)).toEqual({ status: 'occupied', records: [URI_RECORD] });
    expect(await tag.readRecords()).toEqual([URI_RECORD]);
  });

  it('replaces the content that the user agreed to replace', async () => {
    const result = await writeCardTag(createFakeTag(HORN_RECORDS), BEEP, HORN_RECORDS);
    expect(result).toEqual({ status: 'written' });
  });

  it('does not apply that agreement to a sticker with different content', async () => {
    const result = await writeCardTag(createFakeTag([URI_RECORD]), BEEP, HORN_RECORDS);
    expect(result.status).toBe('occupied');
  });

  it('accepts a sticker that already holds the card, without writing', async () => {
    const onWrite = jest.fn();
    const tag = createFakeTag([createTextRecord('trundle:beep'), URI_RECORD], 'none', onWrite);
    expect(await writeCardTag(tag, BEEP)).toEqual({ status: 'written' });
    expect(onWrite).not.toHaveBeenCalled();
  });

  it('reports a locked sticker before asking about its content', async () => {
    const result = await writeCardTag(createFakeTag(HORN_RECORDS, 'locked'), BEEP);
    expect(result).toEqual({ status: 'locked' });
  });

  it.each([
    ['small', 'too-small'],
    ['unreadable', 'unsupported'],
    ['lost-during-write', 'lost'],
    ['ignores-write', 'mismatch'],
  ])('reports the tag fault "%s" as %s', async (fault, status) => {
    expect(await writeCardTag(createFakeTag([], fault), BEEP)).toEqual({ status });
  });
});

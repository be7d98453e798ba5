import fc from 'fast-check';
import { decodeTextRecord } from '@/lib/nfc/decode-text-record';
import { buildTextRecord, TEXT_ENCODINGS } from '@/test/nfc/build-text-record';

const textArbitrary = fc.string({ unit: 'grapheme' }).filter((text) => !text.startsWith('\ufeff'));
const languageArbitrary = fc.stringMatching(/^[a-zA-Z-]{0,63}$/);

describe('decodeTextRecord', () => {
  it.each(TEXT_ENCODINGS)('decodes any %s text after any language code', (encoding) => {
    fc.assert(
      fc.property(textArbitrary, languageArbitrary, (text, language) => {
        expect(decodeTextRecord(buildTextRecord(text, { encoding, language }))).toBe(text);
      }),
    );
  });

  it('returns a string for any payload of a text record', () => {
    fc.assert(
      fc.property(fc.uint8Array({ maxLength: 100 }), (bytes) => {
        const record = { tnf: 1, type: [0x54], payload: [...bytes] };
        expect(decodeTextRecord(record)).toEqual(expect.any(String));
      }),
    );
  });

  it('accepts the type as a string', () => {
    expect(decodeTextRecord({ ...buildTextRecord('hello'), type: 'T' })).toBe('hello');
  });

  it.each([
    ['a URI record', { type: [0x55] }],
    ['a longer type that starts with T', { type: [0x54, 0x65] }],
    ['a MIME record', { tnf: 2 }],
  ])('returns null for %s', (_, overrides) => {
    expect(decodeTextRecord({ ...buildTextRecord('hello'), ...overrides })).toBeNull();
  });
});

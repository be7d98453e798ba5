import fc from 'fast-check';
import { tokenizePython } from '@/lib/python/tokenize-python';

const getTexts = (code, kind) =>
  tokenizePython(code)
    .filter((token) => token.kind === kind)
    .map((token) => token.text);

const pythonFragment = fc.constantFrom(...`" ' """ ''' \\ # ( . 1 e if f 🚗`.split(' '), ' ', '\n');
const anyText = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: pythonFragment }));

describe('tokenizePython', () => {
  it('classifies each part of a generated line', () => {
    expect(tokenizePython('if car.set_mode("rc", 0.5):  # step 2')).toEqual([
      { kind: 'keyword', text: 'if' },
      { kind: 'plain', text: ' car.' },
      { kind: 'function', text: 'set_mode' },
      { kind: 'plain', text: '(' },
      { kind: 'string', text: '"rc"' },
      { kind: 'plain', text: ', ' },
      { kind: 'number', text: '0.5' },
      { kind: 'plain', text: '):  ' },
      { kind: 'comment', text: '# step 2' },
    ]);
  });

  it('finds no keyword or number inside a name', () => {
    expect(tokenizePython('forward2')).toEqual([{ kind: 'plain', text: 'forward2' }]);
  });

  it.each(['20', '0.5', '.5', '1e-3', '0xFF', '1_000'])('reads %s as one number', (number) => {
    expect(getTexts(`x = ${number}`, 'number')).toEqual([number]);
  });

  it.each(['"a # b"', '"a \\" b"', `'say "hi"'`, 'f"{x}"', '""', '"""a "b"\nc"""', "'''a\nb'''"])(
    'reads %j as one string',
    (string) => {
      expect(getTexts(`x = ${string} + y`, 'string')).toEqual([string]);
    },
  );

  it('starts no string inside a comment', () => {
    expect(getTexts("# don't stop", 'string')).toEqual([]);
  });

  it('ends an unclosed string at the end of its line', () => {
    expect(getTexts('print("oops\npass', 'string')).toEqual(['"oops']);
  });

  it('returns tokens that join to the input, for any text', () => {
    fc.assert(
      fc.property(anyText, (code) => {
        const texts = tokenizePython(code).map((token) => token.text);
        expect(texts.join('')).toBe(code);
      }),
    );
  });

  it('returns no empty token, for any text', () => {
    fc.assert(
      fc.property(anyText, (code) => {
        expect(tokenizePython(code).map((token) => token.text)).not.toContain('');
      }),
    );
  });
});

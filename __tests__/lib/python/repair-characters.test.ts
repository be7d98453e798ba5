import fc from 'fast-check';
import { repairCharacters } from '@/lib/python/repair-characters';

describe('repairCharacters', () => {
  it.each([
    ['curly double quotes', 'car.set_mode(“rc”)', 'car.set_mode("rc")'],
    ['curly single quotes', 'car.set_mode(‘rc’)', "car.set_mode('rc')"],
    ['a curly quote that closes a straight one', 'print("hi”)', 'print("hi")'],
    ['long dashes', 'x = 5 – 2 — 1 − 1', 'x = 5 - 2 - 1 - 1'],
    ['no-break spaces', '\u00A0\u00A0pass', '  pass'],
    ['CRLF', 'a\r\nb\r\n', 'a\nb\n'],
    ['invisible characters', '\uFEFFimport\u200B car', 'import car'],
  ])('repairs %s', (_, code, expectedCode) => {
    expect(repairCharacters(code)).toBe(expectedCode);
  });

  it('keeps the text of a closed string', () => {
    const code = "print('it’s “fast” – très 🚗')";
    expect(repairCharacters(code)).toBe(code);
  });

  it('keeps any ASCII code unchanged', () => {
    fc.assert(
      fc.property(fc.array(fc.string()), (lines) => {
        expect(repairCharacters(lines.join('\n'))).toBe(lines.join('\n'));
      }),
    );
  });
});

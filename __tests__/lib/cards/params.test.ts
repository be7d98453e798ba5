import fc from 'fast-check';
import { getCard } from '@/lib/cards/deck';
import { clampParams, parseDecimal } from '@/lib/cards/params';

describe('parseDecimal', () => {
  it.each([
    ['0,5', 0.5],
    [' 12 ', 12],
    ['.5', 0.5],
    ['3,', 3],
    ['-4', -4],
  ])('reads %j as %d', (text, expected) => {
    expect(parseDecimal(text)).toBe(expected);
  });

  it.each(['', 'ten', '1e3', '0x10', '1,2,3'])('rejects %j', (text) => {
    expect(parseDecimal(text)).toBeNull();
  });
});

describe('clampParams', () => {
  it('fills missing values with the defaults', () => {
    expect(clampParams(getCard('arc'))).toEqual({ direction: 'right', radius: 20, angle: 90 });
  });

  it('rounds an int parameter', () => {
    expect(clampParams(getCard('repeat'), { repeatCount: 2.6 })).toEqual({ repeatCount: 3 });
  });

  it('keeps any value within the range', () => {
    fc.assert(
      fc.property(fc.oneof(fc.double(), fc.string()), (value) => {
        const { durationSeconds } = clampParams(getCard('wait'), { durationSeconds: value });
        return durationSeconds >= 0.1 && durationSeconds <= 30;
      }),
    );
  });
});

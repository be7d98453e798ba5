import { getRegionalPaper } from '@/lib/printing/print-options';

describe('getRegionalPaper', () => {
  it.each([
    ['en-US', 'letter'],
    ['fr-CA-u-ca-gregory', 'letter'],
    ['en-GB', 'a4'],
    ['de-DE-u-ca-gregory', 'a4'],
    ['en', 'a4'],
  ])('maps %s to %s', (locale, expectedPaper) => {
    expect(getRegionalPaper(locale)).toBe(expectedPaper);
  });
});

import { createDuplicateFilter } from '@/lib/scanning/duplicate-filter';

const getAcceptedTimes = (filter, key, times) =>
  times.filter((timeMs) => filter.acceptScan(key, timeMs));

describe('createDuplicateFilter', () => {
  it('counts the 2 s from the last acceptance, not from the last sighting', () => {
    const times = [0, 1000, 1999, 2000, 3999, 4000];

    expect(getAcceptedTimes(createDuplicateFilter(), 'beep', times)).toEqual([0, 2000, 4000]);
  });

  it('accepts a different card at once', () => {
    const filter = createDuplicateFilter();
    filter.acceptScan('beep', 0);

    expect(filter.acceptScan('horn', 1)).toBe(true);
  });

  it('still rejects a card after another was accepted in between', () => {
    const filter = createDuplicateFilter();
    filter.acceptScan('beep', 0);
    filter.acceptScan('horn', 500);

    expect(filter.acceptScan('beep', 1000)).toBe(false);
  });

  it('rejects a suppressed card for as long as it stays in view', () => {
    const filter = createDuplicateFilter();
    filter.suppressWhileInView('beep', 0);

    expect(getAcceptedTimes(filter, 'beep', [1500, 3000, 4500])).toEqual([]);
  });

  it('returns to the 2 s rule once a suppressed card has been out of view', () => {
    const filter = createDuplicateFilter();
    filter.suppressWhileInView('beep', 0);

    expect(getAcceptedTimes(filter, 'beep', [2000, 3000, 4000])).toEqual([2000, 4000]);
  });
});

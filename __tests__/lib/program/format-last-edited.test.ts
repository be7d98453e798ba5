import { formatLastEdited } from '@/lib/program/format-last-edited';

// Local times, so that the calendar days are the same in every time zone.
const NOW = new Date('2027-03-10T15:00:00');

test.each([
  ['2027-03-10T14:59:01', 'Just now'],
  ['2027-03-10T14:59:00', '1\u00A0minute ago'],
  ['2027-03-10T14:01:00', '59\u00A0minutes ago'],
  ['2027-03-10T12:00:00', '3\u00A0hours ago'],
  ['2027-03-09T23:00:00', 'Yesterday'],
  ['2027-03-04T09:00:00', 'Thursday'],
  ['2027-03-03T16:00:00', 'Mar 3'],
  ['2026-12-24T09:00:00', 'Dec 24, 2026'],
])('%s reads as %j', (localTime, expectedText) => {
  expect(formatLastEdited(new Date(localTime).toISOString(), NOW)).toBe(expectedText);
});

test('a time ahead of a clock that was set back reads as "Just now"', () => {
  expect(formatLastEdited('2027-04-01T09:00:00.000Z', NOW)).toBe('Just now');
});

import { formatTimestamp, getIsoDate } from './timestamp';

test.each([
  ['Paris in winter', '2027-01-10T02:41:00+01:00', '10/01/2027 02:41'],
  ['Paris after the clocks go forward', '2027-03-28T03:00:00+02:00', '28/03/2027 03:00'],
  ['Paris before the clocks go back', '2027-10-31T02:30:00+02:00', '31/10/2027 02:30'],
  ['Paris after the clocks go back', '2027-10-31T02:30:00+01:00', '31/10/2027 02:30'],
  ['Guadeloupe', '2026-12-31T23:50:59-04:00', '31/12/2026 23:50'],
  ['Réunion', '2027-01-01T00:10:00+04:00', '01/01/2027 00:10'],
  ['UTC', '2027-01-10T14:05:00Z', '10/01/2027 14:05'],
])('shows a time of %s in its own offset', (_, timestamp, expected) => {
  expect(formatTimestamp(timestamp)).toBe(expected);
});

test('takes the date of a timestamp in its own offset', () => {
  expect(getIsoDate('2026-12-31T23:50:00-04:00')).toBe('2026-12-31');
});

import { createClock } from './clock';

jest.useFakeTimers({ now: Date.parse('2027-01-10T02:21:05.900Z') });

test.each([
  ['Paris', -60, '+01:00'],
  ['Guadeloupe', 240, '-04:00'],
  ['UTC', 0, '+00:00'],
])('ends the timestamp with the offset of %s', (_zone, timezoneOffset, expectedOffset) => {
  const spy = jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(timezoneOffset);

  expect(createClock().getTimestamp().slice(19)).toBe(expectedOffset);
  spy.mockRestore();
});

test('gives the current instant to the second', () => {
  expect(Date.parse(createClock().getTimestamp())).toBe(Date.parse('2027-01-10T02:21:05Z'));
});

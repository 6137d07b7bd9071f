import { getPreviousDate, parseEventDate, resolveLocalTime, type TimeContext } from './dateTime';

/** The rules of a real time zone, independent of the zone in which the tests run. */
function buildContext(timeZone: string, overrides: Partial<TimeContext> = {}): TimeContext {
  const formatter = new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'shortOffset' });
  return {
    currentTimestamp: '2028-01-01T00:00:00Z',
    getUtcOffsetMinutes: (epochMs) => Number(formatter.format(epochMs).split('GMT')[1]) * 60,
    initialTimestamp: null,
    ...overrides,
  };
}

test.each([
  ['Europe/Paris', '2027-03-28', '01:59', '+01:00'],
  ['Europe/Paris', '2027-03-28', '03:00', '+02:00'],
  ['Europe/Paris', '2027-10-31', '01:59', '+02:00'],
  ['Europe/Paris', '2027-10-31', '03:00', '+01:00'],
  ['America/Guadeloupe', '2027-03-28', '02:30', '-04:00'],
  ['Indian/Reunion', '2027-10-31', '02:30', '+04:00'],
])('in %s, gives %s %s the offset %s', (timeZone, date, time, offset) => {
  expect(resolveLocalTime(date, time, buildContext(timeZone))).toEqual({
    ok: true,
    value: [`${date}T${time}:00${offset}`],
  });
});

test('refuses the hour that is skipped when the clocks go forward', () => {
  expect(resolveLocalTime('2027-03-28', '02:30', buildContext('Europe/Paris'))).toEqual({
    ok: false,
    errorKey: 'input.dateTime.skippedHour',
  });
});

test('returns both occurrences of the hour that repeats when the clocks go back', () => {
  expect(resolveLocalTime('2027-10-31', '02:30', buildContext('Europe/Paris'))).toEqual({
    ok: true,
    value: ['2027-10-31T02:30:00+02:00', '2027-10-31T02:30:00+01:00'],
  });
});

test('returns only the first occurrence while the second is still to come', () => {
  const context = buildContext('Europe/Paris', { currentTimestamp: '2027-10-31T02:10:00+01:00' });

  expect(resolveLocalTime('2027-10-31', '02:30', context)).toEqual({
    ok: true,
    value: ['2027-10-31T02:30:00+02:00'],
  });
});

test('refuses a time later today', () => {
  const context = buildContext('Europe/Paris', { currentTimestamp: '2027-01-10T00:10:00+01:00' });

  expect(resolveLocalTime('2027-01-10', '23:50', context)).toEqual({
    ok: false,
    errorKey: 'input.dateTime.future',
  });
});

test('keeps the offset of an unchanged timestamp from another zone', () => {
  const initialTimestamp = '2027-01-09T23:50:42-04:00';

  const result = resolveLocalTime('2027-01-09', '23:50', buildContext('Europe/Paris', { initialTimestamp }));

  expect(result).toEqual({ ok: true, value: [initialTimestamp] });
});

test.each([
  ['01/2027', 'input.dateTime.incompleteDate'],
  ['10/01/1927', 'input.date.tooOld'],
])('refuses %s as the date of an event', (text, errorKey) => {
  expect(parseEventDate(text, '2027-01-10')).toEqual({ ok: false, errorKey });
});

test('finds the previous date across a new year', () => {
  expect(getPreviousDate('2027-01-01T00:10:00+04:00')).toBe('2026-12-31');
});

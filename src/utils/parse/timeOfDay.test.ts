import { parseTimeOfDay } from './timeOfDay';

test.each([
  '02:41',
  '2:41',
  '2h41',
  '2 h 41',
  '2\u00a0H\u00a041',
  '0241',
  '241',
  '2.41',
  '2h41min',
  '02:41:30',
])('reads %j as 02:41', (text) => {
  expect(parseTimeOfDay(text)).toEqual({ ok: true, value: '02:41' });
});

test.each([
  ['2h', '02:00'],
  ['14 heures', '14:00'],
  ['minuit', '00:00'],
  ['midi 10', '12:10'],
  ['2359', '23:59'],
])('reads %j as %s', (text, value) => {
  expect(parseTimeOfDay(text)).toEqual({ ok: true, value });
});

test.each([
  ['25:00', 'impossible'],
  ['24h', 'impossible'],
  ['12:60', 'impossible'],
  ['2:7', 'oneDigitMinute'],
  ['2h7', 'oneDigitMinute'],
  ['235', 'invalidFormat'],
  ['2', 'invalidFormat'],
  ['2:41 pm', 'invalidFormat'],
  ['', 'invalidFormat'],
])('refuses %j as %s', (text, cause) => {
  expect(parseTimeOfDay(text)).toEqual({ ok: false, errorKey: `input.time.${cause}` });
});

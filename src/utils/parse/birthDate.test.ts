import fc from 'fast-check';

import { formatPartialDate } from '../format/partialDate';
import { parseBirthDate } from './birthDate';

const CURRENT_DATE = '2027-01-10';

test.each([
  '04/03/1934',
  '4/3/1934',
  '04-03-1934',
  '04.03.1934',
  '04 03 1934',
  '04031934',
  '19340304',
  '1934-03-04',
  '4 mars 1934',
  '4MARS1934',
  '4 mar. 1934',
  'March 4, 1934',
  'née le 4 mars 1934',
  ' 04\u00a0/\u202f03 / 1934\n',
])('reads %j as 4 March 1934', (text) => {
  expect(parseBirthDate(text, CURRENT_DATE)).toEqual({ ok: true, value: '1934-03-04' });
});

test.each([
  ['1er août 1930', '1930-08-01'],
  ['1ᵉʳ AOUT 1930', '1930-08-01'],
  ['12 juil. 1930', '1930-07-12'],
  ['29 févr. 1932', '1932-02-29'],
  ['19/03/1934', '1934-03-19'],
  ['19031934', '1934-03-19'],
  ['10/01/2027', '2027-01-10'],
])('reads %j as %s', (text, value) => {
  expect(parseBirthDate(text, CURRENT_DATE)).toEqual({ ok: true, value });
});

test.each([
  ['1934', '1934'],
  ['00/00/1934', '1934'],
  ['XX/XX/1934', '1934'],
  ['03/1934', '1934-03'],
  ['00/03/1934', '1934-03'],
  ['031934', '1934-03'],
  ['mars 1934', '1934-03'],
  ['1934-03', '1934-03'],
])('reads the partial date %j as %s', (text, value) => {
  expect(parseBirthDate(text, CURRENT_DATE)).toEqual({ ok: true, value });
});

test.each([
  ['04/03/34', 'twoDigitYear'],
  ['040334', 'twoDigitYear'],
  ['4 mars 34', 'twoDigitYear'],
  ['29/02/1900', 'impossible'],
  ['31/04/1934', 'impossible'],
  ['03/13/1934', 'impossible'],
  ['04/00/1934', 'impossible'],
  ['11/01/2027', 'future'],
  ['02/2027', 'future'],
  ['04/03/1034', 'tooOld'],
  ['4 jui 1934', 'invalidFormat'],
  ['vers 1934', 'invalidFormat'],
  ['', 'invalidFormat'],
])('refuses %j as %s', (text, cause) => {
  expect(parseBirthDate(text, CURRENT_DATE)).toEqual({ ok: false, errorKey: `input.date.${cause}` });
});

test('reads back every date that it displays, with any separator', () => {
  const dates = fc.date({ min: new Date('1900-01-01'), max: new Date(CURRENT_DATE), noInvalidDate: true });
  const property = fc.property(
    dates,
    fc.constantFrom(4, 7, 10),
    fc.constantFrom('/', '-', '.', ' ', ''),
    (date, length, separator) => {
      const value = date.toISOString().slice(0, length);
      const text = formatPartialDate(value).replaceAll('/', separator);
      expect(parseBirthDate(text, CURRENT_DATE)).toEqual({ ok: true, value });
    },
  );

  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('returns a storable date or an error for any text', () => {
  const texts = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[0-9/ ]{0,6}(19|20)\d\d$/));
  const property = fc.property(texts, (text) => {
    const result = parseBirthDate(text, CURRENT_DATE);
    expect(result.ok ? result.value : result.errorKey).toMatch(
      /^(\d{4}(-(?!00)\d\d){0,2}|input\.date\.\w+)$/,
    );
  });

  fc.assert(property, { seed: 1, numRuns: 500 });
});

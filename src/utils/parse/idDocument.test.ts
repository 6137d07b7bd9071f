import fc from 'fast-check';

import {
  buildCardZone,
  buildOldCardZone,
  buildPassportZone,
  CARD_FRONT_TEXT,
  OLD_CARD_TEXT,
} from '../../../test/builders/idDocuments';
import { parseIdDocumentText } from './idDocument';

const CURRENT_DATE = '2027-01-10';
const PERSON = { surname: 'SPECIMEN', firstNames: 'HELENE MARIE', birthDate: '1934-03-04', sex: 'F' };
const DOCUMENTS = [
  { name: 'an old card', zone: buildOldCardZone(), documentType: 'national_id', idNumber: '120415300278' },
  { name: 'a recent card', zone: buildCardZone(), documentType: 'national_id', idNumber: 'K7T0RW4M2' },
  {
    name: 'a residence permit',
    zone: buildCardZone({}, 'IR'),
    documentType: 'residence_permit',
    idNumber: 'K7T0RW4M2',
  },
  { name: 'a passport', zone: buildPassportZone(), documentType: 'passport', idNumber: '19XK04471' },
];
const NOISES: [string, (zone: string) => string][] = [
  ['no noise', (zone) => zone],
  ['other lines around it', (zone) => `12 RUE DES LACS 15100 SAINT-FLOUR FRANCE\r\n${zone}\r\nSignature`],
  ['spaces inside it', (zone) => zone.replace(/.{7}/g, '$& ')],
  ['guillemets for fillers', (zone) => zone.replaceAll('<<', '«')],
  ['missing fillers', (zone) => zone.replace(/<{6}/g, '<<<<')],
  ['a K among the fillers', (zone) => zone.replace(/<{6}/g, '<<<K<<')],
  ['letters for digits', (zone) => zone.replaceAll('0', 'O').replaceAll('1', 'I')],
  ['digits for letters', (zone) => zone.replaceAll('S', '5').replaceAll('I', '1')],
];

function parseText(text: string) {
  return parseIdDocumentText(text, CURRENT_DATE);
}

describe.each(DOCUMENTS)('the zone of $name', ({ zone, documentType, idNumber }) => {
  test.each(NOISES)('is read with %s', (_, addNoise) => {
    expect(parseText(addNoise(zone))).toMatchObject({
      ...PERSON,
      documentType,
      idNumber,
      hasValidCheckDigits: true,
    });
  });

  test('gives no birth date when its check digit fails', () => {
    expect(parseText(zone.replace('340304', '340305'))).toMatchObject({
      birthDate: null,
      hasValidCheckDigits: false,
    });
  });

  test('gives no number when its check digit fails', () => {
    const text = zone.replace(idNumber, `${idNumber.slice(0, -1)}9`);

    expect(parseText(text)).toMatchObject({ idNumber: null, hasValidCheckDigits: false });
  });
});

test('gives no name from an old card whose composite check digit fails', () => {
  expect(parseText(buildOldCardZone().replace('SPECIMEN', 'SPECIMEM'))?.surname).toBeNull();
});

test.each([
  ['090110', '2009-01-10'],
  ['090111', null],
  ['160110', null],
  ['160111', '1916-01-11'],
  ['250601', '1925-06-01'],
  ['270601', '1927-06-01'],
  ['000229', '2000-02-29'],
  ['340230', null],
  ['34<<<<', '1934'],
  ['3403<<', '1934-03'],
])('resolves the birth digits %s to %s', (birthDigits, birthDate) => {
  expect(parseText(buildCardZone({ birthDigits }))?.birthDate).toBe(birthDate);
});

test("does not read a child's printed birth date as a centenarian's", () => {
  expect(
    parseText(`Né(e) le : 01.06.2020\n${buildOldCardZone({ birthDigits: '200601' })}`)?.birthDate,
  ).toBeNull();
});

test.each([
  ['an old card', OLD_CARD_TEXT, 'HÉLÈNE MARIE'],
  ['both sides of a recent card', `${CARD_FRONT_TEXT}\n${buildCardZone()}`, 'Hélène Marie'],
])('takes accents, usage name and birthplace from the labels of %s', (_, text, firstNames) => {
  expect(parseText(text)).toMatchObject({
    surname: 'SPÉCIMEN',
    firstNames,
    usageName: 'EXEMPLE',
    birthCity: 'AURILLAC',
  });
});

test("reads a passport's numbered labels", () => {
  const labels = 'Nom/Surname (1)\nSPÉCIMEN\nLieu de naissance/Place of birth (6)\nORAN (ALGÉRIE)';

  expect(parseText(`${labels}\n${buildPassportZone()}`)).toMatchObject({
    surname: 'SPÉCIMEN',
    birthCity: 'ORAN (ALGÉRIE)',
  });
});

test('does not take the next label for the value of an empty one', () => {
  expect(parseText(CARD_FRONT_TEXT.replace('EXEMPLE\n', ''))?.usageName).toBeNull();
});

test("ignores the labels of another person's card", () => {
  const text = `${CARD_FRONT_TEXT}\n${buildCardZone({ firstNames: ['PAUL'] })}`;

  expect(parseText(text)).toMatchObject({ firstNames: 'PAUL', usageName: null, birthCity: null });
});

test('reads only unchecked names from the front of a recent card', () => {
  expect(parseText(CARD_FRONT_TEXT)).toMatchObject({
    surname: 'SPÉCIMEN',
    birthDate: null,
    hasValidCheckDigits: false,
  });
});

describe('first names that the zone cuts', () => {
  const zone = buildOldCardZone({ firstNames: ['JEANNE', 'MARGUERITE'] });

  test('are flagged', () => {
    expect(parseText(zone)).toMatchObject({ firstNames: 'JEANNE MARGUE', mayBeTruncated: true });
  });

  test('are completed by their label', () => {
    expect(parseText(`Prénom(s) : JEANNE, MARGUERITE\n${zone}`)).toMatchObject({
      firstNames: 'JEANNE MARGUERITE',
      mayBeTruncated: false,
    });
  });
});

test('returns null for text that is not an ID document', () => {
  expect(parseText('Ordonnance\nParacétamol 1000 mg, 3 fois par jour pendant 5 jours')).toBeNull();
});

test('never throws on arbitrary text', () => {
  const texts = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc
      .array(fc.stringMatching(/^(IDFRA|P<)?[A-Z0-9<«]{25,46}$/), { size: 'small' })
      .map((lines) => lines.join('\n')),
    fc
      .tuple(fc.constantFrom(...DOCUMENTS), fc.nat(90), fc.nat(12), fc.stringMatching(/^[A-Z0-9<\n]{0,12}$/))
      .map(([{ zone }, index, length, text]) => zone.slice(0, index) + text + zone.slice(index + length)),
  );

  fc.assert(
    fc.property(texts, (text) => expect(() => parseText(text)).not.toThrow()),
    { seed: 1, numRuns: 2000 },
  );
});

test('never reads a different birth date after one character is changed, lost or doubled', () => {
  const birthDates = fc.date({
    min: new Date('1920-01-01'),
    max: new Date('2008-12-31'),
    noInvalidDate: true,
  });
  const property = fc.property(
    fc.constantFrom(buildOldCardZone, buildCardZone, buildPassportZone),
    birthDates.map((date) => date.toISOString().slice(0, 10)),
    fc.integer({ min: -3, max: 9 }),
    fc.constantFrom(...'0123456789OISBZGAK<', '', '$&$&'),
    (buildZone, birthDate, offset, replacement) => {
      const birthDigits = birthDate.slice(2).replaceAll('-', '');
      const zone = buildZone({ birthDigits });
      const index = zone.lastIndexOf(birthDigits) + offset;
      const text = zone.slice(0, index) + zone.slice(index).replace(/./s, replacement);
      expect([birthDate, null]).toContain(parseText(text)?.birthDate ?? null);
    },
  );

  fc.assert(property, { seed: 1, numRuns: 3000 });
});

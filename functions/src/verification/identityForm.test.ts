import fc from 'fast-check';

import { formatSurname } from '../../../src/utils/format/names';
import { formatPartialDate } from '../../../src/utils/format/partialDate';
import type { Deceased } from '../../../src/utils/seal/v1/dossier';
import { buildDeceased } from '../../../test/builders/dossiers';
import { isFormComplete, isSameIdentity, parseIdentityForm } from './identityForm';

const CURRENT_DATE = '2027-01-10';

function isMatch(surname: string, birthDate: string, deceased: Partial<Deceased> = {}): boolean {
  return isSameIdentity(parseIdentityForm({ surname, birthDate }, CURRENT_DATE), buildDeceased(deceased));
}

test.each([
  ['Lefèvre', ' LEFEVRE '],
  ['d’Arc', "D'ARC"],
  ['Le Goff-Martin', 'legoff martin'],
  ['Lecœur', 'lecoeur'],
  ['Nguyễn', 'NGUYEN'],
])('matches the surname %s typed as %j', (surname, typedSurname) => {
  expect(isMatch(typedSurname, '04/03/1934', { surname })).toBe(true);
});

test.each(['4/3/1934', '04031934', '1934-03-04', '4 mars 1934'])(
  'matches the date typed as %s',
  (birthDate) => {
    expect(isMatch('Delorme', birthDate)).toBe(true);
  },
);

test('matches the usage name', () => {
  expect(isMatch('Vidal', '04/03/1934', { usageName: 'Vidal' })).toBe(true);
});

test.each([
  ['a part of the surname', 'Delor', '04/03/1934'],
  ['no surname, although there is no usage name', '-', '04/03/1934'],
  ['swapped day and month', 'Delorme', '03/04/1934'],
  ['only the year of a complete date', 'Delorme', '1934'],
])('does not match %s', (_description, surname, birthDate) => {
  expect(isMatch(surname, birthDate)).toBe(false);
});

test('matches any identity typed as the attestation prints it', () => {
  const surnames = fc.stringMatching(/^[a-zA-Z][a-zA-Zéèçïñßœ’ -]{0,20}$/);
  const dates = fc.date({ min: new Date('1900-01-01'), max: new Date('2008-12-31'), noInvalidDate: true });

  fc.assert(
    fc.property(surnames, dates, fc.constantFrom(4, 7, 10), (surname, date, dateLength) => {
      const birthDate = date.toISOString().slice(0, dateLength);

      expect(isMatch(formatSurname(surname), formatPartialDate(birthDate), { surname, birthDate })).toBe(
        true,
      );
    }),
    { seed: 1 },
  );
});

test.each([undefined, 'text', { surname: ['Delorme', 'Vidal'], birthDate: '04/03/1934' }])(
  'treats the request body %j as an incomplete form',
  (requestBody) => {
    expect(isFormComplete(parseIdentityForm(requestBody, CURRENT_DATE))).toBe(false);
  },
);

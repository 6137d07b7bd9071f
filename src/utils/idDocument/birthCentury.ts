import moment from 'moment';

import { parseBirthDate } from '../parse/birthDate';

const ADULT_AGE = 18;
const MAX_AGE = 110;

/**
 * Gives a century to the zone's `YYMMDD`. The deceased is an adult, so a year that would make a minor
 * is a centenarian's. Returns null past the age of 110, and for a date that does not exist.
 */
export function resolveBirthDate(birthDigits: string, currentDate: string): string | null {
  const digits = birthDigits.replace(/<</g, '00');
  const dates = ['20', '19'].flatMap((century) => {
    const date = parseBirthDate(century + digits, currentDate);
    return date.ok ? [date.value] : [];
  });
  const getAge = (date: string): number =>
    moment.utc(currentDate).diff(moment.utc(date, moment.ISO_8601), 'years');
  return dates.find((date) => getAge(date) >= ADULT_AGE && getAge(date) <= MAX_AGE) ?? null;
}

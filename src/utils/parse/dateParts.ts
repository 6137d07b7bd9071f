import { normalizeSearchText } from '../format/normalizeText';
import type { ParseResult } from './parseResult';

/** Digit strings as typed. An omitted or unknown part is `0`. */
interface DateParts {
  year: string;
  month: string;
  day: string;
}

const MONTH_NAMES = [
  ['janvier', 'january'],
  ['fevrier', 'february'],
  ['mars', 'march'],
  ['avril', 'april'],
  ['mai', 'may'],
  ['juin', 'june'],
  ['juillet', 'july'],
  ['aout', 'august'],
  ['septembre', 'september'],
  ['octobre', 'october'],
  ['novembre', 'november'],
  ['decembre', 'december'],
];
const MIN_ABBREVIATION_LENGTH = 3;

/** Tried in order on the normalised text, once its month name has become a number. */
const DATE_PATTERNS = [
  /^(?:(?:(?<day>\d\d?) )?(?<month>\d\d?) )?(?<year>\d{4})$/,
  /^(?<year>\d{4}) (?<month>\d\d?)(?: (?<day>\d\d?))?$/,
  /^(?<day>\d\d)?(?<month>\d\d)(?<year>(?:18|19|20)\d\d)$/,
  /^(?<year>(?:18|19|20)\d\d)(?<month>\d\d)(?<day>\d\d)$/,
];
const TWO_DIGIT_YEAR = /^((\d\d? ){1,2}\d\d|\d{6})$/;

/** Returns the number of the only month that a normalised French or English `word` names or abbreviates. */
export function findMonthNumber(word: string): number | null {
  if (word.length < MIN_ABBREVIATION_LENGTH) return null;
  const [monthNumber = null, ...otherNumbers] = MONTH_NAMES.flatMap((names, index) =>
    names.some((name) => name.startsWith(word)) ? [index + 1] : [],
  );
  return otherNumbers.length === 0 ? monthNumber : null;
}

/** Splits a typed date, day first unless it starts with the year. It does not check the calendar. */
export function parseDateParts(text: string): ParseResult<DateParts> {
  const words = normalizeSearchText(text)
    .replace(/^(nee? )?(le|en) /, '')
    .replace(/^0?1 ?er/, '1 ')
    .replace(/\bxx\b/g, '00');
  // "mars 4 1934" would otherwise be read as 3 April.
  const dayFirstWords = words.replace(/^([a-z]+) (\d\d?) (?=\d)/, '$2 $1 ');
  const digits = normalizeSearchText(
    dayFirstWords.replace(/[a-z]+/g, (word) => ` ${findMonthNumber(word) ?? word} `),
  );

  const groups = DATE_PATTERNS.map((pattern) => pattern.exec(digits)?.groups).find(Boolean);
  if (groups?.year) {
    return { ok: true, value: { year: groups.year, month: groups.month ?? '0', day: groups.day ?? '0' } };
  }
  const errorKey = TWO_DIGIT_YEAR.test(digits) ? 'input.date.twoDigitYear' : 'input.date.invalidFormat';
  return { ok: false, errorKey };
}

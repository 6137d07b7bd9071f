import { normalizeSearchText } from '../format/normalizeText';
import { findMonthNumber } from '../parse/dateParts';

/** One reading of a typed query. An omitted date part matches any value. */
export interface ArchiveQuery {
  /** Normalised prefixes of a name or a commune. */
  words: string[];
  day?: number;
  month?: number;
  /** A prefix, so that results stay on screen while the year is being typed. */
  yearPrefix?: string;
}

const MONTH_COUNT = 12;
const NUMBER = /^\d+$/;

/** The archive starts after 2000, so `27` is 2027. `20` is the start of a year. */
function expandYear(digits: string): string {
  return digits.length === 2 && digits !== '20' ? `20${digits}` : digits;
}

function splitWords(text: string): string[] {
  return normalizeSearchText(text)
    .replace(/\b0?1 ?er\b/, '1')
    .replace(/\b(\d\d)(\d\d)(\d{4})\b/, '$1 $2 $3')
    .split(' ')
    .filter((word) => word !== '');
}

function readNumericDate(numbers: string[]): Omit<ArchiveQuery, 'words'> {
  const [first, second, third] = numbers;
  if (first === undefined) return {};
  if (first.length > 2) return { yearPrefix: first, month: readPart(second), day: readPart(third) };
  if (third === undefined && Number(second) > MONTH_COUNT) {
    return { month: readPart(first), yearPrefix: second && expandYear(second) };
  }
  return { day: readPart(first), month: readPart(second), yearPrefix: third && expandYear(third) };
}

/** A lone `0` is the start of a day or a month that is still being typed. */
function readPart(digits: string | undefined): number | undefined {
  return Number(digits) || undefined;
}

function readNamedMonthDate(month: number, numbers: string[]): Omit<ArchiveQuery, 'words'> {
  const [first, second] = numbers;
  if (first !== undefined && first.length > 2) return { month, yearPrefix: first };
  return { month, day: readPart(first), yearPrefix: second && expandYear(second) };
}

/** Returns every reading of `text`: `avril` is a month, and a surname too. */
export function parseArchiveQuery(text: string): ArchiveQuery[] {
  const tokens = splitWords(text);
  const numbers = tokens.filter((token) => NUMBER.test(token));
  const words = tokens.filter((token) => !NUMBER.test(token));
  const namedMonthQueries = words.flatMap((word, monthIndex) => {
    const month = findMonthNumber(word);
    if (month === null) return [];
    return [
      { words: words.filter((_, index) => index !== monthIndex), ...readNamedMonthDate(month, numbers) },
    ];
  });
  return [{ words, ...readNumericDate(numbers) }, ...namedMonthQueries];
}

import { normalizeSearchText } from '../format/normalizeText';
import { findMonthNumber } from '../parse/dateParts';

/** An omitted part matches any value. */
interface DateQuery {
  day?: number;
  month?: number;
  /** A prefix, so that results stay on screen while the year is being typed. */
  yearPrefix?: string;
}

/** One reading of a typed query. */
export interface ArchiveQuery extends DateQuery {
  /** Normalised prefixes of a name or a commune. */
  words: string[];
}

const MONTH_COUNT = 12;

function isNumber(token: string): boolean {
  return /^\d+$/.test(token);
}

function splitTokens(text: string): string[] {
  return normalizeSearchText(text)
    .replace(/\b0?1 ?er\b/, '1')
    .replace(/\b(\d\d)(\d\d)(\d{4})\b/, '$1 $2 $3')
    .split(' ')
    .filter((token) => token !== '');
}

/** A lone `0` is the start of a day or a month that is still being typed. */
function readDayOrMonth(digits: string | undefined): number | undefined {
  return Number(digits) || undefined;
}

/** The archive starts after 2000, so `27` is 2027. `20` is the start of a year. */
function readYear(digits: string | undefined): string | undefined {
  return digits?.length === 2 && digits !== '20' ? `20${digits}` : digits;
}

function readNumericDate([first = '', second, third]: string[]): DateQuery {
  if (first.length > 2)
    return { yearPrefix: first, month: readDayOrMonth(second), day: readDayOrMonth(third) };
  if (third === undefined && Number(second) > MONTH_COUNT) {
    return { month: readDayOrMonth(first), yearPrefix: readYear(second) };
  }
  return { day: readDayOrMonth(first), month: readDayOrMonth(second), yearPrefix: readYear(third) };
}

/** Reads `tokens[monthIndex]` as a month name. The last number after it is the year; another is the day. */
function readNamedMonthQuery(tokens: string[], monthIndex: number, month: number): ArchiveQuery {
  const otherTokens = tokens.filter((_, index) => index !== monthIndex);
  const numbers = otherTokens.filter(isNumber);
  const year = tokens.slice(monthIndex).some(isNumber) ? numbers.pop() : undefined;
  const words = otherTokens.filter((token) => !isNumber(token));
  return { words, month, day: readDayOrMonth(numbers[0]), yearPrefix: readYear(year) };
}

/** Returns every reading of `text`: `avril` is a month, and a surname too. */
export function parseArchiveQuery(text: string): ArchiveQuery[] {
  const tokens = splitTokens(text);
  const namedMonthQueries = tokens.flatMap((token, index) => {
    const month = findMonthNumber(token);
    return month === null ? [] : [readNamedMonthQuery(tokens, index, month)];
  });
  const words = tokens.filter((token) => !isNumber(token));
  return [{ words, ...readNumericDate(tokens.filter(isNumber)) }, ...namedMonthQueries];
}

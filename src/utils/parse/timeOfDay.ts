import type { ParseResult } from './parseResult';

/** Tried in order on the lower-case text. */
const TIME_PATTERNS = [
  /^(?<hour>\d\d?) ?(?:h|heures?)(?: ?(?<minute>\d\d?) ?(?:m|mn|min|minutes?)?)?$/,
  /^(?<hour>\d\d?) ?[:.,\- ] ?(?<minute>\d\d?)(?::[0-5]\d)? ?h?$/,
  /^(?<hour>\d\d)(?<minute>\d\d)$/,
  // Three digits only when the first two cannot be an hour: 235 could be 02:35 or an unfinished 23:50.
  /^(?=2[4-9]|[3-9])(?<hour>\d)(?<minute>\d\d)$/,
];

/** Returns `HH:mm`. */
export function parseTimeOfDay(text: string): ParseResult<string> {
  const words = text
    .normalize('NFKC')
    .toLowerCase()
    .trim()
    .replace(/\s+/g, ' ')
    .replace(/^midi/, '12h')
    .replace(/^minuit/, '0h');
  const groups = TIME_PATTERNS.map((pattern) => pattern.exec(words)?.groups).find(Boolean);
  if (!groups?.hour) return { ok: false, errorKey: 'input.time.invalidFormat' };

  const { hour, minute = '00' } = groups;
  if (minute.length === 1) return { ok: false, errorKey: 'input.time.oneDigitMinute' };
  if (Number(hour) > 23 || Number(minute) > 59) return { ok: false, errorKey: 'input.time.impossible' };
  return { ok: true, value: `${hour.padStart(2, '0')}:${minute}` };
}

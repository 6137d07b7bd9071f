import moment from 'moment';

import { parseDateParts } from './dateParts';
import type { ParseResult } from './parseResult';

const ISO_FORMATS = ['YYYY-MM-DD', 'YYYY-MM', 'YYYY'];

/** Parses a date that is not after `currentDate` into `YYYY-MM-DD`, `YYYY-MM` or `YYYY`. */
export function parsePastDate(text: string, currentDate: string): ParseResult<string> {
  const parts = parseDateParts(text);
  if (!parts.ok) return parts;

  const { year, month, day } = parts.value;
  const isoDate = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`.replace(/(-00)+$/, '');
  if (!moment.utc(isoDate, ISO_FORMATS, true).isValid())
    return { ok: false, errorKey: 'input.date.impossible' };
  if (isoDate > currentDate) return { ok: false, errorKey: 'input.date.future' };
  return { ok: true, value: isoDate };
}

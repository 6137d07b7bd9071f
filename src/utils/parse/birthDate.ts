import { parsePastDate } from './calendarDate';
import type { ParseResult } from './parseResult';

/** Above any recorded lifespan, so that only a mistyped year is refused. */
const MAX_AGE_YEARS = 130;

/** Returns `YYYY-MM-DD`, or `YYYY-MM` or `YYYY` for a partial date. `currentDate` is `YYYY-MM-DD`. */
export function parseBirthDate(text: string, currentDate: string): ParseResult<string> {
  const date = parsePastDate(text, currentDate);
  if (date.ok && parseInt(currentDate, 10) - parseInt(date.value, 10) > MAX_AGE_YEARS) {
    return { ok: false, errorKey: 'input.date.tooOld' };
  }
  return date;
}

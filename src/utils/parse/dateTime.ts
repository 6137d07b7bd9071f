import moment from 'moment';

import { getIsoDate } from '../format/timestamp';
import { parsePastDate } from './calendarDate';
import type { ParseResult } from './parseResult';

const DAY_MS = 24 * 60 * 60 * 1000;
const MINUTE_MS = 60 * 1000;
/** An earlier year is a typing mistake. */
const MIN_EVENT_DATE = '2000-01-01';

export interface TimeContext {
  currentTimestamp: string;
  getUtcOffsetMinutes(epochMs: number): number;
  /** The timestamp being edited. It keeps its offset while its date and time are unchanged. */
  initialTimestamp: string | null;
}

/** Parses the date of a recent event, which needs its day, into `YYYY-MM-DD`. */
export function parseEventDate(text: string, currentDate: string): ParseResult<string> {
  const date = parsePastDate(text, currentDate);
  if (!date.ok) return date;
  if (date.value.length < currentDate.length) return { ok: false, errorKey: 'input.dateTime.incompleteDate' };
  if (date.value < MIN_EVENT_DATE) return { ok: false, errorKey: 'input.date.tooOld' };
  return date;
}

export function getPreviousDate(timestamp: string): string {
  return moment.utc(getIsoDate(timestamp)).subtract(1, 'day').format('YYYY-MM-DD');
}

/**
 * Returns the past timestamps at which the device's clock showed `date` (`YYYY-MM-DD`) and `time`
 * (`HH:mm`), earliest first. There are two in the hour that repeats when the clocks go back.
 */
export function resolveLocalTime(date: string, time: string, context: TimeContext): ParseResult<string[]> {
  const { currentTimestamp, getUtcOffsetMinutes, initialTimestamp } = context;
  const localTime = `${date}T${time}`;
  if (initialTimestamp?.startsWith(localTime)) return { ok: true, value: [initialTimestamp] };

  const localMs = moment.utc(localTime).valueOf();
  const nearbyOffsets = new Set([localMs - DAY_MS, localMs + DAY_MS].map((ms) => getUtcOffsetMinutes(ms)));
  const timestamps = [...nearbyOffsets]
    .filter((offset) => getUtcOffsetMinutes(localMs - offset * MINUTE_MS) === offset)
    .map((offset) => `${localTime}:00${moment.utc(0).utcOffset(offset).format('Z')}`);
  if (timestamps.length === 0) return { ok: false, errorKey: 'input.dateTime.skippedHour' };

  const pastTimestamps = timestamps.filter((timestamp) => !moment(timestamp).isAfter(currentTimestamp));
  if (pastTimestamps.length === 0) return { ok: false, errorKey: 'input.dateTime.future' };
  return { ok: true, value: pastTimestamps };
}

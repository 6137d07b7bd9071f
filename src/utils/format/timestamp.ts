import moment from 'moment';

/** Formats as `DD/MM/YYYY HH:mm` in the timestamp's own offset, whatever the reader's time zone. */
export function formatTimestamp(isoTimestamp: string): string {
  return moment.parseZone(isoTimestamp).format('DD/MM/YYYY HH:mm');
}

/** Formats as `DD/MM/YYYY` in the timestamp's own offset. */
export function formatDate(isoTimestamp: string): string {
  return moment.parseZone(isoTimestamp).format('DD/MM/YYYY');
}

/** Formats as `HH:mm` in the timestamp's own offset. */
export function formatTimeOfDay(isoTimestamp: string): string {
  return moment.parseZone(isoTimestamp).format('HH:mm');
}

/** Returns the `YYYY-MM-DD` date in the timestamp's own offset. */
export function getIsoDate(isoTimestamp: string): string {
  return isoTimestamp.slice(0, 10);
}

/** Orders timestamps by instant, earliest first, whatever their offsets. */
export function compareTimestamps(first: string, second: string): number {
  return Date.parse(first) - Date.parse(second);
}

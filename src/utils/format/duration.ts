import moment from 'moment';

/** Formats a duration under one hour as `m:ss`. */
export function formatDuration(durationMs: number): string {
  return moment.utc(durationMs).format('m:ss');
}

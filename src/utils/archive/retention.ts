import moment from 'moment';

const RETENTION_YEARS = 20;

/** Returns the end of the retention period, in the offset of `sealedAt`. */
export function getRetentionEnd(sealedAt: string): string {
  return moment.parseZone(sealedAt).add(RETENTION_YEARS, 'years').format();
}

import moment from 'moment';

import { compareTimestamps } from '../format/timestamp';
import { serializeCanonicalJson } from '../seal/canonicalJson';

interface Versioned {
  updatedAt: string;
}

function isLater(timestamp: string, otherTimestamp: string): boolean {
  return compareTimestamps(timestamp, otherTimestamp) > 0;
}

/** Returns `timestamp`, or `minimum` when the clock has been set back. */
export function clampTimestamp(timestamp: string, minimum: string): string {
  return isLater(minimum, timestamp) ? minimum : timestamp;
}

export function addOneSecond(timestamp: string): string {
  return moment.parseZone(timestamp).add(1, 'second').format();
}

/** Says which copy to keep. The local one wins a tie, since a request can reach the server late. */
export function compareVersions<Value extends Versioned>(
  localValue: Value,
  serverValue: Value,
): 'identical' | 'local_wins' | 'server_wins' {
  if (isLater(serverValue.updatedAt, localValue.updatedAt)) return 'server_wins';
  const isIdentical = serializeCanonicalJson(localValue) === serializeCanonicalJson(serverValue);
  return isIdentical ? 'identical' : 'local_wins';
}

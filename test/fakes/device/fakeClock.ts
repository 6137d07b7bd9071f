import moment from 'moment';

import { TIMESTAMP_FORMAT } from '../../../src/services/device/clock';
import type { Clock } from '../../../src/services/device/types';

export interface FakeClock extends Clock {
  /** Sets both the instant and the UTC offset. */
  setTimestamp(timestamp: string): void;
  advanceByMs(durationMs: number): void;
}

/** Stands still until a test moves it. */
export function createFakeClock(initialTimestamp = '2027-01-12T03:10:00+01:00'): FakeClock {
  let currentTime = moment.parseZone(initialTimestamp);
  return {
    getTimestamp: () => currentTime.format(TIMESTAMP_FORMAT),
    getEpochMs: () => currentTime.valueOf(),
    getUtcOffsetMinutes: () => currentTime.utcOffset(),
    setTimestamp(timestamp) {
      currentTime = moment.parseZone(timestamp);
    },
    advanceByMs(durationMs) {
      currentTime.add(durationMs, 'milliseconds');
    },
  };
}

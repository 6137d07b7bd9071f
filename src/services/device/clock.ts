import moment from 'moment';

import type { Clock } from './types';

export const TIMESTAMP_FORMAT = 'YYYY-MM-DDTHH:mm:ssZ';

export function createClock(): Clock {
  return {
    getTimestamp: () => moment().format(TIMESTAMP_FORMAT),
    getEpochMs: () => Date.now(),
    getUtcOffsetMinutes: (epochMs) => moment(epochMs).utcOffset(),
  };
}

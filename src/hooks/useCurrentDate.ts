import { useServices } from '../context/ServicesContext';
import { getIsoDate } from '../utils/format/timestamp';

/** Returns today's date on the device, as `YYYY-MM-DD`. */
export function useCurrentDate(): string {
  return getIsoDate(useServices().clock.getTimestamp());
}

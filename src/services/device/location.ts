import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';

import { raceWithTimeout } from '../../utils/raceWithTimeout';
import type { LocationService, PositionResult } from './types';

const FIX_TIMEOUT_MS = 15_000;
/** An older fix comes from the system's cache and may be the previous visit's address. */
const MAX_FIX_AGE_MS = 60_000;
const UNAVAILABLE: PositionResult = { status: 'unavailable' };

async function requestFix(): Promise<PositionResult> {
  const { coords, timestamp } = await getCurrentPositionAsync({
    accuracy: Accuracy.High,
    // Android would otherwise interrupt the examination to offer network-based location.
    mayShowUserSettingsDialog: false,
  });
  if (Date.now() - timestamp > MAX_FIX_AGE_MS) return UNAVAILABLE;
  const { latitude, longitude, accuracy } = coords;
  // Core Location marks invalid coordinates with a negative accuracy.
  if (accuracy !== null && accuracy < 0) return UNAVAILABLE;
  return { status: 'recorded', latitude, longitude, accuracyM: accuracy };
}

export const locationService: LocationService = {
  async getPosition() {
    try {
      if (!(await requestForegroundPermissionsAsync()).granted) return { status: 'denied' };
      return await raceWithTimeout(requestFix(), FIX_TIMEOUT_MS, new Error('Position request timed out'));
    } catch {
      // Besides the timeout, the module rejects when location is switched off or no provider responds.
      return UNAVAILABLE;
    }
  },
};

import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { KeepAwakeService } from './types';

export function createKeepAwakeService(): KeepAwakeService {
  let requestCount = 0;
  return {
    keepScreenOn() {
      requestCount += 1;
      const tag = `egard-${requestCount}`;
      // Both reject only when Android has no activity, and there is then no screen to keep on.
      void Promise.allSettled([activateKeepAwakeAsync(tag)]);
      return () => void Promise.allSettled([deactivateKeepAwake(tag)]);
    },
  };
}

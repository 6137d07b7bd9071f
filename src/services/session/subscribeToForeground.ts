import type { DeviceServices, Unsubscribe } from '../device/types';

/** Calls `listener` at each return from the background. A system dialog (`inactive`) does not count. */
export function subscribeToForeground(
  { appState, clock }: Pick<DeviceServices, 'appState' | 'clock'>,
  listener: (backgroundDurationMs: number) => void,
): Unsubscribe {
  let backgroundStartMs = appState.getStatus() === 'background' ? clock.getEpochMs() : null;
  return appState.subscribe((status) => {
    if (status === 'background') {
      backgroundStartMs ??= clock.getEpochMs();
    } else if (backgroundStartMs !== null) {
      const backgroundDurationMs = clock.getEpochMs() - backgroundStartMs;
      backgroundStartMs = null;
      listener(backgroundDurationMs);
    }
  });
}

import { AppState, Platform } from 'react-native';

import type { AppStateService, AppStatus } from './types';

export function createAppStateService(): AppStateService {
  const listeners = new Set<(status: AppStatus) => void>();
  let hasWindowFocus = true;
  let status = computeStatus();

  function computeStatus(): AppStatus {
    if (AppState.currentState === 'background') return 'background';
    return AppState.currentState === 'active' && hasWindowFocus ? 'active' : 'inactive';
  }

  function updateStatus(): void {
    if (computeStatus() === status) return;
    status = computeStatus();
    listeners.forEach((listener) => listener(status));
  }

  function setWindowFocus(hasFocus: boolean): void {
    hasWindowFocus = hasFocus;
    updateStatus();
  }

  AppState.addEventListener('change', updateStatus);
  // Android stays `active` under the notification shade and the app switcher, and only loses focus.
  if (Platform.OS === 'android') {
    AppState.addEventListener('blur', () => setWindowFocus(false));
    AppState.addEventListener('focus', () => setWindowFocus(true));
  }

  return {
    getStatus: () => status,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

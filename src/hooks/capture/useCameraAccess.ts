import { useCallback, useEffect, useRef, useState, useSyncExternalStore } from 'react';

import { useServices } from '../../context/ServicesContext';
import type { PermissionStatus, TextCameraService } from '../../services/device/types';

interface CameraAccess {
  status: 'requesting' | PermissionStatus | 'failed';
  TextCamera: TextCameraService['TextCamera'];
  /** False in the background, where the camera must be off. */
  isActive: boolean;
  reportError(): void;
  requestAccess(): void;
  openSettings(): Promise<void>;
}

/** Asks for the camera on mount, and again on return from the settings. */
export function useCameraAccess(): CameraAccess {
  const { textCamera, appState, linking } = useServices();
  const [status, setStatus] = useState<CameraAccess['status']>('requesting');
  const appStatus = useSyncExternalStore(appState.subscribe, appState.getStatus);
  // The permission prompt also changes the app's status: asking on every return would loop.
  const shouldRequestRef = useRef(true);

  const reportError = useCallback(() => setStatus('failed'), []);
  const requestAccess = useCallback(() => {
    textCamera.requestPermission().then(setStatus, reportError);
  }, [textCamera, reportError]);

  useEffect(() => {
    if (appStatus !== 'active' || !shouldRequestRef.current) return;
    shouldRequestRef.current = false;
    requestAccess();
  }, [appStatus, requestAccess]);

  return {
    status,
    TextCamera: textCamera.TextCamera,
    isActive: appStatus !== 'background',
    reportError,
    requestAccess,
    openSettings() {
      shouldRequestRef.current = true;
      return linking.openSettings();
    },
  };
}

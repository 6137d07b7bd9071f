import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';

import { createRecorder, type Recorder, type RecorderState } from '../../context/dictation/createRecorder';
import { useServices } from '../../context/ServicesContext';
import { useAccountStore } from '../useAccount';

/** Leaving the screen stops the recording and keeps it. */
export function useDictationRecorder(dossierId: string): { state: RecorderState; recorder: Recorder } {
  const accountStore = useAccountStore();
  const services = useServices();
  const recorder = useMemo(
    () => createRecorder(accountStore, services, dossierId),
    [accountStore, services, dossierId],
  );
  useFocusEffect(useCallback(() => () => void recorder.stopRecording(), [recorder]));
  return { state: useStore(recorder.store), recorder };
}

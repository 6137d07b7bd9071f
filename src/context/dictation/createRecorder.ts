import { createStore, type StoreApi } from 'zustand';

import type { Recording } from '../../services/device/types';
import { generateUuid } from '../../services/identifiers';
import type { Services } from '../../services/types';
import { MAX_DICTATION_DURATION_MS } from '../../utils/limits';
import type { AccountStore } from '../account/accountState';
import { enqueueDictation } from './dictationActions';

const STATUS_INTERVAL_MS = 100;
/** A shorter recording is a double tap, and holds no word. */
const MIN_DURATION_MS = 500;

/** Why the last recording did not start or end as the nurse asked. */
export type RecorderNotice = 'denied' | 'unavailable' | 'interrupted' | 'limitReached' | 'empty' | 'notSaved';

export type RecorderState =
  | { status: 'idle'; notice: RecorderNotice | null }
  | { status: 'starting' | 'saving' }
  | { status: 'recording'; durationMs: number; level: number };

export interface Recorder {
  store: StoreApi<RecorderState>;
  startRecording(): Promise<void>;
  /** Queues what was recorded. */
  stopRecording(): Promise<void>;
  cancelRecording(): Promise<void>;
  /** Tries again to queue the audio behind a `notSaved` notice. */
  retrySave(): Promise<void>;
}

type RecorderServices = Pick<Services, 'audio' | 'appState' | 'clock' | 'keepAwake' | 'random'>;

export function createRecorder(
  accountStore: AccountStore,
  services: RecorderServices,
  dossierId: string,
): Recorder {
  const store = createStore<RecorderState>(() => ({ status: 'idle', notice: null }));
  const setState = (state: RecorderState): void => store.setState(state, true);
  const setIdle = (notice: RecorderNotice | null): void => setState({ status: 'idle', notice });
  let session: { recording: Recording; stopMonitoring(): void } | null = null;
  let unsavedRecording: { audio: Uint8Array; durationMs: number } | null = null;

  async function saveRecording(notice: RecorderNotice | null): Promise<void> {
    if (unsavedRecording === null) return;
    const { audio, durationMs } = unsavedRecording;
    const recording = {
      id: generateUuid(services.random),
      recordedAt: services.clock.getTimestamp(),
      durationMs,
    };
    setState({ status: 'saving' });
    try {
      await enqueueDictation(accountStore, dossierId, recording, audio);
      unsavedRecording = null;
      setIdle(notice);
    } catch {
      setIdle('notSaved');
    }
  }

  async function endRecording(
    reason: 'stopped' | 'cancelled' | 'interrupted' | 'limitReached',
  ): Promise<void> {
    if (store.getState().status === 'starting') setIdle(null);
    if (session === null) return;
    const { recording, stopMonitoring } = session;
    session = null;
    stopMonitoring();
    const { durationMs } = recording.getStatus();
    setState({ status: 'saving' });

    const audio = await recording.stop().catch(() => null);
    if (reason === 'cancelled') return setIdle(null);
    if (audio === null) return setIdle('unavailable');
    if (audio.length === 0 || durationMs < MIN_DURATION_MS) return setIdle('empty');
    unsavedRecording = { audio, durationMs };
    await saveRecording(reason === 'stopped' ? null : reason);
  }

  function monitorRecording(recording: Recording): void {
    function readStatus(): void {
      const { durationMs, level, isInterrupted } = recording.getStatus();
      if (isInterrupted) void endRecording('interrupted');
      else if (durationMs >= MAX_DICTATION_DURATION_MS) void endRecording('limitReached');
      else setState({ status: 'recording', durationMs, level });
    }
    const timer = setInterval(readStatus, STATUS_INTERVAL_MS);
    // The system pauses a recording in the background, and would resume it unasked on return.
    const unsubscribe = services.appState.subscribe((status) => {
      if (status === 'background') void endRecording('interrupted');
    });
    // The screen's automatic lock would interrupt the recording, since nobody touches the screen meanwhile.
    const releaseScreen = services.keepAwake.keepScreenOn();
    session = {
      recording,
      stopMonitoring() {
        clearInterval(timer);
        unsubscribe();
        releaseScreen();
      },
    };
    setState({ status: 'recording', durationMs: 0, level: 0 });
  }

  async function startRecording(): Promise<void> {
    if (store.getState().status !== 'idle') return;
    // A new recording would replace the audio that is only in memory.
    if (unsavedRecording !== null) return saveRecording(null);
    const startingState: RecorderState = { status: 'starting' };
    setState(startingState);
    try {
      if ((await services.audio.requestPermission()) === 'denied') return setIdle('denied');
      const recording = await services.audio.startRecording();
      // The nurse may have left the screen meanwhile.
      if (store.getState() === startingState) monitorRecording(recording);
      else await recording.stop();
    } catch {
      setIdle('unavailable');
    }
  }

  return {
    store,
    startRecording,
    stopRecording: () => endRecording('stopped'),
    cancelRecording: () => endRecording('cancelled'),
    retrySave: () => saveRecording(null),
  };
}

import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import { discardDictation } from '../../context/dictation/dictationActions';
import { useServices } from '../../context/ServicesContext';
import { updateDictation } from '../../utils/dictation/dictations';
import { useAccountStore } from '../useAccount';

interface DictationActions {
  playbackStatus: 'stopped' | 'playing' | 'failed';
  togglePlayback(): void;
  retry(): void;
  discard(): Promise<void>;
}

/** Leaving the screen stops the playback. */
export function useDictationActions(dossierId: string, dictationId: string): DictationActions {
  const store = useAccountStore();
  const { audio } = useServices();
  const [playbackStatus, setPlaybackStatus] = useState<DictationActions['playbackStatus']>('stopped');
  const playbackRef = useRef<{ stop?(): void } | null>(null);

  const stopPlayback = useCallback(() => {
    playbackRef.current?.stop?.();
    playbackRef.current = null;
    setPlaybackStatus('stopped');
  }, []);
  useFocusEffect(useCallback(() => stopPlayback, [stopPlayback]));

  async function startPlayback(): Promise<void> {
    const playback: { stop?(): void } = {};
    playbackRef.current = playback;
    setPlaybackStatus('playing');
    const bytes = await store.actions.readEncryptedFile('audio', dictationId);
    if (bytes === null) throw new Error(`Missing audio of dictation ${dictationId}`);
    playback.stop = await audio.playAudio(bytes, stopPlayback);
    // It was stopped while the audio was loading.
    if (playbackRef.current !== playback) playback.stop();
  }

  return {
    playbackStatus,
    togglePlayback() {
      if (playbackStatus === 'playing') stopPlayback();
      else startPlayback().catch(() => setPlaybackStatus('failed'));
    },
    retry: () =>
      store.actions.updateDraft(dossierId, (record) =>
        updateDictation(record, dictationId, { status: 'queued', failureCount: 0 }),
      ),
    discard: () => discardDictation(store, dossierId, dictationId),
  };
}

import type { TranscriptionService } from '../../services/firebase/transcriptionTypes';
import type { TaskResult } from '../../services/sync/retryingTask';
import { appendTranscript, recordProviderError, updateDictation } from '../../utils/dictation/dictations';
import type { Dictation } from '../../utils/dossier/schema';
import type { AccountStore } from '../account/accountState';

const TYPING_PAUSE_MS = 1000;

export interface QueuedDictation {
  dossierId: string;
  dictation: Dictation;
}

/** A keystroke that the native field has not reported yet would overwrite an appended transcript. */
async function waitForTypingPause(getText: () => string | undefined, initialText?: string): Promise<void> {
  let previousText = initialText;
  while (getText() !== previousText) {
    previousText = getText();
    await new Promise((resolve) => setTimeout(resolve, TYPING_PAUSE_MS));
  }
}

/**
 * Makes one attempt and records its result in the draft. Returns `retry` when the dictation should be
 * sent again later. Rejects when the device's storage fails.
 */
export async function transcribeDictation(
  store: AccountStore,
  transcription: TranscriptionService,
  { dossierId, dictation }: QueuedDictation,
  isStopped: () => boolean,
): Promise<TaskResult> {
  const { actions } = store;
  const getText = (): string | undefined => store.getState().drafts[dossierId]?.dossier.contextText;
  const initialText = getText();
  const audio = await actions.readEncryptedFile('audio', dictation.id);
  const result = audio === null ? null : await transcription.transcribeAudio(audio);
  if (result?.status === 'transcribed') await waitForTypingPause(getText, initialText);
  if (isStopped()) return 'done';

  switch (result?.status) {
    case 'unavailable':
      return 'retry';
    case 'provider_error':
      actions.updateDraft(dossierId, (record) => recordProviderError(record, dictation));
      return 'retry';
    case 'transcribed': {
      actions.updateDraft(dossierId, (record) => appendTranscript(record, dictation.id, result.text));
      // The audio is the only durable copy until the text is on disk.
      await actions.flushWrites();
      const isKept = store.getState().drafts[dossierId]?.dictations.some(({ id }) => id === dictation.id);
      if (!isKept) await actions.deleteEncryptedFile('audio', dictation.id);
      return 'done';
    }
    default:
      actions.updateDraft(dossierId, (record) => updateDictation(record, dictation.id, { status: 'failed' }));
      return 'done';
  }
}

import { addDictation, removeDictation } from '../../utils/dictation/dictations';
import type { Dictation } from '../../utils/dossier/schema';
import type { AccountStore } from '../account/accountState';

/** Encrypts the audio, then queues it. Rejects, and queues nothing, when the audio cannot be written. */
export async function enqueueDictation(
  store: AccountStore,
  dossierId: string,
  recording: Pick<Dictation, 'id' | 'recordedAt' | 'durationMs'>,
  audio: Uint8Array,
): Promise<void> {
  const { actions } = store;
  await actions.writeEncryptedFile('audio', recording.id, audio);
  actions.updateDraft(dossierId, (record) =>
    addDictation(record, { ...recording, failureCount: 0, status: 'queued' }),
  );
  // The draft can be deleted or sealed while the audio is being written.
  if (!store.getState().drafts[dossierId]) await actions.deleteEncryptedFile('audio', recording.id);
}

export async function discardDictation(
  { actions }: AccountStore,
  dossierId: string,
  dictationId: string,
): Promise<void> {
  actions.updateDraft(dossierId, (record) => removeDictation(record, dictationId));
  await actions.deleteEncryptedFile('audio', dictationId);
}

import type { EncryptedFiles } from './encryptedFiles';
import type { Repository } from './repository';

/**
 * Deletes those of `audioIds` that no draft refers to, once that is true on disk as well.
 * It never rejects: the call at the next start deletes whatever a failure leaves behind.
 */
export async function deleteUnusedAudio(
  repository: Repository,
  files: EncryptedFiles,
  audioIds: string[],
): Promise<void> {
  const drafts = Object.values(repository.getState().drafts);
  const usedIds = new Set(drafts.flatMap(({ dictations }) => dictations.map(({ id }) => id)));
  const deletions = audioIds
    .filter((audioId) => !usedIds.has(audioId))
    .map((audioId) => repository.flush().then(() => files.deleteFile('audio', audioId)));
  await Promise.allSettled(deletions);
}

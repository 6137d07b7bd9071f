import type { RandomSource } from '../device/types';
import { buildProgressChange } from '../storage/changes';
import type { Repository } from '../storage/repository';
import type { RequestSender } from './requestSender';
import { restoreEvents, restoreOrphanedDossiers, restoreSeals } from './restoreArchive';
import { restoreDrafts } from './restoreDrafts';
import { restoreProfile } from './restoreProfile';
import type { TaskResult } from './retryingTask';

/**
 * Fetches what the server holds and this device lacks. The first pass reports its progress; later
 * ones pick up the work of other devices and leave `restoreStatus` at `complete`.
 */
export async function restoreAccount(
  repository: Repository,
  sender: RequestSender,
  random: RandomSource,
): Promise<TaskResult> {
  const { restoreProgress, restoreStatus, unreadableRecordCount } = repository.getState();
  const isFirstPass = !restoreProgress.isComplete || restoreStatus !== 'complete';
  if (isFirstPass) repository.setState({ restoreStatus: 'running' });
  try {
    if ((await restoreProfile(repository, sender)) === 'unsupported') {
      repository.setState({ restoreStatus: 'unsupported' });
      return 'done';
    }
    await restoreDrafts(repository, sender, random);
    if (isFirstPass) {
      const serverSealCount = await sender.send((backend, authUid) => backend.countSealedDossiers(authUid));
      repository.setState({ serverSealCount });
    }
    await restoreSeals(repository, sender);
    if (isFirstPass) await restoreOrphanedDossiers(repository, sender);
    await restoreEvents(repository, sender);
  } catch {
    // The sender and the repository have put the cause in the state.
    if (isFirstPass) repository.setState({ restoreStatus: 'interrupted' });
    return 'retry';
  }
  // A record that was quarantined during this pass needs another one.
  if (repository.getState().unreadableRecordCount > unreadableRecordCount) return 'retry';
  repository.save(buildProgressChange({ isComplete: true }));
  repository.setState({ restoreStatus: 'complete' });
  return 'done';
}

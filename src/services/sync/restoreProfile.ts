import { PENDING } from '../../utils/sync/syncItem';
import { compareVersions } from '../../utils/sync/versionOrder';
import { buildProfileChange, addUpload } from '../storage/changes';
import type { Repository } from '../storage/repository';
import type { RequestSender } from './requestSender';

/**
 * The latest edit wins, whichever device made it. Resolves to `unsupported` when the only profile is
 * one that this version cannot read: setting up a new one would overwrite it.
 */
export async function restoreProfile(
  repository: Repository,
  sender: RequestSender,
): Promise<'done' | 'unsupported'> {
  const serverNurse = await sender.send((backend, authUid) => backend.fetchNurse(authUid));
  const { nurse, authUid, syncItems } = repository.getState();
  if (serverNurse === null) return 'done';
  if (serverNurse === 'unsupported') return nurse === null ? 'unsupported' : 'done';
  const comparison = nurse === null ? 'server_wins' : compareVersions(nurse, serverNurse);
  if (comparison === 'server_wins') repository.save(buildProfileChange(serverNurse));
  if (comparison === 'local_wins' && !syncItems.some(({ id }) => id === authUid)) {
    repository.save(addUpload({ kind: 'profile', id: authUid, ...PENDING }));
  }
  return 'done';
}

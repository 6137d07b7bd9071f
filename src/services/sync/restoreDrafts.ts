import type { AccountState } from '../../context/account/accountState';
import type { DraftDossier } from '../../utils/dossier/schema';
import { PENDING } from '../../utils/sync/syncItem';
import { compareVersions } from '../../utils/sync/versionOrder';
import type { RandomSource } from '../device/types';
import {
  buildDeletionChange,
  buildDraftChange,
  buildIncomingDraftChange,
  buildProgressChange,
  withUpload,
} from '../storage/changes';
import { DOSSIER, type StoredDossier } from '../storage/records';
import type { Change, Repository } from '../storage/repository';
import type { RequestSender } from './requestSender';

async function fetchAllDrafts(sender: RequestSender, cursor: string | null = null): Promise<DraftDossier[]> {
  const page = await sender.send((backend, authUid) => backend.fetchDrafts(authUid, cursor));
  return page.hasMore ? [...page.items, ...(await fetchAllDrafts(sender, page.cursor))] : page.items;
}

/** A request that timed out can still reach the server after a later one. The device then repeats its own. */
function reconcileKnownDraft(
  state: AccountState,
  dossier: DraftDossier,
  stored: StoredDossier,
): Change | null {
  const { id } = dossier;
  if (state.syncItems.some((item) => item.id === id)) return null;
  const isOwnDraft = dossier.deviceId === state.deviceId;
  if (stored.status === 'deleted' && isOwnDraft) return withUpload({ kind: 'deletion', id, ...PENDING });
  const record = state.drafts[id];
  if (record === undefined) return null;
  const comparison = compareVersions(record.dossier, dossier);
  if (comparison === 'identical') return null;
  if (comparison === 'local_wins' && isOwnDraft) return withUpload({ kind: 'draft', id, ...PENDING });
  return buildDraftChange({ ...record, dossier });
}

/** Lists the other devices' drafts that have left the server. A device never drops a draft of its own. */
function listRemovedDrafts(state: AccountState, serverDraftIds: string[]): DraftDossier[] {
  return state.restoreProgress.serverDraftIds
    .filter((id) => !serverDraftIds.includes(id))
    .flatMap((id) => state.drafts[id]?.dossier ?? [])
    .filter(({ deviceId }) => deviceId !== state.deviceId);
}

export async function restoreDrafts(
  repository: Repository,
  sender: RequestSender,
  random: RandomSource,
): Promise<void> {
  const serverDrafts = await fetchAllDrafts(sender);
  const serverDraftIds = serverDrafts.map(({ id }) => id);
  await repository.read(async (reader) => {
    const storedDossiers = await reader.readRecords(DOSSIER, serverDraftIds);
    // No await below: each change is decided on the state that it applies to.
    for (const dossier of serverDrafts) {
      const stored = storedDossiers.get(dossier.id);
      const change = stored
        ? reconcileKnownDraft(repository.getState(), dossier, stored)
        : buildIncomingDraftChange(dossier, random);
      if (change) repository.stage(change);
    }
    for (const dossier of listRemovedDrafts(repository.getState(), serverDraftIds)) {
      repository.stage(buildDeletionChange(dossier));
    }
    repository.stage(buildProgressChange({ serverDraftIds }));
  });
  await repository.flush();
}

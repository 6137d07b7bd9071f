import type { AccountState } from '../../context/account/accountState';
import type { DraftDossier } from '../../utils/dossier/schema';
import type { DeletionEvent } from '../../utils/sync/deletionEvent';
import { PENDING } from '../../utils/sync/syncItem';
import { compareVersions } from '../../utils/sync/versionOrder';
import type { RandomSource } from '../device/types';
import {
  buildDeletionChange,
  buildDraftChange,
  buildIncomingDraftChange,
  addUpload,
} from '../storage/changes';
import { DOSSIER, type StoredDossier } from '../storage/records';
import type { Change, Repository } from '../storage/repository';
import { fetchAllPages } from './fetchAllPages';
import type { RequestSender } from './requestSender';

/** A request that timed out can still reach the server after a later one. The device then repeats its own. */
function reconcileKnownDraft(state: AccountState, dossier: DraftDossier): Change | null {
  const { id } = dossier;
  const record = state.drafts[id];
  if (record === undefined || state.syncItems.some((item) => item.id === id)) return null;
  const comparison = compareVersions(record.dossier, dossier);
  if (comparison === 'identical') return null;
  const isOwnDraft = dossier.deviceId === state.deviceId;
  if (comparison === 'local_wins' && isOwnDraft) return addUpload({ kind: 'draft', id, ...PENDING });
  return buildDraftChange({ ...record, dossier });
}

/**
 * A device never drops a draft of its own: the nurse may be editing it. An unknown draft gets a
 * tombstone too, so that an import skips it.
 */
function reconcileDeletion(
  state: AccountState,
  { dossierId, deviceId }: DeletionEvent,
  stored: StoredDossier | undefined,
): Change | null {
  const record = state.drafts[dossierId];
  const isKept = record ? record.dossier.deviceId === state.deviceId : stored !== undefined;
  return isKept ? null : buildDeletionChange(dossierId, deviceId);
}

/** Only a deletion event removes a draft. Its mere absence can also mean that the server lost it. */
export async function restoreDrafts(
  repository: Repository,
  sender: RequestSender,
  random: RandomSource,
): Promise<void> {
  // In this order, a draft that is in both lists was uploaded by its device after another one deleted it.
  const deletions = await fetchAllPages((cursor) =>
    sender.send((backend, authUid) => backend.fetchDeletions(authUid, cursor)),
  );
  const serverDrafts = await fetchAllPages((cursor) =>
    sender.send((backend, authUid) => backend.fetchDrafts(authUid, cursor)),
  );
  const serverDraftIds = serverDrafts.map(({ id }) => id);
  const effectiveDeletions = deletions.filter(({ dossierId }) => !serverDraftIds.includes(dossierId));
  const deletedIds = effectiveDeletions.map(({ dossierId }) => dossierId);
  await repository.read(async (reader) => {
    const storedDossiers = await reader.readRecords(DOSSIER, [...serverDraftIds, ...deletedIds]);
    // No await below: each change is decided on the state that it applies to.
    for (const dossier of serverDrafts) {
      const change = storedDossiers.has(dossier.id)
        ? reconcileKnownDraft(repository.getState(), dossier)
        : buildIncomingDraftChange(dossier, random);
      if (change) repository.stage(change);
    }
    for (const deletion of effectiveDeletions) {
      const change = reconcileDeletion(
        repository.getState(),
        deletion,
        storedDossiers.get(deletion.dossierId),
      );
      if (change) repository.stage(change);
    }
  });
  await repository.flush();
}

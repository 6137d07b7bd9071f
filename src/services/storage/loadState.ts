import type { DraftRecord } from '../../utils/dossier/schema';
import { checkDossierSeal } from '../../utils/sync/checkDossierSeal';
import { PENDING, type SyncItem } from '../../utils/sync/syncItem';
import { enqueueItem } from '../../utils/sync/syncQueue';
import { buildProfileChange, buildSealItem } from './changes';
import { DOSSIER, MANIFEST, PROFILE, PROFILE_COPY, QUEUE_BUCKET, type StoredDossier } from './records';
import type { RecordReader } from './recordStore';
import type { Repository } from './repository';

function selectDrafts(dossiers: Map<string, StoredDossier>): Record<string, DraftRecord> {
  return Object.fromEntries(
    [...dossiers].flatMap(([id, dossier]) => (dossier.status === 'draft' ? [[id, dossier.record]] : [])),
  );
}

/** Without the queue it is unknown what the server holds. Uploads are idempotent: all are queued again. */
function rebuildSyncItems(repository: Repository, dossiers: Map<string, StoredDossier>): SyncItem[] {
  const { authUid, deviceId, nurse } = repository.getState();
  const dossierItems = [...dossiers].flatMap(([id, dossier]): SyncItem[] => {
    switch (dossier.status) {
      case 'draft':
        return dossier.record.dossier.deviceId === deviceId ? [{ kind: 'draft', id, ...PENDING }] : [];
      case 'deleted':
        return dossier.deviceId === deviceId ? [{ kind: 'deletion', id, ...PENDING }] : [];
      case 'sealed': {
        const check = checkDossierSeal(dossier.seal, id, authUid);
        return check.status === 'valid' ? [buildSealItem(dossier.seal, check.content)] : [];
      }
    }
  });
  return nurse === null ? dossierItems : [{ kind: 'profile', id: authUid, ...PENDING }, ...dossierItems];
}

/** Loads the queue and returns the draft ids, or null when the manifest or one of its buckets is lost. */
async function loadManifest(repository: Repository, reader: RecordReader): Promise<string[] | null> {
  const { authUid } = repository.getState();
  const manifest = await reader.readRecord(MANIFEST, authUid);
  if (manifest === undefined) return null;
  const { draftIds, queueBucketIds, ...storedFields } = manifest;
  repository.setState(storedFields);
  const buckets = await reader.readRecords(QUEUE_BUCKET, queueBucketIds);
  repository.setState({ syncItems: [...buckets.values()].flat() });
  return buckets.size === queueBucketIds.length ? draftIds : null;
}

async function loadProfile(repository: Repository, reader: RecordReader): Promise<void> {
  const { authUid } = repository.getState();
  const nurse = await reader.readRecord(PROFILE, authUid);
  if (nurse) return repository.setState({ nurse });
  const copy = await reader.readRecord(PROFILE_COPY, authUid);
  if (copy) repository.stage(buildProfileChange(copy));
}

/** Fills the state with the profile, the drafts and the queue. It does not read the archive. */
export async function loadState(repository: Repository, reader: RecordReader): Promise<void> {
  const draftIds = await loadManifest(repository, reader);
  await loadProfile(repository, reader);
  const dossiers = await reader.readRecords(DOSSIER, draftIds ?? (await reader.listIds(DOSSIER)));
  repository.setState({ drafts: selectDrafts(dossiers) });
  if (draftIds !== null) return;
  const syncItems = rebuildSyncItems(repository, dossiers).reduce(
    enqueueItem,
    repository.getState().syncItems,
  );
  repository.setState({ syncItems });
}

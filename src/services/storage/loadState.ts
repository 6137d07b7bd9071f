import type { DraftRecord } from '../../utils/dossier/schema';
import { checkDossierSeal } from '../../utils/sync/checkDossierSeal';
import { PENDING, type SyncItem } from '../../utils/sync/syncItem';
import { buildSealItem } from './changes';
import { DOSSIER, MANIFEST, PROFILE, type StoredDossier } from './records';
import type { RecordReader } from './recordStore';
import type { Repository } from './repository';

function selectDrafts(dossiers: Map<string, StoredDossier>): Record<string, DraftRecord> {
  return Object.fromEntries(
    [...dossiers].flatMap(([id, dossier]) => (dossier.status === 'draft' ? [[id, dossier.record]] : [])),
  );
}

/** Without a manifest it is unknown what the server holds. Uploads are idempotent: all are queued again. */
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

/** Fills the state with the profile, the drafts and the queue. It does not read the archive. */
export async function loadState(repository: Repository, reader: RecordReader): Promise<void> {
  const { authUid } = repository.getState();
  const manifest = (await reader.readRecords(MANIFEST, [authUid])).get(authUid);
  if (manifest) {
    const { draftIds: _draftIds, ...storedFields } = manifest;
    repository.setState(storedFields);
  }
  const profiles = await reader.readRecords(PROFILE, [authUid]);
  const dossiers = await reader.readRecords(DOSSIER, manifest?.draftIds ?? (await reader.listIds(DOSSIER)));
  repository.setState({ nurse: profiles.get(authUid) ?? null, drafts: selectDrafts(dossiers) });
  if (!manifest) repository.setState({ syncItems: rebuildSyncItems(repository, dossiers) });
}

import type { AuditEvent } from '../../utils/dossier/schema';
import type { SyncItem, UploadRefusal } from '../../utils/sync/syncItem';
import { markItemRefused, removeItem } from '../../utils/sync/syncQueue';
import { BackendError } from '../firebase/backendTypes';
import { buildAuditEventWrites } from '../storage/auditEvents';
import { buildProgressChange } from '../storage/changes';
import { DOSSIER, getRecordKey, PROFILE } from '../storage/records';
import type { Repository } from '../storage/repository';
import type { RequestSender } from './requestSender';

/** `outdated`: the record changed meanwhile, and the response says nothing about its new revision. */
type UploadResult = 'acknowledged' | 'refused' | 'outdated' | 'failed';

function getRefusal(error: unknown): UploadRefusal | null {
  if (!(error instanceof BackendError)) return null;
  return error.failure === 'unreachable' || error.failure === 'unauthenticated' ? null : error.failure;
}

/** Sends nothing when the record was quarantined as unreadable or is no longer of the item's kind. */
async function sendDossier(
  repository: Repository,
  sender: RequestSender,
  { kind, id }: SyncItem,
): Promise<void> {
  const dossier = await repository.read((reader) => reader.readRecord(DOSSIER, id));
  if (kind === 'draft' && dossier?.status === 'draft') {
    await sender.send((backend, authUid) => backend.saveDraft(authUid, dossier.record.dossier));
  } else if (kind === 'seal' && dossier?.status === 'sealed') {
    await sender.send((backend, authUid) => backend.publishSeal(authUid, dossier.seal));
  } else if (kind === 'deletion' && dossier?.status === 'deleted') {
    await sender.send((backend, authUid) =>
      backend.deleteDraft(authUid, {
        authUid,
        dossierId: id,
        eventType: 'draft_deleted',
        deviceId: dossier.deviceId,
      }),
    );
  }
}

/** Once the server holds an event, it moves from its sync item to the events of its dossier. */
async function sendEvent(repository: Repository, sender: RequestSender, event: AuditEvent): Promise<void> {
  await sender.send((backend, authUid) => backend.saveEvent(authUid, event));
  await repository.read(async (reader) => {
    const writes = await buildAuditEventWrites(reader, [event]);
    const knownEventCount = repository.getState().restoreProgress.knownEventCount + 1;
    repository.stage({ ...buildProgressChange({ knownEventCount }), writes });
  });
}

async function sendItem(repository: Repository, sender: RequestSender, item: SyncItem): Promise<void> {
  if (item.kind === 'event') return sendEvent(repository, sender, item.event);
  if (item.kind !== 'profile') return sendDossier(repository, sender, item);
  const { nurse } = repository.getState();
  if (nurse !== null) await sender.send((backend, authUid) => backend.saveNurse(authUid, nurse));
}

/** Uploads one item and stages the response in the queue. It never rejects. */
export async function uploadItem(
  repository: Repository,
  sender: RequestSender,
  item: SyncItem,
): Promise<UploadResult> {
  // No record has the id of an event, so its revision never changes.
  const recordKey = getRecordKey(item.kind === 'profile' ? PROFILE : DOSSIER, item.id);
  const sentRevision = repository.getRevision(recordKey);
  const isOutdated = (): boolean => repository.getRevision(recordKey) !== sentRevision;
  let refusal: UploadRefusal | null = null;
  try {
    // The server must not learn of a change that a restart would undo.
    if (repository.isStaged(recordKey)) await repository.flush();
    if (isOutdated()) return 'outdated';
    await sendItem(repository, sender, item);
  } catch (error) {
    refusal = getRefusal(error);
    if (refusal === null) return 'failed';
  }
  if (isOutdated()) return 'outdated';
  repository.stage({
    updateState: (state) => ({
      ...state,
      syncItems:
        refusal === null
          ? removeItem(state.syncItems, item.id)
          : markItemRefused(state.syncItems, item.id, refusal),
    }),
  });
  return refusal === null ? 'acknowledged' : 'refused';
}

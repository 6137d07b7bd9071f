import type { Seal } from '../../utils/seal/seal';
import { checkDossierSeal } from '../../utils/sync/checkDossierSeal';
import type { RestoreProgress } from '../../utils/sync/restoreProgress';
import type { SyncItem } from '../../utils/sync/syncItem';
import type { ServerSeal } from '../firebase/backendTypes';
import { buildAuditEventWrites } from '../storage/auditEvents';
import { buildProgressChange } from '../storage/changes';
import { buildIncomingSealChange } from '../storage/incomingSeal';
import { DOSSIER } from '../storage/records';
import type { RecordReader } from '../storage/recordStore';
import type { Change, Repository } from '../storage/repository';
import { fetchAllPages } from './fetchAllPages';
import type { RequestSender } from './requestSender';

/** Finding a seal on the server acknowledges its upload, which a nurse without the role cannot repeat. */
function buildPublishedChange({ verifyToken }: Seal): Change {
  const isPublished = (item: SyncItem): boolean => item.kind === 'seal' && item.verifyToken === verifyToken;
  return {
    updateState: (state) => ({ ...state, syncItems: state.syncItems.filter((item) => !isPublished(item)) }),
  };
}

async function buildSealChanges(
  repository: Repository,
  reader: RecordReader,
  serverSeals: ServerSeal[],
): Promise<Change[]> {
  const { authUid, deviceId } = repository.getState();
  const dossierIds = serverSeals.map(({ dossierId }) => dossierId);
  const storedDossiers = await reader.readRecords(DOSSIER, dossierIds);
  return serverSeals.flatMap(({ dossierId, seal }) => {
    const check = checkDossierSeal(seal, dossierId, authUid);
    const change = buildIncomingSealChange(
      { dossierId, authUid, seal, check },
      storedDossiers.get(dossierId),
      deviceId,
    );
    return change ?? (check.status === 'valid' ? buildPublishedChange(seal) : []);
  });
}

/**
 * Stores a page with its cursor in one write. When a record was quarantined meanwhile, the progress
 * has been reset so that it is fetched again, and the cursor must not move past it.
 */
function commitPage(
  repository: Repository,
  unreadableRecordCount: number,
  progress: Partial<RestoreProgress>,
  buildChanges: (reader: RecordReader) => Promise<Change[]>,
): Promise<void> {
  return repository.commit(async (reader) => {
    const changes = await buildChanges(reader);
    const isProgressReset = repository.getState().unreadableRecordCount !== unreadableRecordCount;
    return isProgressReset ? changes : [...changes, buildProgressChange(progress)];
  });
}

/** Fetches the seals published since the stored cursor. */
export async function restoreSeals(repository: Repository, sender: RequestSender): Promise<void> {
  for (;;) {
    const { restoreProgress, unreadableRecordCount } = repository.getState();
    const page = await sender.send((backend, authUid) =>
      backend.fetchSeals(authUid, restoreProgress.sealCursor),
    );
    const fetchedSealCount = restoreProgress.fetchedSealCount + page.items.length;
    await commitPage(
      repository,
      unreadableRecordCount,
      { sealCursor: page.cursor, fetchedSealCount },
      (reader) => buildSealChanges(repository, reader, page.items),
    );
    if (!page.hasMore) return;
  }
}

/** Adds, as altered, the sealed dossiers whose `seals` document is missing or malformed. */
export async function restoreOrphanedDossiers(repository: Repository, sender: RequestSender): Promise<void> {
  const { serverSealCount, restoreProgress } = repository.getState();
  if (restoreProgress.fetchedSealCount >= (serverSealCount ?? 0)) return;
  const serverSeals = await fetchAllPages((cursor) =>
    sender.send((backend, authUid) => backend.fetchSealedDossiers(authUid, cursor)),
  );
  await repository.commit((reader) => buildSealChanges(repository, reader, serverSeals));
}

/** Events carry no server time, so all are fetched again when the server holds more than is known here. */
export async function restoreEvents(repository: Repository, sender: RequestSender): Promise<void> {
  const serverEventCount = await sender.send((backend, authUid) => backend.countEvents(authUid));
  const { knownEventCount, eventCursor } = repository.getState().restoreProgress;
  if (serverEventCount === knownEventCount && eventCursor === null) return;
  for (;;) {
    const { restoreProgress, unreadableRecordCount } = repository.getState();
    const page = await sender.send((backend, authUid) =>
      backend.fetchEvents(authUid, restoreProgress.eventCursor),
    );
    const progress = page.hasMore
      ? { eventCursor: page.cursor }
      : { eventCursor: null, knownEventCount: serverEventCount };
    await commitPage(repository, unreadableRecordCount, progress, async (reader) => [
      { writes: await buildAuditEventWrites(reader, page.items) },
    ]);
    if (!page.hasMore) return;
  }
}

import { checkDossierSeal } from '../../utils/sync/checkDossierSeal';
import type { RestoreProgress } from '../../utils/sync/restoreProgress';
import type { ServerSeal } from '../firebase/backendTypes';
import { buildAuditEventWrites } from '../storage/auditEvents';
import { buildProgressChange } from '../storage/changes';
import { buildIncomingSealChange } from '../storage/incomingSeal';
import { DOSSIER } from '../storage/records';
import type { RecordReader } from '../storage/recordStore';
import type { Change, Repository } from '../storage/repository';
import type { RequestSender } from './requestSender';

async function buildSealChanges(
  repository: Repository,
  reader: RecordReader,
  serverSeals: ServerSeal[],
): Promise<Change[]> {
  const { authUid, deviceId } = repository.getState();
  const dossierIds = serverSeals.map(({ dossierId }) => dossierId);
  const storedDossiers = await reader.readRecords(DOSSIER, dossierIds);
  return serverSeals.flatMap(({ dossierId, seal }) => {
    const incoming = { dossierId, authUid, seal, check: checkDossierSeal(seal, dossierId, authUid) };
    return buildIncomingSealChange(incoming, storedDossiers.get(dossierId), deviceId) ?? [];
  });
}

/**
 * Stores a page with its cursor in one write. When a record was set aside meanwhile, the progress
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

import { generateUuid } from '../../services/identifiers';
import { coalesceCalls, createMutex } from '../../services/mutex';
import { readArchiveEntries } from '../../services/storage/archiveEntries';
import { AUDIT_EVENTS, DOSSIER } from '../../services/storage/records';
import type { RecordReader } from '../../services/storage/recordStore';
import { type AuditEvent, auditEventSchema } from '../../utils/dossier/schema';
import { mergeAuditEvents } from '../../utils/sync/auditEvents';
import { checkDossierSeal } from '../../utils/sync/checkDossierSeal';
import { PENDING, type SyncItem } from '../../utils/sync/syncItem';
import { listQueuedEvents } from '../../utils/sync/syncQueue';
import type { AccountActions, SealedDossier } from './accountState';
import type { ActionContext } from './actionContext';

type ArchiveActions = Pick<
  AccountActions,
  'loadArchive' | 'readSealedDossier' | 'recordAuditEvent' | 'recordAuditEvents'
>;

export function createArchiveActions({ repository, sync, clock, random }: ActionContext): ArchiveActions {
  const { authUid } = repository.getState();

  async function loadArchive(): Promise<void> {
    if (repository.getState().archiveStatus === 'ready') return;
    repository.setState({ archiveStatus: 'loading' });
    try {
      const storedEntries = await readArchiveEntries(repository);
      // The seals that arrived during the read are already in the state.
      const entries = [...storedEntries, ...repository.getState().archiveEntries];
      const entriesById = new Map(entries.map((entry) => [entry.dossierId, entry]));
      repository.setState({ archiveStatus: 'ready', archiveEntries: [...entriesById.values()] });
    } catch {
      repository.setState({ archiveStatus: 'failed' });
    }
  }

  async function readSealedDossier(reader: RecordReader, dossierId: string): Promise<SealedDossier> {
    const stored = await reader.readRecord(DOSSIER, dossierId);
    if (stored?.status !== 'sealed') throw new Error(`No readable seal for dossier ${dossierId}`);
    const storedEvents = (await reader.readRecord(AUDIT_EVENTS, dossierId)) ?? [];
    const queuedEvents = listQueuedEvents(repository.getState().syncItems).filter(
      (event) => event.dossierId === dossierId,
    );
    return {
      dossierId,
      seal: stored.seal,
      check: checkDossierSeal(stored.seal, dossierId, authUid),
      deviceSecret: stored.deviceSecret,
      auditEvents: mergeAuditEvents(storedEvents, queuedEvents),
    };
  }

  function recordAuditEvents(dossierIds: string[], eventType: AuditEvent['eventType']): void {
    const occurredAt = clock.getTimestamp();
    const items = dossierIds.map((dossierId): SyncItem => {
      const id = generateUuid(random);
      const event = auditEventSchema.parse({ id, authUid, dossierId, eventType, occurredAt });
      return { kind: 'event', id, event, ...PENDING };
    });
    repository.save({ updateState: (state) => ({ ...state, syncItems: [...state.syncItems, ...items] }) });
    sync.scheduleUpload();
  }

  return {
    loadArchive: coalesceCalls(createMutex(), loadArchive),
    readSealedDossier: (dossierId) => repository.read((reader) => readSealedDossier(reader, dossierId)),
    recordAuditEvent: (dossierId, eventType) => recordAuditEvents([dossierId], eventType),
    recordAuditEvents,
  };
}

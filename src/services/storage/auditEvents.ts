import type { AuditEvent } from '../../utils/dossier/schema';
import { mergeAuditEvents } from '../../utils/sync/auditEvents';
import { AUDIT_EVENTS, buildWrite, type RecordWrite } from './records';
import type { RecordReader } from './recordStore';

/** Returns the writes that add `events` to the stored events of their dossiers. */
export async function buildAuditEventWrites(
  reader: RecordReader,
  events: AuditEvent[],
): Promise<RecordWrite[]> {
  const dossierIds = [...new Set(events.map(({ dossierId }) => dossierId))];
  const storedEvents = await reader.readRecords(AUDIT_EVENTS, dossierIds);
  return dossierIds.map((dossierId) => {
    const newEvents = events.filter((event) => event.dossierId === dossierId);
    return buildWrite(
      AUDIT_EVENTS,
      dossierId,
      mergeAuditEvents(storedEvents.get(dossierId) ?? [], newEvents),
    );
  });
}

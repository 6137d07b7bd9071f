import type { AuditEvent } from '../dossier/schema';
import { compareTimestamps } from '../format/timestamp';

/** Returns the union of both lists, oldest first. */
export function mergeAuditEvents(events: AuditEvent[], otherEvents: AuditEvent[]): AuditEvent[] {
  const eventsById = new Map([...events, ...otherEvents].map((event) => [event.id, event]));
  return [...eventsById.values()].sort((first, second) =>
    compareTimestamps(first.occurredAt, second.occurredAt),
  );
}

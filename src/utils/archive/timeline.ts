import type { AuditEvent } from '../dossier/schema';
import { compareTimestamps } from '../format/timestamp';
import type { DossierEvent } from '../seal/v1/dossier';

export interface TimelineEvent extends Omit<DossierEvent, 'eventType'> {
  eventType: DossierEvent['eventType'] | 'sealed' | AuditEvent['eventType'];
}

/** The sealed events in their recorded order, the seal, then what was done with it on any device. */
export function buildTimeline(
  events: readonly DossierEvent[],
  sealedAt: string,
  auditEvents: readonly AuditEvent[],
): TimelineEvent[] {
  const laterEvents = auditEvents
    .map(({ eventType, occurredAt }) => ({ eventType, occurredAt, detail: null }))
    .sort((first, second) => compareTimestamps(first.occurredAt, second.occurredAt));
  return [...events, { eventType: 'sealed', occurredAt: sealedAt, detail: null }, ...laterEvents];
}

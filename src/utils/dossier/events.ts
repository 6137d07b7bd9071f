import { MAX_EVENT_COUNT } from '../limits';
import type { DossierEvent } from '../seal/v1/dossier';
import type { DraftDossier } from './schema';

const RETAINED_HEAD_COUNT = MAX_EVENT_COUNT / 2;

/**
 * Appends an event to the timeline. At `MAX_EVENT_COUNT` it drops one from the middle, so the draft
 * stays sealable and keeps both its origin and its latest decisions.
 */
export function appendEvent(
  dossier: DraftDossier,
  eventType: DossierEvent['eventType'],
  occurredAt: string,
  detail: DossierEvent['detail'] = null,
): DraftDossier {
  const events = [...dossier.events, { eventType, occurredAt, detail }];
  if (events.length > MAX_EVENT_COUNT) events.splice(RETAINED_HEAD_COUNT, 1);
  return { ...dossier, events };
}

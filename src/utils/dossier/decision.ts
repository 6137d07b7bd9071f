import type { Outcome } from '../seal/v1/dossier';
import { appendEvent } from './events';
import type { DraftDossier } from './schema';
import { listSteps } from './steps';
import { listWithdrawnItems, withdrawItem } from './withdrawal';

/** Sets the outcome and withdraws what contradicts it. Earlier decisions remain as events. */
export function applyOutcome(dossier: DraftDossier, outcome: Outcome, now: string): DraftDossier {
  const decidedDossier = appendEvent(
    {
      ...dossier,
      outcome,
      decisionAt: now,
      phase: outcome === 'refused' ? 'summary' : 'decision',
      // An identity applies again after a refusal. A withdrawn declaration must be made again.
      identityWithdrawnAt: outcome === 'refused' ? dossier.identityWithdrawnAt : null,
    },
    'decision_recorded',
    now,
    outcome,
  );
  return listWithdrawnItems(dossier, outcome).reduce(
    (result, item) => withdrawItem(result, item, now),
    decidedDossier,
  );
}

/** Records the choice of the Decision step. Choosing the same outcome again keeps its time. */
export function recordDecision(dossier: DraftDossier, outcome: Outcome, now: string): DraftDossier {
  if (dossier.outcome === outcome || !listSteps(dossier).includes('decision')) return dossier;
  return applyOutcome(dossier, outcome, now);
}

export function recordForensicObstacle(
  dossier: DraftDossier,
  refusalReason: string,
  now: string,
): DraftDossier {
  const refusedDossier = recordDecision(dossier, 'refused', now);
  return refusedDossier.outcome === 'refused' ? { ...refusedDossier, refusalReason } : dossier;
}

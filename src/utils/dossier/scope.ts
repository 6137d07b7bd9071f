import type { ConditionKey, DossierData } from '../seal/v1/dossier';
import { findFailedCondition, isScopeConfirmed } from '../seal/v1/requirements';
import { applyOutcome } from './decision';
import { appendEvent } from './events';
import type { DraftDossier } from './schema';

type RefusalKind = 'out_of_scope' | 'forensic_obstacle';

/** The conditions of CGCT article D2213-1-1-4, each with the meaning of a "no". */
const REFUSAL_KIND_BY_CONDITION: Record<ConditionKey, RefusalKind> = {
  nurse_authorised: 'out_of_scope',
  deceased_adult: 'out_of_scope',
  private_location: 'out_of_scope',
  non_violent_death: 'forensic_obstacle',
  no_suspicious_circumstances: 'forensic_obstacle',
};

/** Returns the kind of a refused dossier. Without a failed condition it is a forensic obstacle. */
export function getRefusalKind(dossier: DossierData): RefusalKind {
  const failedCondition = findFailedCondition(dossier);
  return failedCondition === null ? 'forensic_obstacle' : REFUSAL_KIND_BY_CONDITION[failedCondition];
}

export function getScopeAnswer(dossier: DossierData, conditionKey: ConditionKey): boolean | null {
  return dossier.scopeChecks.find((scopeCheck) => scopeCheck.conditionKey === conditionKey)?.answer ?? null;
}

/** Records an answer. A "no" refuses the dossier at once, and only `correctScopeAnswer` undoes it. */
export function answerScopeCondition(
  dossier: DraftDossier,
  conditionKey: ConditionKey,
  answer: boolean,
  now: string,
): DraftDossier {
  if (findFailedCondition(dossier) !== null || getScopeAnswer(dossier, conditionKey) === answer)
    return dossier;
  const otherChecks = dossier.scopeChecks.filter((scopeCheck) => scopeCheck.conditionKey !== conditionKey);
  const answeredDossier = {
    ...dossier,
    scopeChecks: [...otherChecks, { conditionKey, answer, answeredAt: now }],
  };
  if (!answer) {
    return applyOutcome(appendEvent(answeredDossier, 'scope_failed', now, conditionKey), 'refused', now);
  }
  return isScopeConfirmed(answeredDossier)
    ? appendEvent(answeredDossier, 'scope_confirmed', now)
    : answeredDossier;
}

/** Undoes a "no" tapped by mistake. The condition is unanswered again, and the decision is open. */
export function correctScopeAnswer(dossier: DraftDossier, now: string): DraftDossier {
  const failedCondition = findFailedCondition(dossier);
  if (failedCondition === null) return dossier;
  const scopeChecks = dossier.scopeChecks.filter((scopeCheck) => scopeCheck.answer);
  return appendEvent(
    { ...dossier, scopeChecks, outcome: null, decisionAt: null, phase: 'arrival' },
    'scope_answer_corrected',
    now,
    failedCondition,
  );
}

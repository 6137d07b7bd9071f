import { type DossierData, OBSERVATION_KEYS, type ObservationKey } from '../seal/v1/dossier';
import { isScopeConfirmed } from '../seal/v1/requirements';
import { appendEvent } from './events';
import type { DraftDossier } from './schema';
import { toggleValue } from './toggleValue';

/** The observations, by group. They document the examination: the app concludes nothing from them. */
export const OBSERVATION_GROUPS = [
  {
    groupKey: 'absenceOfLife',
    observationKeys: [
      'no_pulse',
      'no_breathing',
      'no_response',
      'no_reflexes',
      'no_muscle_tone',
      'fixed_dilated_pupils',
    ],
  },
  {
    groupKey: 'positiveSigns',
    observationKeys: ['cooling', 'rigidity', 'lividity', 'green_abdominal_patch'],
  },
  { groupKey: 'body', observationKeys: ['examined_for_injuries'] },
] as const satisfies { groupKey: string; observationKeys: ObservationKey[] }[];

export function isCorrection(dossier: DossierData): boolean {
  return dossier.supersededSealedAt !== null;
}

/** Opens the examination, whose time starts as `now`. A correction is written later, so it gets none. */
export function acknowledgeRespect(dossier: DraftDossier, now: string): DraftDossier {
  if (dossier.respectAcknowledgedAt !== null || !isScopeConfirmed(dossier)) return dossier;
  const examinedAt = isCorrection(dossier) ? dossier.examinedAt : now;
  return appendEvent({ ...dossier, respectAcknowledgedAt: now, examinedAt }, 'respect_acknowledged', now);
}

export function toggleObservation(dossier: DraftDossier, observationKey: ObservationKey): DraftDossier {
  return { ...dossier, observations: toggleValue(OBSERVATION_KEYS, dossier.observations, observationKey) };
}

export function setDeathTimePrecision(
  dossier: DraftDossier,
  deathTimePrecision: NonNullable<DossierData['deathTimePrecision']>,
): DraftDossier {
  const deathTime = deathTimePrecision === 'unknown' ? null : dossier.deathTime;
  return { ...dossier, deathTimePrecision, deathTime };
}

/** True when the precision is actual or estimated, the two that come with a time of death. */
export function expectsDeathTime({ deathTimePrecision }: DossierData): boolean {
  return deathTimePrecision === 'actual' || deathTimePrecision === 'estimated';
}

export function setDeathTime(dossier: DraftDossier, deathTime: string | null): DraftDossier {
  return expectsDeathTime(dossier) ? { ...dossier, deathTime } : dossier;
}

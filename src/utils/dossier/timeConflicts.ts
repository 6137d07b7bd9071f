import type { DossierData } from '../seal/v1/dossier';
import { hasActiveDeclaration } from './withdrawal';

export type TimeField = 'callTime' | 'deathTime' | 'examinedAt' | 'decisionAt' | 'certDeclAt' | 'calledAt';

type LaterField = Exclude<TimeField, 'callTime' | 'deathTime'> | 'now';

/** `first` should not come after `second`, and does. */
export interface TimeConflict {
  first: { field: TimeField; timestamp: string };
  second: { field: LaterField; timestamp: string };
}

/** A death can follow the call, and calls can precede or follow the decision, so neither is ordered. */
const ORDERED_FIELD_PAIRS: [first: TimeField, second: LaterField][] = [
  ['callTime', 'examinedAt'],
  ['callTime', 'decisionAt'],
  ['callTime', 'calledAt'],
  ['callTime', 'now'],
  ['deathTime', 'examinedAt'],
  ['deathTime', 'now'],
  ['examinedAt', 'decisionAt'],
  ['examinedAt', 'certDeclAt'],
  ['examinedAt', 'now'],
  ['decisionAt', 'certDeclAt'],
  ['certDeclAt', 'now'],
  ['calledAt', 'now'],
];

const MINUTE_MS = 60_000;

/** Times are typed to the minute but captured to the second, so seconds are ignored. */
function getEpochMinute(timestamp: string): number {
  return Math.floor(Date.parse(timestamp) / MINUTE_MS);
}

function listTimestamps(dossier: DossierData, field: TimeField): string[] {
  if (field === 'calledAt') return dossier.callLogs.map((callLog) => callLog.calledAt);
  if (field === 'certDeclAt' && !hasActiveDeclaration(dossier)) return [];
  const timestamp = dossier[field];
  return timestamp === null ? [] : [timestamp];
}

/** Lists the times that run backwards or lie in the future, at most one conflict per field. */
export function listTimeConflicts(dossier: DossierData, now: string): TimeConflict[] {
  const conflicts = ORDERED_FIELD_PAIRS.flatMap(([firstField, secondField]) => {
    const secondTimestamps = secondField === 'now' ? [now] : listTimestamps(dossier, secondField);
    return listTimestamps(dossier, firstField).flatMap((firstTimestamp) =>
      secondTimestamps
        .filter((secondTimestamp) => getEpochMinute(firstTimestamp) > getEpochMinute(secondTimestamp))
        .map((secondTimestamp) => ({
          first: { field: firstField, timestamp: firstTimestamp },
          second: { field: secondField, timestamp: secondTimestamp },
        })),
    );
  });
  return conflicts.filter((conflict, index) => conflicts[index - 1]?.first.field !== conflict.first.field);
}

import { compareTimestamps } from '../format/timestamp';
import { MAX_CALL_COUNT } from '../limits';
import type { CallLog, DossierData } from '../seal/v1/dossier';
import { appendEvent } from './events';
import type { DraftDossier } from './schema';

export type CallRecipient = CallLog['callRecipient'];

export const EMERGENCY_NUMBERS = { samu: '15', police: '17' } as const;
export type EmergencyRecipient = keyof typeof EMERGENCY_NUMBERS;

export function canLogCall(dossier: DossierData): boolean {
  return dossier.callLogs.length < MAX_CALL_COUNT;
}

export function findCall(dossier: DossierData, callId: string): CallLog | undefined {
  return dossier.callLogs.find((callLog) => callLog.id === callId);
}

export function removeCall(dossier: DraftDossier, callId: string, now: string): DraftDossier {
  const removedCall = findCall(dossier, callId);
  if (removedCall === undefined) return dossier;
  const callLogs = dossier.callLogs.filter((callLog) => callLog !== removedCall);
  return appendEvent({ ...dossier, callLogs }, 'call_removed', now, removedCall.callRecipient);
}

/** Adds `callLog` or replaces the call with its id. Calls stay in chronological order. */
export function saveCall(dossier: DraftDossier, callLog: CallLog, now: string): DraftDossier {
  const storedCall = findCall(dossier, callLog.id);
  if (storedCall === undefined && !canLogCall(dossier)) return dossier;
  const unsortedCalls = storedCall
    ? dossier.callLogs.map((call) => (call === storedCall ? callLog : call))
    : [...dossier.callLogs, callLog];
  const callLogs = unsortedCalls.sort((first, second) => compareTimestamps(first.calledAt, second.calledAt));
  if (storedCall?.callRecipient === callLog.callRecipient) return { ...dossier, callLogs };
  // Events name the recipient, so a change of recipient is recorded as a removal and a new call.
  return appendEvent(
    { ...removeCall(dossier, callLog.id, now), callLogs },
    'call_logged',
    now,
    callLog.callRecipient,
  );
}

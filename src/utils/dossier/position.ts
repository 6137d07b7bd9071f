import type { DossierData } from '../seal/v1/dossier';
import { appendEvent } from './events';
import { isCorrection } from './examination';
import type { DraftDossier } from './schema';

interface Position {
  latitude: number;
  longitude: number;
  accuracyM: number | null;
}

/** A position is recorded once, and never for a correction, which is written elsewhere. */
export function canRecordPosition(dossier: DossierData): boolean {
  return dossier.gpsStatus !== 'recorded' && !isCorrection(dossier);
}

/** True until the first attempt. Any later attempt is the nurse's, since she may have left. */
export function shouldRequestPosition(dossier: DossierData): boolean {
  return canRecordPosition(dossier) && dossier.gpsStatus === 'not_requested' && dossier.outcome === null;
}

/** Applied as a request starts, so the status holds if the request fails or the app is closed. */
export function markPositionUnavailable(dossier: DraftDossier): DraftDossier {
  return canRecordPosition(dossier) ? { ...dossier, gpsStatus: 'unavailable' } : dossier;
}

export function recordPosition(dossier: DraftDossier, position: Position, now: string): DraftDossier {
  if (!canRecordPosition(dossier)) return dossier;
  const { latitude: gpsLat, longitude: gpsLng, accuracyM: gpsAccuracyM } = position;
  return appendEvent(
    { ...dossier, gpsStatus: 'recorded', gpsLat, gpsLng, gpsAccuracyM },
    'position_recorded',
    now,
  );
}

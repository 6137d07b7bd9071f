import type { DossierData } from '../seal/v1/dossier';
import { EMPTY_CITY } from './createDraft';
import { appendEvent } from './events';
import { pruneHandovers } from './handover';
import { updateDeceased } from './identity';
import type { DraftDossier } from './schema';

export type PlaceOfDeath = Pick<DossierData, 'locationType' | 'address' | 'deathCity'>;
type CallTimeState = Pick<DossierData, 'callTime' | 'callTimeConfirmed'>;

export function confirmCallTime(dossier: DraftDossier, now: string): DraftDossier {
  if (dossier.callTimeConfirmed) return dossier;
  const confirmedDossier = { ...dossier, callTimeConfirmed: true };
  // Typing a time clears and confirms it several times in a row, which is one event.
  const isRepeated = dossier.events.at(-1)?.eventType === 'call_time_confirmed';
  return isRepeated ? confirmedDossier : appendEvent(confirmedDossier, 'call_time_confirmed', now);
}

/** Replaces the call time, which confirms it. Null (invalid text) blocks sealing until it is typed again. */
export function setCallTime(dossier: DraftDossier, callTime: string | null, now: string): DraftDossier {
  if (callTime === null) return { ...dossier, callTime, callTimeConfirmed: false };
  return confirmCallTime({ ...dossier, callTime }, now);
}

/** Undoes a cancelled edit of the call time, with the confirmation event that the edit recorded. */
export function restoreCallTime(dossier: DraftDossier, initialState: CallTimeState): DraftDossier {
  const hasStaleEvent =
    !initialState.callTimeConfirmed && dossier.events.at(-1)?.eventType === 'call_time_confirmed';
  return {
    ...dossier,
    ...initialState,
    events: hasStaleEvent ? dossier.events.slice(0, -1) : dossier.events,
  };
}

/** True unless the nurse entered a home address that differs from the prefill. */
function isHomeAddressDerived({ deceased, locationType, address, deathCity }: DossierData): boolean {
  return (
    !deceased.homeAddressConfirmed ||
    (locationType === 'home' && deceased.homeAddress === address && deceased.homeCity.name === deathCity.name)
  );
}

/** Changes the place of death, with the home address and the handover answers that depend on it. */
export function updatePlaceOfDeath(dossier: DraftDossier, changes: Partial<PlaceOfDeath>): DraftDossier {
  const updatedDossier = pruneHandovers({ ...dossier, ...changes });
  const { locationType, address, deathCity } = updatedDossier;
  const isUnchanged =
    locationType === dossier.locationType && address === dossier.address && deathCity === dossier.deathCity;
  if (isUnchanged || !isHomeAddressDerived(dossier)) return updatedDossier;
  return updateDeceased(updatedDossier, {
    homeAddress: locationType === 'home' ? address : '',
    homeCity: locationType === 'home' ? deathCity : EMPTY_CITY,
    homeAddressConfirmed: false,
  });
}

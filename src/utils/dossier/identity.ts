import type { Deceased, DossierData } from '../seal/v1/dossier';
import { hasText } from '../seal/v1/requirements';
import type { DraftDossier } from './schema';

export type HomeAddress = Pick<Deceased, 'homeAddress' | 'homeCity'>;

export function updateDeceased(dossier: DraftDossier, changes: Partial<Deceased>): DraftDossier {
  return { ...dossier, deceased: { ...dossier.deceased, ...changes } };
}

/** Confirms the home address, as prefilled or with `changes`. */
export function confirmHomeAddress(dossier: DraftDossier, changes: Partial<HomeAddress> = {}): DraftDossier {
  return updateDeceased(dossier, { ...changes, homeAddressConfirmed: true });
}

export function isHomeAddressPrefilled({ deceased }: DossierData): boolean {
  return !deceased.homeAddressConfirmed && (hasText(deceased.homeAddress) || hasText(deceased.homeCity.name));
}

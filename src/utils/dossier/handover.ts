import { type DossierData, FUNERAL_CONTACT_ROLES, NOTIFIED_PARTIES } from '../seal/v1/dossier';
import type { DraftDossier } from './schema';
import { toggleValue } from './toggleValue';

type LocationType = DossierData['locationType'];
type NotifiedParty = (typeof NOTIFIED_PARTIES)[number];
type FuneralContactRole = (typeof FUNERAL_CONTACT_ROLES)[number];

function isOutsideFacility(locationType: LocationType): boolean {
  return locationType === 'home' || locationType === 'other';
}

/** Lists whom the nurse informs for this place type; every party while the type is unknown. */
export function listNotifiableParties(locationType: LocationType): readonly NotifiedParty[] {
  return isOutsideFacility(locationType) ? ['attending_doctor'] : NOTIFIED_PARTIES;
}

export function listFuneralContactRoles(locationType: LocationType): FuneralContactRole[] {
  return FUNERAL_CONTACT_ROLES.filter((role) => role !== 'facility' || !isOutsideFacility(locationType));
}

export function toggleNotifiedParty(dossier: DraftDossier, party: NotifiedParty): DraftDossier {
  const parties = listNotifiableParties(dossier.locationType);
  return { ...dossier, notifiedParties: toggleValue(parties, dossier.notifiedParties, party) };
}

/** Removes the handover answers that the dossier's place type does not offer. */
export function pruneHandovers(dossier: DraftDossier): DraftDossier {
  const parties = listNotifiableParties(dossier.locationType);
  const roles = listFuneralContactRoles(dossier.locationType);
  return {
    ...dossier,
    notifiedParties: dossier.notifiedParties.filter((party) => parties.includes(party)),
    funeralContactRole: roles.find((role) => role === dossier.funeralContactRole) ?? null,
  };
}

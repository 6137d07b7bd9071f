import type { DossierData, Outcome } from '../seal/v1/dossier';
import { hasText } from '../seal/v1/requirements';
import { appendEvent } from './events';
import type { DraftDossier } from './schema';

export type WithdrawnItem = 'identity' | 'declaration' | 'refusalReason';

/** True once the nurse has entered part of the identity. A prefilled home address does not count. */
export function hasIdentity({ deceased }: DossierData): boolean {
  const texts = [deceased.surname, deceased.usageName, deceased.firstNames, deceased.birthCity.name];
  return (
    texts.some(hasText) ||
    deceased.birthDate !== null ||
    deceased.sex !== null ||
    deceased.homeAddressConfirmed
  );
}

export function hasActiveDeclaration(dossier: DossierData): boolean {
  return dossier.certDeclMode !== null && dossier.declarationWithdrawnAt === null;
}

/** Lists the entries that contradict `outcome`. The nurse confirms before they are withdrawn. */
export function listWithdrawnItems(dossier: DossierData, outcome: Outcome): WithdrawnItem[] {
  const items: WithdrawnItem[] = [];
  if (outcome === 'refused' && hasIdentity(dossier) && dossier.identityWithdrawnAt === null) {
    items.push('identity');
  }
  if (outcome !== 'certified' && hasActiveDeclaration(dossier)) items.push('declaration');
  if (outcome !== 'refused' && hasText(dossier.refusalReason)) items.push('refusalReason');
  return items;
}

/** An identity or a declaration stays in the dossier, marked as withdrawn. A refusal reason is erased. */
export function withdrawItem(dossier: DraftDossier, item: WithdrawnItem, now: string): DraftDossier {
  switch (item) {
    case 'identity':
      return appendEvent({ ...dossier, identityWithdrawnAt: now }, 'identity_withdrawn', now);
    case 'declaration':
      return appendEvent({ ...dossier, declarationWithdrawnAt: now }, 'declaration_withdrawn', now);
    case 'refusalReason':
      return { ...dossier, refusalReason: '' };
  }
}

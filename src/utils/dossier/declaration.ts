import type { DossierData } from '../seal/v1/dossier';
import { appendEvent } from './events';
import type { DraftDossier } from './schema';
import { hasActiveDeclaration } from './withdrawal';

export type DeclarationMode = NonNullable<DossierData['certDeclMode']>;

export function getDeclarationMode(dossier: DossierData): DeclarationMode | null {
  return hasActiveDeclaration(dossier) ? dossier.certDeclMode : null;
}

/** Declares that the official certificate was issued. Changing only the mode keeps the time. */
export function declareCertificate(dossier: DraftDossier, mode: DeclarationMode, now: string): DraftDossier {
  if (dossier.outcome !== 'certified' || getDeclarationMode(dossier) === mode) return dossier;
  const certDeclAt = hasActiveDeclaration(dossier) ? (dossier.certDeclAt ?? now) : now;
  return appendEvent(
    { ...dossier, certDeclMode: mode, certDeclAt, declarationWithdrawnAt: null },
    'certificate_declared',
    now,
    mode,
  );
}

import { checkSeal, type Seal, type SealCheckResult } from '../seal/seal';

/** Like `checkSeal`, and an intact seal of another dossier or account also counts as altered. */
export function checkDossierSeal(seal: Seal, dossierId: string, authUid: string): SealCheckResult {
  const check = checkSeal(seal);
  if (check.status !== 'valid') return check;
  const isExpectedDossier = check.content.dossierId === dossierId && check.content.authUid === authUid;
  return isExpectedDossier ? check : { status: 'altered' };
}

import type { Seal, SealCheckResult } from '../../utils/seal/seal';
import { checkDossierSeal } from '../../utils/sync/checkDossierSeal';
import { buildSealChange, type SealedRecord } from './changes';
import type { StoredDossier } from './records';
import type { Change } from './repository';

interface IncomingSeal {
  dossierId: string;
  authUid: string;
  seal: Seal;
  check: SealCheckResult;
}

function canReplace(stored: StoredDossier | undefined, incoming: IncomingSeal): boolean {
  const { dossierId, authUid, check } = incoming;
  if (stored === undefined || stored.status === 'deleted') return true;
  if (check.status === 'altered') return false;
  return stored.status === 'draft' || checkDossierSeal(stored.seal, dossierId, authUid).status === 'altered';
}

function getDeviceSecret(stored: StoredDossier | undefined, deviceId: string): SealedRecord['deviceSecret'] {
  if (stored?.status === 'sealed') return stored.deviceSecret;
  const isOwnDraft = stored?.status === 'draft' && stored.record.dossier.deviceId === deviceId;
  return isOwnDraft ? stored.record.deviceSecret : null;
}

/**
 * Returns the change that stores a seal from the server or from an export, or null when the local
 * record stays: an intact seal is never replaced, and an altered seal replaces no local content.
 */
export function buildIncomingSealChange(
  incoming: IncomingSeal,
  stored: StoredDossier | undefined,
  deviceId: string,
): Change | null {
  if (!canReplace(stored, incoming)) return null;
  const { dossierId, seal, check } = incoming;
  const content = check.status === 'valid' ? check.content : null;
  return buildSealChange({ dossierId, seal, content, deviceSecret: getDeviceSecret(stored, deviceId) });
}

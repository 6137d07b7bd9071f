import { computeFingerprint } from '../../../src/utils/seal/fingerprint';
import { createSeal, type Seal } from '../../../src/utils/seal/seal';
import type { SealContent } from '../../../src/utils/seal/v1/content';

/** A seal with its parsed content. */
export interface Publication {
  content: SealContent;
  seal: Seal;
}

interface SealedDossierDocument {
  authUid: string;
  status: 'sealed';
  sealedContent: string;
  verifyToken: string;
}

/** `seals/{verifyToken}` without `receivedAt`, the only field that does not derive from the seal. */
interface SealDocument extends Pick<Seal, 'sealedAt' | 'fingerprint' | 'attestationFingerprint'> {
  dossierId: string;
  authUid: string;
  supersededToken: string | null;
}

export function createPublication(
  content: SealContent,
  sealedContent: string,
  sealedAt: string,
): Publication {
  const fingerprint = computeFingerprint(sealedContent);
  return { content, seal: createSeal({ content, sealedContent, fingerprint }, sealedAt) };
}

// publishSeal writes these two documents, and verifySeal rebuilds them to compare.

export function buildSealedDossierDocument({ content, seal }: Publication): SealedDossierDocument {
  const { sealedContent, verifyToken } = seal;
  return { authUid: content.authUid, status: 'sealed', sealedContent, verifyToken };
}

export function buildSealDocument({ content, seal }: Publication): SealDocument {
  const { dossierId, authUid, supersededToken } = content;
  const { sealedAt, fingerprint, attestationFingerprint } = seal;
  return { dossierId, authUid, sealedAt, fingerprint, attestationFingerprint, supersededToken };
}

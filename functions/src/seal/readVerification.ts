import { isDeepStrictEqual } from 'node:util';

import type { DocumentData } from 'firebase-admin/firestore';

import { computeFingerprint, computeVerifyToken } from '../../../src/utils/seal/fingerprint';
import { parseSealedContent } from '../../../src/utils/seal/seal';
import { idSchema } from '../../../src/utils/seal/v1/fields';
import { getCollection } from '../database';
import {
  buildSealDocument,
  buildSealedDossierDocument,
  createPublication,
  type Publication,
} from './sealDocuments';

export type Verification =
  { status: 'valid' | 'superseded'; publication: Publication } | { status: 'altered' | 'pending' };

/**
 * Trusts only `verifyToken`, which comes from the QR code: it authenticates `sealedContent` and
 * `sealedAt`, from which every other stored field is rebuilt. Returns null on any difference.
 */
function authenticateDocuments(
  verifyToken: string,
  { receivedAt, ...sealDocument }: DocumentData,
  dossierDocument: DocumentData,
): Publication | null {
  const sealedAt: unknown = sealDocument.sealedAt;
  const sealedContent: unknown = dossierDocument.sealedContent;
  if (typeof sealedContent !== 'string' || typeof sealedAt !== 'string') return null;
  if (computeVerifyToken(computeFingerprint(sealedContent), sealedAt) !== verifyToken) return null;

  const parsed = parseSealedContent(sealedContent);
  if (parsed.status === 'unsupported_version') {
    throw new RangeError('Unsupported content.formatVersion: the functions are older than this seal');
  }
  if (parsed.status === 'malformed') return null;
  const publication = createPublication(parsed.content, sealedContent, sealedAt);
  const isIntact =
    isDeepStrictEqual(dossierDocument, buildSealedDossierDocument(publication)) &&
    isDeepStrictEqual(sealDocument, buildSealDocument(publication));
  return isIntact ? publication : null;
}

/** Reads three documents by key, whatever the number of seals. Throws when no status can be given. */
export async function readVerification(verifyToken: string): Promise<Verification> {
  const sealDocument = (await getCollection('seals').doc(verifyToken).get()).data();
  if (sealDocument === undefined) return { status: 'pending' };
  const dossierId = idSchema.safeParse(sealDocument.dossierId);
  if (!dossierId.success) return { status: 'altered' };

  const [dossier, supersession] = await Promise.all([
    getCollection('dossiers').doc(dossierId.data).get(),
    getCollection('supersessions').doc(verifyToken).get(),
  ]);
  const publication = authenticateDocuments(verifyToken, sealDocument, dossier.data() ?? {});
  if (publication === null) return { status: 'altered' };
  return { status: supersession.exists ? 'superseded' : 'valid', publication };
}

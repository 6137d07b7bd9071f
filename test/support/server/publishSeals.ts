import { randomUUID } from 'node:crypto';

import { VERIFICATION_BASE_URL } from '../../../dev/emulators/config';
import { adminFirestore } from '../../../dev/emulators/admin';
import type { DraftDossier } from '../../../src/utils/dossier/schema';
import {
  buildVerificationUrl,
  computeFingerprint,
  computeVerifyToken,
} from '../../../src/utils/seal/fingerprint';
import type { Seal } from '../../../src/utils/seal/seal';
import type { PublishSealRequest, PublishSealResponse } from '../../../src/utils/server/contracts';
import { buildCertifiedDraft, buildSeal, SEALED_AT } from '../../builders/dossiers';
import { callFunction, type FunctionReply, type SignedInAccount } from './callFunction';
import { fetchJson } from './fetchJson';

export interface OwnSeal extends Seal {
  dossierId: string;
  url: string;
}

export function buildPageUrl(verifyToken: string): string {
  return buildVerificationUrl(VERIFICATION_BASE_URL, verifyToken);
}

/** Seals `draft` for `account`, under a dossier id that no other test uses. */
export function buildOwnSeal(
  { authUid }: { authUid: string },
  draft = buildCertifiedDraft(),
  { dossierId = randomUUID() as string, sealedAt = SEALED_AT } = {},
): OwnSeal {
  const seal = buildSeal({ ...draft, id: dossierId, authUid }, undefined, sealedAt);
  return { ...seal, dossierId, url: buildPageUrl(seal.verifyToken) };
}

export function callPublishSeal(
  account: Pick<SignedInAccount, 'idToken'>,
  { sealedContent, sealedAt }: PublishSealRequest,
): Promise<FunctionReply<PublishSealResponse>> {
  return callFunction('publishSeal', { sealedContent, sealedAt }, account);
}

export async function publishNewSeal(account: SignedInAccount, draft?: DraftDossier): Promise<OwnSeal> {
  const seal = buildOwnSeal(account, draft);
  const { error } = await callPublishSeal(account, seal);
  if (error) throw new Error(`publishSeal failed: ${error.message}`);
  return seal;
}

/** Stores an intact seal of a later format, as found after a rollback of the functions. Returns its URL. */
export async function storeUnreadableSeal(): Promise<string> {
  const dossierId = randomUUID();
  const sealedContent = JSON.stringify({ dossierId, formatVersion: 2 });
  const verifyToken = computeVerifyToken(computeFingerprint(sealedContent), SEALED_AT);
  await adminFirestore.doc(`dossiers/${dossierId}`).set({ sealedContent });
  await adminFirestore.doc(`seals/${verifyToken}`).set({ dossierId, sealedAt: SEALED_AT });
  return buildPageUrl(verifyToken);
}

/** Changes the deceased's surname in the stored dossier, as someone with database access could. */
export async function alterStoredSurname(seal: OwnSeal): Promise<string> {
  const sealedContent = seal.sealedContent.replace('Delorme', 'Delormes');
  await adminFirestore.doc(`dossiers/${seal.dossierId}`).update({ sealedContent });
  return sealedContent;
}

export function fetchSealAnswer(url: string): Promise<{ status?: string }> {
  return fetchJson(url, { headers: { accept: 'application/json' } });
}

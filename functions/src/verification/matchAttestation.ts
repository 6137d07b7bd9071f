import { getFirestore } from 'firebase-admin/firestore';
import type { Request } from 'firebase-functions/https';

import { attestation } from '../../../src/locales/fr/attestation';
import { getIsoDate } from '../../../src/utils/format/timestamp';
import type { DossierData } from '../../../src/utils/seal/v1/dossier';
import { readRateLimit } from '../rateLimit';
import { readVerification } from '../seal/readVerification';
import { type IdentityForm, isFormComplete, isSameIdentity, parseIdentityForm } from './identityForm';
import { buildSealResult, type LookupResult, type MatchResult } from './lookupResult';
import { parseVerifyToken, runLookup } from './runLookup';
import { sendPage, type HttpResponse } from './sendResponse';
import { handleVerifySeal } from './verifySeal';

/** A refusal has no attestation. It gets the result of another person's, which keeps the outcome private. */
function compareIdentity(form: IdentityForm, { outcome, deceased }: DossierData): MatchResult {
  const hasAttestation = outcome === 'certified' || outcome === 'doctor_called';
  return hasAttestation && isSameIdentity(form, deceased)
    ? { status: 'match', documentTitle: attestation.titles[outcome] }
    : { status: 'no_match', form };
}

async function lookUpMatch(verifyToken: string, form: IdentityForm): Promise<LookupResult> {
  const verification = await readVerification(verifyToken);
  if (verification.status !== 'valid') return buildSealResult(verification);
  if (!isFormComplete(form)) return { status: 'invalid_input', form };

  return getFirestore().runTransaction(async (transaction): Promise<MatchResult> => {
    const failureLimit = await readRateLimit(transaction, 'matchFailuresPerToken', verifyToken);
    if (failureLimit.isExhausted) return { status: 'rate_limited' };
    const result = compareIdentity(form, verification.publication.content.dossier);
    if (result.status === 'no_match') failureLimit.recordHit();
    return result;
  });
}

export async function handleMatchAttestation(request: Request, response: HttpResponse): Promise<void> {
  // A bookmarked or shared result arrives as a GET, without the form.
  if (request.method !== 'POST') return handleVerifySeal(request, response);
  const verifyToken = parseVerifyToken(request.path);
  const form = parseIdentityForm(request.body, getIsoDate(new Date().toISOString()));
  const result = await runLookup(verifyToken, (token) => lookUpMatch(token, form));
  sendPage(request, response, verifyToken, result);
}

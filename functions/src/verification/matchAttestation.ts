import { getFirestore } from 'firebase-admin/firestore';
import type { Request } from 'firebase-functions/https';

import { attestation } from '../../../src/locales/fr/attestation';
import { getIsoDate } from '../../../src/utils/format/timestamp';
import type { DossierData } from '../../../src/utils/seal/v1/dossier';
import { readRateLimit } from '../rateLimit';
import { readVerification } from '../seal/readVerification';
import { type Answer, buildSealAnswer, type MatchAnswer } from './answer';
import { type IdentityForm, isFormComplete, isSameIdentity, parseIdentityForm } from './identityForm';
import { parseVerifyToken, resolveAnswer } from './resolveAnswer';
import { type HttpResponse, sendPage } from './sendAnswer';
import { handleVerifySeal } from './verifySeal';

/** A refusal has no attestation. It answers like another person's, which keeps the outcome private. */
function compareIdentity(form: IdentityForm, { outcome, deceased }: DossierData): MatchAnswer {
  const hasAttestation = outcome === 'certified' || outcome === 'doctor_called';
  return hasAttestation && isSameIdentity(form, deceased)
    ? { status: 'match', documentTitle: attestation.titles[outcome] }
    : { status: 'no_match', form };
}

async function lookUpMatch(verifyToken: string, form: IdentityForm): Promise<Answer> {
  const verification = await readVerification(verifyToken);
  if (verification.status !== 'valid') return buildSealAnswer(verification);
  if (!isFormComplete(form)) return { status: 'invalid_input', form };

  return getFirestore().runTransaction(async (transaction): Promise<MatchAnswer> => {
    const failureLimit = await readRateLimit(transaction, 'matchFailuresPerToken', verifyToken);
    if (failureLimit.isExhausted) return { status: 'rate_limited' };
    const answer = compareIdentity(form, verification.publication.content.dossier);
    if (answer.status === 'no_match') failureLimit.recordHit();
    return answer;
  });
}

export async function handleMatchAttestation(request: Request, response: HttpResponse): Promise<void> {
  // A bookmarked or shared result arrives as a GET, without the form.
  if (request.method !== 'POST') return handleVerifySeal(request, response);
  const verifyToken = parseVerifyToken(request.path);
  const form = parseIdentityForm(request.body, getIsoDate(new Date().toISOString()));
  const answer = await resolveAnswer(verifyToken, (token) => lookUpMatch(token, form));
  sendPage(request, response, verifyToken, answer);
}

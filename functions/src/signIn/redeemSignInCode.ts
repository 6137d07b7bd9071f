import { getAuth } from 'firebase-admin/auth';
import type { CallableRequest } from 'firebase-functions/https';
import { z } from 'zod';

import { removeSeparators } from '../../../src/utils/format/normalizeText';
import { MAX_TEXT_LENGTH } from '../../../src/utils/limits';
import type { RedeemSignInCodeRequest, RedeemSignInCodeResponse } from '../../../src/utils/server/contracts';
import { emailSchema, findAccount } from '../accounts';
import { enforceRateLimit } from '../callable/enforceRateLimit';
import { createRefusal, parseRequestData } from '../callable/refusal';
import { getCallerNetwork } from './callerNetwork';
import { computeKeyedHash } from './keyedHash';
import { consumeSignInCode } from './signInCodes';

const requestSchema: z.ZodType<RedeemSignInCodeRequest> = z.object({
  email: emailSchema,
  code: z.string().max(MAX_TEXT_LENGTH).transform(removeSeparators),
});

export async function handleRedeemSignInCode(
  request: CallableRequest<unknown>,
): Promise<RedeemSignInCodeResponse> {
  const { email, code } = parseRequestData(requestSchema, request.data);
  const callerNetwork = getCallerNetwork(request.rawRequest.get('x-forwarded-for'));
  await enforceRateLimit('codeRedemptionsPerCaller', computeKeyedHash(callerNetwork));

  const result = await consumeSignInCode(email, code);
  if (result === 'too_many_attempts') {
    throw createRefusal('too_many_attempts', 'Too many failed attempts for this email in the last hour');
  }
  // A custom token would recreate an account that was deleted after the code was sent.
  const account = result === 'redeemed' ? await findAccount(email) : null;
  if (account === null || account.disabled) {
    throw createRefusal('invalid_code', 'The code is wrong, expired or already used');
  }
  return { customToken: await getAuth().createCustomToken(account.uid) };
}

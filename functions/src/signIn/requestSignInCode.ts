import type { CallableRequest } from 'firebase-functions/https';
import { logger } from 'firebase-functions/logger';
import { z } from 'zod';

import type { RequestSignInCodeRequest } from '../../../src/utils/server/contracts';
import { emailSchema, findAccount } from '../accounts';
import { enforceRateLimit } from '../callable/enforceRateLimit';
import { createRefusal, parseRequestData } from '../callable/refusal';
import { getErrorCode } from '../getErrorCode';
import { getCallerNetwork } from './callerNetwork';
import type { CodeMailer } from './codeMailer';
import { computeKeyedHash } from './keyedHash';
import { issueSignInCode } from './signInCodes';

const requestSchema: z.ZodType<RequestSignInCodeRequest> = z.object({
  email: emailSchema,
  language: z.enum(['fr', 'en']).default('fr'),
});

/** The response is the same whether or not `email` has an account, during an SMTP outage too. */
export async function handleRequestSignInCode(
  request: CallableRequest<unknown>,
  mailer: CodeMailer,
): Promise<Record<string, never>> {
  const { email, language } = parseRequestData(requestSchema, request.data);
  const callerNetwork = getCallerNetwork(request.rawRequest.get('x-forwarded-for'));
  await enforceRateLimit('codeRequestsPerCaller', computeKeyedHash(callerNetwork));
  await enforceRateLimit('codeRequestsPerAddress', computeKeyedHash(email));

  const account = await findAccount(email);
  const code = account === null || account.disabled ? null : await issueSignInCode(email);
  try {
    await (code === null ? mailer.checkConnection() : mailer.sendCode(email, code, language));
  } catch (error) {
    logger.error('SMTP request failed', { errorCode: getErrorCode(error) });
    throw createRefusal('mail_unavailable', 'The SMTP server did not accept the request');
  }
  return {};
}

import type { Request } from 'firebase-functions/https';

import { readVerification } from '../seal/readVerification';
import { buildSealAnswer } from './answer';
import { parseVerifyToken, resolveAnswer } from './resolveAnswer';
import { type HttpResponse, sendJson, sendPage } from './sendAnswer';

export async function handleVerifySeal(request: Request, response: HttpResponse): Promise<void> {
  const verifyToken = parseVerifyToken(request.path);
  const answer = await resolveAnswer(verifyToken, (token) => readVerification(token).then(buildSealAnswer));
  if (request.accepts('html', 'json') === 'json') sendJson(response, answer);
  else sendPage(request, response, verifyToken, answer);
}

import type { Request } from 'firebase-functions/https';

import { readVerification } from '../seal/readVerification';
import { buildSealResult } from './lookupResult';
import { parseVerifyToken, runLookup } from './runLookup';
import { sendJson, sendPage, type HttpResponse } from './sendResponse';

export async function handleVerifySeal(request: Request, response: HttpResponse): Promise<void> {
  const verifyToken = parseVerifyToken(request.path);
  const result = await runLookup(verifyToken, (token) => readVerification(token).then(buildSealResult));
  if (request.accepts('html', 'json') === 'json') sendJson(response, result);
  else sendPage(request, response, verifyToken, result);
}

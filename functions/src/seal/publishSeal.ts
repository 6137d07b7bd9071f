import type { CallableRequest } from 'firebase-functions/https';

import type { PublishSealResponse } from '../../../src/utils/server/contracts';
import { requireNurse } from '../callable/requireNurse';
import { storePublication } from './storePublication';
import { validatePublication } from './validatePublication';

export async function handlePublishSeal(request: CallableRequest<unknown>): Promise<PublishSealResponse> {
  const authUid = await requireNurse(request);
  const publication = validatePublication(request.data, authUid);
  await storePublication(publication);
  return { verifyToken: publication.seal.verifyToken };
}

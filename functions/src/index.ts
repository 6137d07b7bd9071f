import { initializeApp } from 'firebase-admin/app';
import { onCall } from 'firebase-functions/https';
import { setGlobalOptions } from 'firebase-functions/options';

import { SERVER_REGION } from '../../src/utils/serverRegion';
import { handlePublishSeal } from './seal/publishSeal';

initializeApp();
setGlobalOptions({ region: SERVER_REGION, maxInstances: 10 });

export const publishSeal = onCall(handlePublishSeal);

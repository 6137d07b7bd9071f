import { initializeApp } from 'firebase-admin/app';
import { onCall, onRequest } from 'firebase-functions/https';
import { setGlobalOptions } from 'firebase-functions/options';

import { SERVER_REGION } from '../../src/utils/server/contracts';
import { createSpeechProvider } from './dictation/speechProvider';
import { handleTranscribeAudio } from './dictation/transcribeAudio';
import * as parameters from './parameters';
import { handlePublishSeal } from './seal/publishSeal';
import { createCodeMailer } from './signIn/codeMailer';
import { handleRedeemSignInCode } from './signIn/redeemSignInCode';
import { handleRequestSignInCode } from './signIn/requestSignInCode';
import { handleMatchAttestation } from './verification/matchAttestation';
import { handleVerifySeal } from './verification/verifySeal';

const SPEECH_TIMEOUT_MS = 45_000;

initializeApp();
setGlobalOptions({ region: SERVER_REGION, maxInstances: 10, memory: '512MiB' });

export const publishSeal = onCall(handlePublishSeal);
export const verifySeal = onRequest(handleVerifySeal);
export const matchAttestation = onRequest(handleMatchAttestation);

export const requestSignInCode = onCall(
  { secrets: [parameters.signInCodeKey, parameters.smtpPassword] },
  (request) => {
    const mailer = createCodeMailer({
      host: parameters.smtpHost.value(),
      port: parameters.smtpPort.value(),
      user: parameters.smtpUser.value(),
      password: parameters.smtpPassword.value(),
      fromAddress: parameters.mailFromAddress.value(),
    });
    return handleRequestSignInCode(request, mailer);
  },
);

export const redeemSignInCode = onCall({ secrets: [parameters.signInCodeKey] }, handleRedeemSignInCode);

// A request holds several copies of up to 5 MB of audio: the default of 80 per instance would not fit.
export const transcribeAudio = onCall({ secrets: [parameters.speechApiKey], concurrency: 8 }, (request) => {
  const provider = createSpeechProvider({
    url: parameters.speechApiUrl.value(),
    model: parameters.speechModel.value(),
    apiKey: parameters.speechApiKey.value(),
    timeoutMs: SPEECH_TIMEOUT_MS,
  });
  return handleTranscribeAudio(request, provider);
});

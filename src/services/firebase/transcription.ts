import { type Functions, httpsCallable } from 'firebase/functions';

import { encodeBase64 } from '../../utils/encoding/bytes';
import {
  getRefusalReason,
  type TranscribeAudioRequest,
  type TranscribeAudioResponse,
} from '../../utils/server/contracts';
import type { TranscriptionResult, TranscriptionService } from './transcriptionTypes';

/** Covers the upload on a weak network and the server's own timeout for the provider. */
const TRANSCRIPTION_TIMEOUT_MS = 3 * 60 * 1000;

function classifyError(error: unknown): TranscriptionResult {
  switch (getRefusalReason(error)) {
    case null:
    case 'unauthenticated':
    case 'rate_limited':
      return { status: 'unavailable' };
    case 'provider_error':
      return { status: 'provider_error' };
    default:
      return { status: 'refused' };
  }
}

export function createFirebaseTranscription(functions: Functions): TranscriptionService {
  const callTranscribeAudio = httpsCallable<TranscribeAudioRequest, TranscribeAudioResponse>(
    functions,
    'transcribeAudio',
    { timeout: TRANSCRIPTION_TIMEOUT_MS },
  );
  return {
    async transcribeAudio(audio) {
      try {
        const { data } = await callTranscribeAudio({ audioBase64: encodeBase64(audio) });
        return { status: 'transcribed', text: data.text };
      } catch (error) {
        return classifyError(error);
      }
    },
  };
}

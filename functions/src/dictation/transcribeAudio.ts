import type { CallableRequest } from 'firebase-functions/https';
import { logger } from 'firebase-functions/logger';
import { z } from 'zod';

import { MAX_DICTATION_BYTES, MAX_DICTATION_DURATION_MS } from '../../../src/utils/limits';
import type { TranscribeAudioRequest, TranscribeAudioResponse } from '../../../src/utils/server/contracts';
import { enforceRateLimit } from '../callable/enforceRateLimit';
import { createRefusal, parseRequestData } from '../callable/refusal';
import { requireNurse } from '../callable/requireNurse';
import { readMp4DurationMs } from './mp4Duration';
import type { SpeechProvider } from './speechProvider';

/** A recorder that is stopped at the limit writes slightly more than the limit. */
const DURATION_TOLERANCE_MS = 5_000;

const requestSchema: z.ZodType<TranscribeAudioRequest> = z.object({ audioBase64: z.string().min(1) });

function decodeAudio(audioBase64: string): Buffer<ArrayBuffer> {
  const audio = Buffer.from(audioBase64, 'base64');
  if (audio.length > MAX_DICTATION_BYTES) {
    throw createRefusal(
      'audio_too_large',
      `Invalid audio size: expected at most ${MAX_DICTATION_BYTES} bytes, received ${audio.length}`,
    );
  }
  // Buffer.from skips invalid characters instead of throwing.
  if (audio.toString('base64') !== audioBase64) {
    throw createRefusal('invalid_request', 'Invalid data.audioBase64: expected padded base64');
  }
  const durationMs = readMp4DurationMs(audio);
  if (durationMs !== null && durationMs > MAX_DICTATION_DURATION_MS + DURATION_TOLERANCE_MS) {
    throw createRefusal(
      'audio_too_long',
      `Invalid audio duration: expected at most ${MAX_DICTATION_DURATION_MS} ms, received ${durationMs}`,
    );
  }
  return audio;
}

/** Neither the audio nor the text is stored or logged. */
export async function handleTranscribeAudio(
  request: CallableRequest<unknown>,
  provider: SpeechProvider,
): Promise<TranscribeAudioResponse> {
  const authUid = await requireNurse(request);
  const audio = decodeAudio(parseRequestData(requestSchema, request.data).audioBase64);
  await enforceRateLimit('transcriptionsPerNurse', authUid);

  const result = await provider.transcribeAudio(audio);
  if (result.status === 'failed') {
    logger.warn('Speech provider request failed', { cause: result.cause });
    throw createRefusal('provider_error', `The speech provider request failed: ${result.cause}`);
  }
  return { text: result.text.trim() };
}

import { z } from 'zod';

import { isLoopbackHost } from '../isLoopbackHost';

type SpeechResult =
  | { status: 'transcribed'; text: string }
  /** `cause` is safe to log: it holds neither the audio nor the provider's reply. */
  | { status: 'failed'; cause: 'timeout' | 'connection_error' | 'malformed_reply' | `http_${number}` };

export interface SpeechProvider {
  /** `audio` is AAC in an MPEG-4 container, spoken in French. */
  transcribeAudio(audio: Uint8Array<ArrayBuffer>): Promise<SpeechResult>;
}

export interface SpeechProviderSettings {
  url: string;
  model: string;
  apiKey: string;
  timeoutMs: number;
}

const replySchema = z.object({ text: z.string() });

function parseReply(replyText: string): SpeechResult {
  try {
    return { status: 'transcribed', text: replySchema.parse(JSON.parse(replyText)).text };
  } catch {
    return { status: 'failed', cause: 'malformed_reply' };
  }
}

/** The client of `POST /v1/audio/transcriptions`, the multipart API of Scaleway, OVHcloud and Mistral. */
export function createSpeechProvider({
  url,
  model,
  apiKey,
  timeoutMs,
}: SpeechProviderSettings): SpeechProvider {
  const { protocol, hostname } = new URL(url);
  if (protocol !== 'https:' && !isLoopbackHost(hostname)) {
    throw new Error(`Invalid SPEECH_API_URL protocol: expected https:, received ${protocol}`);
  }
  return {
    async transcribeAudio(audio) {
      const body = new FormData();
      body.append('file', new File([audio], 'dictation.m4a', { type: 'audio/mp4' }));
      body.append('model', model);
      body.append('language', 'fr');
      const signal = AbortSignal.timeout(timeoutMs);
      try {
        const response = await fetch(url, {
          method: 'POST',
          headers: { authorization: `Bearer ${apiKey}` },
          body,
          signal,
          // A redirect would send the audio to a host that the owner did not choose.
          redirect: 'manual',
        });
        const replyText = await response.text();
        if (!response.ok) return { status: 'failed', cause: `http_${response.status}` };
        return parseReply(replyText);
      } catch {
        return { status: 'failed', cause: signal.aborted ? 'timeout' : 'connection_error' };
      }
    },
  };
}

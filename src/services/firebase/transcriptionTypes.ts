export type TranscriptionResult =
  /** `text` is empty when the provider heard no speech. */
  | { status: 'transcribed'; text: string }
  /** The provider failed. It uses one retry. */
  | { status: 'provider_error' }
  /** No network, an outage or a rate limit. It uses no retry. */
  | { status: 'unavailable' }
  /** The server will never accept this request. */
  | { status: 'refused' };

export interface TranscriptionService {
  /** Never rejects. */
  transcribeAudio(audio: Uint8Array): Promise<TranscriptionResult>;
}

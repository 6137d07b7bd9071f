import type {
  TranscriptionResult,
  TranscriptionService,
} from '../../src/services/firebase/transcriptionTypes';

export interface FakeTranscription extends TranscriptionService {
  /** The answer to every request. A promise keeps requests in flight until it resolves. */
  result: TranscriptionResult | Promise<TranscriptionResult>;
  receivedAudio: Uint8Array[];
}

export function createFakeTranscription(): FakeTranscription {
  const service: FakeTranscription = {
    result: { status: 'transcribed', text: 'Sa fille est présente.' },
    receivedAudio: [],
    async transcribeAudio(audio) {
      service.receivedAudio.push(audio);
      return service.result;
    },
  };
  return service;
}

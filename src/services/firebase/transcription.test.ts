import { initializeApp } from 'firebase/app';
import { getFunctions } from 'firebase/functions';

import { createFirebaseTranscription } from './transcription';

const AUDIO = Uint8Array.of(1, 2, 3);
const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
const transcription = createFirebaseTranscription(getFunctions(initializeApp({ projectId: 'demo-egard' })));

function mockReply(status: number, body: object): void {
  fetchSpy.mockResolvedValueOnce(new Response(JSON.stringify(body), { status }));
}

test('sends the audio in base64', async () => {
  await transcription.transcribeAudio(AUDIO);

  expect(fetchSpy.mock.lastCall?.[1]?.body).toBe('{"data":{"audioBase64":"AQID"}}');
});

test('returns the text of the reply', async () => {
  mockReply(200, { result: { text: 'Bonjour.' } });

  expect(await transcription.transcribeAudio(AUDIO)).toEqual({ status: 'transcribed', text: 'Bonjour.' });
});

test('reports a network error as unavailable', async () => {
  expect(await transcription.transcribeAudio(AUDIO)).toEqual({ status: 'unavailable' });
});

test.each([
  ['provider_error', 'provider_error'],
  ['rate_limited', 'unavailable'],
  ['unauthenticated', 'unavailable'],
  ['role_missing', 'refused'],
  ['audio_too_large', 'refused'],
])('reports the refusal %s as %s', async (reason, status) => {
  mockReply(400, { error: { status: 'FAILED_PRECONDITION', message: 'Refused', details: { reason } } });

  expect(await transcription.transcribeAudio(AUDIO)).toEqual({ status });
});

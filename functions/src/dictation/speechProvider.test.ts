import {
  FAKE_SPEECH_API_KEY,
  SPEECH_API_PATH,
  type SpeechProviderServer,
  type SpeechRequest,
  startSpeechProviderServer,
} from '../../../test/fakes/speechProviderServer';
import { createSpeechProvider, type SpeechProviderSettings } from './speechProvider';

let server: SpeechProviderServer;
let requests: SpeechRequest[];
let settings: SpeechProviderSettings;

beforeEach(async () => {
  requests = [];
  server = await startSpeechProviderServer({ port: 0, onRequest: (request) => requests.push(request) });
  const url = `http://127.0.0.1:${server.port}${SPEECH_API_PATH}`;
  settings = { url, model: 'owner-model', apiKey: FAKE_SPEECH_API_KEY, timeoutMs: 60_000 };
});

afterEach(() => server.close());

function transcribeAudio(audio: string | number[], overrides: Partial<SpeechProviderSettings> = {}) {
  return createSpeechProvider({ ...settings, ...overrides }).transcribeAudio(Buffer.from(audio));
}

test('returns the text of a successful reply', async () => {
  const result = await transcribeAudio('text:Décédée à domicile.');

  expect(result).toEqual({ status: 'transcribed', text: 'Décédée à domicile.' });
});

test('sends the exact bytes, the model and the language as multipart fields', async () => {
  const bytes = [0, 13, 10, 45, 45, 255, 128];

  await transcribeAudio(bytes);

  expect(requests).toEqual([
    {
      audio: Buffer.from(bytes),
      fileName: 'dictation.m4a',
      mimeType: 'audio/mp4',
      model: 'owner-model',
      language: 'fr',
    },
  ]);
});

test('fails with 401 when the key is wrong', async () => {
  expect(await transcribeAudio('audio', { apiKey: 'wrong' })).toEqual({
    status: 'failed',
    cause: 'http_401',
  });
});

test.each([307, 429, 500])('fails on the status %d without a second request', async (statusCode) => {
  expect(await transcribeAudio(`status:${statusCode}`)).toEqual({
    status: 'failed',
    cause: `http_${statusCode}`,
  });
  expect(requests).toHaveLength(1);
});

test('fails with a timeout when the provider never replies', async () => {
  expect(await transcribeAudio('hang:', { timeoutMs: 50 })).toEqual({ status: 'failed', cause: 'timeout' });
});

test.each(['', '<html>', 'null', '{}', '{"text":42}'])('fails on the malformed reply %j', async (body) => {
  expect(await transcribeAudio(`body:${body}`)).toEqual({ status: 'failed', cause: 'malformed_reply' });
});

test('fails when the connection drops', async () => {
  expect(await transcribeAudio('reset:')).toEqual({ status: 'failed', cause: 'connection_error' });
});

test('refuses to be created for a remote URL without TLS', () => {
  expect(() => createSpeechProvider({ ...settings, url: 'http://speech.invalid/v1' })).toThrow(
    'Invalid SPEECH_API_URL protocol: expected https:, received http:',
  );
});

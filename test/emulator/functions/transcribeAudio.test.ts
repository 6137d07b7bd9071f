import { adminFirestore } from '../../../dev/emulators/admin';
import { MAX_DICTATION_BYTES, MAX_DICTATION_DURATION_MS } from '../../../src/utils/limits';
import { buildMp4File } from '../../builders/mp4';
import { FAKE_TRANSCRIPT } from '../../fakes/speechProviderServer';
import {
  type Caller,
  callFunction,
  createSignedInAccount,
  type SignedInAccount,
} from '../../support/server/callFunction';
import { exhaustRateLimit } from '../../support/server/rateLimits';

let nurse: SignedInAccount;

beforeEach(async () => {
  nurse = await createSignedInAccount();
});

function callTranscribeAudio(audio: Buffer | string, caller: Caller = nurse) {
  return callFunction('transcribeAudio', { audioBase64: Buffer.from(audio).toString('base64') }, caller);
}

test('returns the trimmed text of the provider', async () => {
  const { result } = await callTranscribeAudio('text: Sa fille est présente.\n');

  expect(result).toEqual({ text: 'Sa fille est présente.' });
});

test('stores only the time of the request', async () => {
  await callTranscribeAudio('text:Sa fille est présente.');

  const rateLimit = await adminFirestore.doc(`rateLimits/transcriptionsPerNurse:${nurse.authUid}`).get();
  expect(rateLimit.data()).toEqual({ hitTimesMs: [expect.any(Number)], expiresAt: expect.anything() });
});

test('reports a provider failure without the reply of the provider', async () => {
  const { refusalReason, error } = await callTranscribeAudio('body:Sa fille est présente.');

  expect(refusalReason).toBe('provider_error');
  expect(error?.message).toBe('The speech provider request failed: malformed_reply');
});

test('refuses an anonymous caller', async () => {
  expect((await callTranscribeAudio('audio', {})).refusalReason).toBe('unauthenticated');
});

test('refuses an account without the role', async () => {
  const account = await createSignedInAccount({ hasRole: false });

  expect((await callTranscribeAudio('audio', account)).refusalReason).toBe('role_missing');
});

test.each([
  ['size', Buffer.alloc(MAX_DICTATION_BYTES)],
  ['duration', buildMp4File(MAX_DICTATION_DURATION_MS + 300)],
])('accepts audio at the %s limit', async (_limit, audio) => {
  expect((await callTranscribeAudio(audio)).result).toEqual({ text: FAKE_TRANSCRIPT });
});

test('refuses audio over the size limit', async () => {
  const { refusalReason } = await callTranscribeAudio(Buffer.alloc(MAX_DICTATION_BYTES + 1));

  expect(refusalReason).toBe('audio_too_large');
});

test('refuses audio over the duration limit', async () => {
  const { refusalReason } = await callTranscribeAudio(buildMp4File(MAX_DICTATION_DURATION_MS + 10_000));

  expect(refusalReason).toBe('audio_too_long');
});

test.each(['', 'not base64!', 42])('refuses the audioBase64 %j', async (audioBase64) => {
  expect((await callFunction('transcribeAudio', { audioBase64 }, nurse)).refusalReason).toBe(
    'invalid_request',
  );
});

test('limits the requests of one nurse and not those of another', async () => {
  await exhaustRateLimit('transcriptionsPerNurse', nurse.authUid);

  expect((await callTranscribeAudio('audio')).refusalReason).toBe('rate_limited');
  expect((await callTranscribeAudio('audio', await createSignedInAccount())).result).toBeDefined();
});

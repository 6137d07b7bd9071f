import {
  buildDossierId,
  buildFrozenDossier,
  DICTATION_ID,
  DOSSIER_ID,
} from '../../../test/builders/dossiers';
import { createFakeTranscription } from '../../../test/fakes/fakeTranscription';
import {
  addOwnDraft,
  closeAccounts,
  createTestDevice,
  editContext,
  getContext,
  startAccount,
} from '../../../test/support/testDevice';
import type { TranscriptionResult } from '../../services/firebase/transcriptionTypes';
import { encodeUtf8 } from '../../utils/encoding/bytes';
import { MAX_CONTEXT_LENGTH } from '../../utils/limits';
import type { AccountStore } from '../account/accountState';
import { discardDictation, enqueueDictation } from './dictationActions';
import { startDictationQueue } from './startDictationQueue';

const AUDIO = encodeUtf8('clear audio');
const HOUR_MS = 60 * 60 * 1000;
const TRANSCRIBED: TranscriptionResult = { status: 'transcribed', text: 'Dicté.' };

function enqueueAudio(store: AccountStore, id = DICTATION_ID, dossierId = DOSSIER_ID) {
  return enqueueDictation(
    store,
    dossierId,
    { id, recordedAt: '2027-01-10T02:45:00+01:00', durationMs: 4000 },
    AUDIO,
  );
}

/** A draft with one dictation, whose first request has been sent. */
async function startQueue(result: TranscriptionResult | Promise<TranscriptionResult>, contextText = 'Tapé.') {
  const services = { ...createTestDevice(), transcription: createFakeTranscription() };
  services.transcription.result = result;
  const store = await startAccount(services);
  addOwnDraft(store, { contextText });
  const stopQueue = startDictationQueue(store, services);
  await enqueueAudio(store);
  await jest.advanceTimersByTimeAsync(0);
  return { services, store, stopQueue };
}

async function startQueueInFlight() {
  let resolveRequest: (result: TranscriptionResult) => void = () => {};
  const queue = await startQueue(new Promise((resolve) => (resolveRequest = resolve)));
  async function finishRequest() {
    resolveRequest(TRANSCRIBED);
    await jest.advanceTimersByTimeAsync(HOUR_MS);
  }
  return { ...queue, finishRequest };
}

function getDictations(store: AccountStore) {
  return store.getState().drafts[DOSSIER_ID]?.dictations;
}

beforeEach(() => jest.useFakeTimers());
afterEach(async () => {
  await closeAccounts();
  jest.useRealTimers();
});

test('appends the transcript to the typed text', async () => {
  const { store } = await startQueue(TRANSCRIBED);

  expect(getContext(store, DOSSIER_ID)).toBe('Tapé.\nDicté.');
});

test('deletes the audio once it is transcribed', async () => {
  const { services } = await startQueue(TRANSCRIBED);
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(services.files.contents.size).toBe(0);
});

test('stores queued audio only encrypted', async () => {
  const { services } = await startQueue({ status: 'unavailable' });

  const files = [...services.files.contents.values()].map((bytes) => Buffer.from(bytes).toString());
  expect(files).toEqual([expect.not.stringContaining('clear audio')]);
});

test('keeps what is typed during the request', async () => {
  const { store, finishRequest } = await startQueueInFlight();
  editContext(store, DOSSIER_ID, 'Tapé ensuite.');

  await finishRequest();

  expect(getContext(store, DOSSIER_ID)).toBe('Tapé ensuite.\nDicté.');
});

test('sends the audio once when the network and the app state change during the request', async () => {
  const { services, finishRequest } = await startQueueInFlight();
  services.network.setConnected(true);
  services.appState.setStatus('active');

  await finishRequest();

  expect(services.transcription.receivedAudio).toEqual([AUDIO]);
});

test('drops the late transcript of a discarded dictation', async () => {
  const { store, finishRequest } = await startQueueInFlight();
  await discardDictation(store, DOSSIER_ID, DICTATION_ID);

  await finishRequest();

  expect(getContext(store, DOSSIER_ID)).toBe('Tapé.');
});

test('leaves a sealed dossier untouched by a late transcript', async () => {
  const { store, finishRequest } = await startQueueInFlight();
  const seal = await store.actions.sealDraft(buildFrozenDossier());

  await finishRequest();

  expect(store.getState().drafts).toEqual({});
  expect((await store.actions.readSealedDossier(DOSSIER_ID)).seal).toEqual(seal);
});

test('uses no retry while offline', async () => {
  const { store } = await startQueue({ status: 'unavailable' });

  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(getDictations(store)).toMatchObject([{ status: 'queued', failureCount: 0 }]);
});

test('transcribes as soon as the network returns', async () => {
  const { services, store } = await startQueue({ status: 'unavailable' });
  services.transcription.result = TRANSCRIBED;

  services.network.setConnected(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(getContext(store, DOSSIER_ID)).toBe('Tapé.\nDicté.');
});

test('fails after 3 retries on provider errors', async () => {
  const { services, store } = await startQueue({ status: 'provider_error' });

  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(services.transcription.receivedAudio).toHaveLength(4);
  expect(getDictations(store)).toMatchObject([{ status: 'failed' }]);
});

test.each<[string, TranscriptionResult, string, string]>([
  ['is refused', { status: 'refused' }, 'Tapé.', 'failed'],
  ['holds no speech', { status: 'transcribed', text: ' ' }, 'Tapé.', 'failed'],
  ['does not fit in the notes', TRANSCRIBED, 'a'.repeat(MAX_CONTEXT_LENGTH - 6), 'too_long'],
])('keeps the text and the audio when the dictation %s', async (_, result, contextText, status) => {
  const { store } = await startQueue(result, contextText);
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(store.getState().drafts[DOSSIER_ID]).toMatchObject({
    dossier: { contextText },
    dictations: [{ status }],
  });
  expect(await store.actions.readEncryptedFile('audio', DICTATION_ID)).toEqual(AUDIO);
});

test('transcribes the dictations of every draft', async () => {
  const { store } = await startQueue(TRANSCRIBED);
  const otherDraft = addOwnDraft(store, { id: buildDossierId(2), contextText: '' });

  await enqueueAudio(store, buildDossierId(901), otherDraft.id);
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(getContext(store, otherDraft.id)).toBe('Dicté.');
});

test('appends once after a restart, when the first transcript could not be saved', async () => {
  const { services, store, stopQueue, finishRequest } = await startQueueInFlight();
  await store.actions.flushWrites();
  services.failures.inject('database.setMany');
  await finishRequest();
  stopQueue();
  await closeAccounts();
  services.failures.clear();

  const restartedStore = await startAccount(services);
  startDictationQueue(restartedStore, services);
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(getContext(restartedStore, DOSSIER_ID)).toBe('Tapé.\nDicté.');
});

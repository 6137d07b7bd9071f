import { DOSSIER_ID } from '../../../test/builders/dossiers';
import { type Interceptor, interceptCalls } from '../../../test/support/interceptCalls';
import {
  addOwnDraft,
  closeAccounts,
  createTestDevice,
  editContext,
  sealOwnDraft,
  startAccount,
} from '../../../test/support/testDevice';
import { REQUEST_TIMEOUT_MS } from './requestSender';
import { UPLOAD_DEBOUNCE_MS } from './syncEngine';

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(async () => {
  await closeAccounts();
  jest.useRealTimers();
});

/** Records the time of each call of `methodName`, and routes it through `intercept`. */
async function startRecording(methodName: string, intercept: Interceptor = (call) => call()) {
  const device = createTestDevice();
  const callTimesMs: number[] = [];
  const backend = interceptCalls(device.backend, (call, name, args) => {
    if (name !== methodName) return call();
    callTimesMs.push(Date.now());
    return intercept(call, name, args);
  });
  return { device, callTimesMs, store: await startAccount({ ...device, backend }) };
}

async function startWithUnsentSeal() {
  const { device, store, callTimesMs } = await startRecording('publishSeal');
  device.backend.setOnline(false);
  await sealOwnDraft(store);
  await jest.advanceTimersByTimeAsync(0);
  return { device, store, callTimesMs };
}

test('uploads a burst of edits once, after a pause', async () => {
  const { store, callTimesMs } = await startRecording('saveDraft');
  addOwnDraft(store);
  await jest.advanceTimersByTimeAsync(1_000);
  editContext(store, DOSSIER_ID, 'a');

  await jest.advanceTimersByTimeAsync(60_000);

  expect(callTimesMs).toEqual([1_000 + UPLOAD_DEBOUNCE_MS]);
});

test('retries with a delay that doubles from 5 s to 10 min', async () => {
  const { callTimesMs } = await startWithUnsentSeal();

  await jest.advanceTimersByTimeAsync(1_835_000);

  const delaysInSeconds = callTimesMs
    .slice(1)
    .map((timeMs, index) => (timeMs - (callTimesMs[index] ?? 0)) / 1_000);
  expect(delaysInSeconds).toEqual([5, 10, 20, 40, 80, 160, 320, 600, 600]);
});

test('uploads on reconnection', async () => {
  const { device, store } = await startWithUnsentSeal();
  device.backend.setOnline(true);

  device.network.setConnected(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(store.getState()).toMatchObject({ syncItems: [], isOffline: false });
});

test('uploads on return to the foreground', async () => {
  const { device, store } = await startWithUnsentSeal();
  device.backend.setOnline(true);

  device.appState.setStatus('active');
  await jest.advanceTimersByTimeAsync(0);

  expect(store.getState().syncItems).toEqual([]);
});

test('uploads although the connectivity hint is stuck on offline', async () => {
  const { device, store } = await startRecording('publishSeal');
  device.network.setConnected(false);

  await sealOwnDraft(store);
  await jest.advanceTimersByTimeAsync(0);

  expect(store.getState()).toMatchObject({ syncItems: [], isOffline: false });
});

test('ends as synced when the acknowledgement is lost and the request times out', async () => {
  const responses = [new Promise(() => {})];
  const { store, callTimesMs } = await startRecording('publishSeal', (call) =>
    call().then(() => responses.pop()),
  );
  await sealOwnDraft(store);

  await jest.advanceTimersByTimeAsync(60_000);

  expect(callTimesMs).toEqual([0, REQUEST_TIMEOUT_MS + 5_000]);
  expect(store.getState().syncItems).toEqual([]);
});

test('keeps pending an edit made during the request', async () => {
  const { store } = await startRecording('saveDraft', (call) => {
    editContext(store, DOSSIER_ID, 'during the request');
    return call();
  });
  addOwnDraft(store);

  await jest.advanceTimersByTimeAsync(UPLOAD_DEBOUNCE_MS);

  expect(store.getState().syncItems).toMatchObject([{ id: DOSSIER_ID, syncState: 'pending' }]);
});

import {
  alterSeal,
  AUTH_UID,
  buildCertifiedDraft,
  buildDossierId,
  buildSeal,
  DOSSIER_ID,
} from '../../../test/builders/dossiers';
import { createFakeBackend, type FakeBackend } from '../../../test/fakes/fakeBackend';
import { interceptCalls } from '../../../test/support/interceptCalls';
import {
  closeAccounts,
  createTestDevice,
  sealOwnDraft,
  startAccount,
} from '../../../test/support/testDevice';

afterEach(closeAccounts);

function createBackendWithFiveSeals(): FakeBackend {
  const backend = createFakeBackend({ pageSize: 2 });
  for (const id of [1, 2, 3, 4, 5].map(buildDossierId))
    backend.setSeal(id, buildSeal(buildCertifiedDraft({ id })));
  return backend;
}

async function interruptAfterFirstPage() {
  const device = createTestDevice(createBackendWithFiveSeals());
  const backend = interceptCalls(device.backend, (call, methodName) => {
    const response = call();
    if (methodName === 'fetchSeals') device.backend.setOnline(false);
    return response;
  });
  return { device, store: await startAccount({ ...device, backend }) };
}

test('restores every page of the archive', async () => {
  const store = await startAccount(createTestDevice(createBackendWithFiveSeals()));

  await store.actions.loadArchive();

  expect(store.getState().archiveEntries).toHaveLength(5);
  expect(store.getState()).toMatchObject({ restoreStatus: 'complete', syncItems: [] });
});

test('reports how far an interrupted restore went', async () => {
  const { store } = await interruptAfterFirstPage();

  expect(store.getState()).toMatchObject({
    restoreStatus: 'interrupted',
    serverSealCount: 5,
    restoreProgress: { fetchedSealCount: 2 },
  });
});

test('resumes after a restart at the page where it stopped', async () => {
  const { device, store } = await interruptAfterFirstPage();
  await store.close();
  device.backend.setOnline(true);
  const fetchSeals = jest.spyOn(device.backend, 'fetchSeals');

  const { getState } = await startAccount(device);

  expect(fetchSeals).not.toHaveBeenCalledWith(AUTH_UID, null);
  expect(getState()).toMatchObject({ restoreStatus: 'complete', restoreProgress: { fetchedSealCount: 5 } });
});

test('restores a seal without its identifiers', async () => {
  const { actions } = await startAccount(createTestDevice(createBackendWithFiveSeals()));

  expect((await actions.readSealedDossier(DOSSIER_ID)).deviceSecret).toBeNull();
});

test('shows an altered server seal as altered, without its content', async () => {
  const device = createTestDevice();
  device.backend.setSeal(DOSSIER_ID, alterSeal(buildSeal()));
  const store = await startAccount(device);

  await store.actions.loadArchive();

  expect(store.getState().archiveEntries).toMatchObject([{ summary: null }]);
  expect((await store.actions.readSealedDossier(DOSSIER_ID)).check).toEqual({ status: 'altered' });
});

test('shows as altered an intact seal that was moved to another dossier', async () => {
  const device = createTestDevice();
  device.backend.setSeal(buildDossierId(2), buildSeal());

  const { actions } = await startAccount(device);

  expect((await actions.readSealedDossier(buildDossierId(2))).check).toEqual({ status: 'altered' });
});

test('never replaces a good local seal with an altered one', async () => {
  const device = createTestDevice();
  const store = await startAccount(device);
  const seal = await sealOwnDraft(store);
  device.backend.setSeal(DOSSIER_ID, alterSeal(seal));

  await store.actions.syncNow();

  expect((await store.actions.readSealedDossier(DOSSIER_ID)).seal).toEqual(seal);
});

test('stops reporting as refused a seal that it finds on the server', async () => {
  const device = createTestDevice();
  device.backend.setRole(AUTH_UID, false);
  const store = await startAccount(device);
  device.backend.setSeal(DOSSIER_ID, await sealOwnDraft(store));

  await store.actions.syncNow();

  expect(store.getState().syncItems).toEqual([]);
});

test('restores the audit events of another phone, page by page', async () => {
  const backend = createBackendWithFiveSeals();
  const [first, second] = [
    await startAccount(createTestDevice(backend)),
    await startAccount(createTestDevice(backend)),
  ];
  for (let count = 0; count < 3; count++) first.actions.recordAuditEvent(DOSSIER_ID, 'qr_shown');
  await first.actions.syncNow();

  await second.actions.syncNow();

  expect((await second.actions.readSealedDossier(DOSSIER_ID)).auditEvents).toHaveLength(3);
});

test('does not fetch back the events that it uploaded', async () => {
  const device = createTestDevice(createBackendWithFiveSeals());
  const { actions } = await startAccount(device);
  const fetchEvents = jest.spyOn(device.backend, 'fetchEvents');
  actions.recordAuditEvent(DOSSIER_ID, 'qr_shown');

  await actions.syncNow();

  expect(fetchEvents).not.toHaveBeenCalled();
});

import {
  AUTH_UID,
  buildDossierId,
  buildFrozenDossier,
  buildNurse,
  DOSSIER_ID,
} from '../../../test/builders/dossiers';
import {
  addOwnDraft,
  closeAccounts,
  createTestDevice,
  editContext,
  getContext,
  getRawDatabase,
  sealOwnDraft,
  startAccount,
} from '../../../test/support/testDevice';

const DAMAGED_TEXT = 'damaged';
const OTHER_ID = buildDossierId(2);

afterEach(closeAccounts);

describe('a failed write', () => {
  async function startWithFullDisk() {
    const device = createTestDevice();
    const store = await startAccount(device);
    const dossier = addOwnDraft(store);
    await store.actions.syncNow();
    device.failures.inject('database.setMany');
    return { device, store, dossier };
  }

  test('is reported, and the edit stays in memory', async () => {
    const { store } = await startWithFullDisk();

    editContext(store, DOSSIER_ID, 'edited');

    await expect(store.actions.flushWrites()).rejects.toThrow('database.setMany');
    expect(store.getState().hasSaveFailed).toBe(true);
    expect(getContext(store, DOSSIER_ID)).toBe('edited');
  });

  test('is repaired by a retry', async () => {
    const { device, store } = await startWithFullDisk();
    editContext(store, DOSSIER_ID, 'edited');
    await Promise.allSettled([store.actions.flushWrites()]);
    device.failures.clear();

    await store.actions.flushWrites();

    expect(store.getState().hasSaveFailed).toBe(false);
    expect(getContext(await startAccount(device), DOSSIER_ID)).toBe('edited');
  });

  test('refuses the seal, keeps the draft and publishes nothing', async () => {
    const { device, store, dossier } = await startWithFullDisk();

    await expect(store.actions.sealDraft(buildFrozenDossier(dossier))).rejects.toThrow('database.setMany');

    await store.actions.syncNow();
    expect(store.getState().drafts).toHaveProperty(DOSSIER_ID);
    expect(device.backend.documents.seals.size).toBe(0);
  });

  test('does not hold up the publication of a seal that is on disk', async () => {
    const device = createTestDevice();
    const store = await startAccount(device);
    await sealOwnDraft(store);
    device.failures.inject('database.setMany');
    addOwnDraft(store, { id: OTHER_ID });

    await store.actions.syncNow();

    expect(device.backend.documents.seals.has(DOSSIER_ID)).toBe(true);
  });
});

describe('a failed read', () => {
  test('refuses to open the account instead of showing it empty', async () => {
    const device = createTestDevice();
    addOwnDraft(await startAccount(device));
    device.failures.inject('database.getMany');

    await expect(startAccount(device)).rejects.toThrow('database.getMany');
  });

  test('marks the archive as failed instead of showing it empty', async () => {
    const device = createTestDevice();
    const store = await startAccount(device);
    await sealOwnDraft(store);
    device.failures.inject('database.getMany');

    await store.actions.loadArchive();

    expect(store.getState().archiveStatus).toBe('failed');
  });
});

describe('an unreadable record', () => {
  /** Stores a profile, the draft `OTHER_ID` and the seal `DOSSIER_ID`, then damages the value at `key`. */
  async function restartWithDamage(key: string, { isOnline }: { isOnline: boolean }) {
    const device = createTestDevice();
    device.backend.setOnline(isOnline);
    const firstStore = await startAccount(device);
    firstStore.actions.saveNurse(buildNurse());
    const draft = addOwnDraft(firstStore, { id: OTHER_ID });
    const seal = await sealOwnDraft(firstStore);
    await firstStore.actions.syncNow();
    await firstStore.close();
    getRawDatabase(device).set(key, DAMAGED_TEXT);
    return { device, draft, seal, store: await startAccount(device) };
  }

  test('is reported once, and the others still open', async () => {
    const { device } = await restartWithDamage(`dossier/${OTHER_ID}`, { isOnline: false });

    const store = await startAccount(device);

    expect(store.getState()).toMatchObject({ unreadableRecordCount: 1, nurse: buildNurse() });
    expect((await store.actions.readSealedDossier(DOSSIER_ID)).check.status).toBe('valid');
  });

  test('is kept under a key of its own when the server copy takes its place', async () => {
    const { device } = await restartWithDamage(`dossier/${OTHER_ID}`, { isOnline: true });

    expect([...getRawDatabase(device).keys()]).toContainEqual(
      expect.stringContaining(`unreadable/dossier/${OTHER_ID}/`),
    );
  });

  test('comes back from the server when it is a draft', async () => {
    const { store, draft } = await restartWithDamage(`dossier/${OTHER_ID}`, { isOnline: true });

    expect(store.getState().drafts[OTHER_ID]?.dossier).toEqual(draft);
  });

  test('comes back from its local copy when it is the profile', async () => {
    const { store } = await restartWithDamage(`profile/${AUTH_UID}`, { isOnline: false });

    expect(store.getState().nurse).toEqual(buildNurse());
  });

  test('comes back from the server when it is the profile and its local copy', async () => {
    const { device, store } = await restartWithDamage(`profileCopy/${AUTH_UID}`, { isOnline: true });
    await store.close();
    getRawDatabase(device).set(`profile/${AUTH_UID}`, DAMAGED_TEXT);

    expect((await startAccount(device)).getState().nurse).toEqual(buildNurse());
  });

  test('comes back from the server when it is a seal', async () => {
    const { store, seal } = await restartWithDamage(`dossier/${DOSSIER_ID}`, { isOnline: true });
    await expect(store.actions.readSealedDossier(DOSSIER_ID)).rejects.toThrow('No readable seal');

    await store.actions.syncNow();

    expect((await store.actions.readSealedDossier(DOSSIER_ID)).seal).toEqual(seal);
  });

  test('stays in the archive list when it is a seal that the server lacks', async () => {
    const { store } = await restartWithDamage(`dossier/${DOSSIER_ID}`, { isOnline: false });

    await store.actions.loadArchive();

    expect(store.getState().archiveEntries).toMatchObject([{ dossierId: DOSSIER_ID }]);
  });

  test('is rebuilt from its seal when it is a list entry', async () => {
    const { store } = await restartWithDamage(`entry/${DOSSIER_ID}`, { isOnline: false });

    await store.actions.loadArchive();

    expect(store.getState().archiveEntries).toMatchObject([{ summary: { surname: 'Delorme' } }]);
  });

  test.each([`manifest/${AUTH_UID}`, `queue/${DOSSIER_ID.slice(-2)}`])(
    'loses no upload when it is %s',
    async (key) => {
      const { store } = await restartWithDamage(key, { isOnline: false });

      const kinds = store.getState().syncItems.map(({ kind }) => kind);
      expect(kinds.sort()).toEqual(['draft', 'profile', 'seal']);
    },
  );
});

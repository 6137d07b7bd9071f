import { AUTH_UID, buildFrozenDossier, DOSSIER_ID } from '../../../test/builders/dossiers';
import {
  addOwnDraft,
  closeAccounts,
  createTestDevice,
  editContext,
  getContext,
  startAccount,
} from '../../../test/support/testDevice';
import type { AccountStore } from '../../context/account/accountState';

afterEach(closeAccounts);

async function syncInOrder(...stores: AccountStore[]): Promise<void> {
  for (const { actions } of stores) await actions.syncNow();
}

/** `author` has created and uploaded a draft, which `other` has fetched. */
async function startTwoPhones() {
  const { backend, ...device } = createTestDevice();
  const author = await startAccount({ ...device, backend });
  const dossier = addOwnDraft(author);
  await author.actions.syncNow();
  return { backend, author, dossier, other: await startAccount(createTestDevice(backend)) };
}

test('follows the edits of the phone that owns the draft', async () => {
  const { author, other } = await startTwoPhones();
  editContext(author, DOSSIER_ID, 'edited');

  await syncInOrder(author, other);

  expect(getContext(other, DOSSIER_ID)).toBe('edited');
});

test('drops a draft that its phone deleted', async () => {
  const { author, other } = await startTwoPhones();
  author.actions.deleteDraft(DOSSIER_ID);

  await syncInOrder(author, other);

  expect(other.getState().drafts).toEqual({});
});

test('replaces a draft with the seal that its phone made', async () => {
  const { author, other, dossier } = await startTwoPhones();
  const seal = await author.actions.sealDraft(buildFrozenDossier(dossier));

  await syncInOrder(author, other);

  expect(other.getState().drafts).toEqual({});
  expect((await other.actions.readSealedDossier(DOSSIER_ID)).seal).toEqual(seal);
});

test('keeps its own draft when another phone deletes it', async () => {
  const { author, other } = await startTwoPhones();
  other.actions.deleteDraft(DOSSIER_ID);

  await syncInOrder(other, author);

  expect(author.getState().drafts).toHaveProperty(DOSSIER_ID);
});

test('never shows again a draft that it deleted, even when its phone edits it', async () => {
  const { author, other } = await startTwoPhones();
  other.actions.deleteDraft(DOSSIER_ID);
  editContext(author, DOSSIER_ID, 'edited');

  await syncInOrder(other, author, other);

  expect(other.getState().drafts).toEqual({});
});

test('cancels the deletion of a draft that its phone sealed first', async () => {
  const { author, other, dossier } = await startTwoPhones();
  await author.actions.sealDraft(buildFrozenDossier(dossier));
  other.actions.deleteDraft(DOSSIER_ID);

  await syncInOrder(author, other);

  expect(other.getState().syncItems).toEqual([]);
  expect((await other.actions.readSealedDossier(DOSSIER_ID)).check.status).toBe('valid');
});

test('uploads the next edit of its own draft after another phone deleted it', async () => {
  const { backend, author, other } = await startTwoPhones();
  other.actions.deleteDraft(DOSSIER_ID);
  await syncInOrder(other, author);

  editContext(author, DOSSIER_ID, 'edited');
  await author.actions.syncNow();

  expect(author.getState().syncItems).toEqual([]);
  expect(getContext(await startAccount(createTestDevice(backend)), DOSSIER_ID)).toBe('edited');
});

test('receives the seal of a draft that it had deleted', async () => {
  const { author, other, dossier } = await startTwoPhones();
  other.actions.deleteDraft(DOSSIER_ID);
  await syncInOrder(other, author);
  const seal = await author.actions.sealDraft(buildFrozenDossier(dossier));

  await syncInOrder(author, other);

  expect((await other.actions.readSealedDossier(DOSSIER_ID)).seal).toEqual(seal);
});

test('keeps the draft of another phone when the server has lost it', async () => {
  const { backend, other } = await startTwoPhones();
  backend.documents.drafts.clear();

  await other.actions.syncNow();

  expect(other.getState().drafts).toHaveProperty(DOSSIER_ID);
});

test('uploads again an edit that a late upload overwrote on the server', async () => {
  const { backend, author, dossier } = await startTwoPhones();
  editContext(author, DOSSIER_ID, 'edited');
  await author.actions.syncNow();
  await backend.saveDraft(AUTH_UID, dossier);

  await author.actions.syncNow();

  expect(backend.documents.drafts.get(DOSSIER_ID)?.contextText).toBe('edited');
});

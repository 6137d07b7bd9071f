import { randomUUID } from 'node:crypto';

import { adminFirestore } from '../../../dev/emulators/admin';
import type { EmulatorAccount } from '../../../dev/emulators/createEmulatorAccount';
import { alterSeal, buildNurse } from '../../builders/dossiers';
import { createAccount } from '../../support/accounts';
import { addOwnDraft, closeAccounts, sealOwnDraft, startAccount } from '../../support/testDevice';
import { createEmulatorDevice } from './emulatorDevice';

afterEach(closeAccounts);

async function startNewPhone(account: EmulatorAccount) {
  return startAccount(await createEmulatorDevice(account), account.authUid);
}

async function createAccountWithSeal() {
  const account = await createAccount();
  const oldPhone = await startNewPhone(account);
  const dossierId = randomUUID();
  const seal = await sealOwnDraft(oldPhone, { id: dossierId });
  await oldPhone.actions.syncNow();
  return { account, oldPhone, dossierId, seal };
}

test('restores the profile, the drafts, the seals and their events on a new phone', async () => {
  const { account, oldPhone, dossierId, seal } = await createAccountWithSeal();
  const nurse = buildNurse({ authUid: account.authUid });
  oldPhone.actions.saveNurse(nurse);
  const dossier = addOwnDraft(oldPhone, { id: randomUUID() });
  oldPhone.actions.recordAuditEvent(dossierId, 'pdf_shared');
  await oldPhone.actions.syncNow();

  const { actions, getState } = await startNewPhone(account);

  expect(getState()).toMatchObject({
    restoreStatus: 'complete',
    nurse,
    drafts: { [dossier.id]: { dossier } },
  });
  expect(await actions.readSealedDossier(dossierId)).toMatchObject({
    seal,
    check: { status: 'valid' },
    auditEvents: [{ eventType: 'pdf_shared' }],
  });
});

test('restores an archive of more than one page, each seal once', async () => {
  const { account, oldPhone } = await createAccountWithSeal();
  for (let count = 0; count < 26; count++) await sealOwnDraft(oldPhone, { id: randomUUID() });
  await oldPhone.actions.syncNow();

  const { actions, getState } = await startNewPhone(account);

  await actions.loadArchive();
  expect(getState().archiveEntries.filter(({ summary }) => summary !== null)).toHaveLength(27);
  expect(getState().restoreProgress.fetchedSealCount).toBe(27);
});

test('restores at a later sync what another phone sealed', async () => {
  const { account, oldPhone } = await createAccountWithSeal();
  const newPhone = await startNewPhone(account);
  const dossierId = randomUUID();
  const seal = await sealOwnDraft(oldPhone, { id: dossierId });
  await oldPhone.actions.syncNow();

  await newPhone.actions.syncNow();

  expect((await newPhone.actions.readSealedDossier(dossierId)).seal).toEqual(seal);
});

test('restores the archive of a nurse whose role was revoked', async () => {
  const { account, dossierId, seal } = await createAccountWithSeal();
  await adminFirestore.doc(`roles/${account.authUid}`).delete();

  const { actions } = await startNewPhone(account);

  expect((await actions.readSealedDossier(dossierId)).seal).toEqual(seal);
});

test('restores a profile to which a later version added a field', async () => {
  const account = await createAccount();
  const nurse = buildNurse({ authUid: account.authUid });
  await adminFirestore.doc(`nurses/${account.authUid}`).set({ ...nurse, laterField: true });

  expect((await startNewPhone(account)).getState().nurse).toEqual(nurse);
});

test('asks for an update when the profile on the server fails the schema', async () => {
  const account = await createAccount();
  const nurse = buildNurse({ authUid: account.authUid });
  await adminFirestore.doc(`nurses/${account.authUid}`).set({ ...nurse, signatureStrokes: 'later format' });

  expect((await startNewPhone(account)).getState()).toMatchObject({
    nurse: null,
    restoreStatus: 'unsupported',
  });
});

test('keeps its copy of a draft that a later version rewrote', async () => {
  const account = await createAccount();
  const oldPhone = await startNewPhone(account);
  const { id } = addOwnDraft(oldPhone, { id: randomUUID() });
  await oldPhone.actions.syncNow();
  const newPhone = await startNewPhone(account);
  await adminFirestore.doc(`dossiers/${id}`).update({ phase: 'laterPhase' });

  await newPhone.actions.syncNow();

  expect(newPhone.getState().drafts).toHaveProperty(id);
});

test('does not import on a new phone a draft that the old one deleted', async () => {
  const account = await createAccount();
  const oldPhone = await startNewPhone(account);
  const exportedDraft = addOwnDraft(oldPhone, { id: randomUUID() });
  oldPhone.actions.deleteDraft(exportedDraft.id);
  await oldPhone.actions.syncNow();

  const { actions } = await startNewPhone(account);

  expect(await actions.importDraft(exportedDraft)).toBe(false);
});

type SealedAccount = Awaited<ReturnType<typeof createAccountWithSeal>>;

test.each<[string, (sealed: SealedAccount) => Promise<unknown>]>([
  [
    'its content is changed',
    ({ dossierId, seal }) =>
      adminFirestore.doc(`dossiers/${dossierId}`).update({ sealedContent: alterSeal(seal).sealedContent }),
  ],
  ['its dossier is deleted', ({ dossierId }) => adminFirestore.doc(`dossiers/${dossierId}`).delete()],
  [
    'its owner is changed',
    ({ dossierId }) => adminFirestore.doc(`dossiers/${dossierId}`).update({ authUid: 'other' }),
  ],
  ['its seal document is deleted', ({ seal }) => adminFirestore.doc(`seals/${seal.verifyToken}`).delete()],
  [
    'its receivedAt is malformed',
    ({ seal }) => adminFirestore.doc(`seals/${seal.verifyToken}`).update({ receivedAt: 7 }),
  ],
  [
    'its sealedAt is malformed',
    ({ seal }) => adminFirestore.doc(`seals/${seal.verifyToken}`).update({ sealedAt: 7 }),
  ],
])('restores a seal as altered when %s', async (_description, alter) => {
  const sealed = await createAccountWithSeal();
  await alter(sealed);

  const { actions } = await startNewPhone(sealed.account);

  expect((await actions.readSealedDossier(sealed.dossierId)).check).toEqual({ status: 'altered' });
});

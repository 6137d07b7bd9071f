import {
  buildCertifiedDraft,
  buildDeviceSecret,
  buildDraftRecord,
  buildPreparedDraft,
  buildRefusedDraft,
} from '../builders/dossiers';
import { openProfile, signInWithPassword } from './pages/accountPage';
import { getArchiveRow, openArchiveDetail, openArchives } from './pages/archivePage';
import { getButton, getVisibleText } from './pages/controls';
import { openDraft } from './pages/dossierPage';
import { closeScreen, readFingerprint, sealDossier, shareAttestation } from './pages/sealPage';
import { waitUntilSynced } from './pages/syncPage';
import { openApp, openSignedOutApp } from './support/openApp';
import { readPdf } from './support/pdf';

/** Fills an account from one browser profile, then signs in to it from a second one. */
async function signInOnNewPhone() {
  const record = buildDraftRecord(
    buildCertifiedDraft({ address: '3 place d’Armes' }),
    buildDeviceSecret({ idNumber: 'X4RT00001' }),
  );
  const oldPhone = await openApp({
    drafts: [record, buildPreparedDraft()],
    sealedDrafts: [buildRefusedDraft()],
  });
  await openDraft(oldPhone.page, /place d’Armes/);
  await sealDossier(oldPhone.page);
  const fingerprint = await readFingerprint(oldPhone.page);
  const { qrContent } = await readPdf((await shareAttestation(oldPhone)).bytes);
  await closeScreen(oldPhone.page);
  await waitUntilSynced(oldPhone.page);
  const newPhone = await openSignedOutApp();
  await signInWithPassword(newPhone.page, oldPhone.account);
  await waitUntilSynced(newPhone.page);
  return { fingerprint, qrContent, newPhone };
}

test('a second browser profile restores the profile and the archive, and prints the same attestation', async () => {
  const { fingerprint, qrContent, newPhone } = await signInOnNewPhone();
  const { page } = newPhone;

  await openProfile(page);
  await getVisibleText(page, /Bonnet/)
    .first()
    .waitFor();
  await openArchives(page);
  await getArchiveRow(page, /Refus$/).waitFor();
  await openArchiveDetail(page, 'Delorme');

  expect(await readFingerprint(page)).toBe(fingerprint);
  await getVisibleText(page, 'Sur le téléphone d’origine').waitFor();
  const restoredPdf = await readPdf((await shareAttestation(newPhone)).bytes);
  expect(restoredPdf.qrContent).toMatch(/\/v\/[\w-]{22}$/);
  expect(restoredPdf.qrContent).toBe(qrContent);
});

test('a second browser profile seals a restored draft on a copy, and does not offer to seal it twice', async () => {
  const oldPhone = await openApp({ drafts: [buildCertifiedDraft()] });
  await waitUntilSynced(oldPhone.page);
  const { page } = await openApp({ account: oldPhone.account });

  await openDraft(page);
  await getButton(page, 'Continuer sur une copie').click();
  await sealDossier(page);
  await closeScreen(page);
  await openDraft(page, /Déjà scellé/);

  await getVisibleText(page, 'Cette intervention est déjà scellée').waitFor();
  expect(await getButton(page, 'Continuer sur une copie').count()).toBe(0);
});

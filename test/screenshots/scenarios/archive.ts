import { randomUUID } from 'node:crypto';

import { adminFirestore } from '../../../dev/emulators/admin';
import type { DraftDossier } from '../../../src/utils/dossier/schema';
import { computeFingerprint, computeVerifyToken } from '../../../src/utils/seal/fingerprint';
import {
  buildCertifiedDraft,
  buildDeceased,
  buildDeviceSecret,
  buildDoctorCalledDraft,
  buildDraftRecord,
  buildRefusedDraft,
  SEALED_AT,
} from '../../builders/dossiers';
import {
  issueCorrection,
  openArchiveDetail,
  openArchives,
  openWeeklyDeclaration,
  searchArchives,
} from '../../e2e/pages/archivePage';
import { getButton } from '../../e2e/pages/controls';
import { openDraft } from '../../e2e/pages/dossierPage';
import { closeScreen, confirmSeal, openSealConfirmation, shareAttestation } from '../../e2e/pages/sealPage';
import { waitUntilSynced } from '../../e2e/pages/syncPage';
import { openApp } from '../../e2e/support/openApp';
import type { ScreenshotWriter } from '../screenshotWriter';

function buildInterventionFields(
  surname: string,
  firstNames: string,
  cityName: string,
  time: string,
): Partial<DraftDossier> {
  const timestamp = `${time}:00+01:00`;
  return {
    deceased: buildDeceased({ surname, firstNames }),
    deathCity: { name: cityName, postcode: '15230', isListed: true },
    examinedAt: timestamp,
    certDeclAt: timestamp,
  };
}

const ARCHIVED_DRAFTS = [
  buildCertifiedDraft(),
  buildCertifiedDraft(buildInterventionFields('Chassang', 'Odette', 'Chaudes-Aigues', '2027-01-05T14:20')),
  buildRefusedDraft({
    deathCity: { name: 'Murat', postcode: '15300', isListed: true },
    decisionAt: '2027-01-02T17:48:00+01:00',
  }),
  buildDoctorCalledDraft({
    ...buildInterventionFields('Vidal', 'Henri', 'Pierrefort', '2026-12-21T06:12'),
    certDeclAt: null,
  }),
  buildCertifiedDraft(buildInterventionFields('Roche', 'Lucienne', 'Saint-Flour', '2026-12-03T23:37')),
];

export async function captureEmptyArchives({ captureScreen }: ScreenshotWriter): Promise<void> {
  const { page } = await openApp();
  await openArchives(page);
  await captureScreen(page, 'archives-empty');
}

export async function captureArchiveSearch({ captureScreen }: ScreenshotWriter): Promise<void> {
  const { page } = await openApp({ sealedDrafts: ARCHIVED_DRAFTS });
  await openArchives(page);
  await captureScreen(page, 'archives-list');
  await searchArchives(page, 'delrome');
  await captureScreen(page, 'archives-misspelt');
  await searchArchives(page, '11/01/2027');
  await captureScreen(page, 'archives-no-result');
  await getButton(page, 'Choisir une date').click();
  await page.getByRole('radio', { name: 'Janvier' }).click();
  await captureScreen(page, 'archives-date-picker');
}

export async function captureWeeklyDeclaration({ captureScreen }: ScreenshotWriter): Promise<void> {
  const { page } = await openApp({ sealedDrafts: ARCHIVED_DRAFTS });
  await openWeeklyDeclaration(page);
  await captureScreen(page, 'weekly-list');
  await getButton(page, 'Semaine précédente').click();
  await captureScreen(page, 'weekly-empty');
}

export async function captureDetailAndCorrection({
  captureScreen,
  capturePdf,
}: ScreenshotWriter): Promise<void> {
  const deviceSecret = buildDeviceSecret({ ssn: '2340315014021', idNumber: 'X4RTBPFW4' });
  const app = await openApp({ drafts: [buildDraftRecord(buildCertifiedDraft(), deviceSecret)] });
  const { page } = app;
  await openDraft(page);
  await openSealConfirmation(page);
  await confirmSeal(page);
  await shareAttestation(app);
  await closeScreen(page);
  await openArchives(page);
  await openArchiveDetail(page, 'Delorme');
  await captureScreen(page, 'archive-detail-certified');
  await captureScreen(page, 'archive-detail-timeline', { scrollTo: page.getByText('Chronologie') });

  await app.setTime('2027-01-11T09:00:00+01:00');
  await page.getByRole('button', { name: 'Établir un rectificatif' }).click();
  await captureScreen(page, 'archive-detail-correction-prompt');
  await getButton(page, 'Annuler').click();
  await issueCorrection(page, 'Erreur sur la commune de naissance');
  await captureScreen(page, 'summary-correction');
  await openSealConfirmation(page);
  await confirmSeal(page);
  await capturePdf((await shareAttestation(app)).bytes, 'attestation-correction');
  await closeScreen(page);
  await captureScreen(page, 'archives-corrected');
  await openArchiveDetail(page, 'Remplacé par un rectificatif');
  await captureScreen(page, 'archive-detail-superseded');
  await page.getByRole('button', { name: 'Voir le rectificatif' }).click();
  await page.getByRole('button', { name: 'Voir le dossier remplacé' }).waitFor();
  await captureScreen(page, 'archive-detail-correction');
}

export async function captureDuplicateAndRefusal({ captureScreen }: ScreenshotWriter): Promise<void> {
  const copy = buildCertifiedDraft({ sourceDossierId: randomUUID() });
  const { page } = await openApp({ sealedDrafts: [copy, copy, buildRefusedDraft()] });
  await openArchives(page);
  await captureScreen(page, 'archives-duplicates');
  await page.getByRole('button', { name: 'doublon' }).first().click();
  await page.getByText('Scellé sur deux téléphones').waitFor();
  await captureScreen(page, 'archive-detail-duplicate');
  await getButton(page, 'Retour').click();
  await openArchiveDetail(page, 'Intervention à');
  await captureScreen(page, 'archive-detail-refused');
}

/** Publishes a dossier, rewrites its server copy with `rewriteSeal`, and opens it on a new phone. */
async function openRewrittenDossier(
  rewriteSeal: (dossierId: string, verifyToken: string) => Promise<unknown>,
) {
  const { page, account, seals } = await openApp({ sealedDrafts: [buildCertifiedDraft()] });
  await waitUntilSynced(page);
  for (const { sealedContent, verifyToken } of seals) {
    await rewriteSeal(JSON.parse(sealedContent).dossierId, verifyToken);
  }
  const newPhone = await openApp({ account });
  await openArchives(newPhone.page);
  return newPhone.page;
}

export async function captureAlteredDossier({ captureScreen }: ScreenshotWriter): Promise<void> {
  const page = await openRewrittenDossier((dossierId) =>
    adminFirestore.doc(`dossiers/${dossierId}`).update({ sealedContent: '{}' }),
  );
  await captureScreen(page, 'archives-unverified');
  await openArchiveDetail(page, 'Dossier non vérifié');
  await captureScreen(page, 'archive-detail-altered');
}

export async function captureNewerDossier({ captureScreen }: ScreenshotWriter): Promise<void> {
  const sealedContent = JSON.stringify({ formatVersion: 2, nonce: randomUUID() });
  const fingerprint = computeFingerprint(sealedContent);
  const page = await openRewrittenDossier(async (dossierId, verifyToken) => {
    const sealReference = adminFirestore.doc(`seals/${verifyToken}`);
    const newToken = computeVerifyToken(fingerprint, SEALED_AT);
    await adminFirestore.doc(`seals/${newToken}`).set({ ...(await sealReference.get()).data(), fingerprint });
    await adminFirestore.doc(`dossiers/${dossierId}`).update({ sealedContent, verifyToken: newToken });
    await sealReference.delete();
  });
  await openArchiveDetail(page, 'Dossier non vérifié');
  await captureScreen(page, 'archive-detail-needs-update');
}

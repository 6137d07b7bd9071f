import { randomUUID } from 'node:crypto';

import { adminFirestore } from '../../../dev/emulators/admin';
import { getDeletionEventId } from '../../../src/utils/sync/deletionEvent';
import {
  buildCallLog,
  buildCertifiedDraft,
  buildDeceased,
  buildDictation,
  buildDraftRecord,
  buildExaminedDraft,
  DEVICE_ID,
  SEALED_AT,
} from '../../builders/dossiers';
import {
  getButton,
  getTextField,
  getVisibleText,
  selectOption,
  waitForHeading,
} from '../../e2e/pages/controls';
import {
  acknowledgeRespect,
  answerCondition,
  arriveOnSite,
  continueToNextStep,
  createDossier,
  declareCertificate,
  fillDeceased,
  fillExamination,
  fillHandovers,
  fillPreparation,
  logCall,
  openDraft,
  passScopeCheck,
  recordObstacle,
  selectMenuItem,
  selectOutcome,
} from '../../e2e/pages/dossierPage';
import { requestSeal } from '../../e2e/pages/sealPage';
import { openApp, type SignedInApp } from '../../e2e/support/openApp';
import { createAccount } from '../../support/accounts';
import type { ScreenshotWriter } from '../screenshotWriter';

async function openOtherDeviceDraft(): Promise<{ app: SignedInApp; dossierId: string }> {
  const account = await createAccount();
  const dossier = buildCertifiedDraft({ id: randomUUID(), authUid: account.authUid });
  await adminFirestore.doc(`dossiers/${dossier.id}`).set(dossier);
  const app = await openApp({ account });
  await openDraft(app.page);
  await waitForHeading(app.page, 'Brouillon');
  return { app, dossierId: dossier.id };
}

export async function captureCertification({ captureScreen }: ScreenshotWriter): Promise<void> {
  const { page } = await openApp();
  await createDossier(page);
  await captureScreen(page, 'preparation-empty');
  await fillPreparation(page);
  await captureScreen(page, 'preparation-filled');
  await arriveOnSite(page);
  await answerCondition(page, 'nurse_authorised', 'Oui');
  await answerCondition(page, 'deceased_adult', 'Oui');
  await captureScreen(page, 'scope-check-partial');
  await passScopeCheck(page);
  await captureScreen(page, 'respect-default');
  await acknowledgeRespect(page);
  await fillExamination(page);
  await captureScreen(page, 'examination-observations', {
    scrollTo: page.getByRole('heading', { name: 'L’examen' }),
  });
  await captureScreen(page, 'examination-times', { scrollTo: getVisibleText(page, 'Datation') });
  await continueToNextStep(page);
  await selectOutcome(page, 'certified');
  await captureScreen(page, 'decision-certified');
  await continueToNextStep(page);
  await fillDeceased(page, 'Delorme');
  await captureScreen(page, 'identity-filled', { scrollTo: page.getByRole('heading', { name: 'Qui est' }) });
  await captureScreen(page, 'identity-home', {
    scrollTo: getVisibleText(page, 'Identifiants (facultatifs)'),
  });
  await continueToNextStep(page);
  await fillHandovers(page);
  await selectOption(page, 'prothèse à pile', 'Oui');
  await captureScreen(page, 'handovers-filled');
  await continueToNextStep(page);
  await declareCertificate(page);
  await captureScreen(page, 'declaration-declared');
  await continueToNextStep(page);
  await captureScreen(page, 'summary-complete');
  await captureScreen(page, 'summary-examination', { scrollTo: getVisibleText(page, /^Datation$/) });
}

export async function captureScopeRefusal({ captureScreen }: ScreenshotWriter): Promise<void> {
  const { page } = await openApp({ nurse: { rpps: null } });
  await createDossier(page);
  await arriveOnSite(page);
  await continueToNextStep(page);
  await captureScreen(page, 'scope-check-incomplete');
  await answerCondition(page, 'private_location', 'Non');
  await captureScreen(page, 'refusal-summary-out-of-scope');
  await getButton(page, 'Appeler le 15').click();
  await captureScreen(page, 'call-log-new');
  await logCall(page, { isReached: true, note: 'Le SAMU envoie un médecin.' });
  await captureScreen(page, 'refusal-summary-fields', { scrollTo: getVisibleText(page, 'Pour sceller') });
}

export async function captureDoctorCall({ captureScreen }: ScreenshotWriter): Promise<void> {
  const callLogs = [buildCallLog({ reached: false, note: 'Messagerie.' })];
  const { page } = await openApp({ drafts: [buildExaminedDraft({ callLogs })] });
  await openDraft(page);
  await continueToNextStep(page);
  await captureScreen(page, 'decision-unanswered');
  await selectOutcome(page, 'doctor_called');
  await logCall(page, {
    recipient: 'SAMU (15)',
    isReached: true,
    note: 'Un médecin se déplace.',
  });
  await captureScreen(page, 'decision-doctor');
  await getButton(page, /^SAMU \(15\) · joint/).click();
  await captureScreen(page, 'call-log-filled');
  await getButton(page, 'Supprimer cet appel').click();
  await captureScreen(page, 'call-log-deletion');
}

export async function captureLateObstacle({ captureScreen }: ScreenshotWriter): Promise<void> {
  const { page } = await openApp({ drafts: [buildCertifiedDraft()] });
  await openDraft(page);
  await getButton(page, 'Options du dossier').click();
  await captureScreen(page, 'draft-menu');
  await getButton(page, 'Obstacle médico-légal').click();
  await getButton(page, 'Enregistrer le refus').click();
  await captureScreen(page, 'obstacle-missing-reason');
  await recordObstacle(page, 'Plaie du cuir chevelu, chute non expliquée.');
  await captureScreen(page, 'obstacle-withdrawal');
  await getButton(page, 'Changer de décision').click();
  await captureScreen(page, 'refusal-summary-obstacle');
  await selectMenuItem(page, 'Supprimer le brouillon');
  await captureScreen(page, 'draft-deletion');
}

export async function captureSummaryProblems({ captureScreen }: ScreenshotWriter): Promise<void> {
  const dossier = buildCertifiedDraft({
    declarationWithdrawnAt: '2027-01-10T03:19:00+01:00',
    deathTime: '2027-01-10T03:15:00+01:00',
  });
  const { page } = await openApp({ nurse: { rpps: null }, drafts: [dossier] });
  await openDraft(page);
  await captureScreen(page, 'summary-missing');
  await requestSeal(page);
  await captureScreen(page, 'summary-seal-blocked');
  await page.getByRole('dialog').getByRole('button', { name: 'Déclaration du certificat' }).click();
  await captureScreen(page, 'declaration-withdrawn');
}

export async function captureCorrection({ captureScreen }: ScreenshotWriter): Promise<void> {
  const dossier = buildCertifiedDraft({ supersededToken: 'A'.repeat(22), supersededSealedAt: SEALED_AT });
  const { page } = await openApp({ drafts: [dossier] });
  await openDraft(page);
  await captureScreen(page, 'summary-correction-empty');
}

export async function captureDeletedDraft({ captureScreen }: ScreenshotWriter): Promise<void> {
  const { app, dossierId } = await openOtherDeviceDraft();
  await app.setDevice({ isOffline: true });
  await adminFirestore.doc(`dossiers/${dossierId}`).delete();
  await adminFirestore
    .doc(`events/${getDeletionEventId(dossierId, DEVICE_ID)}`)
    .set({ authUid: app.account.authUid, dossierId, eventType: 'draft_deleted', deviceId: DEVICE_ID });
  await app.setDevice({ isOffline: false });
  await waitForHeading(app.page, 'Ce brouillon n’est plus ouvert');
  await captureScreen(app.page, 'draft-gone');
}

export async function capturePendingDictation({ captureScreen }: ScreenshotWriter): Promise<void> {
  const record = { ...buildDraftRecord(buildCertifiedDraft()), dictations: [buildDictation('failed')] };
  const { page } = await openApp({ drafts: [record] });
  await openDraft(page);
  await requestSeal(page);
  await captureScreen(page, 'summary-dictation');
}

export async function captureIdentityErrors({ captureScreen }: ScreenshotWriter): Promise<void> {
  const deceased = buildDeceased({ birthDate: '2014-03-04' });
  const { page } = await openApp({ drafts: [buildCertifiedDraft({ phase: 'identity', deceased })] });
  await openDraft(page);
  await captureScreen(page, 'identity-minor', { scrollTo: getButton(page, 'Revoir les conditions') });
  await getTextField(page, 'Numéro de sécurité sociale').fill('2 34 03 15 014 001 00');
  await getTextField(page, 'Type de pièce d’identité').fill('Passeport');
  await captureScreen(page, 'identity-identifiers', { scrollTo: getTextField(page, 'Numéro de la pièce') });
}

export async function capturePositionStates({ captureScreen }: ScreenshotWriter): Promise<void> {
  const dossier = buildExaminedDraft({
    phase: 'onsite',
    gpsStatus: 'not_requested',
    gpsLat: null,
    gpsLng: null,
  });
  const app = await openApp({ drafts: [dossier], device: { locationStatus: 'denied' } });
  const { page } = app;
  await openDraft(page);
  await captureScreen(page, 'position-denied', { scrollTo: getButton(page, 'Ouvrir les réglages') });
  await app.setDevice({ locationStatus: 'unavailable' });
  await getButton(page, 'Réessayer, Position').click();
  await captureScreen(page, 'position-unavailable', { scrollTo: getVisibleText(page, /^Facultative/) });
  await app.setDevice({ locationStatus: 'searching' });
  await getButton(page, 'Réessayer, Position').click();
  await captureScreen(page, 'position-searching', { scrollTo: getVisibleText(page, 'Recherche en cours') });
}

export async function captureReadOnlyDraft({ captureScreen }: ScreenshotWriter): Promise<void> {
  const { app } = await openOtherDeviceDraft();
  await captureScreen(app.page, 'draft-other-device');
  await adminFirestore.doc(`roles/${app.account.authUid}`).delete();
  await app.reload();
  await openDraft(app.page);
  await getVisibleText(app.page, 'Ce brouillon est conservé').waitFor();
  await captureScreen(app.page, 'draft-role-revoked');
}

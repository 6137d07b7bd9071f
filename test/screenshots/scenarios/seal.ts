import { randomUUID } from 'node:crypto';

import { adminFirestore } from '../../../dev/emulators/admin';
import {
  buildCallLog,
  buildCertifiedDraft,
  buildDeceased,
  buildDoctorCalledDraft,
  buildRefusedDraft,
} from '../../builders/dossiers';
import { openArchiveDetail, openArchives } from '../../e2e/pages/archivePage';
import { getButton } from '../../e2e/pages/controls';
import { openDraft } from '../../e2e/pages/dossierPage';
import {
  closeScreen,
  confirmSeal,
  openSealConfirmation,
  shareAttestation,
  showQrCode,
  waitForPublicationState,
} from '../../e2e/pages/sealPage';
import { type AppOptions, openApp, type SignedInApp } from '../../e2e/support/openApp';
import type { ScreenshotWriter } from '../screenshotWriter';

async function openConfirmation(options: AppOptions): Promise<SignedInApp> {
  const app = await openApp(options);
  await openDraft(app.page);
  await openSealConfirmation(app.page);
  return app;
}

export async function captureCertificationSeal({
  captureScreen,
  capturePdf,
}: ScreenshotWriter): Promise<void> {
  const app = await openConfirmation({ drafts: [buildCertifiedDraft()], device: { isOffline: true } });
  const { page } = app;
  await captureScreen(page, 'seal-confirmation-certified');
  await confirmSeal(page);
  await waitForPublicationState(page, 'pending');
  await captureScreen(page, 'sealed-offline');
  await capturePdf((await shareAttestation(app)).bytes, 'attestation-certified');
  await showQrCode(page);
  await captureScreen(page, 'qr-pending');
  await app.setDevice({ isOffline: false });
  await waitForPublicationState(page, 'published');
  await captureScreen(page, 'qr-published');
  await app.setDevice({ appStatus: 'inactive' });
  await app.setDevice({ appStatus: 'active' });
  await captureScreen(page, 'qr-hidden');
  await closeScreen(page);
  await captureScreen(page, 'sealed-published');
}

export async function captureRefusalSeal({ captureScreen }: ScreenshotWriter): Promise<void> {
  const { page } = await openConfirmation({ drafts: [buildRefusedDraft()] });
  await captureScreen(page, 'seal-confirmation-refused');
  await confirmSeal(page);
  await waitForPublicationState(page, 'published');
  await captureScreen(page, 'sealed-refusal');
}

export async function captureSealFailures({ captureScreen }: ScreenshotWriter): Promise<void> {
  const deceased = buildDeceased({
    surname: 'de la tour d’auvergne-lauraguais',
    usageName: 'nguyễn',
    firstNames: 'marie-éléonore françoise bénédicte',
  });
  const app = await openConfirmation({ drafts: [buildCertifiedDraft({ deceased })] });
  const { page } = app;
  await app.setDevice({ isDiskFull: true, isPrinterFailing: true });
  await getButton(page, 'Sceller définitivement').click();
  await page.getByText('Le dossier n’a pas été scellé').waitFor();
  await captureScreen(page, 'seal-confirmation-failed');
  await adminFirestore.doc(`roles/${app.account.authUid}`).delete();
  await app.setDevice({ isDiskFull: false });
  await confirmSeal(page);
  await page.getByText('Ce dossier n’existe que sur ce téléphone').waitFor();
  await captureScreen(page, 'sealed-unpublished');
}

export async function captureSealGuards({ captureScreen }: ScreenshotWriter): Promise<void> {
  const copy = buildCertifiedDraft({ sourceDossierId: randomUUID() });
  const app = await openConfirmation({ drafts: [copy], sealedDrafts: [copy] });
  await captureScreen(app.page, 'seal-confirmation-duplicate');
  await adminFirestore.doc(`roles/${app.account.authUid}`).delete();
  await app.setDevice({ appStatus: 'background' });
  await app.setDevice({ appStatus: 'active' });
  await app.page.getByText('Ce dossier ne peut pas être scellé').waitFor();
  await captureScreen(app.page, 'seal-confirmation-blocked');
}

export async function captureInterventionPdf({ capturePdf }: ScreenshotWriter): Promise<void> {
  const callLogs = [
    buildCallLog({ calledAt: '2027-01-10T03:04:00+01:00', reached: false }),
    buildCallLog({ id: '00000000-0000-4000-8000-00000000c002', callRecipient: 'samu' }),
  ];
  const app = await openApp({ sealedDrafts: [buildDoctorCalledDraft({ callLogs })] });
  await openArchives(app.page);
  await openArchiveDetail(app.page, 'Delorme');
  await capturePdf((await shareAttestation(app)).bytes, 'attestation-intervention');
}

export async function captureMissingDeathTime({ captureScreen }: ScreenshotWriter): Promise<void> {
  const { page } = await openConfirmation({ drafts: [buildCertifiedDraft({ deathTime: null })] });
  await captureScreen(page, 'seal-confirmation-no-death-time');
}

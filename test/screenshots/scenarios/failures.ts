import type { Page } from 'playwright-core';

import { buildCertifiedDraft } from '../../builders/dossiers';
import { getArchiveRow, openArchives } from '../../e2e/pages/archivePage';
import { getButton, getVisibleText, waitForHeading } from '../../e2e/pages/controls';
import { openDraft, selectMenuItem } from '../../e2e/pages/dossierPage';
import { openSealConfirmation, requestSeal } from '../../e2e/pages/sealPage';
import { openApp } from '../../e2e/support/openApp';
import type { ScreenshotWriter } from '../screenshotWriter';

const THROWING_FUNCTION = '() => { throw new Error("Simulated failure") }';
const PENDING_FUNCTION = '() => new Promise(() => {})';

/** Restarts an offline phone whose listing of stored keys, which only the archive needs, is replaced. */
async function openArchivesWith(getAllKeys: string): Promise<Page> {
  const app = await openApp({ sealedDrafts: [buildCertifiedDraft()], device: { isOffline: true } });
  await app.page.addInitScript(`IDBObjectStore.prototype.getAllKeys = ${getAllKeys}`);
  await app.reload();
  await openArchives(app.page);
  return app.page;
}

export async function captureLoadingArchives({ captureScreen }: ScreenshotWriter): Promise<void> {
  const page = await openArchivesWith(PENDING_FUNCTION);
  await page.getByRole('progressbar').waitFor();
  await captureScreen(page, 'archives-loading');
}

export async function captureUnreadableArchives({ captureScreen }: ScreenshotWriter): Promise<void> {
  const page = await openArchivesWith(THROWING_FUNCTION);
  await getVisibleText(page, 'Archives inaccessibles').waitFor();
  await captureScreen(page, 'archives-failed');
}

export async function captureUnreadableDossier({ captureScreen }: ScreenshotWriter): Promise<void> {
  const { page } = await openApp({ sealedDrafts: [buildCertifiedDraft()], device: { isOffline: true } });
  await openArchives(page);
  await getArchiveRow(page, 'Delorme').waitFor();
  await page.evaluate(`void (IDBObjectStore.prototype.get = ${THROWING_FUNCTION})`);
  await getArchiveRow(page, 'Delorme').click();
  await waitForHeading(page, 'Lecture impossible');
  await captureScreen(page, 'archive-detail-unreadable');
}

export async function captureChangedConfirmation({ captureScreen }: ScreenshotWriter): Promise<void> {
  const dossier = buildCertifiedDraft({ phase: 'onsite', gpsStatus: 'unavailable' });
  const { page, setDevice } = await openApp({ drafts: [dossier], device: { locationStatus: 'searching' } });
  await openDraft(page);
  await getButton(page, 'Réessayer, Position').click();
  await selectMenuItem(page, 'Voir le récapitulatif');
  await openSealConfirmation(page);
  await setDevice({ locationStatus: 'recorded' });
  await getVisibleText(page, 'vient de changer').waitFor();
  await captureScreen(page, 'seal-confirmation-changed');
}

export async function captureCrash({ captureScreen }: ScreenshotWriter): Promise<void> {
  const { page } = await openApp({ drafts: [buildCertifiedDraft()] });
  await openDraft(page);
  // The confirmation normalises the names as it renders. React logs the error that the boundary catches.
  await page.evaluate(`void (String.prototype.normalize = ${THROWING_FUNCTION}, console.error = () => {})`);
  await requestSeal(page);
  await getButton(page, 'Revenir à mes dossiers').waitFor();
  await captureScreen(page, 'app-crashed');
}

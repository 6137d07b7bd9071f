import { randomUUID } from 'node:crypto';

import {
  buildCertifiedDraft,
  buildDictation,
  buildDraftRecord,
  buildPreparedDraft,
} from '../../builders/dossiers';
import { getButton, getVisibleText } from '../../e2e/pages/controls';
import { startDictation } from '../../e2e/pages/dictationPage';
import { openDraft } from '../../e2e/pages/dossierPage';
import { openApp } from '../../e2e/support/openApp';
import type { ScreenshotWriter } from '../screenshotWriter';

const DRAFT = buildPreparedDraft({ phase: 'preparation' });

export async function captureRecording({ captureScreen }: ScreenshotWriter): Promise<void> {
  const app = await openApp({ drafts: [DRAFT], device: { isOffline: true, microphonePermission: 'denied' } });
  const { page } = app;
  await openDraft(page);
  await getButton(page, 'Dicter').click();
  await captureScreen(page, 'dictation-denied', { scrollTo: getVisibleText(page, 'Micro non autorisé') });

  await app.setDevice({ microphonePermission: 'granted' });
  await startDictation(page);
  await captureScreen(page, 'dictation-recording', { scrollTo: getButton(page, 'Terminer') });

  await app.setDevice({ appStatus: 'background' });
  await app.setDevice({ appStatus: 'active' });
  await captureScreen(page, 'dictation-interrupted-offline', {
    scrollTo: getVisibleText(page, 'Dictée en attente de réseau'),
  });
}

export async function captureFailedDictations({ captureScreen }: ScreenshotWriter): Promise<void> {
  const dictations = [buildDictation('failed'), { ...buildDictation('too_long'), id: randomUUID() }];
  const { page } = await openApp({ drafts: [{ ...buildDraftRecord(DRAFT), dictations }] });
  await openDraft(page);
  const discardButton = getButton(page, 'Supprimer la dictée').first();
  await captureScreen(page, 'dictation-failed', { scrollTo: discardButton });
  await discardButton.click();
  await captureScreen(page, 'dictation-discard');
}

export async function capturePendingDictation({ captureScreen }: ScreenshotWriter): Promise<void> {
  const record = { ...buildDraftRecord(buildCertifiedDraft()), dictations: [buildDictation('failed')] };
  const { page } = await openApp({ drafts: [record] });
  await openDraft(page);
  await captureScreen(page, 'dictation-before-sealing', {
    scrollTo: getVisibleText(page, 'Une dictée n’est pas encore transcrite'),
  });
}

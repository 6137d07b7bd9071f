import { randomUUID } from 'node:crypto';

import type { Dictation } from '../../../src/utils/dossier/schema';
import { buildCertifiedDraft, buildDraftRecord, buildPreparedDraft } from '../../builders/dossiers';
import { getButton } from '../../e2e/pages/accountPage';
import { startDictation } from '../../e2e/pages/dictationPage';
import { getVisibleText, openDraft } from '../../e2e/pages/dossierPage';
import { openApp } from '../../e2e/support/openApp';
import type { Camera } from '../camera';

const DRAFT = buildPreparedDraft({ phase: 'preparation' });

function buildDictation(status: Dictation['status']): Dictation {
  return { id: randomUUID(), recordedAt: DRAFT.createdAt, durationMs: 42_000, failureCount: 0, status };
}

export async function captureRecording({ captureScreen }: Camera): Promise<void> {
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

export async function captureFailedDictations({ captureScreen }: Camera): Promise<void> {
  const dictations = [buildDictation('failed'), buildDictation('too_long')];
  const { page } = await openApp({ drafts: [{ ...buildDraftRecord(DRAFT), dictations }] });
  await openDraft(page);
  const discardButton = getButton(page, 'Supprimer la dictée').first();
  await captureScreen(page, 'dictation-failed', { scrollTo: discardButton });
  await discardButton.click();
  await captureScreen(page, 'dictation-discard');
}

export async function capturePendingDictation({ captureScreen }: Camera): Promise<void> {
  const record = { ...buildDraftRecord(buildCertifiedDraft()), dictations: [buildDictation('failed')] };
  const { page } = await openApp({ drafts: [record] });
  await openDraft(page);
  await captureScreen(page, 'dictation-before-sealing', {
    scrollTo: getVisibleText(page, 'Une dictée n’est pas encore transcrite'),
  });
}

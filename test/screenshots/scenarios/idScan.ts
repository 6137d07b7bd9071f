import type { Page } from 'playwright-core';

import { buildExaminedDraft } from '../../builders/dossiers';
import { buildOldCardZone } from '../../builders/idDocuments';
import { getButton, getTextField, waitForHeading } from '../../e2e/pages/controls';
import { openDraft } from '../../e2e/pages/dossierPage';
import { openIdScan, showRecognizedText, showSpecimen } from '../../e2e/pages/idScanPage';
import { openApp, type PhoneOptions } from '../../e2e/support/openApp';
import type { ScreenshotWriter } from '../screenshotWriter';

async function openIdentity(device?: PhoneOptions['device']): Promise<Page> {
  const { page } = await openApp({
    device,
    drafts: [buildExaminedDraft({ phase: 'identity', outcome: 'certified' })],
  });
  await openDraft(page);
  return page;
}

export async function captureScan({ captureScreen }: ScreenshotWriter): Promise<void> {
  const page = await openIdentity();
  await openIdScan(page);
  await captureScreen(page, 'scan-camera');
  await showSpecimen(page, 'Card front');
  await captureScreen(page, 'scan-front-read');
  await getButton(page, 'Voir ce qui a été lu').waitFor();
  await captureScreen(page, 'scan-slow');
  await showSpecimen(page, 'Card back');
  await waitForHeading(page, 'Vérifiez la lecture');
  await captureScreen(page, 'scan-review');
}

export async function captureScanConflict({ captureScreen }: ScreenshotWriter): Promise<void> {
  const page = await openIdentity();
  await getTextField(page, 'Nom de naissance').fill('Delorme');
  await openIdScan(page);
  await showRecognizedText(page, buildOldCardZone({ firstNames: ['JEANNE', 'MARGUERITE'] }));
  await waitForHeading(page, 'Vérifiez la lecture');
  await captureScreen(page, 'scan-review-conflict');
}

export async function captureScanDenied({ captureScreen }: ScreenshotWriter): Promise<void> {
  const page = await openIdentity({ cameraPermission: 'denied' });
  await openIdScan(page);
  await waitForHeading(page, 'Appareil photo non autorisé');
  await captureScreen(page, 'scan-denied');
}

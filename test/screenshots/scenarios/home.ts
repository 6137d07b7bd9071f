import { randomUUID } from 'node:crypto';

import { buildCertifiedDraft, buildExaminedDraft } from '../../builders/dossiers';
import { openProfile } from '../../e2e/pages/accountPage';
import { getButton, waitForHeading } from '../../e2e/pages/controls';
import { openDraft } from '../../e2e/pages/dossierPage';
import { waitUntilSynced } from '../../e2e/pages/syncPage';
import { openApp } from '../../e2e/support/openApp';
import type { ScreenshotWriter } from '../screenshotWriter';

export async function captureEmptyHome({ captureScreen }: ScreenshotWriter): Promise<void> {
  const { page } = await openApp();
  await page.getByText('Aucun certificat').waitFor();
  await captureScreen(page, 'home-empty');

  await openProfile(page);
  await getButton(page, /^À propos/).click();
  await waitForHeading(page, 'Vos données');
  await captureScreen(page, 'about-top');
  await captureScreen(page, 'about-credits', { scrollTo: page.getByText('Caractères et icônes') });
}

export async function captureDrafts({ captureScreen }: ScreenshotWriter): Promise<void> {
  const earlierCallTime = '2027-01-09T21:05:00+01:00';
  const undeclaredDraft = buildCertifiedDraft({
    phase: 'declaration',
    createdAt: earlierCallTime,
    callTime: earlierCallTime,
    address: 'EHPAD, chambre 14',
    deathCity: { name: 'Chaudes-Aigues', postcode: '15110', isListed: true },
    certDeclMode: null,
    certDeclAt: null,
  });
  const { page } = await openApp({
    drafts: [buildExaminedDraft({ phase: 'onsite' }), undeclaredDraft],
    sealedDrafts: [buildCertifiedDraft()],
  });
  await page.getByText('1 certificat').waitFor();
  await captureScreen(page, 'home-drafts');

  await getButton(page, /^Chaudes-Aigues/).click();
  await getButton(page, /^Fiche de recopie/).click();
  await getButton(page, /^Commune du décès.*Copier/).click();
  await getButton(page, /^Commune du décès.*Copié/).waitFor();
  await captureScreen(page, 'copy-sheet-copied');
  await captureScreen(page, 'copy-sheet-end', { scrollTo: page.getByText('Commune de naissance').last() });
}

export async function captureAlreadySealedDraft({ captureScreen }: ScreenshotWriter): Promise<void> {
  const draft = buildCertifiedDraft({ sourceDossierId: randomUUID() });
  const { page: oldPage, account } = await openApp({ drafts: [draft], sealedDrafts: [draft] });
  await waitUntilSynced(oldPage);
  const { page } = await openApp({ account });
  await page.getByText('Déjà scellé').waitFor();
  await captureScreen(page, 'home-already-sealed');
  await openDraft(page);
  await captureScreen(page, 'draft-already-sealed');
}

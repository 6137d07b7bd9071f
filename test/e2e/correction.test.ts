import { buildCertifiedDraft, buildDeceased } from '../builders/dossiers';
import { issueCorrection, openArchiveDetail, openArchives } from './pages/archivePage';
import { getButton, getTextField } from './pages/controls';
import { requestSeal, sealDossier, shareAttestation, waitForPublicationState } from './pages/sealPage';
import { checkPaper, waitForStatus } from './pages/verificationPage';
import { openPage } from './support/browser';
import { openApp } from './support/openApp';
import { readPdf } from './support/pdf';

test('corrects a misspelt surname offline, then supersedes the original on its verification page', async () => {
  const misspeltDraft = buildCertifiedDraft({ deceased: buildDeceased({ surname: 'Delrome' }) });
  const app = await openApp({ sealedDrafts: [misspeltDraft], device: { isOffline: true } });
  const { page } = app;
  await openArchives(page);
  await openArchiveDetail(page, 'Delrome');
  const originalPdf = await readPdf((await shareAttestation(app)).bytes);

  await app.setTime('2027-01-11T09:00:00+01:00');
  await issueCorrection(page, 'Nom mal orthographié');
  await getButton(page, 'Modifier, Nom et prénoms').click();
  await getTextField(page, 'Nom de naissance').fill('Delorme');
  await page.getByRole('button', { name: /récapitulatif/i }).click();
  await sealDossier(page);
  const correctedPdf = await readPdf((await shareAttestation(app)).bytes);
  await waitForPublicationState(page, 'pending');
  await app.setDevice({ isOffline: false });
  await waitForPublicationState(page, 'published');

  expect(correctedPdf.text).toContain('Nom de naissance DELORME');
  expect(correctedPdf.text).toContain('désignée ci-dessus le 10/01/2027 03:02');
  expect(correctedPdf.text).toMatch(new RegExp(`annule et remplace .* ${app.seals[0]!.verifyToken}`));
  await waitForStatus(await openPage(originalPdf.qrContent!), 'superseded');
  const correctionPage = await openPage(correctedPdf.qrContent!);
  await waitForStatus(correctionPage, 'valid');
  await checkPaper(correctionPage, { surname: 'DELORME', birthDate: '04/03/1934' });
  await waitForStatus(correctionPage, 'match');
});

test('leads from a refused seal to the empty reason of the correction', async () => {
  const { page } = await openApp({ sealedDrafts: [buildCertifiedDraft()] });
  await openArchives(page);
  await openArchiveDetail(page, 'Delorme');
  await issueCorrection(page, '');
  await requestSeal(page);

  await page.getByRole('dialog').getByRole('button', { name: 'Motif du rectificatif' }).click();
  await page.keyboard.insertText('Prénom');

  expect(await getTextField(page, 'Motif du rectificatif').inputValue()).toBe('Prénom');
});

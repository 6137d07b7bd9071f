import { getTextField, selectOption } from './pages/controls';
import {
  acknowledgeRespect,
  arriveOnSite,
  confirmCallTime,
  continueToNextStep,
  createDossier,
  declareCertificate,
  enterTime,
  openDraft,
  passScopeCheck,
  pickCommune,
  selectOutcome,
} from './pages/dossierPage';
import { sealDossier, shareAttestation } from './pages/sealPage';
import { waitUntilSynced } from './pages/syncPage';
import { waitForStatus } from './pages/verificationPage';
import { openPage } from './support/browser';
import { openApp } from './support/openApp';
import { readPdf } from './support/pdf';

test('a care home death across midnight is certified with no network, and published after a restart', async () => {
  const app = await openApp({
    time: '2027-01-09T23:50:00+01:00',
    device: { isOffline: true, locationStatus: 'unavailable' },
  });
  const { page } = app;
  await createDossier(page);
  await confirmCallTime(page);
  await selectOption(page, 'Lieu du décès', 'EHPAD');
  await pickCommune(page, 'Commune', 'chaudes\u00a0aigues', /^Chaudes-Aigues, Cantal/);
  await arriveOnSite(page);
  await passScopeCheck(page);

  await app.setTime('2027-01-10T00:20:00+01:00');
  await app.reload();
  await openDraft(page, /^Chaudes-Aigues/);
  await acknowledgeRespect(page);
  await selectOption(page, 'Date et heure du décès', 'Estimée');
  await enterTime(page, 'Heure estimée du décès', '23h40', 'Hier');
  await continueToNextStep(page);
  await selectOutcome(page, 'certified');
  await continueToNextStep(page);
  await getTextField(page, 'Nom de naissance').fill('n’diaye');
  await getTextField(page, 'Prénoms').fill('aïssatou');
  await getTextField(page, 'Date de naissance').fill('00/00/1934');
  await getTextField(page, 'Commune de naissance').fill('dakar (sénégal)');
  await continueToNextStep(page);
  await page.getByRole('checkbox', { name: 'Médecin coordonnateur' }).click();
  await continueToNextStep(page);
  await declareCertificate(page);
  await continueToNextStep(page);
  await sealDossier(page);
  const pdf = await readPdf((await shareAttestation(app)).bytes);
  await app.reload();
  await app.setDevice({ isOffline: false });
  await waitUntilSynced(page);

  expect(pdf.text).toContain('Appel reçu 09/01/2027 23:50');
  expect(pdf.text).toContain('N’DIAYE Prénoms Aïssatou');
  expect(pdf.text).toContain('Date de naissance 1934 Lieu de naissance Dakar (Sénégal)');
  expect(pdf.text).toContain('09/01/2027 23:40 (estimées)');
  expect(pdf.text).toContain('désignée ci-dessus le 10/01/2027 00:2');
  await waitForStatus(await openPage(String(pdf.qrContent)), 'valid');
});

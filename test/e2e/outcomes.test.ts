import { adminFirestore } from '../../dev/emulators/admin';
import { sealContentSchema } from '../../src/utils/seal/v1/content';
import type { DossierData } from '../../src/utils/seal/v1/dossier';
import { buildCertifiedDraft, buildExaminedDraft } from '../builders/dossiers';
import { getButton, waitForHeading } from './pages/controls';
import {
  answerCondition,
  arriveOnSite,
  confirmCallTime,
  continueToNextStep,
  createDossier,
  fillDeceased,
  fillHandovers,
  logCall,
  openDraft,
  recordObstacle,
  selectMenuItem,
  selectOutcome,
} from './pages/dossierPage';
import { sealDossier, shareAttestation, waitForPublicationState } from './pages/sealPage';
import { openApp, type SignedInApp } from './support/openApp';
import { readPdf } from './support/pdf';

async function readPublishedDossier({ page, account }: SignedInApp): Promise<DossierData> {
  await waitForPublicationState(page, 'published');
  const { docs } = await adminFirestore.collection('dossiers').where('authUid', '==', account.authUid).get();
  return sealContentSchema.parse(JSON.parse(docs[0]?.get('sealedContent'))).dossier;
}

test('a scope refusal is published with its call and has no attestation', async () => {
  const app = await openApp();
  const { page } = app;
  await createDossier(page);
  await arriveOnSite(page);

  await answerCondition(page, 'non_violent_death', 'Non');
  await getButton(page, 'Appeler le 15').click();
  await logCall(page, { isReached: true });
  await confirmCallTime(page);
  await sealDossier(page);

  expect(await readPublishedDossier(app)).toMatchObject({
    outcome: 'refused',
    scopeChecks: [{ conditionKey: 'non_violent_death', answer: false }],
    callLogs: [{ callRecipient: 'samu', reached: true }],
  });
  expect(await app.readOpenedUrls()).toEqual(['tel:15']);
  expect(await getButton(page, 'Partager l’attestation').count()).toBe(0);
});

test('a late forensic obstacle is published with the identity and the declaration withdrawn', async () => {
  const app = await openApp({ drafts: [buildCertifiedDraft()] });
  const { page } = app;
  await openDraft(page);

  await selectMenuItem(page, 'Obstacle médico-légal');
  await recordObstacle(page, 'Plaie du cuir chevelu');
  await getButton(page, 'Changer de décision').click();
  await waitForHeading(page, 'Récapitulatif du refus');
  await sealDossier(page);

  expect(await readPublishedDossier(app)).toMatchObject({
    outcome: 'refused',
    refusalReason: 'Plaie du cuir chevelu',
    deceased: { surname: 'Delorme' },
    identityWithdrawnAt: expect.any(String),
    declarationWithdrawnAt: expect.any(String),
  });
  expect(await page.getByText(/Delorme/i).count()).toBe(0);
  expect(await getButton(page, 'Partager l’attestation').count()).toBe(0);
});

test('a doctor who is unreachable, then reached, yields an attestation of intervention', async () => {
  const app = await openApp({ drafts: [buildExaminedDraft()] });
  const { page } = app;
  await openDraft(page);

  await selectOutcome(page, 'doctor_called');
  await logCall(page, { recipient: 'Médecin traitant', isReached: false, note: 'Messagerie' });
  await getButton(page, 'Noter un appel').click();
  await logCall(page, { recipient: 'SAMU (15)', isReached: true });
  await getButton(page, 'Confier au médecin').click();
  await fillDeceased(page);
  await continueToNextStep(page);
  await fillHandovers(page);
  await continueToNextStep(page);
  await sealDossier(page);

  expect(await readPublishedDossier(app)).toMatchObject({
    outcome: 'doctor_called',
    callLogs: [{ reached: false, note: 'Messagerie' }, { reached: true }],
    certDeclMode: null,
  });
  const { text } = await readPdf((await shareAttestation(app)).bytes);
  expect(text).toContain('Attestation d’intervention');
  expect(text).not.toMatch(/naturelle/i);
});

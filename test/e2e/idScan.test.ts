import { adminFirestore } from '../../dev/emulators/admin';
import { buildExaminedDraft } from '../builders/dossiers';
import { waitUntil } from '../support/waitUntil';
import { getTextField } from './pages/controls';
import { openDraft } from './pages/dossierPage';
import { acceptScan, openIdScan, showSpecimen } from './pages/idScanPage';
import { openApp, type SignedInApp } from './support/openApp';

async function scanRecentCard(): Promise<SignedInApp> {
  const app = await openApp({ drafts: [buildExaminedDraft({ phase: 'identity', outcome: 'certified' })] });
  await openDraft(app.page);
  await openIdScan(app.page);
  await showSpecimen(app.page, 'Card front');
  await showSpecimen(app.page, 'Card back');
  await acceptScan(app.page);
  return app;
}

test('fills the identity from both sides of a recent card', async () => {
  const { page } = await scanRecentCard();

  const labels = [
    'Nom de naissance',
    'Prénoms',
    'Date de naissance',
    'Commune de naissance',
    'Numéro de la pièce',
  ];
  const values = await Promise.all(labels.map((label) => getTextField(page, label).inputValue()));

  expect(values).toEqual(['SPÉCIMEN', 'Hélène Marie', '04/03/1934', 'Aurillac', 'K7T0RW4M2']);
});

test('uploads the scanned name without the document number or the recognised text', async () => {
  const { drafts } = await scanRecentCard();
  const readServerDraft = async () =>
    JSON.stringify((await adminFirestore.doc(`dossiers/${drafts[0]?.id}`).get()).data() ?? {});

  await waitUntil(
    async () => (await readServerDraft()).includes('SPÉCIMEN'),
    'the scanned name on the server',
  );

  expect(await readServerDraft()).not.toMatch(/K7T0RW4M2|<</);
});

import { buildCertifiedDraft } from '../builders/dossiers';
import { getButton } from './pages/controls';
import { openDraft } from './pages/dossierPage';
import { requestSeal } from './pages/sealPage';
import { openApp } from './support/openApp';

test('a double tap on Continue does not skip the next step', async () => {
  const { page } = await openApp({ drafts: [buildCertifiedDraft({ phase: 'identity' })] });
  await openDraft(page);

  await getButton(page, 'Continuer').dblclick();

  expect(await page.getByRole('heading', { level: 1 }).innerText()).toBe('Les relais');
});

test('a double tap on the acknowledgement of conflicting times does not seal', async () => {
  const { page } = await openApp({
    drafts: [buildCertifiedDraft({ deathTime: '2027-01-10T03:05:00+01:00' })],
  });
  await openDraft(page);
  await requestSeal(page);

  await getButton(page, 'Sceller avec ces heures').dblclick();

  await getButton(page, 'Revenir au récapitulatif').click();
  expect(await page.getByRole('heading', { level: 1 }).innerText()).toBe('Récapitulatif');
});

test('a double tap on Delete draft does not confirm the deletion', async () => {
  const { page } = await openApp({ drafts: [buildCertifiedDraft()] });
  await openDraft(page);
  await getButton(page, 'Options du dossier').click();

  await getButton(page, 'Supprimer le brouillon').dblclick();

  await getButton(page, 'Annuler').click();
  expect(await page.getByRole('heading', { level: 1 }).innerText()).toBe('Récapitulatif');
});

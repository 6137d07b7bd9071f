import { buildExaminedDraft, buildPreparedDraft } from '../../builders/dossiers';
import { getButton, getTextField, getVisibleText } from '../../e2e/pages/controls';
import { createDossier, openDraft, pickCommune } from '../../e2e/pages/dossierPage';
import { openApp } from '../../e2e/support/openApp';
import type { ScreenshotWriter } from '../screenshotWriter';

export async function captureDateTimeField({ captureScreen }: ScreenshotWriter): Promise<void> {
  const app = await openApp({ drafts: [buildPreparedDraft({ phase: 'preparation' })] });
  const { page } = app;
  await openDraft(page);
  await getButton(page, /^Heure de l’appel/).click();
  await captureScreen(page, 'time-editor');
  await getTextField(page, 'Heure').fill('2350');
  await captureScreen(page, 'time-future');

  await app.setTime('2027-10-31T04:00:00+01:00');
  await getTextField(page, 'Date').fill('31102027');
  await getTextField(page, 'Heure').fill('0230');
  await getVisibleText(page, 'Heure d’été').waitFor();
  await captureScreen(page, 'time-repeated-hour', { scrollTo: getTextField(page, 'Heure') });
}

export async function captureCommuneField({ captureScreen }: ScreenshotWriter): Promise<void> {
  const { page } = await openApp();
  await createDossier(page);
  const field = getTextField(page, 'Commune');
  await field.fill('st flour');
  await captureScreen(page, 'commune-search', { scrollTo: getButton(page, /^Saint-Flour, Cantal/) });
  await pickCommune(page, 'Commune', 'toulouse', /^Toulouse, /);
  await captureScreen(page, 'commune-postcodes', { scrollTo: field });
  await pickCommune(page, 'Commune', 'Faverolles-le-Vieux', /^Garder/);
  await captureScreen(page, 'commune-free-text', { scrollTo: field });
}

export async function captureParsedField({ captureScreen }: ScreenshotWriter): Promise<void> {
  const { page } = await openApp({
    drafts: [buildExaminedDraft({ phase: 'identity', outcome: 'certified' })],
  });
  await openDraft(page);
  const field = getTextField(page, 'Date de naissance');
  await field.fill('04/03/34');
  await getVisibleText(page, 'Écrivez l’année avec ses 4 chiffres.').waitFor();
  await captureScreen(page, 'birth-date-error', { scrollTo: field });
}

import { buildPreparedDraft } from '../builders/dossiers';
import { FAKE_TRANSCRIPT } from '../fakes/speechProviderServer';
import { waitUntil } from '../support/waitUntil';
import { getButton, getTextField, getVisibleText } from './pages/controls';
import { discardDictation, recordDictation } from './pages/dictationPage';
import { openDraft } from './pages/dossierPage';
import { openApp } from './support/openApp';

const DRAFT = buildPreparedDraft({ phase: 'preparation', contextText: 'Texte tapé.' });

test('transcribes a dictation recorded offline, after a restart', async () => {
  const app = await openApp({ drafts: [DRAFT], device: { isOffline: true } });
  const { page } = app;
  await openDraft(page);
  await recordDictation(page);
  await getVisibleText(page, 'Dictée en attente de réseau').waitFor();

  await app.reload();
  await app.setDevice({ isOffline: false });
  await openDraft(page);

  const field = getTextField(page, 'Notes de contexte');
  await waitUntil(async () => (await field.inputValue()) !== DRAFT.contextText, 'the transcript');
  expect(await field.inputValue()).toBe(`Texte tapé.\n${FAKE_TRANSCRIPT}`);
});

test('offers to type instead when the provider keeps failing', async () => {
  const { page } = await openApp({ drafts: [DRAFT], device: { isSpeechProviderFailing: true } });
  await openDraft(page);
  await recordDictation(page);

  // The three retries wait 5, 10 and 20 s.
  await getVisibleText(page, 'Échec de la transcription, écrivez le texte').waitFor({ timeout: 90_000 });
  await discardDictation(page);

  await getButton(page, /^Écouter/).waitFor({ state: 'detached' });
  expect(await getTextField(page, 'Notes de contexte').inputValue()).toBe('Texte tapé.');
});

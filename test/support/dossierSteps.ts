import { screen, userEvent, within } from '@testing-library/react-native';

import type { DraftDossier, DraftRecord } from '../../src/utils/dossier/schema';
import { pressButton } from './controls';
import { renderApp, type RenderAppOptions } from './renderApp';

/** Opens a draft from Home. The builders' drafts are in Saint-Flour. */
export async function openDraft(): Promise<void> {
  await pressButton(/^Saint-Flour/);
}

export async function renderDraft(
  draft: DraftDossier | DraftRecord,
  options: RenderAppOptions = {},
): ReturnType<typeof renderApp> {
  const app = await renderApp({ ...options, drafts: [draft] });
  await openDraft();
  return app;
}

export async function answerQuestion(question: string, answer: 'Yes' | 'No'): Promise<void> {
  await userEvent.press(within(await screen.findByLabelText(question)).getByRole('radio', { name: answer }));
}

export async function selectMenuItem(name: string): Promise<void> {
  await pressButton('Dossier options');
  await pressButton(name);
}

/** Taps Seal and returns the queries of the sheet that says what blocks sealing. */
export async function requestBlockedSeal(): Promise<ReturnType<typeof within>> {
  await pressButton('Seal');
  return within(await screen.findByLabelText('Before sealing'));
}

import { screen, userEvent, within } from '@testing-library/react-native';

import type { DraftDossier, DraftRecord } from '../../src/utils/dossier/schema';
import { pressButton } from './accountSteps';
import { renderApp, type RenderAppOptions } from './renderApp';

/** Steps of a draft's screens, for the screen tests. */

export function findHeading(name: string): Promise<unknown> {
  return screen.findByRole('heading', { name });
}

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

export async function selectOption(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('radio', { name }));
}

export async function answerQuestion(question: string, answer: 'Yes' | 'No'): Promise<void> {
  await userEvent.press(within(await screen.findByLabelText(question)).getByRole('radio', { name: answer }));
}

export async function selectMenuItem(name: string): Promise<void> {
  await pressButton('Dossier options');
  await pressButton(name);
}

/** Taps Seal and returns the queries of the sheet that says what stands in the way. */
export async function requestBlockedSeal(): Promise<ReturnType<typeof within>> {
  await pressButton('Seal');
  return within(await screen.findByLabelText('Before sealing'));
}

export async function sealDossier(): Promise<void> {
  await pressButton('Seal');
  await pressButton('Seal permanently');
  await findHeading('Dossier sealed');
}

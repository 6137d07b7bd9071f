import { screen, userEvent } from '@testing-library/react-native';

import { pressButton } from './accountSteps';

/** Steps of the seal and archive screens, for the screen tests. */

/** From Home, for a complete draft of the builders. */
export async function openSealConfirmation(): Promise<void> {
  await pressButton(/^Saint-Flour/);
  await pressButton('Seal');
  await screen.findByRole('heading', { name: 'Seal this dossier?' });
}

export async function confirmSeal(): Promise<void> {
  await pressButton('Seal permanently');
  await screen.findByRole('heading', { name: 'Dossier sealed' });
}

export async function openArchives(): Promise<void> {
  await userEvent.press(await screen.findByRole('tab', { name: 'Archives' }));
}

export async function openArchiveDetail(rowName: RegExp = /^Delorme/): Promise<void> {
  await openArchives();
  await pressButton(rowName);
  await screen.findByRole('heading', { name: 'Timeline' });
}

export function readFingerprint(): string {
  const text = screen.getByText(/^([0-9A-F]{4} ){15}[0-9A-F]{4}$/).children.join('');
  return text.replaceAll(' ', '').toLowerCase();
}

import { screen } from '@testing-library/react-native';

import { findHeading, pressButton, selectTab } from './controls';
import { openDraft } from './dossierSteps';

/** From Home, for a complete draft of the builders. */
export async function openSealConfirmation(): Promise<void> {
  await openDraft();
  await pressButton('Seal');
  await findHeading('Seal this dossier?');
}

export async function confirmSeal(): Promise<void> {
  await pressButton('Seal permanently');
  await findHeading('Dossier sealed');
}

/** From the summary to the sealed screen. */
export async function sealDossier(): Promise<void> {
  await pressButton('Seal');
  await confirmSeal();
}

export async function openArchives(): Promise<void> {
  await selectTab('Archives');
}

export async function openArchiveDetail(rowName: RegExp = /^Delorme/): Promise<void> {
  await openArchives();
  await pressButton(rowName);
  await findHeading('Timeline');
}

export function readFingerprint(): string {
  const text = screen.getByText(/^([0-9A-F]{4} ){15}[0-9A-F]{4}$/).children.join('');
  return text.replaceAll(' ', '').toLowerCase();
}

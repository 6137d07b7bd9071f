import type { Page } from 'playwright-core';

import { getButton, getTextField, waitForHeading } from './controls';

export async function openIdScan(page: Page): Promise<void> {
  await getButton(page, 'Scanner une pièce d’identité').click();
  await waitForHeading(page, 'Scanner la pièce');
}

/** Simulates holding a document in front of the camera. */
export async function showSpecimen(
  page: Page,
  specimenName: 'Old card' | 'Card front' | 'Card back' | 'Passport',
): Promise<void> {
  await getButton(page, specimenName).click();
}

export async function showRecognizedText(page: Page, text: string): Promise<void> {
  await getTextField(page, 'Recognised text').fill(text);
}

export async function acceptScan(page: Page): Promise<void> {
  await getButton(page, 'Remplir le formulaire').click();
}

import type { Page } from 'playwright-core';

import { domain } from '../../../src/locales/fr/domain';
import { CONDITION_KEYS, type ConditionKey, type Outcome } from '../../../src/utils/seal/v1/dossier';
import { getButton, getTextField, selectOption, waitForHeading } from './controls';

const OUTCOME_OPTIONS: Record<Outcome, RegExp> = {
  certified: /^Certifier le décès/,
  doctor_called: /^Appeler un médecin/,
  refused: /^Refuser/,
};

export async function continueToNextStep(page: Page): Promise<void> {
  await getButton(page, 'Continuer').click();
}

export async function createDossier(page: Page): Promise<void> {
  await getButton(page, 'Nouveau dossier').click();
  await waitForHeading(page, 'L’appel');
}

/** Opens a draft from Home. The builders' drafts are in Saint-Flour. */
export async function openDraft(page: Page, rowName: RegExp = /^Saint-Flour/): Promise<void> {
  await getButton(page, rowName).click();
  await getButton(page, 'Retour').waitFor();
}

export async function selectMenuItem(page: Page, name: string): Promise<void> {
  await getButton(page, 'Options du dossier').click();
  await getButton(page, name).click();
}

export async function pickCommune(page: Page, label: string, query: string, rowName: RegExp): Promise<void> {
  await getTextField(page, label).fill(query);
  await getButton(page, rowName).click();
}

export async function enterTime(page: Page, label: string, time: string, day?: 'Hier'): Promise<void> {
  await getButton(page, new RegExp(`^${label}.*Modifier$`)).click();
  if (day) await selectOption(page, 'Jour', day);
  await getTextField(page, 'Heure').fill(time);
  await getButton(page, 'Valider').click();
}

export async function confirmCallTime(page: Page): Promise<void> {
  await getButton(page, 'Confirmer').click();
}

/** Fills Preparation for a death at home in Saint-Flour, and stays on it. */
export async function fillPreparation(page: Page): Promise<void> {
  await confirmCallTime(page);
  await selectOption(page, 'Qui appelle', 'Famille');
  await selectOption(page, 'Lieu du décès', 'Domicile');
  await getTextField(page, 'Adresse').fill('12 rue des Lacs');
  await pickCommune(page, 'Commune', 'st flour', /^Saint-Flour, Cantal/);
  await getTextField(page, 'Notes de contexte').fill(
    'Suivie à domicile en soins palliatifs. Sa fille est présente.',
  );
}

export async function arriveOnSite(page: Page): Promise<void> {
  await getButton(page, 'Je suis sur place').click();
}

export async function answerCondition(page: Page, key: ConditionKey, answer: 'Oui' | 'Non'): Promise<void> {
  await selectOption(page, domain.scopeConditions[key], answer);
}

export async function passScopeCheck(page: Page): Promise<void> {
  for (const conditionKey of CONDITION_KEYS) await answerCondition(page, conditionKey, 'Oui');
  await continueToNextStep(page);
}

export async function acknowledgeRespect(page: Page): Promise<void> {
  await getButton(page, 'Commencer l’examen').click();
}

export async function fillExamination(page: Page): Promise<void> {
  await page.getByRole('checkbox', { name: domain.observations.no_pulse }).click();
  await page.getByRole('checkbox', { name: domain.observations.no_breathing }).click();
  await selectOption(page, 'Date et heure du décès', 'Réelle');
  await enterTime(page, 'Heure réelle du décès', '0230');
  await selectOption(page, 'Datation', 'Décès récent');
}

export async function selectOutcome(page: Page, outcome: Outcome): Promise<void> {
  await selectOption(page, 'Quelle est votre décision', OUTCOME_OPTIONS[outcome]);
}

/** Completes the open call form. `recipient` is omitted for a call that the app dialled. */
export async function logCall(
  page: Page,
  { recipient, isReached, note }: { recipient?: string; isReached: boolean; note?: string },
): Promise<void> {
  if (recipient) await selectOption(page, 'Qui avez-vous appelé', recipient);
  await selectOption(page, 'Avez-vous pu joindre', isReached ? 'Oui' : 'Non');
  if (note) await getTextField(page, 'Suite donnée (facultatif)').fill(note);
  await getButton(page, 'Terminer').click();
}

export async function recordObstacle(page: Page, reason: string): Promise<void> {
  await getTextField(page, 'Motif du refus').fill(reason);
  await getButton(page, 'Enregistrer le refus').click();
}

export async function confirmHomeAddress(page: Page): Promise<void> {
  await getButton(page, /^Confirmer, Adresse du domicile/).click();
}

/** Types Jeanne Marie Delorme, born on 04/03/1934 in Aurillac. */
export async function fillDeceased(page: Page, surname = 'delorme'): Promise<void> {
  await getTextField(page, 'Nom de naissance').fill(surname);
  await getTextField(page, 'Prénoms').fill('jeanne marie');
  await getTextField(page, 'Date de naissance').fill('04031934');
  await pickCommune(page, 'Commune de naissance', 'aurillac', /^Aurillac, Cantal/);
  await selectOption(page, 'Sexe', 'Féminin');
}

export async function fillHandovers(page: Page): Promise<void> {
  await selectOption(page, 'prothèse à pile', 'Non');
  await selectOption(page, 'La famille est-elle informée', 'Oui');
  await page.getByRole('checkbox', { name: 'Médecin traitant' }).click();
  await selectOption(page, 'pompes funèbres', 'La famille');
}

export async function declareCertificate(page: Page): Promise<void> {
  await selectOption(page, 'Avez-vous établi le certificat', /^Oui, par voie électronique/);
}

/** Goes from Home to the summary of a complete certification. `enterIdentity` replaces the typed identity. */
export async function completeCertification(
  page: Page,
  enterIdentity: (page: Page) => Promise<void> = fillDeceased,
): Promise<void> {
  await createDossier(page);
  await fillPreparation(page);
  await arriveOnSite(page);
  await passScopeCheck(page);
  await acknowledgeRespect(page);
  await fillExamination(page);
  await continueToNextStep(page);
  await selectOutcome(page, 'certified');
  await continueToNextStep(page);
  await enterIdentity(page);
  await confirmHomeAddress(page);
  await continueToNextStep(page);
  await fillHandovers(page);
  await continueToNextStep(page);
  await declareCertificate(page);
  await continueToNextStep(page);
  await waitForHeading(page, 'Récapitulatif');
}

import { screen } from '@testing-library/react-native';

import {
  buildCertifiedDraft,
  buildDeceased,
  buildDossierId,
  buildRefusedDraft,
  buildSeal,
} from '../../../test/builders/dossiers';
import { openArchives } from '../../../test/support/archiveSteps';
import { fillField, pressButton, selectOption } from '../../../test/support/controls';
import { renderApp } from '../../../test/support/renderApp';

const SEARCH_LABEL = 'Date, name or commune';
const seals = [
  buildCertifiedDraft(),
  buildRefusedDraft({ id: buildDossierId(2) }),
  buildCertifiedDraft({
    id: buildDossierId(3),
    deceased: buildDeceased({ surname: 'Roche' }),
    examinedAt: '2026-12-03T23:37:00+01:00',
  }),
].map((draft) => buildSeal(draft));

async function renderArchives(): Promise<void> {
  await renderApp({ seals });
  await openArchives();
  await screen.findByRole('button', { name: /^Delorme/ });
}

function listRowTitles(): string[] {
  return screen.queryAllByText(/^(Delorme|Roche|Intervention)/).map((title) => title.children.join(''));
}

test('says that no dossier is sealed yet', async () => {
  await renderApp();

  await openArchives();

  expect(await screen.findByText('No sealed dossier')).toBeOnTheScreen();
});

test('groups the dossiers by month', async () => {
  await renderArchives();

  expect(screen.getAllByRole('heading', { name: /^(January 2027|December 2026)$/ })).toHaveLength(2);
});

test('filters by outcome', async () => {
  await renderArchives();

  await selectOption('Refusals');

  expect(listRowTitles()).toEqual(['Intervention in Saint-Flour']);
});

test('finds a picked day', async () => {
  await renderArchives();
  await pressButton('Pick a date');

  await selectOption('2026');
  await selectOption('December');
  await selectOption('03');
  await pressButton('Search 03/12/2026');

  expect(listRowTitles()).toEqual(['Roche Jeanne Marie']);
});

test('says when the results are close spellings', async () => {
  await renderArchives();

  await fillField(SEARCH_LABEL, 'delrome');

  expect(await screen.findByText('1 dossier with a close spelling')).toBeOnTheScreen();
});

test('leads from no result back to every dossier', async () => {
  await renderArchives();
  await fillField(SEARCH_LABEL, '11/01/2027');

  await pressButton('Show all dossiers');

  expect(listRowTitles()).toHaveLength(3);
});

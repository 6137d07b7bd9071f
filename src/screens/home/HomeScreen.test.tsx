import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildPreparedDraft } from '../../../test/builders/dossiers';
import { pressButton } from '../../../test/support/controls';
import { renderApp } from '../../../test/support/renderApp';

test('says that there is no dossier yet', async () => {
  await renderApp();

  expect(await screen.findByText('No dossier yet.')).toBeOnTheScreen();
});

test('lists a draft with its city and call time', async () => {
  await renderApp({ drafts: [buildPreparedDraft()] });

  expect(await screen.findByRole('button', { name: /^Saint-Flour.*10\/01\/2027 02:41/ })).toBeOnTheScreen();
});

test('lists the newest draft first', async () => {
  const olderDraft = buildPreparedDraft({ address: 'Older' });
  const newerDraft = buildPreparedDraft({
    id: '00000000-0000-4000-8000-000000000002',
    createdAt: '2027-01-09T22:00:00-04:00',
    address: 'Newer',
  });

  await renderApp({ drafts: [olderDraft, newerDraft] });

  const [firstRow] = await screen.findAllByRole('button', { name: /^Saint-Flour/ });
  expect(firstRow).toHaveTextContent(/Newer/);
});

test('creates one draft on a double tap', async () => {
  await renderApp();
  const button = await screen.findByRole('button', { name: 'New dossier' });

  await act(async () => fireEvent.press(button));
  await act(async () => fireEvent.press(button));
  await pressButton('Back');

  expect(await screen.findAllByRole('button', { name: /^Commune not entered/ })).toHaveLength(1);
});

import { act, screen } from '@testing-library/react-native';

import {
  AUTH_UID,
  buildDossierId,
  buildPreparedDraft,
  buildSeal,
  DOSSIER_ID,
} from '../../../test/builders/dossiers';
import { pressButton } from '../../../test/support/controls';
import { createFakeServices, type FakeServices } from '../../../test/support/createFakeServices';
import { renderApp } from '../../../test/support/renderApp';

/** The profile, a draft and a seal wait for the network. */
async function renderOfflineApp(): Promise<FakeServices> {
  const services = createFakeServices();
  services.backend.setOnline(false);
  await renderApp({
    services,
    drafts: [buildPreparedDraft({ id: buildDossierId(2) })],
    seals: [buildSeal()],
  });
  return services;
}

test('shows offline and the pending count on the badge', async () => {
  await renderOfflineApp();

  expect(await screen.findByRole('button', { name: 'Sync: Offline · 3 pending' })).toBeOnTheScreen();
});

test('clears the badge after reconnecting', async () => {
  const { backend, network } = await renderOfflineApp();

  backend.setOnline(true);
  await act(async () => network.setConnected(true));

  expect(await screen.findByRole('button', { name: 'Sync: Up to date' })).toBeOnTheScreen();
});

test('lists what is waiting', async () => {
  await renderOfflineApp();

  await pressButton(/^Sync: Offline/);

  expect(
    await screen.findByRole('button', { name: /^Sealed dossier, Saint-Flour, Sealed on 10\/01\/2027 03:21/ }),
  ).toBeOnTheScreen();
  expect(screen.getByText('Draft dossier')).toBeOnTheScreen();
  expect(screen.getByText('Your profile')).toBeOnTheScreen();
});

test('uploads on sync now', async () => {
  const { backend } = await renderOfflineApp();
  await pressButton(/^Sync: Offline/);
  backend.setOnline(true);

  await pressButton('Sync now');

  expect(await screen.findByText('Everything is up to date')).toBeOnTheScreen();
  expect(backend.documents.seals.has(DOSSIER_ID)).toBe(true);
});

test('says why a seal was refused, and that it exists only on this phone', async () => {
  const services = createFakeServices();
  services.backend.setRole(AUTH_UID, false);
  await renderApp({ services, seals: [buildSeal()] });

  await pressButton('Sync: 2 uploads refused');

  expect(await screen.findByText(/^Your account is not allowed to save/)).toBeOnTheScreen();
  expect(
    await screen.findByRole('button', { name: /^Sealed dossier.*Exists only on this phone$/ }),
  ).toBeOnTheScreen();
});

test('resumes an interrupted restore from Home', async () => {
  const { backend } = await renderOfflineApp();
  await screen.findByText('Restore interrupted');
  backend.setOnline(true);

  await pressButton('Resume');

  await screen.findByRole('button', { name: 'Sync: Up to date' });
  expect(screen.queryByText('Restore interrupted')).not.toBeOnTheScreen();
});

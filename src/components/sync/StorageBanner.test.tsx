import { screen, waitFor } from '@testing-library/react-native';

import { AUTH_UID, buildPreparedDraft, DOSSIER_ID } from '../../../test/builders/dossiers';
import { pressButton } from '../../../test/support/controls';
import type { FakeServices } from '../../../test/support/createFakeServices';
import { renderApp } from '../../../test/support/renderApp';
import { getRawDatabase } from '../../../test/support/testDevice';

async function startDossierOnFullDisk(): Promise<FakeServices> {
  const { services } = await renderApp();
  await screen.findByRole('button', { name: 'Sync: Up to date' });
  services.failures.inject('database.setMany');
  await pressButton('New dossier');
  await screen.findByText('Not saved');
  return services;
}

async function restartAfterDamage(damage: (services: FakeServices) => unknown): Promise<void> {
  const { services } = await renderApp({ drafts: [buildPreparedDraft()] });
  await screen.findByRole('button', { name: 'Sync: Up to date' });
  screen.unmount();
  damage(services);
  await renderApp({ services, isSignedIn: false });
}

test('keeps the not saved banner when the retry fails', async () => {
  await startDossierOnFullDisk();

  await pressButton('Try again');

  expect(screen.getByText('Not saved')).toBeOnTheScreen();
});

test('removes the not saved banner once the retry succeeds', async () => {
  const { failures } = await startDossierOnFullDisk();
  failures.clear();

  await pressButton('Try again');

  await waitFor(() => expect(screen.queryByText('Not saved')).not.toBeOnTheScreen());
});

test('reports an unreadable record until it is dismissed', async () => {
  await restartAfterDamage((services) => getRawDatabase(services).set(`dossier/${DOSSIER_ID}`, 'damaged'));
  await pressButton('1 unreadable item, Learn more');

  await pressButton('I understand');

  expect(screen.queryByText('1 unreadable item')).not.toBeOnTheScreen();
});

test('reports data whose key was lost, above the restored drafts', async () => {
  await restartAfterDamage(({ secureStore }) => secureStore.items.delete(`egard.account.${AUTH_UID}.0`));

  expect(await screen.findByText('Earlier data is unreadable')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: /^Saint-Flour/ })).toBeOnTheScreen();
});

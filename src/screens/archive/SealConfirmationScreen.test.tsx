import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  AUTH_UID,
  buildCertifiedDraft,
  buildDeceased,
  buildNurse,
  DOSSIER_ID,
} from '../../../test/builders/dossiers';
import { confirmSeal, openSealConfirmation, readFingerprint } from '../../../test/support/archiveSteps';
import { pressButton } from '../../../test/support/controls';
import { renderApp } from '../../../test/support/renderApp';

async function renderConfirmation(draft = buildCertifiedDraft()) {
  const { services } = await renderApp({ drafts: [draft] });
  await openSealConfirmation();
  return services;
}

test('shows the identity as it will print', async () => {
  await renderConfirmation(
    buildCertifiedDraft({ deceased: buildDeceased({ surname: 'delorme', firstNames: 'jeanne' }) }),
  );

  expect(screen.getByText('DELORME Jeanne')).toBeOnTheScreen();
});

test('seals with the fingerprint that it previewed', async () => {
  await renderConfirmation();
  const previewedFingerprint = readFingerprint();

  await confirmSeal();

  expect(readFingerprint()).toBe(previewedFingerprint);
});

test('discards the frozen content when she leaves', async () => {
  await renderConfirmation();
  const firstFingerprint = readFingerprint();

  await pressButton('Back to the summary');
  await pressButton('Seal');

  expect(readFingerprint()).not.toBe(firstFingerprint);
});

test('makes one seal on a double tap', async () => {
  const { backend } = await renderConfirmation();
  const publishSeal = jest.spyOn(backend, 'publishSeal');
  const button = screen.getByRole('button', { name: 'Seal permanently' });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  await screen.findByText('Seal published');
  expect(publishSeal).toHaveBeenCalledTimes(1);
});

test('refuses to seal when the write fails', async () => {
  const { failures, backend } = await renderConfirmation();
  failures.inject('database.setMany');

  await pressButton('Seal permanently');

  expect(await screen.findByText(/The dossier was not sealed/)).toBeOnTheScreen();
  expect(backend.documents.seals.size).toBe(0);
});

test('seals on a second try once the disk has room', async () => {
  const { failures } = await renderConfirmation();
  failures.inject('database.setMany');
  await pressButton('Seal permanently');
  await screen.findByText(/The dossier was not sealed/);
  failures.clear();

  await confirmSeal();

  expect(await screen.findByText('Seal published')).toBeOnTheScreen();
});

test('seals the current profile when it changes during the confirmation', async () => {
  const { backend, network } = await renderConfirmation();
  backend.documents.nurses.set(
    AUTH_UID,
    buildNurse({ surname: 'Faure', updatedAt: '2027-01-12T03:11:00+01:00' }),
  );
  await act(async () => network.setConnected(true));
  await screen.findByText(/has just changed/);

  await confirmSeal();

  await waitFor(() => expect(backend.documents.seals.get(DOSSIER_ID)?.seal.sealedContent).toContain('Faure'));
});

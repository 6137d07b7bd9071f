import { screen, waitFor } from '@testing-library/react-native';

import { buildDossierId, buildPreparedDraft, buildSeal, DOSSIER_ID } from '../../../test/builders/dossiers';
import { decryptAllFiles, PASSPHRASE } from '../../../test/builders/exports';
import { openProfile } from '../../../test/support/accountSteps';
import { fillField, pressButton } from '../../../test/support/controls';
import { createFakeServices, type FakeServices } from '../../../test/support/createFakeServices';
import { renderApp } from '../../../test/support/renderApp';

async function openExport(services = createFakeServices()): Promise<FakeServices> {
  await renderApp({
    services,
    seals: [buildSeal()],
    drafts: [buildPreparedDraft({ id: buildDossierId(2) })],
  });
  await openProfile();
  await pressButton('Export your dossiers');
  return services;
}

async function submitPassphrase(passphrase = PASSPHRASE, confirmation = passphrase): Promise<void> {
  await fillField('Passphrase', passphrase);
  await fillField('Confirm the passphrase', confirmation);
  await pressButton('Create the export');
}

test('warns about the identifiers and the passphrase before exporting', async () => {
  await openExport();

  expect(await screen.findByText(/numbers stay on this phone, and are lost with it/)).toBeOnTheScreen();
  expect(screen.getByText('The passphrase cannot be recovered')).toBeOnTheScreen();
});

test('warns when the restore from the server is incomplete', async () => {
  const services = createFakeServices();
  services.backend.setOnline(false);

  await openExport(services);

  expect(await screen.findByText('The restore is not complete')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Export anyway' })).toBeOnTheScreen();
});

test('refuses a passphrase of 11 characters', async () => {
  await openExport();

  await submitPassphrase('eleven char');

  expect(screen.getByText('The passphrase needs at least 12 characters.')).toBeOnTheScreen();
});

test('refuses a confirmation that differs', async () => {
  await openExport();

  await submitPassphrase(PASSPHRASE, `${PASSPHRASE}!`);

  expect(screen.getByText('The two passphrases differ.')).toBeOnTheScreen();
});

test('keeps the screen on while exporting', async () => {
  const { keepAwake, keyDerivation } = await openExport();
  keyDerivation.deriveScryptKey = () => new Promise(() => {});

  await submitPassphrase();

  expect(keepAwake.isScreenKeptOn).toBe(true);
});

test('lets the screen sleep once the export is ready', async () => {
  const { keepAwake } = await openExport();

  await submitPassphrase();
  await screen.findByRole('button', { name: 'Save or send' });

  expect(keepAwake.isScreenKeptOn).toBe(false);
});

test('shares a file that opens with the typed passphrase', async () => {
  const { sharing } = await openExport();

  await submitPassphrase();
  await pressButton('Save or send');

  expect(Object.keys(await decryptAllFiles(sharing.sharedFiles[0]!.bytes))).toEqual([
    'profile.json',
    `dossiers/${DOSSIER_ID}.json`,
    `attestations/${DOSSIER_ID}.pdf`,
    `dossiers/${buildDossierId(2)}.json`,
  ]);
});

test('records one export event per sealed dossier, however often the file is sent', async () => {
  const { backend } = await openExport();
  await submitPassphrase();

  await pressButton('Save or send');
  await pressButton('Send again');

  await waitFor(() =>
    expect([...backend.documents.events.values()]).toMatchObject([
      { dossierId: DOSSIER_ID, eventType: 'exported' },
    ]),
  );
});

test('deletes the file when the screen closes', async () => {
  const services = await openExport();
  await submitPassphrase();
  await pressButton('Save or send');

  await pressButton('Done');

  await waitFor(() => expect(services.files.listCacheKeys()).toEqual([]));
});

test('asks before leaving an export that was not saved', async () => {
  await openExport();
  await submitPassphrase();
  await screen.findByText('Export ready');

  await pressButton('Back');

  expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
});

test('returns to the filled form, with no file left, when cancelled', async () => {
  const services = await openExport();
  let finishPrinting = (_pdf: Uint8Array): void => {};
  services.printer.printToPdf = () => new Promise((resolve) => (finishPrinting = resolve));
  await submitPassphrase();
  await screen.findByText('0 of 2');

  await pressButton('Cancel');
  finishPrinting(new Uint8Array(1));

  expect(await screen.findByLabelText('Passphrase')).toHaveDisplayValue(PASSPHRASE);
  expect(services.files.listCacheKeys()).toEqual([]);
});

test('reports a full disk', async () => {
  const { failures } = await openExport();
  failures.inject('files.write');

  await submitPassphrase();

  expect(await screen.findByText('The export could not be created')).toBeOnTheScreen();
});

test('says which PDFs are missing', async () => {
  const { failures } = await openExport();
  failures.inject('printer.printToPdf');

  await submitPassphrase();

  expect(await screen.findByText(/1 attestation could not be produced/)).toBeOnTheScreen();
});

test('keeps the file ready when sharing fails', async () => {
  const { failures, sharing } = await openExport();
  failures.inject('sharing.shareFile', 1);
  await submitPassphrase();
  await pressButton('Save or send');
  await screen.findByText('Sharing did not open');

  await pressButton('Save or send');

  expect(sharing.sharedFiles).toHaveLength(1);
});

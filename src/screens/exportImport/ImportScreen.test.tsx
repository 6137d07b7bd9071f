import { screen } from '@testing-library/react-native';

import { buildNurse, buildSeal } from '../../../test/builders/dossiers';
import {
  buildExport,
  buildExportFiles,
  editHeader,
  editZipEntry,
  FIRST_ENTRY_NAME,
  flipLastBit,
  PASSPHRASE,
} from '../../../test/builders/exports';
import { openProfile } from '../../../test/support/accountSteps';
import { fillField, pressButton } from '../../../test/support/controls';
import { createFakeServices, type FakeServices } from '../../../test/support/createFakeServices';
import { renderApp, type RenderAppOptions } from '../../../test/support/renderApp';

async function pickFile(bytes: Uint8Array | null, options?: RenderAppOptions): Promise<FakeServices> {
  const { services } = await renderApp(options);
  services.documentPicker.selectedFile = bytes;
  await openProfile();
  await pressButton('Import an export');
  await pressButton('Choose the file');
  return services;
}

async function submitPassphrase(passphrase = PASSPHRASE): Promise<void> {
  await fillField('Passphrase', passphrase);
  await pressButton('Import');
}

test('reports what it added', async () => {
  await pickFile(await buildExport());

  await submitPassphrase();

  expect(await screen.findByLabelText('Sealed dossiers added, 1')).toBeOnTheScreen();
});

test('says when the phone already holds everything', async () => {
  await pickFile(await buildExport(), { seals: [buildSeal()] });

  await submitPassphrase();

  expect(await screen.findByRole('heading', { name: 'Nothing to add' })).toBeOnTheScreen();
});

test('stays on the first step when the picker is cancelled', async () => {
  await pickFile(null);

  expect(await screen.findByRole('button', { name: 'Choose the file', busy: false })).toBeEnabled();
});

test('says when the picked file cannot be read', async () => {
  const services = createFakeServices();
  services.failures.inject('documentPicker.pickFile');

  await pickFile(null, { services });

  expect(await screen.findByText('The file could not be read')).toBeOnTheScreen();
});

test('accepts the right passphrase after a wrong one, without picking the file again', async () => {
  await pickFile(await buildExport());
  await submitPassphrase('a wrong passphrase');
  await screen.findByText(/This passphrase does not open the export/);

  await submitPassphrase();

  expect(await screen.findByRole('heading', { name: 'Import complete' })).toBeOnTheScreen();
});

test.each([
  ['This file is not an Égard export', () => new Uint8Array(100)],
  ['This file is incomplete', (zip: Uint8Array) => zip.slice(0, -100)],
  ['This export comes from a newer version', (zip: Uint8Array) => editHeader(zip, { formatVersion: 2 })],
  ['This encryption is not supported', (zip: Uint8Array) => editHeader(zip, { scrypt: { N: 2 ** 20 } })],
])('says "%s" before asking for the passphrase', async (message, edit) => {
  await pickFile(edit(await buildExport()));

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('reports an altered entry', async () => {
  await pickFile(editZipEntry(await buildExport(), FIRST_ENTRY_NAME, flipLastBit));

  await submitPassphrase();

  expect(await screen.findByText('This export is damaged')).toBeOnTheScreen();
});

test('reports the export of another account', async () => {
  await pickFile(await buildExport(buildExportFiles({ nurse: buildNurse({ authUid: 'colleague' }) })));

  await submitPassphrase();

  expect(await screen.findByText('This export belongs to another account')).toBeOnTheScreen();
});

test('reports a seal that fails verification', async () => {
  await pickFile(
    await buildExport(buildExportFiles({ seals: [{ ...buildSeal(), fingerprint: '0'.repeat(64) }] })),
  );

  await submitPassphrase();

  expect(await screen.findByText('1 dossier left out')).toBeOnTheScreen();
});

test('reports a full disk', async () => {
  const { failures } = await pickFile(await buildExport());
  failures.inject('database.setMany');

  await submitPassphrase();

  expect(await screen.findByText('The import was interrupted')).toBeOnTheScreen();
});

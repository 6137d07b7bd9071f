import { act, screen, waitFor } from '@testing-library/react-native';

import { readSealContent } from '../../../test/builders/archive';
import {
  AUTH_UID,
  buildCertifiedDraft,
  buildDeceased,
  buildRefusedDraft,
  DOSSIER_ID,
} from '../../../test/builders/dossiers';
import { confirmSeal, openSealConfirmation } from '../../../test/support/archiveSteps';
import { pressButton } from '../../../test/support/controls';
import type { FakeServices } from '../../../test/support/createFakeServices';
import { renderApp } from '../../../test/support/renderApp';
import { decodeUtf8 } from '../../utils/encoding/bytes';

async function sealDraft(draft = buildCertifiedDraft(), prepare?: (services: FakeServices) => void) {
  const { services } = await renderApp({ drafts: [draft] });
  await openSealConfirmation();
  await act(async () => prepare?.(services));
  await confirmSeal();
  return services;
}

async function sharePdf({ sharing }: FakeServices) {
  await pressButton('Share PDF');
  await waitFor(() => expect(sharing.sharedFiles).toHaveLength(1));
  return sharing.sharedFiles[0]!;
}

test('prints the surname in capitals and leaves the stored value unchanged', async () => {
  const services = await sealDraft(buildCertifiedDraft({ deceased: buildDeceased({ surname: 'lefèvre' }) }));

  const { bytes } = await sharePdf(services);

  await screen.findByText('Seal published');
  const { seal } = services.backend.documents.seals.get(DOSSIER_ID)!;
  expect(decodeUtf8(bytes)).toContain('LEFÈVRE');
  expect(readSealContent(seal).dossier.deceased.surname).toBe('lefèvre');
});

test('renders the PDF once, before she asks for it', async () => {
  const services = await sealDraft();
  await waitFor(() => expect(services.printer.printedHtml).toHaveLength(1));

  await sharePdf(services);

  expect(services.printer.printedHtml).toHaveLength(1);
});

test('names the shared file after the fingerprint alone', async () => {
  const { location } = await sharePdf(await sealDraft());

  expect(location.path).toMatch(/^attestation-[0-9A-F]{8}\.pdf$/);
});

test('keeps only an encrypted PDF after sharing', async () => {
  const services = await sealDraft();

  await sharePdf(services);

  await waitFor(() =>
    expect([...services.files.contents.keys()]).toEqual([expect.stringMatching(/^documents\//)]),
  );
  const [storedBytes] = services.files.contents.values();
  expect(Buffer.from(storedBytes!).includes('DELORME')).toBe(false);
});

test('deletes the clear PDF when the share sheet fails', async () => {
  const { files } = await sealDraft(undefined, ({ failures }) => failures.inject('sharing.shareFile'));

  await pressButton('Share PDF');

  await screen.findByText(/The PDF could not be prepared/);
  expect(files.listCacheKeys()).toEqual([]);
});

test('renders the PDF again after the printer failed', async () => {
  const services = await sealDraft(undefined, ({ failures }) => failures.inject('printer.printToPdf', 1));
  await screen.findByText(/The PDF could not be prepared/);

  const { mimeType } = await sharePdf(services);

  expect(mimeType).toBe('application/pdf');
});

test('produces no PDF for a refusal', async () => {
  const { printer } = await sealDraft(buildRefusedDraft());

  await screen.findByText('Seal published');
  expect(screen.queryByRole('button', { name: 'Share PDF' })).toBeNull();
  expect(printer.printedHtml).toEqual([]);
});

test('says that publication is pending while offline', async () => {
  await sealDraft(undefined, ({ backend }) => backend.setOnline(false));

  expect(await screen.findByText(/as soon as the network returns/)).toBeOnTheScreen();
});

test('says that a seal which the server refused exists only on this phone', async () => {
  await sealDraft(undefined, ({ backend }) => backend.setRole(AUTH_UID, false));

  expect(await screen.findByText('This dossier exists only on this phone')).toBeOnTheScreen();
});

test('goes back to Home, never to the steps', async () => {
  await sealDraft();

  await pressButton('Close');

  expect(await screen.findByText('No dossier yet.')).toBeOnTheScreen();
});

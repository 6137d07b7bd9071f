import { screen } from '@testing-library/react-native';

import {
  alterSeal,
  buildCertifiedDraft,
  buildDeviceSecret,
  buildDraftRecord,
  buildNurse,
  buildSeal,
  DOSSIER_ID,
  SEALED_AT,
} from '../../../test/builders/dossiers';
import {
  confirmSeal,
  openArchiveDetail,
  openArchives,
  openSealConfirmation,
} from '../../../test/support/archiveSteps';
import { pressButton } from '../../../test/support/controls';
import { createFakeServices } from '../../../test/support/createFakeServices';
import { renderApp } from '../../../test/support/renderApp';
import { decodeUtf8 } from '../../utils/encoding/bytes';
import { computeFingerprint, computeVerifyToken } from '../../utils/seal/fingerprint';
import { freezeDossier } from '../../utils/seal/freezeDossier';
import { createSeal, type Seal } from '../../utils/seal/seal';

const SSN = '2340315014021';

async function readSharedPdf(nurse = buildNurse()): Promise<string> {
  const { services } = await renderApp({ nurse, seals: [buildSeal()] });
  await openArchiveDetail();
  await pressButton('Share PDF');
  await screen.findByText('PDF opened for sharing');
  screen.unmount();
  return decodeUtf8(services.sharing.sharedFiles[0]!.bytes);
}

async function openRestoredSeal(seal: Seal): Promise<void> {
  const services = createFakeServices();
  services.backend.setSeal(DOSSIER_ID, seal);
  await renderApp({ services });
  await openArchives();
  await pressButton(/^Unverified dossier/);
}

test('never changes an old attestation when the profile changes', async () => {
  const laterProfile = buildNurse({ surname: 'Faure', rpps: '99700000001', signatureStrokes: ['1,1 50,50'] });

  expect(await readSharedPdf(laterProfile)).toBe(await readSharedPdf());
});

test('shows the retention date, 20 years after the seal', async () => {
  await renderApp({ seals: [buildSeal()] });

  await openArchiveDetail();

  expect(screen.getByText('10/01/2047')).toBeOnTheScreen();
});

test('offers no edit and no delete', async () => {
  await renderApp({ seals: [buildSeal()] });

  await openArchiveDetail();

  expect(screen.queryAllByRole('button', { name: /edit|change|delete/i })).toEqual([]);
});

test('masks an identifier until it is tapped', async () => {
  await renderApp({ drafts: [buildDraftRecord(buildCertifiedDraft(), buildDeviceSecret({ ssn: SSN }))] });
  await openSealConfirmation();
  await confirmSeal();
  await pressButton('Close');
  await openArchiveDetail();
  expect(screen.queryByText(SSN)).toBeNull();

  await pressButton('Show, Social security number');

  expect(screen.getByText(SSN)).toBeOnTheScreen();
});

test('says where the identifiers are when another phone sealed the dossier', async () => {
  const record = buildDraftRecord(buildCertifiedDraft(), buildDeviceSecret({ ssn: SSN }));
  const frozenDossier = freezeDossier({ ...record, nurse: buildNurse(), nonce: new Uint8Array(32) });
  await renderApp({ seals: [createSeal(frozenDossier, SEALED_AT)] });

  await openArchiveDetail();

  expect(screen.getByText('On the original phone')).toBeOnTheScreen();
});

test('shows nothing of an altered dossier', async () => {
  await openRestoredSeal(alterSeal(buildSeal()));

  await screen.findByText('Dossier altered');
  expect(screen.queryByText(/Dupont|Share PDF|Show QR/)).toBeNull();
});

test('asks for an update when the format is newer', async () => {
  const sealedContent = '{"formatVersion":2}';
  const fingerprint = computeFingerprint(sealedContent);
  const verifyToken = computeVerifyToken(fingerprint, SEALED_AT);

  await openRestoredSeal({ ...buildSeal(), sealedContent, fingerprint, verifyToken });

  expect(await screen.findByText('Update needed')).toBeOnTheScreen();
});

test('opens the dossier on a retry after a failed read', async () => {
  const { services } = await renderApp({ seals: [buildSeal()] });
  await openArchives();
  await screen.findByRole('button', { name: /^Delorme/ });
  services.failures.inject('database.getMany');
  await pressButton(/^Delorme/);
  await screen.findByText('Cannot be read');
  services.failures.clear();

  await pressButton('Try again');

  expect(await screen.findByText('Retained until')).toBeOnTheScreen();
});

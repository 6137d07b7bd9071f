import { adminFirestore } from '../../dev/emulators/admin';
import {
  buildCertifiedDraft,
  buildDeceased,
  buildDoctorCalledDraft,
  buildPreparedDraft,
} from '../builders/dossiers';
import { decryptAllFiles } from '../builders/exports';
import { nodeKeyDerivation } from '../fakes/device/nodeKeyDerivation';
import { waitUntil } from '../support/waitUntil';
import { openArchiveDetail, openArchives } from './pages/archivePage';
import { getButton, waitForHeading } from './pages/controls';
import {
  openExport,
  openImport,
  pickExport,
  shareExport,
  startExport,
  startImport,
} from './pages/exportImportPage';
import { readFingerprint } from './pages/sealPage';
import { assertAccessible } from './support/accessibility';
import { openApp, type SignedInApp } from './support/openApp';
import { readPdf } from './support/pdf';

const SURNAMES = ['Delorme', 'Vidal'];

/** The phone is never online, so the export is the only other copy of its dossiers. */
async function exportOffline(): Promise<{ app: SignedInApp; zip: Uint8Array }> {
  const app = await openApp({
    device: { isOffline: true },
    drafts: [buildPreparedDraft()],
    sealedDrafts: [
      buildCertifiedDraft(),
      buildDoctorCalledDraft({ deceased: buildDeceased({ surname: 'Vidal' }) }),
    ],
  });
  await openExport(app.page);
  await startExport(app.page);
  return { app, zip: (await shareExport(app)).bytes };
}

test('an empty phone imports an offline export, shows the same fingerprints and publishes the seals', async () => {
  const { app: lostPhone, zip } = await exportOffline();
  const newPhone = await openApp({ account: lostPhone.account });
  const { page } = newPhone;

  await openImport(page);
  await pickExport(newPhone, zip);
  await startImport(page);
  await waitForHeading(page, 'Import terminé');
  await assertAccessible(page);
  await getButton(page, 'Terminer').click();

  await openArchives(page);
  for (const [index, seal] of lostPhone.seals.entries()) {
    await openArchiveDetail(page, SURNAMES[index]!);
    expect(await readFingerprint(page)).toBe(seal.fingerprint);
    await getButton(page, 'Retour').click();
    await waitUntil(
      async () => (await adminFirestore.doc(`seals/${seal.verifyToken}`).get()).exists,
      'publication',
    );
  }
});

test('an export holds real PDFs whose QR codes carry the tokens of its seals', async () => {
  const { app, zip } = await exportOffline();

  const files = await decryptAllFiles(zip, { deriveKey: nodeKeyDerivation.deriveScryptKey });

  for (const { sealedContent, verifyToken } of app.seals) {
    const pdf = await readPdf(files[`attestations/${JSON.parse(sealedContent).dossierId}.pdf`]!);
    expect(pdf.qrContent).toContain(verifyToken);
  }
});

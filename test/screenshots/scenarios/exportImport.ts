import { randomUUID } from 'node:crypto';

import { DEV_SERVER_URL } from '../../../dev/emulators/config';
import type { Seal } from '../../../src/utils/seal/seal';
import {
  buildCertifiedDraft,
  buildNurse,
  buildPreparedDraft,
  buildRefusedDraft,
  buildSeal,
} from '../../builders/dossiers';
import {
  buildExport,
  buildExportFiles,
  editZipEntry,
  FIRST_ENTRY_NAME,
  flipLastBit,
} from '../../builders/exports';
import { signInWithPassword } from '../../e2e/pages/accountPage';
import { getButton, waitForHeading } from '../../e2e/pages/controls';
import {
  openExport,
  openImport,
  pickExport,
  shareExport,
  startExport,
  startImport,
} from '../../e2e/pages/exportImportPage';
import { openApp, openSignedOutApp } from '../../e2e/support/openApp';
import { nodeKeyDerivation } from '../../fakes/device/nodeKeyDerivation';
import type { ScreenshotWriter } from '../screenshotWriter';

/** Enough for the import to outlast its three screenshots. */
const LONG_IMPORT_SEAL_COUNT = 2_000;

function buildSeals(authUid: string, sealCount: number): Seal[] {
  const nurse = buildNurse({ authUid });
  return Array.from({ length: sealCount }, () =>
    buildSeal(buildCertifiedDraft({ id: randomUUID(), authUid }), nurse),
  );
}

function buildAccountExport(authUid: string, seals: Seal[]): Promise<Uint8Array> {
  const drafts = [buildPreparedDraft({ id: randomUUID(), authUid })];
  const files = buildExportFiles({ nurse: buildNurse({ authUid }), seals, drafts });
  return buildExport(files, { deriveKey: nodeKeyDerivation.deriveScryptKey });
}

export async function captureExport({ captureScreen }: ScreenshotWriter): Promise<void> {
  const sealedDrafts = [buildCertifiedDraft(), buildRefusedDraft(), buildCertifiedDraft()];
  const app = await openApp({ drafts: [buildPreparedDraft()], sealedDrafts });
  const { page } = app;
  await openExport(page);
  await getButton(page, 'Créer l’export').waitFor();
  await captureScreen(page, 'export-form');
  await startExport(page, 'court', 'cours');
  await captureScreen(page, 'export-invalid', { scrollTo: page.getByText('ne sont pas identiques') });

  let releasePrinter = (): void => {};
  const printerRelease = new Promise<void>((resolve) => (releasePrinter = resolve));
  await page.route(`${DEV_SERVER_URL}/pdf`, (route) => printerRelease.then(() => route.fallback()));
  await startExport(page);
  await page.getByText('Chiffrement des dossiers').waitFor();
  await captureScreen(page, 'export-running');
  releasePrinter();

  await waitForHeading(page, 'Export prêt');
  await captureScreen(page, 'export-ready');
  await getButton(page, 'Retour').click();
  await captureScreen(page, 'export-leave');
  await getButton(page, 'Rester').click();
  await shareExport(app);
  await captureScreen(page, 'export-shared');
}

export async function captureExportFailures({ captureScreen }: ScreenshotWriter): Promise<void> {
  const device = { isOffline: true, isPrinterFailing: true };
  const { page, setDevice } = await openApp({ device, sealedDrafts: [buildCertifiedDraft()] });
  await openExport(page);
  await setDevice({ isDiskFull: true });
  await startExport(page);
  await page.getByText('L’export n’a pas pu être créé').waitFor();
  await captureScreen(page, 'export-failed');
  await setDevice({ isDiskFull: false });
  await startExport(page);
  await waitForHeading(page, 'Export prêt');
  await captureScreen(page, 'export-partial');
}

export async function captureExportDuringRestore({ captureScreen }: ScreenshotWriter): Promise<void> {
  const { account } = await openApp({ sealedDrafts: [buildCertifiedDraft()] });
  const { page } = await openSignedOutApp();
  // The profile is fetched by id and arrives; the queries of the dossiers fail.
  await page.route(/:runQuery/, (route) => route.abort());
  await signInWithPassword(page, account);
  await openExport(page);
  await getButton(page, 'Exporter quand même').waitFor();
  await captureScreen(page, 'export-restore-incomplete');
}

export async function captureImport({ captureScreen }: ScreenshotWriter): Promise<void> {
  const app = await openApp();
  const { page, account } = app;
  const zip = await buildAccountExport(account.authUid, buildSeals(account.authUid, 3));
  await openImport(page);
  await captureScreen(page, 'import-start');
  await pickExport(app, new Uint8Array(100));
  await page.getByText('Ce fichier n’est pas un export').waitFor();
  await captureScreen(page, 'import-wrong-file');
  await pickExport(app, editZipEntry(zip, FIRST_ENTRY_NAME, flipLastBit));
  await page.getByText('Export Égard reconnu').waitFor();
  await captureScreen(page, 'import-passphrase');
  await startImport(page, 'une autre phrase');
  await page.getByText('Cette phrase n’ouvre pas').waitFor();
  await captureScreen(page, 'import-wrong-passphrase');
  await startImport(page);
  await page.getByText('Cet export est endommagé').waitFor();
  await captureScreen(page, 'import-damaged');
  await pickExport(app, zip);
  await startImport(page);
  await waitForHeading(page, 'Import terminé');
  await captureScreen(page, 'import-done');
}

export async function captureLongImport({ captureScreen }: ScreenshotWriter): Promise<void> {
  const app = await openApp({ device: { isOffline: true } });
  const { page, account } = app;
  const seals = buildSeals(account.authUid, LONG_IMPORT_SEAL_COUNT);
  await openImport(page);
  await pickExport(app, await buildAccountExport(account.authUid, seals));
  await startImport(page);
  await page.getByText('Ajout des dossiers').waitFor({ timeout: 90_000 });
  await captureScreen(page, 'import-running');
  await getButton(page, 'Annuler').click();

  const alteredSeals = seals.slice(-1).map((seal) => ({ ...seal, fingerprint: '0'.repeat(64) }));
  await pickExport(app, await buildAccountExport(account.authUid, alteredSeals));
  await startImport(page);
  await page.getByText('1 dossier écarté').waitFor();
  await captureScreen(page, 'import-altered');
}

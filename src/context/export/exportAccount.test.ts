import {
  buildDeviceSecret,
  buildDossierId,
  buildNurse,
  buildRefusedDraft,
  DOSSIER_ID,
} from '../../../test/builders/dossiers';
import { decryptAllFiles } from '../../../test/builders/exports';
import { exportStore } from '../../../test/support/exportStore';
import {
  addOwnDraft,
  closeAccounts,
  createTestDevice,
  getRawDatabase,
  sealOwnDraft,
  startAccount,
  type TestDevice,
} from '../../../test/support/testDevice';
import { decodeUtf8 } from '../../utils/encoding/bytes';
import type { AccountStore } from '../account/accountState';

let device: TestDevice;
let store: AccountStore;

beforeEach(async () => {
  device = createTestDevice();
  device.backend.setOnline(false);
  store = await startAccount(device);
});
afterEach(closeAccounts);

/** Returns the text of each exported file by path. */
async function exportTexts(): Promise<Record<string, string>> {
  const { location } = await exportStore(device, store);
  const files = await decryptAllFiles((await device.files.readFile(location))!);
  return Object.fromEntries(Object.entries(files).map(([filePath, bytes]) => [filePath, decodeUtf8(bytes)]));
}

test('exports the profile, a seal, its PDF and a draft while offline', async () => {
  const seal = await sealOwnDraft(store);
  const draft = addOwnDraft(store, { id: buildDossierId(2) });

  const texts = await exportTexts();

  expect(JSON.parse(texts['profile.json']!)).toEqual(buildNurse());
  expect(JSON.parse(texts[`dossiers/${DOSSIER_ID}.json`]!)).toEqual(seal);
  expect(JSON.parse(texts[`dossiers/${draft.id}.json`]!)).toEqual(draft);
  expect(texts[`attestations/${DOSSIER_ID}.pdf`]).toMatch(/^%PDF[^]*DELORME/);
});

test('exports a refusal without a PDF, and counts none as missing', async () => {
  await sealOwnDraft(store, buildRefusedDraft({ deviceId: store.getState().deviceId }));

  expect(await exportStore(device, store)).toMatchObject({
    sealedDossierIds: [DOSSIER_ID],
    attestationCount: 0,
    missingAttestationCount: 0,
  });
});

test('leaves out the identifiers of a draft and their HMAC key', async () => {
  const deviceSecret = buildDeviceSecret({
    ssn: '234031501400123',
    idNumber: 'X4RTBPFW4',
    idDocLabel: 'Passeport',
  });
  store.actions.updateDraft(addOwnDraft(store).id, (record) => ({ ...record, deviceSecret }));

  const exportedText = Object.values(await exportTexts()).join();

  expect(Object.values(deviceSecret).filter((value) => exportedText.includes(value))).toEqual([]);
});

test('lists the seals from the oldest to the newest', async () => {
  await sealOwnDraft(store, { id: buildDossierId(9) });
  device.clock.advanceByMs(60_000);
  await sealOwnDraft(store, { id: buildDossierId(3) });

  expect((await exportStore(device, store)).sealedDossierIds).toEqual([buildDossierId(9), buildDossierId(3)]);
});

test('exports a dossier whose PDF cannot be rendered, and counts the missing PDF', async () => {
  await sealOwnDraft(store);
  device.failures.inject('printer.printToPdf');

  expect(await exportStore(device, store)).toMatchObject({
    sealedDossierIds: [DOSSIER_ID],
    missingAttestationCount: 1,
  });
});

test('counts an unreadable dossier and exports the others', async () => {
  await sealOwnDraft(store);
  await sealOwnDraft(store, { id: buildDossierId(2) });
  await store.actions.loadArchive();
  const database = getRawDatabase(device);
  [...database.keys()]
    .filter((key) => key.includes(DOSSIER_ID))
    .forEach((key) => database.set(key, 'garbage'));

  expect(await exportStore(device, store)).toMatchObject({
    sealedDossierIds: [buildDossierId(2)],
    unreadableCount: 1,
  });
});

test('leaves only the encrypted export in the cache', async () => {
  await sealOwnDraft(store);

  await exportStore(device, store);

  expect(device.files.listCacheKeys()).toEqual(['cache/egard-export-2027-01-12-031000.zip']);
});

test('leaves no file when the disk fills up', async () => {
  await sealOwnDraft(store);

  const onProgress = (): void => device.failures.inject('files.write');

  await expect(exportStore(device, store, { onProgress })).rejects.toThrow('files.write');
  expect(device.files.listCacheKeys()).toEqual([]);
});

test('leaves no file when it is cancelled', async () => {
  await sealOwnDraft(store);
  const controller = new AbortController();

  const exporting = exportStore(device, store, {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  await expect(exporting).rejects.toThrow('aborted');
  expect(device.files.listCacheKeys()).toEqual([]);
});

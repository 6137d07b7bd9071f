import type { AccountStore } from '../../src/context/account/accountState';
import { exportAccount, type ExportRequest, type ExportResult } from '../../src/context/export/exportAccount';
import type { DeviceServices } from '../../src/services/device/types';
import { buildNurse } from '../builders/dossiers';
import { PASSPHRASE } from '../builders/exports';

/** Exports everything in `store`, as the Export screen does. */
export async function exportStore(
  device: DeviceServices,
  store: AccountStore,
  overrides: Partial<ExportRequest> = {},
): Promise<ExportResult> {
  await store.actions.loadArchive();
  const { nurse, drafts, archiveEntries } = store.getState();
  const config = { verificationBaseUrl: 'https://verify.example.org', appVersion: '1.0.0' };
  return exportAccount({ ...device, config }, store.actions, {
    passphrase: PASSPHRASE,
    nurse: nurse ?? buildNurse(),
    drafts: Object.values(drafts),
    archiveEntries,
    signal: new AbortController().signal,
    onProgress: () => {},
    ...overrides,
  });
}

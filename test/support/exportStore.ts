import type { AccountStore } from '../../src/context/account/accountState';
import { exportAccount, type ExportRequest, type ExportResult } from '../../src/context/export/exportAccount';
import type { DeviceServices } from '../../src/services/device/types';
import { buildNurse } from '../builders/dossiers';
import { PASSPHRASE } from '../builders/exports';
import { FAKE_CONFIG } from './createFakeServices';

/** Exports everything in `store`, as the Export screen does. */
export async function exportStore(
  device: DeviceServices,
  store: AccountStore,
  overrides: Partial<ExportRequest> = {},
): Promise<ExportResult> {
  await store.actions.loadArchive();
  const { nurse, drafts, archiveEntries } = store.getState();
  return exportAccount({ ...device, config: FAKE_CONFIG }, store.actions, {
    passphrase: PASSPHRASE,
    nurse: nurse ?? buildNurse(),
    drafts: Object.values(drafts),
    archiveEntries,
    signal: new AbortController().signal,
    onProgress: () => {},
    ...overrides,
  });
}

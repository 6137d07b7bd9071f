import { openAccount } from '../../src/context/account/openAccount';
import { registerSignIn } from '../../src/services/session/registerSignIn';
import type { Services } from '../../src/services/types';
import type { DraftRecord } from '../../src/utils/dossier/schema';
import type { Nurse } from '../../src/utils/nurse/schema';
import type { Seal } from '../../src/utils/seal/seal';
import type { Credentials } from '../emulators/createEmulatorAccount';

export interface DeviceSeed {
  nurse: Nurse | null;
  /** They become drafts of the seeded device. */
  drafts: DraftRecord[];
  seals: Seal[];
}

/**
 * Signs a device in, then stores and uploads `seed` with the app's own storage and sync.
 * `onRestored` runs before the records are added: going offline there leaves them pending.
 */
export async function seedDevice(
  services: Services,
  { email, password }: Credentials,
  { nurse, drafts, seals }: DeviceSeed,
  onRestored?: () => void,
): Promise<void> {
  const { authUid } = await registerSignIn(services, await services.auth.signInWithPassword(email, password));
  const store = await openAccount(services, authUid);
  const { actions } = store;
  const { deviceId } = store.getState();
  if (nurse !== null) actions.saveNurse(nurse);
  await actions.syncNow();
  onRestored?.();
  for (const record of drafts) actions.addDraft({ ...record, dossier: { ...record.dossier, deviceId } });
  for (const seal of seals) await actions.importSeal(seal);
  await actions.flushWrites();
  await actions.syncNow();
  await store.close();
}

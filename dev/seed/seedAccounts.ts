import { inMemoryPersistence } from 'firebase/auth';

import { createClock } from '../../src/services/device/clock';
import { buildDraftRecord, buildNurse, buildSeal } from '../../test/builders/dossiers';
import { createFakeDeviceServices } from '../../test/fakes/device/createFakeDeviceServices';
import { createEmulatorAccount } from '../emulators/createEmulatorAccount';
import { createEmulatorServices } from '../emulators/createEmulatorServices';
import { buildSampleDraft, getSampleTime } from './buildSampleDraft';
import { LOGINS } from './logins';
import { SAMPLE_CASES } from './sampleCases';
import { type DeviceSeed, seedDevice } from './seedDevice';

const SEALING_DELAY_MINUTES = 41;

function buildSampleSeed(authUid: string): DeviceSeed {
  const nurse = buildNurse({ authUid });
  const seed: DeviceSeed = { nurse, drafts: [], seals: [] };
  for (const sample of SAMPLE_CASES) {
    const draft = buildSampleDraft(sample, authUid);
    if (draft.outcome === null) seed.drafts.push(buildDraftRecord(draft));
    else seed.seals.push(buildSeal(draft, nurse, getSampleTime(sample, SEALING_DELAY_MINUTES)));
  }
  return seed;
}

/** Creates the test logins. The sample records reach the server from an in-memory phone, through the app's sync. */
export async function seedAccounts(): Promise<void> {
  await createEmulatorAccount(LOGINS.newNurse);
  await createEmulatorAccount(LOGINS.withoutRole, { hasRole: false });
  const account = await createEmulatorAccount(LOGINS.experiencedNurse);
  const device = { ...createFakeDeviceServices(), clock: createClock() };
  const services = createEmulatorServices({ device, persistence: inMemoryPersistence });
  await seedDevice(services, account, buildSampleSeed(account.authUid));
}

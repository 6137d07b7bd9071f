import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { act, configure, render, screen } from '@testing-library/react-native';

import { seedDevice } from '../../dev/seed/seedDevice';
import { App } from '../../src/App';
import type { DraftDossier, DraftRecord } from '../../src/utils/dossier/schema';
import type { Nurse } from '../../src/utils/nurse/schema';
import type { Seal } from '../../src/utils/seal/seal';
import { AUTH_UID, buildNurse } from '../builders/dossiers';
import { createFakeServices, type FakeServices } from './createFakeServices';
import { toDraftRecord } from './toDraftRecord';

// The default of 1 s is shorter than the first render of a screen on a busy machine.
configure({ asyncUtilTimeout: 15_000 });

/** Covers the unlock prompt and the state that React Navigation's tab view sets 32 ms after it mounts. */
const START_UP_DELAY_MS = 60;

export const FAKE_ACCOUNT = {
  authUid: AUTH_UID,
  email: 'claire.bonnet@example.org',
  password: randomUUID(),
  hasRole: true,
};

export interface RenderAppOptions {
  /** Null saves no profile. */
  nurse?: Nurse | null;
  /** They keep their ids and belong to this device. */
  drafts?: (DraftDossier | DraftRecord)[];
  seals?: Seal[];
  /** False leaves the device as it is: at sign-in when new, or restarted when `services` is reused. */
  isSignedIn?: boolean;
  services?: FakeServices;
}

/** Renders the whole app on fake services, and waits for its first screen. */
export async function renderApp(options: RenderAppOptions = {}): Promise<{ services: FakeServices }> {
  const { nurse = buildNurse(), drafts = [], seals = [], isSignedIn = true } = options;
  const services = options.services ?? createFakeServices();
  if (isSignedIn || options.services === undefined) services.auth.addAccount(FAKE_ACCOUNT);
  if (isSignedIn)
    await seedDevice(services, FAKE_ACCOUNT, { nurse, drafts: drafts.map(toDraftRecord), seals });
  render(<App services={services} />);
  await screen.findAllByRole('heading');
  await act(() => sleep(START_UP_DELAY_MS));
  return { services };
}

/** Starts the app again on the same device. */
export async function restartApp(services: FakeServices): Promise<void> {
  screen.unmount();
  await renderApp({ services, isSignedIn: false });
}

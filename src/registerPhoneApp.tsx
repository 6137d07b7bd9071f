import { registerRootComponent } from 'expo';

import { App } from './App';
import { runBackgroundSync } from './context/account/openAccount';
import { defineSyncTask } from './services/device/backgroundTask';
import { createLocalSessionStore } from './services/session/localSession';
import type { Services } from './services/types';

async function syncSignedInAccount(services: Services): Promise<void> {
  const session = await createLocalSessionStore(services).read();
  if (session !== null) await runBackgroundSync(services, session.authUid);
}

/** Call at the module scope of a phone's entry point, which also runs for the background task. */
export function registerPhoneApp(services: Services): void {
  defineSyncTask(() => syncSignedInAccount(services));
  registerRootComponent(() => <App services={services} />);
}

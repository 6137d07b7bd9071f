import { createContext, type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { AccountContext } from '../account/AccountContext';
import { useServices } from '../ServicesContext';
import { createSessionStore, type SessionStore } from './createSessionStore';

export const SessionContext = createContext<SessionStore | null>(null);

/** Starts the session and provides the store of the signed-in account. */
export function SessionProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const [sessionStore] = useState(() => createSessionStore(services));
  const accountStore = useStore(sessionStore.store, (state) =>
    state.status === 'signed_in' ? state.accountStore : null,
  );

  useEffect(() => {
    // No failure of these may block the start, and each runs again at the next start.
    void Promise.allSettled([
      services.files.purgeCache(),
      services.screenPrivacy.enableProtection(),
      services.backgroundTask.registerSyncTask(),
    ]);
  }, [services]);

  useEffect(() => {
    void sessionStore.actions.start();
    return sessionStore.actions.stop;
  }, [sessionStore]);

  return (
    <SessionContext value={sessionStore}>
      <AccountContext value={accountStore}>{children}</AccountContext>
    </SessionContext>
  );
}

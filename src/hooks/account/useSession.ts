import { useContext } from 'react';
import { useStore } from 'zustand';

import type { SessionStore } from '../../context/session/createSessionStore';
import { SessionContext } from '../../context/session/SessionProvider';
import type { SessionActions, SessionState } from '../../context/session/sessionState';

function useSessionStore(): SessionStore {
  const sessionStore = useContext(SessionContext);
  if (sessionStore === null) throw new Error('useSessionStore requires a SessionProvider');
  return sessionStore;
}

export function useSessionState(): SessionState {
  return useStore(useSessionStore().store);
}

export function useSessionActions(): SessionActions {
  return useSessionStore().actions;
}

/** Empty while nobody is signed in. */
export function useSessionEmail(): string {
  const state = useSessionState();
  return state.status === 'signed_in' ? state.session.email : '';
}

import { useContext } from 'react';
import { useStore } from 'zustand';

import { AccountContext } from '../context/account/AccountContext';
import type { AccountActions, AccountState, AccountStore } from '../context/account/accountState';

export function useAccountStore(): AccountStore {
  const store = useContext(AccountContext);
  if (store === null) throw new Error('useAccountStore requires an AccountContext provider');
  return store;
}

/** Re-renders when the selected value changes identity. Wrap a selector that builds one in `useShallow`. */
export function useAccountState<Selection>(selector: (state: AccountState) => Selection): Selection {
  return useStore(useAccountStore(), selector);
}

/** The object and its functions keep their identity while the account is open. */
export function useAccountActions(): AccountActions {
  return useAccountStore().actions;
}

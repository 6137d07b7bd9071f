import { createContext } from 'react';

import type { AccountStore } from './accountState';

export const AccountContext = createContext<AccountStore | null>(null);

import type { ReactNode } from 'react';

export type SyncRoutes = {
  SyncStatus: undefined;
};

export function renderSyncScreens(): ReactNode {
  return null;
}

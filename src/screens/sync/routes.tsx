import type { ReactNode } from 'react';

import { Stack } from '../navigation/stack';
import { SyncStatusScreen } from './SyncStatusScreen';

export type SyncRoutes = {
  SyncStatus: undefined;
};

export function renderSyncScreens(): ReactNode {
  return <Stack.Screen name="SyncStatus" component={SyncStatusScreen} />;
}

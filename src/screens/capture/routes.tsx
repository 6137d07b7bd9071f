import type { ReactNode } from 'react';

import { Stack } from '../navigation/stack';
import { IdScanScreen } from './IdScanScreen';

export type CaptureRoutes = {
  IdScan: { dossierId: string };
};

export function renderCaptureScreens(): ReactNode {
  return <Stack.Screen name="IdScan" component={IdScanScreen} />;
}

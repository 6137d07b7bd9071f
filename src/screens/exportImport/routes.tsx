import type { ReactNode } from 'react';

import { Stack } from '../navigation/stack';
import { ExportScreen } from './ExportScreen';
import { ImportScreen } from './ImportScreen';

export type ExportImportRoutes = {
  Export: undefined;
  Import: undefined;
};

export function renderExportImportScreens(): ReactNode {
  return (
    <>
      <Stack.Screen name="Export" component={ExportScreen} />
      <Stack.Screen name="Import" component={ImportScreen} />
    </>
  );
}

import type { ReactNode } from 'react';

export type ExportImportRoutes = {
  Export: undefined;
  Import: undefined;
};

export function renderExportImportScreens(): ReactNode {
  return null;
}

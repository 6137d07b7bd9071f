import type { ReactNode } from 'react';

export type ArchiveRoutes = {
  SealConfirmation: { dossierId: string };
  Sealed: { dossierId: string };
  ArchiveDetail: { dossierId: string };
  QrCode: { dossierId: string };
  WeeklyDeclaration: undefined;
};

export function renderArchiveScreens(): ReactNode {
  return null;
}

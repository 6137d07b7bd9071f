import type { ReactNode } from 'react';

export type DossierRoutes = {
  Preparation: { dossierId: string };
  Summary: { dossierId: string };
};

export function renderDossierScreens(): ReactNode {
  return null;
}

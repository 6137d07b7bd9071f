import type { ReactNode } from 'react';

export type AccountRoutes = {
  EditProfile: { focusedField?: 'rpps' } | undefined;
  Signature: undefined;
};

export function renderAccountScreens(): ReactNode {
  return null;
}

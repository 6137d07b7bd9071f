import type { ReactElement, ReactNode } from 'react';

import { GuardedScreen } from '../navigation/GuardedScreen';
import { Stack } from '../navigation/stack';
import { ArchiveDetailScreen } from './ArchiveDetailScreen';
import { QrCodeScreen } from './QrCodeScreen';
import { SealConfirmationScreen } from './SealConfirmationScreen';
import { SealedScreen } from './SealedScreen';
import { WeeklyDeclarationScreen } from './WeeklyDeclarationScreen';

export type ArchiveRoutes = {
  SealConfirmation: { dossierId: string };
  Sealed: { dossierId: string };
  ArchiveDetail: { dossierId: string };
  QrCode: { dossierId: string };
  WeeklyDeclaration: undefined;
};

function renderGuard({ children }: { children: ReactNode }): ReactElement {
  return <GuardedScreen>{children}</GuardedScreen>;
}

export function renderArchiveScreens(): ReactNode {
  return (
    <Stack.Group>
      <Stack.Screen name="SealConfirmation" component={SealConfirmationScreen} layout={renderGuard} />
      <Stack.Screen name="Sealed" component={SealedScreen} layout={renderGuard} />
      <Stack.Screen name="ArchiveDetail" component={ArchiveDetailScreen} />
      <Stack.Screen name="QrCode" component={QrCodeScreen} />
      <Stack.Screen name="WeeklyDeclaration" component={WeeklyDeclarationScreen} />
    </Stack.Group>
  );
}

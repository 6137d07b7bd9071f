import type { ReactElement, ReactNode } from 'react';

import type { CallFormParams } from '../../hooks/dossier/useCallForm';
import { GuardedScreen } from '../navigation/GuardedScreen';
import { Stack } from '../navigation/stack';
import { CallLogScreen } from './CallLogScreen';
import { DraftGate } from './DraftGate';
import { DraftStepScreen } from './DraftStepScreen';
import { ForensicObstacleScreen } from './ForensicObstacleScreen';
import type { StepProps } from './StepLayout';

export type DossierRoutes = {
  DraftStep: StepProps;
  CallLog: CallFormParams;
  ForensicObstacle: { dossierId: string };
};

interface GateLayoutProps {
  route: { params: { dossierId: string } };
  children: ReactNode;
}

function renderGate({ route, children }: GateLayoutProps): ReactElement {
  return (
    <GuardedScreen>
      <DraftGate dossierId={route.params.dossierId}>{children}</DraftGate>
    </GuardedScreen>
  );
}

export function renderDossierScreens(): ReactNode {
  return (
    <>
      <Stack.Screen name="DraftStep" component={DraftStepScreen} layout={renderGate} />
      <Stack.Screen name="CallLog" component={CallLogScreen} layout={renderGate} />
      <Stack.Screen name="ForensicObstacle" component={ForensicObstacleScreen} layout={renderGate} />
    </>
  );
}

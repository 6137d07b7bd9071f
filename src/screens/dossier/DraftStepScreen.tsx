import { useFocusEffect } from '@react-navigation/native';
import { type ComponentType, type ReactNode, useCallback } from 'react';

import { useDraft } from '../../hooks/dossier/useDraft';
import type { Phase } from '../../utils/dossier/schema';
import { listSteps } from '../../utils/dossier/steps';
import type { RootScreenProps } from '../navigation/stack';
import type { StepProps } from './StepLayout';
import { DecisionStep } from './steps/DecisionStep';
import { DeclarationStep } from './steps/DeclarationStep';
import { ExaminationStep } from './steps/ExaminationStep';
import { HandoverStep } from './steps/HandoverStep';
import { IdentityStep } from './steps/IdentityStep';
import { PreparationStep } from './steps/PreparationStep';
import { RespectStep } from './steps/RespectStep';
import { ScopeStep } from './steps/ScopeStep';
import { SummaryStep } from './steps/SummaryStep';
import { useDraftNavigation } from './useDraftNavigation';

const STEP_COMPONENTS: Record<Phase, ComponentType<StepProps>> = {
  preparation: PreparationStep,
  arrival: ScopeStep,
  respect: RespectStep,
  onsite: ExaminationStep,
  decision: DecisionStep,
  identity: IdentityStep,
  handover: HandoverStep,
  declaration: DeclarationStep,
  summary: SummaryStep,
};

export function DraftStepScreen({ route: { params } }: RootScreenProps<'DraftStep'>): ReactNode {
  const { dossierId, phase } = params;
  const isApplicable = useDraft(dossierId, ({ dossier }) => listSteps(dossier).includes(phase));
  const { showStep } = useDraftNavigation(dossierId);

  // An answer can remove this step, as a "no" removes the scope check. The draft's own step replaces it.
  useFocusEffect(
    useCallback(() => {
      if (!isApplicable) showStep();
    }, [isApplicable, showStep]),
  );

  const Step = STEP_COMPONENTS[phase];
  return <Step {...params} />;
}

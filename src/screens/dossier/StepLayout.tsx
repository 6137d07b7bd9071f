import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { FieldMessage } from '../../../components/FieldMessage';
import { Screen } from '../../../components/Screen';
import type { Phase } from '../../utils/dossier/schema';
import type { MissingItem } from '../../utils/seal/v1/requirements';
import { StepHeader } from './StepHeader';
import { useDraftNavigation } from './useDraftNavigation';

export type StepProps = {
  dossierId: string;
  phase: Phase;
  /** True when the step was opened from the summary, to which its button then returns. */
  isEditing?: boolean;
  /** The missing item whose text field takes the focus. */
  focusedItem?: MissingItem;
};

interface StepLayoutProps {
  step: StepProps;
  title?: string;
  subtitle?: string;
  continueLabel?: string;
  /** What the step's checkpoint still lacks. It appears once the nurse tries to continue. */
  checkpointError?: string;
  /** Runs before moving on. */
  onContinue?(): void;
}

export function StepLayout({
  step: { dossierId, phase, isEditing = false },
  title,
  subtitle,
  continueLabel,
  checkpointError,
  onContinue,
  children,
}: PropsWithChildren<StepLayoutProps>): ReactNode {
  const { t } = useTranslation();
  const { showStep, showNextStep } = useDraftNavigation(dossierId);
  const [isContinueRefused, setIsContinueRefused] = useState(false);

  function continueFlow(): void {
    onContinue?.();
    setIsContinueRefused(!showNextStep(phase));
  }

  const footer = isEditing ? (
    <Button label={t('dossier.backToSummary')} onPress={() => showStep('summary')} />
  ) : (
    <>
      {isContinueRefused && <FieldMessage warning={checkpointError} />}
      <Button label={continueLabel ?? t('common.continue')} onPress={continueFlow} />
    </>
  );
  return (
    <Screen
      header={<StepHeader dossierId={dossierId} phase={phase} />}
      title={title}
      subtitle={subtitle}
      footer={footer}
    >
      {children}
    </Screen>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ObservationSections } from '../../../components/dossier/examination/ObservationSections';
import { PositionCard } from '../../../components/dossier/examination/PositionCard';
import {
  DatingSection,
  DeathTimeSection,
  ExaminationTimeField,
} from '../../../components/dossier/examination/TimeSections';
import { StepLayout, type StepProps } from '../StepLayout';

export function ExaminationStep(step: StepProps): ReactNode {
  const { t } = useTranslation();
  const { dossierId } = step;
  return (
    <StepLayout
      step={step}
      title={t('dossier.examination.title')}
      subtitle={t('dossier.examination.subtitle')}
    >
      <ExaminationTimeField dossierId={dossierId} />
      <ObservationSections dossierId={dossierId} />
      <DeathTimeSection dossierId={dossierId} />
      <DatingSection dossierId={dossierId} />
      {/* Last, since its height changes when the fix arrives and would move a checkbox under the thumb. */}
      <PositionCard dossierId={dossierId} />
    </StepLayout>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '../../../../components/Section';
import { ContextField } from '../../../components/capture/ContextField';
import { CallerSection } from '../../../components/dossier/preparation/CallerSection';
import { CallTimeField } from '../../../components/dossier/preparation/CallTimeField';
import { PlaceSection } from '../../../components/dossier/preparation/PlaceSection';
import { StepLayout, type StepProps } from '../StepLayout';

export function PreparationStep(step: StepProps): ReactNode {
  const { t } = useTranslation();
  const { dossierId } = step;
  return (
    <StepLayout
      step={step}
      title={t('dossier.preparation.title')}
      continueLabel={t('dossier.preparation.action')}
    >
      <CallTimeField dossierId={dossierId} />
      <CallerSection dossierId={dossierId} />
      <PlaceSection dossierId={dossierId} />
      <Section title={t('dossier.preparation.context')}>
        <ContextField dossierId={dossierId} />
      </Section>
    </StepLayout>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProgressSegments } from '../../../components/ProgressSegments';
import { ScreenHeader } from '../../../components/ScreenHeader';
import type { Phase } from '../../utils/dossier/schema';
import { listPhaseProgress } from '../../utils/dossier/steps';
import { DraftMenu } from './DraftMenu';

interface StepHeaderProps {
  dossierId: string;
  phase: Phase;
  /** Defaults to the name of the step. */
  label?: string;
}

export function StepHeader({ dossierId, phase, label }: StepHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScreenHeader
      onBack={navigation.goBack}
      label={label ?? t(`dossier.stages.${phase}`)}
      trailing={<DraftMenu dossierId={dossierId} phase={phase} />}
    >
      <ProgressSegments label={t('dossier.progress')} fractions={listPhaseProgress(phase)} />
    </ScreenHeader>
  );
}

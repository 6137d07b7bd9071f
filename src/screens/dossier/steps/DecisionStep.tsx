import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceGroup, ChoiceRow } from '../../../../components/ChoiceRow';
import { FieldMessage } from '../../../../components/FieldMessage';
import { Section } from '../../../../components/Section';
import { describeOutcome } from '../../../components/archive/describeIntervention';
import { CallList } from '../../../components/dossier/decision/CallList';
import { WithdrawalSheet } from '../../../components/dossier/WithdrawalSheet';
import { useDraft, useUpdateDossier } from '../../../hooks/dossier/useDraft';
import { useOutcomeConfirmation } from '../../../hooks/dossier/useOutcomeConfirmation';
import { canLogCall } from '../../../utils/dossier/calls';
import { recordDecision } from '../../../utils/dossier/decision';
import { getNextStep } from '../../../utils/dossier/steps';
import { formatTimestamp } from '../../../utils/format/timestamp';
import { type Outcome, OUTCOMES } from '../../../utils/seal/v1/dossier';
import { StepLayout, type StepProps } from '../StepLayout';

export function DecisionStep(step: StepProps): ReactNode {
  const { t } = useTranslation();
  const { dossierId } = step;
  const navigation = useNavigation();
  const { outcome, decisionAt, hasCalls, canAddCall, canContinue } = useDraft(dossierId, ({ dossier }) => ({
    outcome: dossier.outcome,
    decisionAt: dossier.decisionAt,
    hasCalls: dossier.callLogs.length > 0,
    canAddCall: canLogCall(dossier),
    canContinue: getNextStep(dossier, 'decision') !== null,
  }));
  const updateDossier = useUpdateDossier(dossierId);
  const { pendingWithdrawal, confirmOutcome } = useOutcomeConfirmation(dossierId);
  const isDoctorCalled = outcome === 'doctor_called';
  const checkpointError = t(
    isDoctorCalled ? 'dossier.decision.missingCall' : 'dossier.decision.missingDecision',
  );

  function selectOutcome(option: Outcome): void {
    if (option === 'refused') return navigation.navigate('ForensicObstacle', { dossierId });
    confirmOutcome(option, () => {
      updateDossier((dossier, now) => recordDecision(dossier, option, now));
      if (option === 'doctor_called' && canAddCall) navigation.navigate('CallLog', { dossierId });
    });
  }

  function describeOption(option: Outcome): string {
    return option === outcome && decisionAt !== null
      ? t('dossier.decision.decidedAt', { timestamp: formatTimestamp(decisionAt) })
      : t(`dossier.decision.descriptions.${option}`);
  }

  return (
    <StepLayout
      step={step}
      title={t('dossier.decision.title')}
      subtitle={t('dossier.decision.subtitle')}
      continueLabel={isDoctorCalled ? t('dossier.decision.endWithDoctor') : undefined}
      checkpointError={canContinue ? undefined : checkpointError}
    >
      <ChoiceGroup label={t('dossier.decision.title')}>
        {OUTCOMES.map((option) => (
          <ChoiceRow
            key={option}
            icon={describeOutcome(t, option).icon}
            title={t(`dossier.decision.options.${option}`)}
            description={describeOption(option)}
            isSelected={option === outcome}
            onPress={() => selectOutcome(option)}
          />
        ))}
      </ChoiceGroup>
      {(hasCalls || isDoctorCalled) && (
        <Section title={t('dossier.calls.section')}>
          <CallList dossierId={dossierId} />
          {isDoctorCalled && <FieldMessage hint={t('dossier.decision.doctorHint')} />}
        </Section>
      )}
      {pendingWithdrawal && <WithdrawalSheet {...pendingWithdrawal} />}
    </StepLayout>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { YesNoQuestion } from '../../../../components/YesNoQuestion';
import { WithdrawalSheet } from '../../../components/dossier/WithdrawalSheet';
import { useDraft, useUpdateDossier } from '../../../hooks/dossier/useDraft';
import { useOutcomeConfirmation } from '../../../hooks/dossier/useOutcomeConfirmation';
import { answerScopeCondition, getScopeAnswer } from '../../../utils/dossier/scope';
import { CONDITION_KEYS, type ConditionKey } from '../../../utils/seal/v1/dossier';
import { StepLayout, type StepProps } from '../StepLayout';

export function ScopeStep(step: StepProps): ReactNode {
  const { t } = useTranslation();
  const { dossierId } = step;
  const answers = useDraft(dossierId, ({ dossier }) =>
    CONDITION_KEYS.map((key) => getScopeAnswer(dossier, key)),
  );
  const updateDossier = useUpdateDossier(dossierId);
  const { pendingWithdrawal, confirmOutcome } = useOutcomeConfirmation(dossierId);
  const hints: Partial<Record<ConditionKey, string>> = t('dossier.scope.hints', { returnObjects: true });

  function answerCondition(conditionKey: ConditionKey, answer: boolean): void {
    const saveAnswer = (): void =>
      updateDossier((dossier, now) => answerScopeCondition(dossier, conditionKey, answer, now));
    if (answer) saveAnswer();
    else confirmOutcome('refused', saveAnswer);
  }

  return (
    <StepLayout
      step={step}
      title={t('dossier.scope.title')}
      checkpointError={answers.includes(null) ? t('dossier.scope.incomplete') : undefined}
    >
      {CONDITION_KEYS.map((conditionKey, index) => (
        <YesNoQuestion
          key={conditionKey}
          question={t(`domain.scopeConditions.${conditionKey}`)}
          hint={hints[conditionKey]}
          value={answers[index] ?? null}
          onChange={(answer) => answerCondition(conditionKey, answer)}
        />
      ))}
      {pendingWithdrawal && <WithdrawalSheet {...pendingWithdrawal} />}
    </StepLayout>
  );
}

import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { WithdrawalSheet } from '../../components/dossier/WithdrawalSheet';
import { DiscardGuard } from '../../components/form/DiscardGuard';
import { FreeTextField } from '../../components/form/FreeTextField';
import { useDraft, useUpdateDossier } from '../../hooks/dossier/useDraft';
import { useOutcomeConfirmation } from '../../hooks/dossier/useOutcomeConfirmation';
import { recordForensicObstacle } from '../../utils/dossier/decision';
import { hasText } from '../../utils/seal/v1/requirements';
import type { RootScreenProps } from '../navigation/stack';
import { useDraftNavigation } from './useDraftNavigation';

/** The reason is stored only with the refusal, so that no other outcome can be sealed with one. */
export function ForensicObstacleScreen({
  navigation,
  route,
}: RootScreenProps<'ForensicObstacle'>): ReactNode {
  const { t } = useTranslation();
  const { dossierId } = route.params;
  const storedReason = useDraft(dossierId, ({ dossier }) => dossier.refusalReason);
  const updateDossier = useUpdateDossier(dossierId);
  const { showStep } = useDraftNavigation(dossierId);
  const { pendingWithdrawal, confirmOutcome } = useOutcomeConfirmation(dossierId);
  const [reason, setReason] = useState(storedReason);
  const [isSubmitRefused, setIsSubmitRefused] = useState(false);
  const [isRecorded, setIsRecorded] = useState(false);

  // An effect, so that the discard guard has seen the saved reason before this screen is removed.
  useEffect(() => {
    if (isRecorded) showStep('summary');
  }, [isRecorded, showStep]);

  function submitRefusal(): void {
    if (!hasText(reason)) return setIsSubmitRefused(true);
    confirmOutcome('refused', () => {
      updateDossier((dossier, now) => recordForensicObstacle(dossier, reason, now));
      setIsRecorded(true);
    });
  }

  return (
    <Screen
      header={
        <ScreenHeader onBack={navigation.goBack} label={t('dossier.refusal.kinds.forensic_obstacle')} />
      }
      title={t('dossier.obstacle.title')}
      subtitle={t('dossier.obstacle.subtitle')}
      footer={<Button label={t('dossier.obstacle.action')} onPress={submitRefusal} />}
    >
      <FreeTextField
        multiline
        autoFocus
        label={t('dossier.obstacle.reason')}
        value={reason}
        onChangeText={setReason}
        error={isSubmitRefused && !hasText(reason) ? t('dossier.obstacle.missingReason') : undefined}
      />
      {pendingWithdrawal && <WithdrawalSheet {...pendingWithdrawal} />}
      <DiscardGuard hasChanges={hasText(reason) && reason !== storedReason} />
    </Screen>
  );
}

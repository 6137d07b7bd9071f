import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../../components/AppText';
import { Section } from '../../../../components/Section';
import { RppsField } from '../../../components/account/RppsField';
import { CallList } from '../../../components/dossier/decision/CallList';
import { EmergencyButtons } from '../../../components/dossier/decision/EmergencyButtons';
import { CallTimeField } from '../../../components/dossier/preparation/CallTimeField';
import { RefusalCard } from '../../../components/dossier/summary/RefusalCard';
import { useUpdateDossier } from '../../../hooks/dossier/useDraft';
import type { Summary } from '../../../hooks/dossier/useSummary';
import { correctScopeAnswer, getRefusalKind } from '../../../utils/dossier/scope';
import { useDraftNavigation } from '../useDraftNavigation';

/** The part of the summary that only a refusal has: its reason, its calls and the fields needed to seal. */
export function RefusalSections({ summary: { dossier, missingItems } }: { summary: Summary }): ReactNode {
  const { t } = useTranslation();
  const dossierId = dossier.id;
  const navigation = useNavigation();
  const updateDossier = useUpdateDossier(dossierId);
  const { showStep } = useDraftNavigation(dossierId);
  // A field stays after it is filled, so that it does not vanish under the keyboard.
  const [initialMissingItems] = useState(missingItems);
  const asksCallTime = initialMissingItems.includes('callTime');
  const asksRpps = initialMissingItems.includes('rpps');

  function correctAnswer(): void {
    updateDossier(correctScopeAnswer);
    showStep('arrival');
  }

  return (
    <>
      <RefusalCard
        dossier={dossier}
        onCorrectAnswer={correctAnswer}
        onEditReason={() => navigation.navigate('ForensicObstacle', { dossierId })}
        onReviewDecision={() => showStep('decision')}
      />
      <Section title={t('dossier.refusal.alert')}>
        <AppText>{t(`dossier.refusal.advice.${getRefusalKind(dossier)}`)}</AppText>
        <EmergencyButtons dossierId={dossierId} />
        <CallList dossierId={dossierId} />
      </Section>
      {(asksCallTime || asksRpps) && (
        <Section title={t('dossier.refusal.toSeal')}>
          {asksCallTime && <CallTimeField dossierId={dossierId} />}
          {asksRpps && <RppsField />}
        </Section>
      )}
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../../components/Button';
import { Screen } from '../../../../components/Screen';
import { CorrectionPanel } from '../../../components/archive/CorrectionPanel';
import { PendingDictationNotice } from '../../../components/capture/PendingDictationNotice';
import { DossierSections } from '../../../components/dossier/DossierSections';
import { MissingItemsNotice, TimeConflictsNotice } from '../../../components/dossier/summary/ReviewNotices';
import { SealButton } from '../../../components/dossier/summary/SealButton';
import { useSummary } from '../../../hooks/dossier/useSummary';
import { StepHeader } from '../StepHeader';
import type { StepProps } from '../StepLayout';
import { useDraftNavigation } from '../useDraftNavigation';
import { useSummaryLinks } from '../useSummaryLinks';
import { RefusalSections } from './RefusalSections';

export function SummaryStep({ dossierId, phase }: StepProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const summary = useSummary(dossierId);
  const { dossier, missingItems, timeConflicts } = summary;
  const { editStep } = useDraftNavigation(dossierId);
  const { correctionReasonRef, openMissingItem, openTimeConflict } = useSummaryLinks(dossier);
  const isRefused = dossier.outcome === 'refused';
  return (
    <Screen
      header={
        <StepHeader
          dossierId={dossierId}
          phase={phase}
          label={isRefused ? t('dossier.refusal.stage') : undefined}
        />
      }
      title={t(isRefused ? 'dossier.refusal.title' : 'dossier.summary.title')}
      footer={
        <>
          {!isRefused && (
            <Button
              variant="secondary"
              icon="content-copy"
              label={t('dossier.summary.copySheet')}
              onPress={() => navigation.navigate('CopySheet', { dossierId })}
            />
          )}
          <SealButton summary={summary} onSelectItem={openMissingItem} onSelectConflict={openTimeConflict} />
        </>
      }
    >
      <CorrectionPanel dossierId={dossierId} reasonRef={correctionReasonRef} />
      {isRefused ? (
        <RefusalSections summary={summary} />
      ) : (
        <MissingItemsNotice items={missingItems} onSelect={openMissingItem} />
      )}
      <PendingDictationNotice dossierId={dossierId} />
      <TimeConflictsNotice conflicts={timeConflicts} onSelect={openTimeConflict} />
      <DossierSections dossier={dossier} isDecisionHidden={isRefused} onEdit={editStep} />
    </Screen>
  );
}

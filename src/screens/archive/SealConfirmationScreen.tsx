import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { FieldMessage } from '../../../components/FieldMessage';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { describeOutcome } from '../../components/archive/describeIntervention';
import { FingerprintRow } from '../../components/archive/FingerprintRow';
import { PrintedIdentity } from '../../components/archive/PrintedIdentity';
import { useSealDossier } from '../../hooks/archive/useSealDossier';
import { resetAboveTabs } from '../dossier/openDraft';
import type { RootScreenProps } from '../navigation/stack';

export function SealConfirmationScreen({
  navigation,
  route,
}: RootScreenProps<'SealConfirmation'>): ReactNode {
  const { t } = useTranslation();
  const { dossierId } = route.params;
  const preview = useSealDossier(dossierId);
  const header = <ScreenHeader label={t('archive.confirmation.label')} onBack={navigation.goBack} />;
  const backButton = (
    <Button variant="text" label={t('archive.confirmation.backToSummary')} onPress={navigation.goBack} />
  );

  if (typeof preview === 'string') {
    return (
      <Screen header={header}>
        <EmptyState
          headingLevel={1}
          icon="information-outline"
          iconColor="warning"
          title={t('archive.confirmation.blockedTitle')}
          message={t(`archive.confirmation.blockers.${preview}`)}
        >
          {backButton}
        </EmptyState>
      </Screen>
    );
  }

  const { frozenDossier, warnings, hasChanged, isSealing, hasFailed, sealDossier } = preview;
  const { dossier } = frozenDossier.content;

  async function confirmSeal(): Promise<void> {
    if (!(await sealDossier())) return;
    resetAboveTabs(navigation, [{ name: 'Sealed', key: `${dossierId}-sealed`, params: { dossierId } }]);
  }

  const footer = (
    <>
      {hasFailed && <FieldMessage error={t('archive.confirmation.failed')} />}
      <Button
        icon="lock-outline"
        label={t('archive.confirmation.confirm')}
        isBusy={isSealing}
        onPress={() => void confirmSeal()}
      />
      {backButton}
    </>
  );

  return (
    <Screen
      header={header}
      title={t('archive.confirmation.title')}
      subtitle={t('archive.confirmation.subtitle')}
      footer={footer}
    >
      {hasChanged && <Notice tone="warning" message={t('archive.confirmation.changed')} />}
      {warnings.map((warning) => (
        <Notice key={warning} tone="warning" message={t(`archive.confirmation.warnings.${warning}`)} />
      ))}
      {dossier.outcome !== 'refused' && <PrintedIdentity dossier={dossier} />}
      <Card>
        {dossier.outcome && (
          <ListRow
            icon={describeOutcome(t, dossier.outcome).icon}
            title={t(`domain.outcomes.${dossier.outcome}`)}
            titleVariant="bodyStrong"
            lines={[t(`archive.confirmation.documents.${dossier.outcome}`)]}
          />
        )}
        <FingerprintRow fingerprint={frozenDossier.fingerprint} />
      </Card>
    </Screen>
  );
}

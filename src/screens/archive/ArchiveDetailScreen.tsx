import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { StatusTag } from '../../../components/StatusTag';
import { ArchivePlaceholder } from '../../components/archive/ArchivePlaceholder';
import { CorrectionRow } from '../../components/archive/CorrectionRow';
import {
  describeIntervention,
  describeOutcome,
  describeTimeAndPlace,
} from '../../components/archive/describeIntervention';
import { EventTimeline } from '../../components/archive/EventTimeline';
import { IdentifiersSection } from '../../components/archive/IdentifiersSection';
import { RelatedDossiers } from '../../components/archive/RelatedDossiers';
import { SealedDossierGate } from '../../components/archive/SealedDossierGate';
import { SealSection } from '../../components/archive/SealSection';
import { ShareAttestationButton } from '../../components/archive/ShareAttestationButton';
import { ShowQrButton } from '../../components/archive/ShowQrButton';
import { DossierSections } from '../../components/dossier/DossierSections';
import { useCanEdit } from '../../hooks/account/useCanEdit';
import { useArchive } from '../../hooks/archive/useArchive';
import type { VerifiedDossier } from '../../hooks/archive/useSealedDossier';
import { buildTimeline } from '../../utils/archive/timeline';
import { openDraft } from '../dossier/openDraft';
import type { RootScreenProps } from '../navigation/stack';

export function ArchiveDetailScreen({ navigation, route }: RootScreenProps<'ArchiveDetail'>): ReactNode {
  const { t } = useTranslation();
  const { dossierId } = route.params;
  const archive = useArchive();
  const canEdit = useCanEdit();
  const item = archive.items.find((candidate) => candidate.dossierId === dossierId);
  const header = <ScreenHeader label={t('archive.detail.label')} onBack={navigation.goBack} />;

  function renderDossier(dossier: VerifiedDossier, reload: () => void): ReactNode {
    // Only the archive knows whether a correction has superseded this dossier.
    if (archive.status !== 'ready' || item === undefined) {
      return (
        <Screen header={header}>
          <ArchivePlaceholder archive={archive} />
        </Screen>
      );
    }
    const { seal, content, auditEvents } = dossier;
    const isInForce = item.correctionId === null;
    const hasAttestation = isInForce && seal.attestationFingerprint !== null;
    const isCorrectable = isInForce && canEdit;
    const footer = (
      <>
        {hasAttestation && <ShareAttestationButton dossier={dossier} onShareEnd={reload} />}
        <ShowQrButton onPress={() => navigation.navigate('QrCode', { dossierId })} />
      </>
    );
    return (
      <Screen header={header} title={describeIntervention(t, item.summary)} footer={footer}>
        <View>
          <AppText variant="secondary" color="muted">
            {describeTimeAndPlace(item)}
          </AppText>
          {item.summary && <StatusTag {...describeOutcome(t, item.summary.outcome)} />}
        </View>
        <RelatedDossiers
          item={item}
          dossier={content.dossier}
          onOpen={(relatedId) => navigation.push('ArchiveDetail', { dossierId: relatedId })}
        />
        {(hasAttestation || isCorrectable) && (
          <Card>
            {hasAttestation && (
              <ListRow
                icon="content-copy"
                title={t('archive.actions.copySheet')}
                onPress={() => navigation.navigate('CopySheet', { dossierId })}
              />
            )}
            {isCorrectable && (
              <CorrectionRow dossier={dossier} onOpenDraft={(draft) => openDraft(navigation, draft)} />
            )}
          </Card>
        )}
        <SealSection dossier={dossier} />
        <DossierSections dossier={content.dossier} scopeWording={content.scopeWording} />
        <IdentifiersSection dossier={dossier} />
        <EventTimeline events={buildTimeline(content.dossier.events, seal.sealedAt, auditEvents)} />
      </Screen>
    );
  }

  return (
    <SealedDossierGate dossierId={dossierId} header={header}>
      {renderDossier}
    </SealedDossierGate>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Heading } from '../../../components/Heading';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SealMark } from '../../../components/SealMark';
import { SPACING } from '../../../components/theme/tokens';
import { describeIntervention } from '../../components/archive/describeIntervention';
import { FingerprintRow } from '../../components/archive/FingerprintRow';
import { PublicationRow } from '../../components/archive/PublicationRow';
import { SealedDossierGate } from '../../components/archive/SealedDossierGate';
import { ShareAttestationButton } from '../../components/archive/ShareAttestationButton';
import { ShowQrButton } from '../../components/archive/ShowQrButton';
import type { VerifiedDossier } from '../../hooks/archive/useSealedDossier';
import { buildArchiveEntry } from '../../utils/archive/archiveEntry';
import { formatTimestamp } from '../../utils/format/timestamp';
import type { RootScreenProps } from '../navigation/stack';

export function SealedScreen({ navigation, route }: RootScreenProps<'Sealed'>): ReactNode {
  const { t } = useTranslation();
  const { dossierId } = route.params;
  const header = <ScreenHeader backKind="close" onBack={navigation.goBack} />;

  function renderDossier(dossier: VerifiedDossier): ReactNode {
    const { seal, content } = dossier;
    const hasAttestation = seal.attestationFingerprint !== null;
    const isCertificateCorrected = content.supersededToken !== null && content.dossier.certDeclAt !== null;
    const footer = (
      <>
        {hasAttestation && <ShareAttestationButton dossier={dossier} isPreparedOnMount />}
        <ShowQrButton onPress={() => navigation.navigate('QrCode', { dossierId })} />
      </>
    );
    return (
      <Screen header={header} footer={footer}>
        <SealMark />
        <Heading>{t('archive.sealed.title')}</Heading>
        <View>
          <AppText variant="section">
            {describeIntervention(t, buildArchiveEntry(dossierId, seal, content).summary)}
          </AppText>
          <AppText variant="secondary" color="muted">
            {t('archive.sealed.sealedAt', { sealedAt: formatTimestamp(seal.sealedAt) })}
          </AppText>
        </View>
        <Card>
          <FingerprintRow fingerprint={seal.fingerprint} />
          <PublicationRow dossierId={dossierId} />
        </Card>
        {isCertificateCorrected && <Notice message={t('archive.correction.certificateReminder')} />}
        {hasAttestation ? (
          <View style={styles.copySheet}>
            <Button
              variant="text"
              label={t('archive.actions.copySheet')}
              onPress={() => navigation.navigate('CopySheet', { dossierId })}
            />
          </View>
        ) : (
          <Notice message={t('archive.confirmation.documents.refused')} />
        )}
      </Screen>
    );
  }

  return (
    <SealedDossierGate dossierId={dossierId} header={header}>
      {renderDossier}
    </SealedDossierGate>
  );
}

const styles = StyleSheet.create({
  // Sits on the pinned buttons, but scrolls, so that a small screen keeps room for the seal.
  copySheet: { marginTop: 'auto', marginBottom: -SPACING.md },
});

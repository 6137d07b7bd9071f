import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import QrCode from 'react-native-qrcode-svg';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { QR_COLORS, RADIUS, SPACING } from '../../../components/theme/tokens';
import { PublicationRow } from '../../components/archive/PublicationRow';
import { SealedDossierGate } from '../../components/archive/SealedDossierGate';
import { ShowQrButton } from '../../components/archive/ShowQrButton';
import { useQrDisplay } from '../../hooks/archive/useQrDisplay';
import type { VerifiedDossier } from '../../hooks/archive/useSealedDossier';
import type { RootScreenProps } from '../navigation/stack';

const MAX_FRAME_SIZE = 420;
/** Leaves a quiet zone of four modules around a code of 33. */
const CODE_TO_FRAME_RATIO = 0.8;

/** It is shown to third parties, so it names no one. */
function QrDisplay({ dossier, header }: { dossier: VerifiedDossier; header: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const { dossierId, seal } = dossier;
  const { verificationUrl, isVisible, hasBrightnessFailed, show } = useQrDisplay(dossierId, seal.verifyToken);
  const frameSize = Math.min(width - 2 * SPACING.gutter, MAX_FRAME_SIZE);

  if (!isVisible) {
    return (
      <Screen header={header} footer={<ShowQrButton onPress={show} />}>
        <EmptyState
          headingLevel={1}
          icon="eye-off-outline"
          title={t('archive.qr.hiddenTitle')}
          message={t('archive.qr.hiddenMessage')}
        />
      </Screen>
    );
  }
  return (
    <Screen header={header} title={t('archive.qr.title')} subtitle={t('archive.qr.subtitle')}>
      <View
        accessible
        role="img"
        aria-label={t('archive.qr.label')}
        style={[styles.frame, { width: frameSize, height: frameSize }]}
      >
        <QrCode
          value={verificationUrl}
          size={frameSize * CODE_TO_FRAME_RATIO}
          color={QR_COLORS.foreground}
          backgroundColor={QR_COLORS.background}
        />
      </View>
      <AppText variant="secondary" color="muted" style={styles.address}>
        {verificationUrl}
      </AppText>
      <Card>
        <PublicationRow dossierId={dossierId} />
      </Card>
      {hasBrightnessFailed && <Notice icon="brightness-6" message={t('archive.qr.brightnessFailed')} />}
    </Screen>
  );
}

export function QrCodeScreen({ navigation, route }: RootScreenProps<'QrCode'>): ReactNode {
  const header = <ScreenHeader backKind="close" onBack={navigation.goBack} />;
  return (
    <SealedDossierGate dossierId={route.params.dossierId} header={header}>
      {(dossier) => <QrDisplay dossier={dossier} header={header} />}
    </SealedDossierGate>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
    backgroundColor: QR_COLORS.background,
  },
  address: { textAlign: 'center' },
});

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Notice } from '../../../components/Notice';
import { ProgressSegments } from '../../../components/ProgressSegments';
import { SPACING } from '../../../components/theme/tokens';
import { useAccountActions, useAccountState } from '../../hooks/useAccount';

function SealProgress({ sealCount }: { sealCount: number }): ReactNode {
  const { t } = useTranslation();
  const fetchedCount = useAccountState((state) =>
    Math.min(state.restoreProgress.fetchedSealCount, sealCount),
  );
  return (
    <View style={styles.progress}>
      <ProgressSegments label={t('sync.restore.running')} fractions={[fetchedCount / sealCount]} />
      <AppText variant="secondary" color="muted">
        {t('sync.restore.progress', { fetchedCount, count: sealCount })}
      </AppText>
    </View>
  );
}

/** Renders nothing once this device holds everything that the server had. */
export function RestoreProgress(): ReactNode {
  const { t } = useTranslation();
  const { syncNow } = useAccountActions();
  const status = useAccountState((state) => state.restoreStatus);
  const sealCount = useAccountState((state) => state.serverSealCount ?? 0);
  if (status === 'complete' || status === 'unsupported') return null;
  const isInterrupted = status === 'interrupted';
  return (
    <Notice
      tone={isInterrupted ? 'warning' : 'info'}
      icon="cloud-download-outline"
      title={t(`sync.restore.${status}`)}
      message={t(`sync.restore.${status}Message`)}
      action={isInterrupted ? { label: t('sync.restore.resume'), onPress: () => void syncNow() } : undefined}
    >
      {sealCount > 0 && <SealProgress sealCount={sealCount} />}
    </Notice>
  );
}

const styles = StyleSheet.create({ progress: { gap: SPACING.sm, padding: SPACING.lg } });

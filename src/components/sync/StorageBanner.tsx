import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Notice } from '../../../components/Notice';
import { SPACING } from '../../../components/theme/tokens';
import { useAccountActions, useAccountState } from '../../hooks/useAccount';

function NotSavedNotice(): ReactNode {
  const { t } = useTranslation();
  const { retrySave } = useAccountActions();
  return (
    <Notice
      tone="danger"
      icon="content-save-off-outline"
      title={t('sync.storage.notSaved')}
      message={t('sync.storage.notSavedMessage')}
      action={{ label: t('common.retry'), onPress: retrySave }}
    />
  );
}

function UnreadableDataNotice(): ReactNode {
  const { t } = useTranslation();
  const { dismissStorageNotice } = useAccountActions();
  const isQuarantined = useAccountState((state) => state.hasQuarantinedData);
  const count = useAccountState((state) => state.unreadableRecordCount);
  return (
    <Notice
      tone="danger"
      icon="file-alert-outline"
      title={isQuarantined ? t('sync.storage.quarantined') : t('sync.storage.unreadable', { count })}
      message={t(isQuarantined ? 'sync.storage.quarantinedMessage' : 'sync.storage.unreadableMessage')}
      action={{ label: t('sync.storage.dismiss'), onPress: dismissStorageNotice }}
    />
  );
}

/** Reports a failed write until one succeeds, and unreadable data until the nurse dismisses it. */
export function StorageBanner(): ReactNode {
  const hasSaveFailed = useAccountState((state) => state.hasSaveFailed);
  const hasUnreadableData = useAccountState(
    (state) => state.hasQuarantinedData || state.unreadableRecordCount > 0,
  );
  if (!hasSaveFailed && !hasUnreadableData) return null;
  return <View style={styles.banner}>{hasSaveFailed ? <NotSavedNotice /> : <UnreadableDataNotice />}</View>;
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.xs },
});

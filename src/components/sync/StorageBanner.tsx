import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountActions, useAccountState } from '../../hooks/useAccount';
import { BannerRow } from './BannerRow';

/** Reports a failed write until one succeeds, and unreadable data until the nurse dismisses it. */
export function StorageBanner(): ReactNode {
  const { t } = useTranslation();
  const { retrySave, dismissStorageNotice } = useAccountActions();
  const hasSaveFailed = useAccountState((state) => state.hasSaveFailed);
  const isQuarantined = useAccountState((state) => state.hasQuarantinedData);
  const unreadableCount = useAccountState((state) => state.unreadableRecordCount);

  if (hasSaveFailed) {
    return (
      <BannerRow
        icon="content-save-off-outline"
        title={t('sync.storage.notSaved')}
        explanation={t('sync.storage.notSavedMessage')}
        action={{ label: t('common.retry'), onPress: retrySave }}
        isActionInline
      />
    );
  }
  if (!isQuarantined && unreadableCount === 0) return null;
  return (
    <BannerRow
      icon="file-alert-outline"
      title={
        isQuarantined
          ? t('sync.storage.quarantined')
          : t('sync.storage.unreadable', { count: unreadableCount })
      }
      explanation={t(isQuarantined ? 'sync.storage.quarantinedMessage' : 'sync.storage.unreadableMessage')}
      action={{ label: t('sync.storage.dismiss'), onPress: dismissStorageNotice }}
    />
  );
}

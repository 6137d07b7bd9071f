import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { RestoreProgress } from '../../components/sync/RestoreProgress';
import { SyncItemList } from '../../components/sync/SyncItemList';
import { SyncOverview } from '../../components/sync/SyncOverview';
import { useSyncNow } from '../../hooks/sync/useSyncNow';
import { useAccountActions } from '../../hooks/useAccount';
import type { RootScreenProps } from '../navigation/stack';

export function SyncStatusScreen({ navigation }: RootScreenProps<'SyncStatus'>): ReactNode {
  const { t } = useTranslation();
  const { isSyncing, startSync } = useSyncNow();
  const { loadArchive } = useAccountActions();
  const openSeal = (dossierId: string): void => navigation.navigate('ArchiveDetail', { dossierId });

  // The row of a seal shows its archive entry.
  useEffect(() => void loadArchive(), [loadArchive]);

  return (
    <Screen
      header={<ScreenHeader onBack={navigation.goBack} />}
      title={t('sync.title')}
      footer={<Button icon="sync" label={t('sync.syncNow')} isBusy={isSyncing} onPress={startSync} />}
    >
      <RestoreProgress />
      <SyncOverview />
      <SyncItemList onOpenSeal={openSeal} />
      <Notice icon="cellphone-lock" message={t('sync.deviceOnly')} />
    </Screen>
  );
}

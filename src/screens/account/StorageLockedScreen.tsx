import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BrandHeader } from '../../../components/BrandHeader';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { useSessionActions } from '../../hooks/account/useSession';

export function StorageLockedScreen(): ReactNode {
  const { t } = useTranslation();
  const { start } = useSessionActions();
  return (
    <Screen
      header={<BrandHeader />}
      footer={<Button label={t('common.retry')} onPress={() => void start()} />}
    >
      <EmptyState
        headingLevel={1}
        icon="database-lock-outline"
        iconColor="warning"
        title={t('account.storageLocked.title')}
        message={t('account.storageLocked.message')}
      />
    </Screen>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BrandHeader } from '../../../components/BrandHeader';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { LoadingState } from '../../../components/LoadingState';
import { Screen } from '../../../components/Screen';
import { SignOutButton } from '../../components/account/SignOutButton';
import { useAuthRequest } from '../../hooks/account/useAuthRequest';
import { useAccountActions, useAccountState } from '../../hooks/useAccount';

/** Shown until the server has said whether it holds a profile. */
export function FirstRestoreScreen(): ReactNode {
  const { t } = useTranslation();
  const { syncNow } = useAccountActions();
  const request = useAuthRequest<'retry'>();
  const status = useAccountState((state) => state.restoreStatus);

  if (status === 'running' || status === 'complete') {
    return (
      <Screen header={<BrandHeader />}>
        <LoadingState label={t('account.restore.running')} />
      </Screen>
    );
  }

  return (
    <Screen
      header={<BrandHeader />}
      footer={
        <>
          <SignOutButton />
          <Button
            label={t('common.retry')}
            isBusy={request.pendingName !== null}
            onPress={() => request.send('retry', syncNow)}
          />
        </>
      }
    >
      <EmptyState
        headingLevel={1}
        icon={status === 'interrupted' ? 'cloud-off-outline' : 'update'}
        iconColor="warning"
        title={t(`account.restore.${status}Title`)}
        message={t(`account.restore.${status}Message`)}
      />
    </Screen>
  );
}

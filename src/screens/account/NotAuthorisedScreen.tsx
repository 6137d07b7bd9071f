import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BrandHeader } from '../../../components/BrandHeader';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { AuthFailureNotice } from '../../components/account/AuthFailureNotice';
import { SignOutButton } from '../../components/account/SignOutButton';
import { useAuthRequest } from '../../hooks/account/useAuthRequest';
import { useSessionActions, useSessionEmail } from '../../hooks/account/useSession';

export function NotAuthorisedScreen(): ReactNode {
  const { t } = useTranslation();
  const email = useSessionEmail();
  const { refreshRole } = useSessionActions();
  const request = useAuthRequest<'check'>();
  const [isChecked, setIsChecked] = useState(false);

  async function checkRole(): Promise<void> {
    setIsChecked(false);
    await refreshRole();
    setIsChecked(true);
  }

  return (
    <Screen
      header={<BrandHeader />}
      footer={
        <>
          <AuthFailureNotice reason={request.failureReason} />
          {isChecked && <Notice message={t('account.notAuthorised.unchanged')} />}
          <SignOutButton />
          <Button
            label={t('account.notAuthorised.check')}
            isBusy={request.pendingName !== null}
            onPress={() => request.send('check', checkRole)}
          />
        </>
      }
    >
      <EmptyState
        headingLevel={1}
        icon="account-clock-outline"
        title={t('account.notAuthorised.title')}
        message={t('account.notAuthorised.message', { email })}
      />
    </Screen>
  );
}

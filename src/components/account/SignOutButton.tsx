import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/Sheet';
import { useAuthRequest } from '../../hooks/account/useAuthRequest';
import { useSessionActions } from '../../hooks/account/useSession';
import { useAccountState } from '../../hooks/useAccount';
import { AuthFailureNotice } from './AuthFailureNotice';

function SignOutSheet({ onDismiss }: { onDismiss(): void }): ReactNode {
  const { t } = useTranslation();
  const { signOut } = useSessionActions();
  const request = useAuthRequest<'signOut'>();
  const pendingCount = useAccountState((state) => state.syncItems.length);
  return (
    <Sheet title={t('account.signOut.title')} message={t('account.signOut.message')} onDismiss={onDismiss}>
      {pendingCount > 0 && (
        <Notice
          tone="warning"
          icon="cloud-upload-outline"
          title={t('account.signOut.pendingTitle', { count: pendingCount })}
          message={t('account.signOut.pendingMessage')}
        />
      )}
      <AuthFailureNotice reason={request.failureReason} />
      <Button
        variant={pendingCount > 0 ? 'danger' : 'primary'}
        label={t('account.signOut.action')}
        isBusy={request.pendingName !== null}
        onPress={() => request.send('signOut', signOut)}
      />
      <Button variant="text" label={t('common.cancel')} onPress={onDismiss} />
    </Sheet>
  );
}

export function SignOutButton({ variant = 'text' }: { variant?: 'text' | 'secondary' }): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button variant={variant} label={t('account.signOut.action')} onPress={() => setIsConfirming(true)} />
      {isConfirming && <SignOutSheet onDismiss={() => setIsConfirming(false)} />}
    </>
  );
}

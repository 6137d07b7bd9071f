import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadingState } from '../../../components/LoadingState';
import { Screen } from '../../../components/Screen';
import { useCanEdit } from '../../hooks/account/useCanEdit';
import { useSessionState } from '../../hooks/account/useSession';
import { useAccountState } from '../../hooks/useAccount';
import { AppLockGate } from './AppLockGate';
import { FirstRestoreScreen } from './FirstRestoreScreen';
import { NotAuthorisedScreen } from './NotAuthorisedScreen';
import { PasswordResetScreen } from './PasswordResetScreen';
import { ProfileSetupScreen } from './ProfileSetupScreen';
import { SignInScreen } from './SignInScreen';
import { StorageLockedScreen } from './StorageLockedScreen';

/** An account with a profile opens even without the role, to read and export its records. */
function ProfileGate({ children }: PropsWithChildren): ReactNode {
  const hasProfile = useAccountState((state) => state.nurse !== null);
  const isRestored = useAccountState((state) => state.restoreStatus === 'complete');
  const hasRole = useCanEdit();
  if (hasProfile) return children;
  // Setup waits for the restore, so that it never overwrites a profile that the server holds.
  if (!isRestored) return <FirstRestoreScreen />;
  return hasRole ? <ProfileSetupScreen /> : <NotAuthorisedScreen />;
}

/** Shows `children` to a signed-in nurse who has a profile, and otherwise the step that she is missing. */
export function SessionGate({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const state = useSessionState();
  switch (state.status) {
    case 'loading':
      return (
        <Screen>
          <LoadingState label={t('common.loading')} />
        </Screen>
      );
    case 'storage_locked':
      return <StorageLockedScreen />;
    case 'signed_out':
      return <SignInScreen />;
    case 'signed_in':
      if (state.isExpired) return <SignInScreen expiredEmail={state.session.email} />;
      return (
        <AppLockGate isInitiallyLocked={state.origin === 'stored'}>
          {state.isPasswordResetPending ? <PasswordResetScreen /> : <ProfileGate>{children}</ProfileGate>}
        </AppLockGate>
      );
  }
}

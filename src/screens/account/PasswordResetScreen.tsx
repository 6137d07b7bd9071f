import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BrandHeader } from '../../../components/BrandHeader';
import { Button } from '../../../components/Button';
import { usePasswordForm } from '../../hooks/account/usePasswordForm';
import { useSessionActions } from '../../hooks/account/useSession';
import { PasswordSteps } from './PasswordSteps';

/** Follows the emailed code of "forgot your password". She is signed in, so she may skip it. */
export function PasswordResetScreen(): ReactNode {
  const { t } = useTranslation();
  const { finishPasswordReset } = useSessionActions();
  const form = usePasswordForm();
  const skipButton = (
    <Button variant="text" label={t('account.password.skip')} onPress={finishPasswordReset} />
  );
  return (
    <PasswordSteps form={form} header={<BrandHeader trailing={skipButton} />} onDone={finishPasswordReset} />
  );
}

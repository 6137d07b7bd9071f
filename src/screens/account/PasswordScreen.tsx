import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '../../../components/ScreenHeader';
import { DiscardGuard } from '../../components/form/DiscardGuard';
import { usePasswordForm } from '../../hooks/account/usePasswordForm';
import type { RootScreenProps } from '../navigation/stack';
import { PasswordSteps } from './PasswordSteps';

export function PasswordScreen({ navigation }: RootScreenProps<'Password'>): ReactNode {
  const { t } = useTranslation();
  const form = usePasswordForm();
  return (
    <>
      <PasswordSteps
        form={form}
        header={<ScreenHeader label={t('account.profile.title')} onBack={navigation.goBack} />}
        onDone={navigation.goBack}
      />
      <DiscardGuard hasChanges={form.password !== '' && form.step !== 'saved'} />
    </>
  );
}

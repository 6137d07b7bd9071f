import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { AuthFailureNotice } from '../../components/account/AuthFailureNotice';
import { PasswordField } from '../../components/form/PasswordField';
import type { PasswordForm } from '../../hooks/account/usePasswordForm';
import { MIN_PASSWORD_LENGTH } from '../../utils/auth/credentials';
import { CodeScreen } from './CodeScreen';

interface PasswordStepsProps {
  form: PasswordForm;
  header: ReactNode;
  onDone(): void;
}

/** The choice of a password, shared by the profile and by "forgot your password". */
export function PasswordSteps({ form, header, onDone }: PasswordStepsProps): ReactNode {
  const { t } = useTranslation();

  if (form.step === 'code') {
    return (
      <CodeScreen
        email={form.email}
        description={t('account.code.confirmation', { email: form.email })}
        onSubmit={form.submitCode}
        onBack={form.cancelCode}
      />
    );
  }

  if (form.step === 'saved') {
    return (
      <Screen footer={<Button label={t('common.continue')} onPress={onDone} />}>
        <EmptyState
          headingLevel={1}
          icon="check"
          iconColor="success"
          title={t('account.password.savedTitle')}
          message={t('account.password.savedMessage')}
        />
      </Screen>
    );
  }

  const lengthOptions = { minLength: MIN_PASSWORD_LENGTH };
  return (
    <Screen
      header={header}
      title={t('account.password.title')}
      subtitle={t('account.password.description')}
      footer={
        <>
          <AuthFailureNotice reason={form.failureReason} />
          <Button label={t('account.password.submit')} isBusy={form.isBusy} onPress={form.submitPassword} />
        </>
      }
    >
      <PasswordField
        label={t('account.password.label')}
        value={form.password}
        onChangeText={form.setPassword}
        hint={t('account.password.hint', lengthOptions)}
        error={form.isTooShort ? t('account.password.tooShort', lengthOptions) : undefined}
        autoComplete="new-password"
        onSubmitEditing={form.submitPassword}
      />
    </Screen>
  );
}

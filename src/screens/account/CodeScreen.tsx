import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { TextField } from '../../../components/TextField';
import { AuthFailureNotice } from '../../components/account/AuthFailureNotice';
import { useAuthRequest } from '../../hooks/account/useAuthRequest';
import { useCredentials } from '../../hooks/account/useCredentials';
import { useHardwareBack } from '../../hooks/account/useHardwareBack';
import type { LocaleKey } from '../../locales/createI18n';
import { parseSignInCode } from '../../utils/auth/credentials';

interface CodeScreenProps {
  /** The address that a code has just been sent to. */
  email: string;
  description: string;
  onSubmit(email: string, code: string): Promise<void>;
  onBack(): void;
}

export function CodeScreen({ email, description, onSubmit, onBack }: CodeScreenProps): ReactNode {
  const { t } = useTranslation();
  const { requestCode } = useCredentials();
  const request = useAuthRequest<'submit' | 'resend'>();
  const [text, setText] = useState('');
  const [errorKey, setErrorKey] = useState<LocaleKey | undefined>();
  const [isResent, setIsResent] = useState(false);
  const isCodeRefused = request.failureReason === 'invalid_code';
  useHardwareBack(onBack);

  function changeText(nextText: string): void {
    setText(nextText);
    setErrorKey(undefined);
    request.clearFailure();
  }

  function submitCode(): void {
    const code = parseSignInCode(text);
    setIsResent(false);
    if (code.ok) request.send('submit', () => onSubmit(email, code.value));
    else setErrorKey(code.errorKey);
  }

  async function resendCode(): Promise<void> {
    setIsResent(false);
    await requestCode(email);
    changeText('');
    setIsResent(true);
  }

  return (
    <Screen
      header={<ScreenHeader onBack={onBack} />}
      title={t('account.code.title')}
      subtitle={description}
      footer={
        <>
          <AuthFailureNotice reason={isCodeRefused ? null : request.failureReason} />
          <Button
            label={t('account.code.submit')}
            isBusy={request.pendingName === 'submit'}
            onPress={submitCode}
          />
        </>
      }
    >
      <TextField
        label={t('account.code.label')}
        value={text}
        onChangeText={changeText}
        hint={t('account.code.hint')}
        error={isCodeRefused ? t('account.errors.invalid_code') : errorKey && t(errorKey)}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={submitCode}
      />
      {isResent && <Notice tone="success" message={t('account.code.resent')} />}
      <Button
        variant="text"
        icon="email-sync-outline"
        label={t('account.code.resend')}
        isBusy={request.pendingName === 'resend'}
        onPress={() => request.send('resend', resendCode)}
      />
    </Screen>
  );
}

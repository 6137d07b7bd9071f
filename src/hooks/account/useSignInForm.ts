import { useState } from 'react';

import type { LocaleKey } from '../../locales/createI18n';
import type { AuthFailureReason } from '../../utils/auth/authError';
import { parseEmail } from '../../utils/auth/credentials';
import { useAuthRequest } from './useAuthRequest';
import { useCredentials } from './useCredentials';
import { useSessionActions } from './useSession';

/** A `reset_code` signs in like a `sign_in_code`, then leads to the choice of a password. */
type CodePurpose = 'sign_in_code' | 'reset_code';
type SignInMethod = 'password' | CodePurpose;

interface SignInForm {
  emailText: string;
  emailErrorKey: LocaleKey | undefined;
  password: string;
  isPasswordMissing: boolean;
  /** The address that a code was sent to, until the code step is left. */
  codeRecipient: string | null;
  pendingName: SignInMethod | null;
  failureReason: AuthFailureReason | null;
  setEmailText(text: string): void;
  setPassword(password: string): void;
  submitPassword(): void;
  requestCode(purpose: CodePurpose): void;
  submitCode(email: string, code: string): Promise<void>;
  cancelCode(): void;
}

export function useSignInForm(initialEmail: string): SignInForm {
  const session = useSessionActions();
  const credentials = useCredentials();
  const { pendingName, failureReason, send } = useAuthRequest<SignInMethod>();
  const [emailText, setEmailText] = useState(initialEmail);
  const [password, setPassword] = useState('');
  const [submittedMethod, setSubmittedMethod] = useState<SignInMethod | null>(null);
  const [sentCode, setSentCode] = useState<{ email: string; purpose: CodePurpose } | null>(null);
  const email = parseEmail(emailText);

  function submitPassword(): void {
    setSubmittedMethod('password');
    if (email.ok && password !== '')
      send('password', () => session.signInWithPassword(email.value, password));
  }

  function requestCode(purpose: CodePurpose): void {
    setSubmittedMethod(purpose);
    if (!email.ok) return;
    send(purpose, async () => {
      await credentials.requestCode(email.value);
      setSentCode({ email: email.value, purpose });
    });
  }

  return {
    emailText,
    emailErrorKey: submittedMethod === null || email.ok ? undefined : email.errorKey,
    password,
    isPasswordMissing: submittedMethod === 'password' && password === '',
    codeRecipient: sentCode?.email ?? null,
    pendingName,
    failureReason,
    setEmailText,
    setPassword,
    submitPassword,
    requestCode,
    submitCode: (recipient, code) =>
      session.signInWithCode(recipient, code, { isPasswordReset: sentCode?.purpose === 'reset_code' }),
    cancelCode: () => setSentCode(null),
  };
}

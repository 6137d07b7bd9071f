import { useState } from 'react';

import { type AuthFailureReason, getAuthFailureReason } from '../../utils/auth/authError';
import { MIN_PASSWORD_LENGTH } from '../../utils/auth/credentials';
import { useAuthRequest } from './useAuthRequest';
import { useCredentials } from './useCredentials';
import { useSessionEmail } from './useSession';

export interface PasswordForm {
  /** `code` when the last sign-in is too old and an emailed code must confirm the change. */
  step: 'password' | 'code' | 'saved';
  email: string;
  password: string;
  isTooShort: boolean;
  isBusy: boolean;
  failureReason: AuthFailureReason | null;
  setPassword(password: string): void;
  submitPassword(): void;
  submitCode(email: string, code: string): Promise<void>;
  cancelCode(): void;
}

export function usePasswordForm(): PasswordForm {
  const email = useSessionEmail();
  const credentials = useCredentials();
  const request = useAuthRequest<'save'>();
  const [step, setStep] = useState<PasswordForm['step']>('password');
  const [password, setPassword] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isLongEnough = password.length >= MIN_PASSWORD_LENGTH;

  async function savePassword(): Promise<void> {
    try {
      await credentials.setPassword(password);
      setStep('saved');
    } catch (error) {
      if (getAuthFailureReason(error) !== 'recent_sign_in_required') throw error;
      await credentials.requestCode(email);
      setStep('code');
    }
  }

  function submitPassword(): void {
    setIsSubmitted(true);
    if (isLongEnough) request.send('save', savePassword);
  }

  async function submitCode(recipient: string, code: string): Promise<void> {
    await credentials.confirmIdentity(recipient, code);
    // The code is spent: a failure from here on is retried from the password step.
    setStep('password');
    submitPassword();
  }

  return {
    step,
    email,
    password,
    isTooShort: isSubmitted && !isLongEnough,
    isBusy: request.pendingName !== null,
    failureReason: request.failureReason,
    setPassword,
    submitPassword,
    submitCode,
    cancelCode: () => setStep('password'),
  };
}

import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { type AuthFailureReason, getAuthFailureReason } from '../../utils/auth/authError';

interface AuthRequest<Name extends string> {
  /** Name of the request in flight. */
  pendingName: Name | null;
  failureReason: AuthFailureReason | null;
  /** Does nothing while another request is in flight. */
  send(name: Name, request: () => Promise<void>): void;
  clearFailure(): void;
}

/** Tracks the requests of one screen, one at a time. */
export function useAuthRequest<Name extends string>(): AuthRequest<Name> {
  const [pendingName, setPendingName] = useState<Name | null>(null);
  const [failureReason, setFailureReason] = useState<AuthFailureReason | null>(null);
  const isPendingRef = useRef(false);

  function send(name: Name, request: () => Promise<void>): void {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    Keyboard.dismiss();
    setPendingName(name);
    setFailureReason(null);
    void request()
      .catch((error: unknown) => setFailureReason(getAuthFailureReason(error)))
      .finally(() => {
        isPendingRef.current = false;
        setPendingName(null);
      });
  }

  return { pendingName, failureReason, send, clearFailure: () => setFailureReason(null) };
}

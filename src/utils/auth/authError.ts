export type AuthFailureReason =
  | 'offline'
  | 'invalid_email'
  | 'invalid_credentials'
  | 'invalid_code'
  | 'account_disabled'
  | 'too_many_requests'
  | 'too_many_attempts'
  | 'weak_password'
  | 'recent_sign_in_required'
  | 'session_expired'
  | 'storage_unavailable'
  | 'unavailable';

export class AuthError extends Error {
  readonly reason: AuthFailureReason;

  constructor(reason: AuthFailureReason, cause?: unknown) {
    super(`Authentication request failed: reason is ${reason}`, { cause });
    this.name = 'AuthError';
    this.reason = reason;
  }
}

export function getAuthFailureReason(error: unknown): AuthFailureReason {
  return error instanceof AuthError ? error.reason : 'unavailable';
}

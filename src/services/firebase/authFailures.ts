import { FirebaseError } from 'firebase/app';

import { AuthError, type AuthFailureReason } from '../../utils/auth/authError';
import { getRefusalReason, type RefusalReason } from '../../utils/server/contracts';

const REASONS_BY_REFUSAL: Partial<Record<RefusalReason, AuthFailureReason>> = {
  invalid_request: 'invalid_email',
  invalid_code: 'invalid_code',
  rate_limited: 'too_many_requests',
  too_many_attempts: 'too_many_attempts',
};

/** Functions reports an unreachable server as `internal`, and Firestore Lite as `unknown`. */
const REASONS_BY_ERROR_CODE: Record<string, AuthFailureReason> = {
  'auth/network-request-failed': 'offline',
  'auth/timeout': 'offline',
  'auth/invalid-email': 'invalid_email',
  'auth/invalid-credential': 'invalid_credentials',
  'auth/user-not-found': 'invalid_credentials',
  'auth/wrong-password': 'invalid_credentials',
  'auth/user-disabled': 'account_disabled',
  'auth/too-many-requests': 'too_many_requests',
  'auth/weak-password': 'weak_password',
  'auth/password-does-not-meet-requirements': 'weak_password',
  'auth/requires-recent-login': 'recent_sign_in_required',
  'auth/user-token-expired': 'session_expired',
  'functions/internal': 'offline',
  'functions/deadline-exceeded': 'offline',
  unknown: 'offline',
};

function findFailureReason(error: unknown): AuthFailureReason | undefined {
  const refusalReason = getRefusalReason(error);
  if (refusalReason !== null) return REASONS_BY_REFUSAL[refusalReason];
  return error instanceof FirebaseError ? REASONS_BY_ERROR_CODE[error.code] : undefined;
}

/** Translates a failure of the Firebase SDK or a refusal of a callable function. */
export function convertToAuthError(error: unknown): AuthError {
  return error instanceof AuthError ? error : new AuthError(findFailureReason(error) ?? 'unavailable', error);
}

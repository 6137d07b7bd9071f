import { FirebaseError } from 'firebase/app';

import { getRefusalReason, type RefusalReason } from '../../utils/server/contracts';
import { BackendError, type BackendFailure } from './backendTypes';

const FAILURES_BY_REASON: Partial<Record<RefusalReason, BackendFailure>> = {
  unauthenticated: 'unauthenticated',
  rate_limited: 'unreachable',
  role_missing: 'not_authorised',
  already_sealed: 'already_sealed',
  already_superseded: 'already_superseded',
  original_not_published: 'original_not_published',
};

const FAILURES_BY_CODE: Partial<Record<string, BackendFailure>> = {
  'permission-denied': 'not_authorised',
  'invalid-argument': 'invalid_content',
  unauthenticated: 'unauthenticated',
  'auth/user-token-expired': 'unauthenticated',
  'auth/user-disabled': 'unauthenticated',
};

/** Whatever is not a known refusal counts as `unreachable`, which is retried. */
export function convertToBackendError(error: unknown): BackendError {
  const reason = getRefusalReason(error);
  if (reason !== null) return new BackendError(FAILURES_BY_REASON[reason] ?? 'invalid_content');
  const failure = error instanceof FirebaseError ? FAILURES_BY_CODE[error.code] : undefined;
  return new BackendError(failure ?? 'unreachable');
}

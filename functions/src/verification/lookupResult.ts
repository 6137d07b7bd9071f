import { formatSurname } from '../../../src/utils/format/names';
import type { Verification } from '../seal/readVerification';
import type { IdentityForm } from './identityForm';

/** Everything that a visitor learns from a token alone. */
type SealResult =
  | { status: 'valid' | 'superseded'; sealedAt: string; surnameInitial: string | null }
  | { status: 'altered' | 'pending'; sealedAt: null; surnameInitial: null };

export type MatchResult =
  | { status: 'match'; documentTitle: string }
  | { status: 'no_match' | 'invalid_input'; form: IdentityForm }
  | { status: 'rate_limited' };

interface ErrorResult {
  status: 'malformed_link' | 'unavailable';
}

/** The only input of the page: no sealed content reaches the templates. */
export type LookupResult = SealResult | MatchResult | ErrorResult;

export function buildSealResult(verification: Verification): SealResult {
  if (!('publication' in verification)) {
    return { status: verification.status, sealedAt: null, surnameInitial: null };
  }
  const { content, seal } = verification.publication;
  const surnameInitial = /\p{L}/u.exec(formatSurname(content.nurse.surname))?.[0] ?? null;
  return { status: verification.status, sealedAt: seal.sealedAt, surnameInitial };
}

import { z } from 'zod';

import { removeSeparators } from '../format/normalizeText';
import type { ParseResult } from '../parse/parseResult';
import { SIGN_IN_CODE_LENGTH } from '../server/contracts';

export const MIN_PASSWORD_LENGTH = 12;

export function parseEmail(text: string): ParseResult<string> {
  const email = text.trim().toLowerCase();
  if (!z.email().safeParse(email).success) return { ok: false, errorKey: 'account.errors.invalid_email' };
  return { ok: true, value: email };
}

export function parseSignInCode(text: string): ParseResult<string> {
  const code = removeSeparators(text);
  if (code.length !== SIGN_IN_CODE_LENGTH || /\D/.test(code)) {
    return { ok: false, errorKey: 'account.code.invalidLength' };
  }
  return { ok: true, value: code };
}

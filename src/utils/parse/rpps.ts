import { removeSeparators } from '../format/normalizeText';
import type { ParseResult } from './parseResult';

/** Returns the 11 digits. The 12-digit national identifier is the same number behind an 8. */
export function parseRpps(text: string): ParseResult<string> {
  const digits = removeSeparators(text);
  if (/\D/.test(digits)) return { ok: false, errorKey: 'input.rpps.invalidCharacter' };
  if (!/^8?\d{11}$/.test(digits)) return { ok: false, errorKey: 'input.rpps.invalidLength' };
  return { ok: true, value: digits.slice(-11) };
}

/** Luhn check. A failure only warrants a warning, since some published numbers fail it. */
export function hasValidRppsCheckDigit(rpps: string): boolean {
  const terms = [...rpps].reverse().map((digit, index) => Number(digit) * (index % 2 === 0 ? 1 : 2));
  return terms.reduce((sum, term) => sum + (term > 9 ? term - 9 : term), 0) % 10 === 0;
}

import { removeSeparators } from '../format/normalizeText';
import type { ParseResult } from './parseResult';

const NUMBER_LENGTH = 13;
const KEY_LENGTH = 2;
/** Sex, year and month, department (2A and 2B for Corsica), commune and rank, optional key. */
const NUMBER_PATTERN = /^[1-478]\d{4}(\d\d|2[AB])\d{6}(\d\d)?$/;

function computeKey(number: string): number {
  return 97 - (Number(number.replace('2A', '19').replace('2B', '18')) % 97);
}

/** Returns 13 characters, or 15 with the key, without separators. */
export function parseSocialSecurityNumber(text: string): ParseResult<string> {
  const value = removeSeparators(text).toUpperCase();
  if (value.length !== NUMBER_LENGTH && value.length !== NUMBER_LENGTH + KEY_LENGTH) {
    return { ok: false, errorKey: 'input.socialSecurityNumber.invalidLength' };
  }
  if (!NUMBER_PATTERN.test(value)) return { ok: false, errorKey: 'input.socialSecurityNumber.invalidFormat' };

  const key = value.slice(NUMBER_LENGTH);
  if (key && Number(key) !== computeKey(value.slice(0, NUMBER_LENGTH))) {
    return { ok: false, errorKey: 'input.socialSecurityNumber.wrongKey' };
  }
  return { ok: true, value };
}

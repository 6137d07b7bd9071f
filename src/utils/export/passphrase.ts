import { encodeUtf8 } from '../encoding/bytes';
import type { ScryptParameters } from './format';

export const MIN_PASSPHRASE_LENGTH = 12;

export type DeriveKey = (
  passphrase: Uint8Array,
  salt: Uint8Array,
  parameters: ScryptParameters,
) => Promise<Uint8Array>;

interface PassphraseErrors {
  isTooShort: boolean;
  isMismatched: boolean;
}

/** Makes "é" one and the same character, whichever way a keyboard composes it. */
function normalizePassphrase(passphrase: string): string {
  return passphrase.normalize('NFKC');
}

export function encodePassphrase(passphrase: string): Uint8Array {
  return encodeUtf8(normalizePassphrase(passphrase));
}

export function checkNewPassphrase(passphrase: string, confirmation: string): PassphraseErrors {
  const normalizedPassphrase = normalizePassphrase(passphrase);
  return {
    isTooShort: Array.from(normalizedPassphrase).length < MIN_PASSPHRASE_LENGTH,
    isMismatched: normalizedPassphrase !== normalizePassphrase(confirmation),
  };
}

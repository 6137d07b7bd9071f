import { secretbox } from 'tweetnacl';

import {
  concatenateBytes,
  decodeBase64,
  decodeUtf8,
  encodeBase64,
  encodeUtf8,
} from '../../utils/encoding/bytes';
import type { RandomSource } from '../device/types';

/** Secretbox with a random nonce in front of the ciphertext. Text ciphertexts are base64. */
export interface Cipher {
  encryptBytes(plaintext: Uint8Array): Uint8Array;
  /** Null when the ciphertext is damaged or belongs to another key. */
  decryptBytes(ciphertext: Uint8Array): Uint8Array | null;
  encryptText(plaintext: string): string;
  /** Null when the ciphertext is damaged or belongs to another key. */
  decryptText(ciphertext: string): string | null;
}

function parseBase64(text: string): Uint8Array | null {
  try {
    return decodeBase64(text);
  } catch {
    return null;
  }
}

export function createCipher(key: Uint8Array, random: RandomSource): Cipher {
  const { nonceLength } = secretbox;

  function encryptBytes(plaintext: Uint8Array): Uint8Array {
    const nonce = random.getBytes(nonceLength);
    return concatenateBytes([nonce, secretbox(plaintext, nonce, key)]);
  }

  function decryptBytes(ciphertext: Uint8Array): Uint8Array | null {
    if (ciphertext.length < nonceLength) return null;
    return secretbox.open(ciphertext.subarray(nonceLength), ciphertext.subarray(0, nonceLength), key);
  }

  return {
    encryptBytes,
    decryptBytes,
    encryptText: (plaintext) => encodeBase64(encryptBytes(encodeUtf8(plaintext))),
    decryptText(ciphertext) {
      const bytes = parseBase64(ciphertext);
      const plaintext = bytes && decryptBytes(bytes);
      return plaintext && decodeUtf8(plaintext);
    },
  };
}

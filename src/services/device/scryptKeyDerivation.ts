import { secretbox } from 'tweetnacl';

import type { KeyDerivation } from './types';

/** The signature that node:crypto and react-native-quick-crypto share. */
type ScryptFunction = (
  password: Uint8Array,
  salt: Uint8Array,
  keyLength: number,
  options: { N: number; r: number; p: number; maxmem: number },
  callback: (error: Error | null, key?: Uint8Array) => void,
) => void;

export function createScryptKeyDerivation(scrypt: ScryptFunction): KeyDerivation {
  return {
    deriveScryptKey: (passphrase, salt, { N, r, p }) =>
      new Promise((resolve, reject) => {
        // scrypt needs slightly more than 128·N·r bytes, and the default `maxmem` is 32 MiB.
        const maxmem = 2 * 128 * N * r;
        scrypt(passphrase, salt, secretbox.keyLength, { N, r, p, maxmem }, (error, key) =>
          key === undefined ? reject(error) : resolve(Uint8Array.from(key)),
        );
      }),
  };
}

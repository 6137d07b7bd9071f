import { scryptAsync } from '@noble/hashes/scrypt';
import { secretbox } from 'tweetnacl';

import type { KeyDerivation } from '../../../src/services/device/types';

/** Real scrypt without a native module, for the browser preview. */
export function createJavaScriptKeyDerivation(): KeyDerivation {
  return {
    deriveScryptKey: (passphrase, salt, parameters) =>
      scryptAsync(passphrase, salt, { ...parameters, dkLen: secretbox.keyLength }),
  };
}

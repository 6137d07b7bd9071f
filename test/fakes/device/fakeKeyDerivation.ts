import { sha256 } from 'js-sha256';

import type { KeyDerivation } from '../../../src/services/device/types';

/** An instant HMAC in place of scrypt. Its exports open only with this fake. */
export function createFakeKeyDerivation(): KeyDerivation {
  return {
    deriveScryptKey: async (passphrase, salt) => Uint8Array.from(sha256.hmac.array(salt, passphrase)),
  };
}

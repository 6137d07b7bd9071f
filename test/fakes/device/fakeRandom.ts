import { sha256 } from 'js-sha256';

import type { RandomSource } from '../../../src/services/device/types';

const SHA256_BYTE_COUNT = 32;

/** SHA-256 in counter mode: the same `seed` gives the same bytes. */
export function createFakeRandom(seed: string | number): RandomSource {
  let blockIndex = 0;
  return {
    getBytes(byteCount) {
      const bytes = new Uint8Array(byteCount);
      for (let offset = 0; offset < byteCount; offset += SHA256_BYTE_COUNT) {
        bytes.set(sha256.array(`${seed}:${blockIndex++}`).slice(0, byteCount - offset), offset);
      }
      return bytes;
    },
  };
}

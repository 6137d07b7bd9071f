import { getRandomValues } from 'expo-crypto';

import type { RandomSource } from './types';

export const randomSource: RandomSource = {
  // Not `getRandomBytes`, which can fall back to Math.random in a development build.
  getBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
};

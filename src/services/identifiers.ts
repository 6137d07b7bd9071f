import { v4 as createUuidV4 } from 'uuid';

import { encodeHex } from '../utils/encoding/bytes';
import type { RandomSource } from './device/types';

export function generateUuid(random: RandomSource): string {
  return createUuidV4({ random: random.getBytes(16) });
}

/** Generates the per-dossier key of the identifier HMACs. */
export function generateHmacKey(random: RandomSource): string {
  return encodeHex(random.getBytes(32));
}

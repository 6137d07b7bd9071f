import { v4 as createUuidV4 } from 'uuid';

import { createDeviceSecret } from '../utils/dossier/createDraft';
import type { DraftDossier, DraftRecord } from '../utils/dossier/schema';
import { encodeHex } from '../utils/encoding/bytes';
import type { RandomSource } from './device/types';

const HMAC_KEY_BYTE_COUNT = 32;

export function generateUuid(random: RandomSource): string {
  return createUuidV4({ random: random.getBytes(16) });
}

/** Wraps `dossier` with a new HMAC key, no identifiers and no dictations. */
export function createDraftRecord(dossier: DraftDossier, random: RandomSource): DraftRecord {
  const hmacKey = encodeHex(random.getBytes(HMAC_KEY_BYTE_COUNT));
  return { dossier, deviceSecret: createDeviceSecret(hmacKey), dictations: [] };
}

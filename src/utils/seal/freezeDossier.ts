import { sha256 } from 'js-sha256';

import { domain } from '../../locales/fr/domain';
import type { DeviceSecret, DraftDossier } from '../dossier/schema';
import { encodeHex } from '../encoding/bytes';
import type { Nurse } from '../nurse/schema';
import { serializeCanonicalJson } from './canonicalJson';
import { computeFingerprint } from './fingerprint';
import { SEAL_FORMAT_VERSION, type SealContent, sealContentSchema } from './v1/content';
import { dossierDataSchema } from './v1/dossier';
import { listMissingItems } from './v1/requirements';
import { signerSchema } from './v1/signer';

export const NONCE_BYTE_COUNT = 32;

/** The final content of a seal, shown for confirmation before `sealedAt` is known. */
export interface FrozenDossier {
  content: SealContent;
  sealedContent: string;
  fingerprint: string;
}

interface FreezeInput {
  dossier: DraftDossier;
  deviceSecret: DeviceSecret;
  nurse: Nurse;
  /** `NONCE_BYTE_COUNT` random bytes. */
  nonce: Uint8Array;
}

// Parsing with `strip` validates the allow-listed keys and drops the workflow fields.
const freezeSchema = sealContentSchema.extend({
  dossier: dossierDataSchema.strip(),
  nurse: signerSchema.strip(),
});

function computeIdentifierHmacs({
  hmacKey,
  ssn,
  idNumber,
  idDocLabel,
}: DeviceSecret): SealContent['identifierHmacs'] {
  const computeHmac = (value: string): string | null =>
    value === '' ? null : sha256.hmac.hex(hmacKey, value);
  return { ssn: computeHmac(ssn), idNumber: computeHmac(idNumber), idDocLabel: computeHmac(idDocLabel) };
}

/** Builds `sealedContent`. Throws when `publishSeal` would refuse it. */
export function freezeDossier({ dossier, deviceSecret, nurse, nonce }: FreezeInput): FrozenDossier {
  const missingItems = listMissingItems(dossier, nurse);
  if (missingItems.length > 0) {
    throw new Error(`Cannot freeze dossier ${dossier.id}: missing ${missingItems.join(', ')}`);
  }
  const content = freezeSchema.parse({
    formatVersion: SEAL_FORMAT_VERSION,
    nonce: encodeHex(nonce),
    authUid: dossier.authUid,
    dossierId: dossier.id,
    supersededToken: dossier.supersededToken,
    dossier,
    scopeWording: domain.scopeConditions,
    identifierHmacs: computeIdentifierHmacs(deviceSecret),
    nurse,
  } satisfies SealContent);
  const sealedContent = serializeCanonicalJson(content);
  return { content, sealedContent, fingerprint: computeFingerprint(sealedContent) };
}

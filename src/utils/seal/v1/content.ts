import { z } from 'zod';

import { CONDITION_KEYS, dossierDataSchema } from './dossier';
import { authUidSchema, hex256Schema, idSchema, textSchema, verifyTokenSchema } from './fields';
import { signerSchema } from './signer';

export const SEAL_FORMAT_VERSION = 1;

/**
 * The parsed form of `sealedContent`. Everything in `v1/` is frozen once released: a change to the
 * schema, the requirements or the attestation values goes into a new format version.
 */
export const sealContentSchema = z.strictObject({
  formatVersion: z.literal(SEAL_FORMAT_VERSION),
  nonce: hex256Schema,
  authUid: authUidSchema,
  dossierId: idSchema,
  supersededToken: verifyTokenSchema.nullable(),
  dossier: dossierDataSchema,
  scopeWording: z.record(z.enum(CONDITION_KEYS), textSchema),
  identifierHmacs: z.strictObject({
    ssn: hex256Schema.nullable(),
    idNumber: hex256Schema.nullable(),
    idDocLabel: hex256Schema.nullable(),
  }),
  nurse: signerSchema,
});
export type SealContent = z.infer<typeof sealContentSchema>;

import type { z } from 'zod';

import { authUidSchema, timestampSchema } from '../seal/v1/fields';
import { signerSchema } from '../seal/v1/signer';

/** Version of the signatures that the signature pad writes. Earlier ones are not smoothed. */
export const CURRENT_SIGNATURE_VERSION = 2;

/** The profile, as stored on the device and in `nurses/{uid}`. */
export const nurseSchema = signerSchema.extend({
  authUid: authUidSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Nurse = z.infer<typeof nurseSchema>;

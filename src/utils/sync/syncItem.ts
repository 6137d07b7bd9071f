import { z } from 'zod';

import { auditEventSchema } from '../dossier/schema';
import { verifyTokenSchema } from '../seal/v1/fields';

/** Why the server refused an upload, grouped by what the nurse can do about it. */
export const UPLOAD_REFUSALS = [
  'not_authorised',
  'already_sealed',
  'already_superseded',
  'original_not_published',
  'invalid_content',
] as const;
export type UploadRefusal = (typeof UPLOAD_REFUSALS)[number];

const baseItemSchema = z.strictObject({
  /** The dossier id, or the event id, or the `authUid` of the profile. */
  id: z.string(),
  syncState: z.enum(['pending', 'error']),
  /** Set when `syncState` is `error`. */
  refusalReason: z.enum(UPLOAD_REFUSALS).nullable(),
});

/** An upload that the server has not acknowledged. */
export const syncItemSchema = z.discriminatedUnion('kind', [
  baseItemSchema.extend({ kind: z.enum(['profile', 'draft', 'deletion']) }),
  baseItemSchema.extend({
    kind: z.literal('seal'),
    verifyToken: verifyTokenSchema,
    supersededToken: verifyTokenSchema.nullable(),
  }),
  baseItemSchema.extend({ kind: z.literal('event'), event: auditEventSchema }),
]);
export type SyncItem = z.infer<typeof syncItemSchema>;

export const PENDING = { syncState: 'pending', refusalReason: null } as const;

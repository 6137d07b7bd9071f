import { z } from 'zod';

import { archiveEntrySchema } from '../../utils/archive/archiveEntry';
import { auditEventSchema, deviceSecretSchema, draftRecordSchema } from '../../utils/dossier/schema';
import { nurseSchema } from '../../utils/nurse/schema';
import { sealSchema } from '../../utils/seal/seal';
import { idSchema } from '../../utils/seal/v1/fields';
import { restoreProgressSchema } from '../../utils/sync/restoreProgress';
import { syncItemSchema } from '../../utils/sync/syncItem';

/** A kind of record, stored under the key `<prefix>/<id>`. */
export interface RecordType<Value> {
  prefix: string;
  schema: z.ZodType<Value>;
  /** True when the value can be rebuilt from other records, so that damage to it loses nothing. */
  isDerived?: true;
}

export interface RecordWrite {
  key: string;
  /** Null empties the record, since `setMany` cannot remove a key. */
  value: unknown;
}

const storedDossierSchema = z.discriminatedUnion('status', [
  z.strictObject({ status: z.literal('draft'), record: draftRecordSchema }),
  z.strictObject({
    status: z.literal('sealed'),
    seal: sealSchema,
    deviceSecret: deviceSecretSchema.nullable(),
  }),
  /** The tombstone of a deleted draft, with the device that deleted it. */
  z.strictObject({ status: z.literal('deleted'), deviceId: idSchema }),
]);
export type StoredDossier = z.infer<typeof storedDossierSchema>;

/** Everything that start-up needs in order not to scan the database. */
const manifestSchema = z.strictObject({
  draftIds: z.array(idSchema),
  /** The buckets that hold items. Any other is stale. */
  queueBucketIds: z.array(z.string()),
  restoreProgress: restoreProgressSchema,
  hasQuarantinedData: z.boolean(),
  unreadableRecordCount: z.int().nonnegative(),
});

/** This and the profile are stored by `authUid`. */
export const MANIFEST = { prefix: 'manifest', schema: manifestSchema };
export const PROFILE = { prefix: 'profile', schema: nurseSchema };
/** The app cannot open without a profile, and the nurse may be offline when the first one is damaged. */
export const PROFILE_COPY = { prefix: 'profileCopy', schema: nurseSchema };
export const QUEUE_BUCKET = { prefix: 'queue', schema: z.array(syncItemSchema) };
/** By dossier id. */
export const DOSSIER = { prefix: 'dossier', schema: storedDossierSchema };
export const ARCHIVE_ENTRY = { prefix: 'entry', schema: archiveEntrySchema, isDerived: true } as const;
/** The events that the server holds. The others are in their sync item. */
export const AUDIT_EVENTS = { prefix: 'events', schema: z.array(auditEventSchema) };

export function getRecordKey({ prefix }: RecordType<unknown>, id: string): string {
  return `${prefix}/${id}`;
}

export function buildWrite<Value>(
  type: RecordType<Value>,
  id: string,
  value: NoInfer<Value> | null,
): RecordWrite {
  return { key: getRecordKey(type, id), value };
}

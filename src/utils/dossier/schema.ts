import { z } from 'zod';

import { dossierDataSchema } from '../seal/v1/dossier';
import {
  authUidSchema,
  hex256Schema,
  idSchema,
  textSchema,
  timestampSchema,
  verifyTokenSchema,
} from '../seal/v1/fields';

/** The step at which a draft reopens. */
export const PHASES = [
  'preparation',
  'arrival',
  'respect',
  'onsite',
  'decision',
  'identity',
  'handover',
  'declaration',
  'summary',
] as const;
export type Phase = (typeof PHASES)[number];

/** A draft, as stored on the device and in `dossiers/{id}`. */
export const draftDossierSchema = dossierDataSchema.extend({
  id: idSchema,
  authUid: authUidSchema,
  status: z.literal('draft'),
  /** The only device that may edit this draft. */
  deviceId: idSchema,
  phase: z.enum(PHASES),
  supersededToken: verifyTokenSchema.nullable(),
  updatedAt: timestampSchema,
});
export type DraftDossier = z.infer<typeof draftDossierSchema>;

/** Identifiers that never leave the device. An empty string means not entered. */
export const deviceSecretSchema = z.strictObject({
  hmacKey: hex256Schema,
  ssn: textSchema,
  idNumber: textSchema,
  idDocLabel: textSchema,
});
export type DeviceSecret = z.infer<typeof deviceSecretSchema>;

/** A recording that awaits transcription. Its audio is the encrypted file named after `id`. */
const dictationSchema = z.strictObject({
  id: idSchema,
  recordedAt: timestampSchema,
  durationMs: z.number().nonnegative(),
  /** Number of provider errors so far. Network errors do not count. */
  failureCount: z.int().nonnegative(),
  status: z.enum(['queued', 'failed', 'too_long']),
});
export type Dictation = z.infer<typeof dictationSchema>;

/** A draft with its device-only parts. Only `dossier` is ever uploaded or exported. */
export const draftRecordSchema = z.strictObject({
  dossier: draftDossierSchema,
  deviceSecret: deviceSecretSchema,
  dictations: z.array(dictationSchema),
});
export type DraftRecord = z.infer<typeof draftRecordSchema>;

/** An action on a sealed dossier, as stored on the device and in `events/{id}`. */
export const auditEventSchema = z.strictObject({
  id: idSchema,
  authUid: authUidSchema,
  dossierId: idSchema,
  eventType: z.enum(['qr_shown', 'pdf_shared', 'exported']),
  occurredAt: timestampSchema,
});
export type AuditEvent = z.infer<typeof auditEventSchema>;

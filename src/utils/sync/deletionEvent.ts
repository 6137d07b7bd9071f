import { z } from 'zod';

import { authUidSchema, idSchema } from '../seal/v1/fields';

/** The only trace of a deleted draft on the server, in `events`. It holds nothing of the draft's content. */
export const deletionEventSchema = z.object({
  authUid: authUidSchema,
  dossierId: idSchema,
  eventType: z.literal('draft_deleted'),
  /** The device that deleted the draft. The rules refuse its uploads of that draft from then on. */
  deviceId: idSchema,
});
export type DeletionEvent = z.infer<typeof deletionEventSchema>;

/** The rules derive the same id from a draft. */
export function getDeletionEventId(dossierId: string, deviceId: string): string {
  return `${dossierId}_${deviceId}`;
}

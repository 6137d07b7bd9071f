import { z } from 'zod';

/** How far this device has read the server's documents. It is stored, so a restore resumes. */
export const restoreProgressSchema = z.strictObject({
  isComplete: z.boolean(),
  /** Opaque position after the last seal fetched. */
  sealCursor: z.string().nullable(),
  fetchedSealCount: z.int().nonnegative(),
  /** Position within an unfinished pass over the events. */
  eventCursor: z.string().nullable(),
  /** Number of events on the server that this device holds. */
  knownEventCount: z.int().nonnegative(),
});
export type RestoreProgress = z.infer<typeof restoreProgressSchema>;

export const INITIAL_RESTORE_PROGRESS: RestoreProgress = {
  isComplete: false,
  sealCursor: null,
  fetchedSealCount: 0,
  eventCursor: null,
  knownEventCount: 0,
};

import { z } from 'zod';

const codedErrorSchema = z.object({ code: z.union([z.string(), z.number()]) });

/** Returns the only part of a library's error that is logged: its message can quote the request. */
export function getErrorCode(error: unknown): string {
  const errorName = error instanceof Error ? error.name : typeof error;
  return String(codedErrorSchema.safeParse(error).data?.code ?? errorName);
}

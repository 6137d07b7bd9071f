import { z } from 'zod';

import { MAX_TEXT_LENGTH } from '../../limits';

/** ISO 8601 with the UTC offset at capture, such as `2027-01-10T02:41:00+01:00`. */
export const timestampSchema = z.iso.datetime({ offset: true });
export const textSchema = z.string().max(MAX_TEXT_LENGTH);
export const authUidSchema = z.string().regex(/^[\w-]{1,128}$/);
export const idSchema = z.uuid();
/** 32 bytes in lowercase hexadecimal. */
export const hex256Schema = z.string().regex(/^[0-9a-f]{64}$/);
export const verifyTokenSchema = z.string().regex(/^[\w-]{22}$/);

export const citySchema = z.strictObject({
  name: textSchema,
  postcode: textSchema,
  /** True when picked from the official commune list; the name then prints unchanged. */
  isListed: z.boolean(),
});
export type City = z.infer<typeof citySchema>;

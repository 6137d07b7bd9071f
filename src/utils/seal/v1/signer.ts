import { z } from 'zod';

import { MAX_SIGNATURE_POINT_COUNT } from '../../limits';
import { citySchema, textSchema } from './fields';

/** Size of the coordinate space of a signature. */
export const SIGNATURE_WIDTH = 900;
export const SIGNATURE_HEIGHT = 400;

/** Smoothed integer points in the syntax of an SVG polyline: `12,40 15,42 19,47`. */
const strokeSchema = z.string().regex(/^\d{1,3},\d{1,3}(?: \d{1,3},\d{1,3})*$/);

export function countSignaturePoints(strokes: readonly string[]): number {
  return strokes.reduce((pointCount, stroke) => pointCount + stroke.split(' ').length, 0);
}

/** The snapshot of the nurse's profile that a seal covers. */
export const signerSchema = z.strictObject({
  surname: textSchema,
  firstName: textSchema,
  rpps: z
    .string()
    .regex(/^\d{11}$/)
    .nullable(),
  city: citySchema,
  signatureStrokes: z
    .array(strokeSchema)
    .refine((strokes) => countSignaturePoints(strokes) <= MAX_SIGNATURE_POINT_COUNT, {
      error: `Invalid signatureStrokes: expected at most ${MAX_SIGNATURE_POINT_COUNT} points`,
    }),
  signatureVersion: z.int().nonnegative(),
});
export type Signer = z.infer<typeof signerSchema>;

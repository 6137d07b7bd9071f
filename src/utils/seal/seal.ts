import { z } from 'zod';

import { serializeCanonicalJson } from './canonicalJson';
import { computeFingerprint, computeVerifyToken } from './fingerprint';
import type { FrozenDossier } from './freezeDossier';
import { selectAttestationValues } from './v1/attestationValues';
import { SEAL_FORMAT_VERSION, type SealContent, sealContentSchema } from './v1/content';
import { hex256Schema, timestampSchema, verifyTokenSchema } from './v1/fields';

/** A sealed dossier, as it is stored, exported and kept in the fixtures. */
export const sealSchema = z.strictObject({
  sealedContent: z.string(),
  sealedAt: timestampSchema,
  fingerprint: hex256Schema,
  attestationFingerprint: hex256Schema.nullable(),
  verifyToken: verifyTokenSchema,
});
export type Seal = z.infer<typeof sealSchema>;

type SealedContentParseResult =
  | { status: 'valid'; content: SealContent }
  | { status: 'unsupported_version' }
  | { status: 'malformed'; invalidPath: string };

export type SealCheckResult =
  { status: 'valid'; content: SealContent } | { status: 'unsupported_version' } | { status: 'altered' };

const laterVersionSchema = z.object({ formatVersion: z.int().gt(SEAL_FORMAT_VERSION) });

export function createSeal({ content, sealedContent, fingerprint }: FrozenDossier, sealedAt: string): Seal {
  const verifyToken = computeVerifyToken(fingerprint, sealedAt);
  const attestationValues = selectAttestationValues(content, { fingerprint, sealedAt, verifyToken });
  const attestationFingerprint =
    attestationValues && computeFingerprint(serializeCanonicalJson(attestationValues));
  return { sealedContent, sealedAt, fingerprint, attestationFingerprint, verifyToken };
}

/** Parses and validates `sealedContent`. `invalidPath` names a field and never holds its value. */
export function parseSealedContent(sealedContent: string): SealedContentParseResult {
  let json: unknown;
  try {
    json = JSON.parse(sealedContent);
  } catch {
    return { status: 'malformed', invalidPath: 'sealedContent' };
  }
  if (laterVersionSchema.safeParse(json).success) return { status: 'unsupported_version' };
  const result = sealContentSchema.safeParse(json);
  if (result.success) return { status: 'valid', content: result.data };
  return { status: 'malformed', invalidPath: ['content', ...(result.error.issues[0]?.path ?? [])].join('.') };
}

/** Recomputes everything that `seal` derives from its content and compares it with the stored values. */
export function checkSeal(seal: Seal): SealCheckResult {
  const { sealedContent, sealedAt } = seal;
  const fingerprint = computeFingerprint(sealedContent);
  if (fingerprint !== seal.fingerprint) return { status: 'altered' };
  const parsed = parseSealedContent(sealedContent);
  if (parsed.status === 'unsupported_version') return parsed;
  if (parsed.status === 'malformed') return { status: 'altered' };
  const expectedSeal = createSeal({ content: parsed.content, sealedContent, fingerprint }, sealedAt);
  const isIntact =
    expectedSeal.verifyToken === seal.verifyToken &&
    expectedSeal.attestationFingerprint === seal.attestationFingerprint;
  return isIntact ? parsed : { status: 'altered' };
}

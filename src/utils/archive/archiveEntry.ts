import { z } from 'zod';

import type { Seal } from '../seal/seal';
import type { SealContent } from '../seal/v1/content';
import { OUTCOMES } from '../seal/v1/dossier';
import { idSchema, timestampSchema, verifyTokenSchema } from '../seal/v1/fields';

/** What the archive list, its search and the weekly declaration read of a sealed dossier. */
export const archiveEntrySchema = z.strictObject({
  dossierId: idSchema,
  verifyToken: verifyTokenSchema,
  sealedAt: timestampSchema,
  supersededToken: verifyTokenSchema.nullable(),
  /** Null when the seal is altered or has an unsupported format version. */
  summary: z
    .strictObject({
      outcome: z.enum(OUTCOMES),
      /** Time of the examination or, for a scope refusal, of the decision. */
      interventionAt: timestampSchema,
      certDeclAt: timestampSchema.nullable(),
      surname: z.string(),
      usageName: z.string(),
      firstNames: z.string(),
      cityName: z.string(),
      sourceDossierId: idSchema.nullable(),
    })
    .nullable(),
});
export type ArchiveEntry = z.infer<typeof archiveEntrySchema>;

function summarizeContent({ dossier }: SealContent, sealedAt: string): ArchiveEntry['summary'] {
  if (dossier.outcome === null) return null;
  const { surname, usageName, firstNames } =
    dossier.outcome === 'refused' ? { surname: '', usageName: '', firstNames: '' } : dossier.deceased;
  return {
    outcome: dossier.outcome,
    interventionAt: dossier.examinedAt ?? dossier.decisionAt ?? sealedAt,
    certDeclAt: dossier.outcome === 'certified' ? dossier.certDeclAt : null,
    surname,
    usageName,
    firstNames,
    cityName: dossier.deathCity.name,
    sourceDossierId: dossier.sourceDossierId,
  };
}

/** Reads the token of a seal that failed `checkSeal`, so that the dossier it corrects stays superseded. */
function findSupersededToken(sealedContent: string): string | null {
  return /"supersededToken":"([\w-]{22})"/.exec(sealedContent)?.[1] ?? null;
}

/** `content` is null for a seal that failed `checkSeal`. */
export function buildArchiveEntry(dossierId: string, seal: Seal, content: SealContent | null): ArchiveEntry {
  const { verifyToken, sealedAt } = seal;
  const supersededToken = content ? content.supersededToken : findSupersededToken(seal.sealedContent);
  return {
    dossierId,
    verifyToken,
    sealedAt,
    supersededToken,
    summary: content && summarizeContent(content, sealedAt),
  };
}

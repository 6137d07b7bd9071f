import { z } from 'zod';

import { MAX_SEALED_CONTENT_BYTES } from '../../../src/utils/limits';
import { serializeCanonicalJson } from '../../../src/utils/seal/canonicalJson';
import { parseSealedContent } from '../../../src/utils/seal/seal';
import type { SealContent } from '../../../src/utils/seal/v1/content';
import { timestampSchema } from '../../../src/utils/seal/v1/fields';
import { listMissingItems } from '../../../src/utils/seal/v1/requirements';
import type { PublishSealRequest } from '../../../src/utils/server/contracts';
import { createRefusal, parseRequestData } from '../callable/refusal';
import { createPublication, type Publication } from './sealDocuments';

const MAX_TIMESTAMP_LENGTH = 40;

// `sealedAt` is never compared with the server's clock: a phone whose clock is wrong must still publish.
const requestSchema: z.ZodType<PublishSealRequest> = z.object({
  sealedContent: z.string(),
  sealedAt: timestampSchema.max(MAX_TIMESTAMP_LENGTH),
});

function parseCanonicalContent(sealedContent: string): SealContent {
  const byteCount = Buffer.byteLength(sealedContent);
  if (byteCount > MAX_SEALED_CONTENT_BYTES) {
    throw createRefusal(
      'content_too_large',
      `Invalid sealedContent size: expected at most ${MAX_SEALED_CONTENT_BYTES} bytes, received ${byteCount}`,
    );
  }
  const parsed = parseSealedContent(sealedContent);
  if (parsed.status === 'unsupported_version') {
    throw createRefusal('unsupported_version', 'Unsupported content.formatVersion');
  }
  if (parsed.status === 'malformed') {
    throw createRefusal('content_malformed', `Invalid ${parsed.invalidPath}`);
  }
  if (serializeCanonicalJson(parsed.content) !== sealedContent) {
    throw createRefusal('content_not_canonical', 'Invalid sealedContent: expected RFC 8785 canonical JSON');
  }
  return parsed.content;
}

/** Applies every check that needs no stored document. Throws a refusal. */
export function validatePublication(requestData: unknown, authUid: string): Publication {
  const { sealedContent, sealedAt } = parseRequestData(requestSchema, requestData);
  const content = parseCanonicalContent(sealedContent);
  if (content.authUid !== authUid) {
    throw createRefusal('foreign_content', 'content.authUid differs from the uid of the caller');
  }
  if ((content.supersededToken === null) !== (content.dossier.supersededSealedAt === null)) {
    throw createRefusal(
      'inconsistent_supersession',
      'content.supersededToken and content.dossier.supersededSealedAt must both be set or both be null',
    );
  }
  const missingItems = listMissingItems(content.dossier, content.nurse);
  if (missingItems.length > 0) {
    throw createRefusal('requirements_not_met', `Sealing requirements not met: ${missingItems.join(', ')}`);
  }
  return createPublication(content, sealedContent, sealedAt);
}

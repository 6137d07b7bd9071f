import type { ArchiveEntry } from '../../src/utils/archive/archiveEntry';
import { createCorrectionDraft } from '../../src/utils/archive/correction';
import type { DraftDossier } from '../../src/utils/dossier/schema';
import { checkSeal, type Seal } from '../../src/utils/seal/seal';
import type { SealContent } from '../../src/utils/seal/v1/content';
import { buildDossierId, DEVICE_ID, SEALED_AT } from './dossiers';

export const CORRECTED_AT = '2027-01-11T09:00:00+01:00';

type Summary = NonNullable<ArchiveEntry['summary']>;

export function buildToken(index: number): string {
  return String(index).padStart(22, 'T');
}

/** A certification whose id and token derive from `index`. */
export function buildEntry(
  index: number,
  { supersededToken = null, ...summary }: Partial<Summary & Pick<ArchiveEntry, 'supersededToken'>> = {},
  sealedAt = SEALED_AT,
): ArchiveEntry {
  return {
    dossierId: buildDossierId(index),
    verifyToken: buildToken(index),
    sealedAt,
    supersededToken,
    summary: {
      outcome: 'certified',
      interventionAt: '2027-01-10T03:02:00+01:00',
      certDeclAt: '2027-01-10T03:18:00+01:00',
      surname: 'Delorme',
      usageName: '',
      firstNames: 'Jeanne',
      cityName: 'Saint-Flour',
      sourceDossierId: null,
      ...summary,
    },
  };
}

export function readSealContent(seal: Seal): SealContent {
  const check = checkSeal(seal);
  if (check.status !== 'valid') throw new Error(`Invalid seal: expected valid, received ${check.status}`);
  return check.content;
}

export function buildCorrectionDraft(original: Seal, overrides: Partial<DraftDossier> = {}): DraftDossier {
  const identity = { id: buildDossierId(2), deviceId: DEVICE_ID, createdAt: CORRECTED_AT };
  return {
    ...createCorrectionDraft(original, readSealContent(original), identity),
    correctionReason: 'Nom mal orthographié',
    ...overrides,
  };
}

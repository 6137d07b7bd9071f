import { appendEvent } from '../dossier/events';
import type { DraftDossier, DraftRecord } from '../dossier/schema';
import type { Seal } from '../seal/seal';
import type { SealContent } from '../seal/v1/content';

/** Prefills a draft that supersedes `seal`. Every answer and clinical time is the original's. */
export function createCorrectionDraft(
  seal: Seal,
  content: SealContent,
  { id, deviceId, createdAt }: Pick<DraftDossier, 'id' | 'deviceId' | 'createdAt'>,
): DraftDossier {
  const draft: DraftDossier = {
    ...content.dossier,
    id,
    authUid: content.authUid,
    deviceId,
    status: 'draft',
    phase: 'summary',
    createdAt,
    updatedAt: createdAt,
    sourceDossierId: null,
    supersededToken: seal.verifyToken,
    supersededSealedAt: seal.sealedAt,
    correctionReason: '',
  };
  return appendEvent(draft, 'correction_opened', createdAt);
}

/** Returns the draft that already corrects `verifyToken`, preferring one that `deviceId` may edit. */
export function findOpenCorrection(
  records: DraftRecord[],
  verifyToken: string,
  deviceId: string,
): DraftDossier | null {
  const corrections = records
    .map((record) => record.dossier)
    .filter((dossier) => dossier.supersededToken === verifyToken);
  return corrections.find((dossier) => dossier.deviceId === deviceId) ?? corrections[0] ?? null;
}

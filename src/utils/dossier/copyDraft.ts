import { appendEvent } from './events';
import type { DraftDossier } from './schema';

/** The id shared by a draft and all its copies, including copies of copies. */
function getOriginId(dossier: DraftDossier): string {
  return dossier.sourceDossierId ?? dossier.id;
}

/** Copies the draft of another device, so that the device `deviceId` can continue it. */
export function copyDraft(
  dossier: DraftDossier,
  { id, deviceId }: Pick<DraftDossier, 'id' | 'deviceId'>,
  now: string,
): DraftDossier {
  return appendEvent(
    { ...dossier, id, deviceId, sourceDossierId: getOriginId(dossier), updatedAt: now },
    'copied_from_other_device',
    now,
  );
}

/** Finds the draft of the device `deviceId` that has the same origin as `dossier`. */
export function findLocalCopy(
  drafts: DraftDossier[],
  dossier: DraftDossier,
  deviceId: string,
): DraftDossier | undefined {
  return drafts.find((draft) => draft.deviceId === deviceId && getOriginId(draft) === getOriginId(dossier));
}

import { deleteUnusedAudio } from '../../services/storage/audioCleanup';
import { buildSealChange, buildSealItem, addUpload } from '../../services/storage/changes';
import { DOSSIER } from '../../services/storage/records';
import type { RecordReader } from '../../services/storage/recordStore';
import type { FrozenDossier } from '../../utils/seal/freezeDossier';
import { createSeal, type Seal } from '../../utils/seal/seal';
import type { ActionContext } from './actionContext';

async function readExistingSeal(reader: RecordReader, dossierId: string): Promise<Seal> {
  const stored = await reader.readRecord(DOSSIER, dossierId);
  if (stored?.status !== 'sealed') {
    throw new Error(`Cannot seal dossier ${dossierId}: expected a draft of this device`);
  }
  return stored.seal;
}

/** The seal reaches the state, and so the screen and the server, only after it is on disk. */
export async function sealDraft(
  { repository, files, sync, clock }: ActionContext,
  frozenDossier: FrozenDossier,
): Promise<Seal> {
  const { content } = frozenDossier;
  const { dossierId } = content;
  const audioIds = repository.getState().drafts[dossierId]?.dictations.map(({ id }) => id) ?? [];
  let seal = createSeal(frozenDossier, clock.getTimestamp());
  await repository.commit(async (reader) => {
    const { drafts, deviceId } = repository.getState();
    const record = drafts[dossierId];
    if (record?.dossier.deviceId !== deviceId) {
      seal = await readExistingSeal(reader, dossierId);
      return [];
    }
    const change = buildSealChange({ dossierId, seal, content, deviceSecret: record.deviceSecret });
    return [addUpload(buildSealItem(seal, content), change)];
  });
  sync.scheduleUpload(0);
  void deleteUnusedAudio(repository, files, audioIds);
  return seal;
}

import { deleteUnusedAudio } from '../../services/storage/audioCleanup';
import {
  buildDeletionChange,
  buildDraftChange,
  buildProfileChange,
  addUpload,
} from '../../services/storage/changes';
import type { Change } from '../../services/storage/repository';
import { type DraftRecord, draftRecordSchema } from '../../utils/dossier/schema';
import { nurseSchema } from '../../utils/nurse/schema';
import { PENDING } from '../../utils/sync/syncItem';
import { addOneSecond, clampTimestamp } from '../../utils/sync/versionOrder';
import type { AccountActions } from './accountState';
import type { ActionContext } from './actionContext';

type EditActions = Pick<AccountActions, 'saveNurse' | 'addDraft' | 'updateDraft' | 'deleteDraft'>;

export function createEditActions({ repository, files, sync, clock }: ActionContext): EditActions {
  function saveEdit(kind: 'profile' | 'draft' | 'deletion', id: string, change: Change): void {
    repository.save(addUpload({ kind, id, ...PENDING }, change));
    sync.scheduleUpload();
  }

  function saveDraft(record: DraftRecord): void {
    // The parsed copy is discarded: the state keeps the identity of the parts that did not change.
    draftRecordSchema.parse(record);
    saveEdit('draft', record.dossier.id, buildDraftChange(record));
  }

  return {
    saveNurse(nurse) {
      nurseSchema.parse(nurse);
      // An edit outranks the version that it replaces even when another phone's clock is ahead.
      const previous = repository.getState().nurse;
      const updatedAt = previous
        ? clampTimestamp(nurse.updatedAt, addOneSecond(previous.updatedAt))
        : nurse.updatedAt;
      saveEdit('profile', nurse.authUid, buildProfileChange({ ...nurse, updatedAt }));
    },

    addDraft: saveDraft,

    updateDraft(dossierId, update) {
      const { drafts, deviceId } = repository.getState();
      const record = drafts[dossierId];
      if (record?.dossier.deviceId !== deviceId) return;
      const nextRecord = update(record);
      if (nextRecord === record) return;
      const updatedAt = clampTimestamp(clock.getTimestamp(), record.dossier.updatedAt);
      saveDraft({ ...nextRecord, dossier: { ...nextRecord.dossier, updatedAt } });
    },

    deleteDraft(dossierId) {
      const { drafts, deviceId } = repository.getState();
      const record = drafts[dossierId];
      if (record === undefined) return;
      saveEdit('deletion', dossierId, buildDeletionChange(dossierId, deviceId));
      void deleteUnusedAudio(
        repository,
        files,
        record.dictations.map(({ id }) => id),
      );
    },
  };
}

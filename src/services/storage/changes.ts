import type { AccountState } from '../../context/account/accountState';
import { buildArchiveEntry } from '../../utils/archive/archiveEntry';
import type { DeviceSecret, DraftDossier, DraftRecord } from '../../utils/dossier/schema';
import type { Nurse } from '../../utils/nurse/schema';
import type { Seal } from '../../utils/seal/seal';
import type { SealContent } from '../../utils/seal/v1/content';
import type { RestoreProgress } from '../../utils/sync/restoreProgress';
import { PENDING, type SyncItem } from '../../utils/sync/syncItem';
import { enqueueItem, removeItem } from '../../utils/sync/syncQueue';
import type { RandomSource } from '../device/types';
import { createDraftRecord } from '../identifiers';
import { ARCHIVE_ENTRY, buildWrite, DOSSIER, PROFILE, PROFILE_COPY } from './records';
import type { Change } from './repository';

export interface SealedRecord {
  dossierId: string;
  seal: Seal;
  /** Null when the seal is altered or has an unsupported format version. */
  content: SealContent | null;
  deviceSecret: DeviceSecret | null;
}

/** Drops the draft and whatever upload was queued for it. */
function removeDraft(state: AccountState, dossierId: string): AccountState {
  const { [dossierId]: _removedDraft, ...drafts } = state.drafts;
  return { ...state, drafts, syncItems: removeItem(state.syncItems, dossierId) };
}

export function buildSealItem({ verifyToken }: Seal, { dossierId, supersededToken }: SealContent): SyncItem {
  return { kind: 'seal', id: dossierId, verifyToken, supersededToken, ...PENDING };
}

/** Extends `change` so that it also queues `item`. */
export function addUpload(item: SyncItem, change: Change = {}): Change {
  return {
    writes: change.writes,
    updateState(state) {
      const nextState = change.updateState?.(state) ?? state;
      return { ...nextState, syncItems: enqueueItem(nextState.syncItems, item) };
    },
  };
}

export function buildProfileChange(nurse: Nurse): Change {
  return {
    writes: [PROFILE, PROFILE_COPY].map((type) => buildWrite(type, nurse.authUid, nurse)),
    updateState: (state) => ({ ...state, nurse }),
  };
}

export function buildDraftChange(record: DraftRecord): Change {
  const { id } = record.dossier;
  return {
    writes: [buildWrite(DOSSIER, id, { status: 'draft', record })],
    updateState: (state) => ({ ...state, drafts: { ...state.drafts, [id]: record } }),
  };
}

/** A draft from the server or from an export comes without identifiers or audio. */
export function buildIncomingDraftChange(dossier: DraftDossier, random: RandomSource): Change {
  return buildDraftChange(createDraftRecord(dossier, random));
}

/** `deviceId` is the device on which the nurse deleted the draft. */
export function buildDeletionChange(dossierId: string, deviceId: string): Change {
  return {
    writes: [buildWrite(DOSSIER, dossierId, { status: 'deleted', deviceId })],
    updateState: (state) => removeDraft(state, dossierId),
  };
}

export function buildSealChange({ dossierId, seal, content, deviceSecret }: SealedRecord): Change {
  const entry = buildArchiveEntry(dossierId, seal, content);
  return {
    writes: [
      buildWrite(DOSSIER, dossierId, { status: 'sealed', seal, deviceSecret }),
      buildWrite(ARCHIVE_ENTRY, dossierId, entry),
    ],
    updateState: (state) => ({
      ...removeDraft(state, dossierId),
      archiveEntries:
        state.archiveStatus !== 'idle'
          ? [...state.archiveEntries.filter((other) => other.dossierId !== dossierId), entry]
          : state.archiveEntries,
    }),
  };
}

export function buildProgressChange(fields: Partial<RestoreProgress>): Change {
  return { updateState: (state) => ({ ...state, restoreProgress: { ...state.restoreProgress, ...fields } }) };
}

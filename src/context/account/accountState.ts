import type { StoreApi } from 'zustand/vanilla';

import type { EncryptedFileKind } from '../../services/storage/encryptedFiles';
import type { ArchiveEntry } from '../../utils/archive/archiveEntry';
import type { AuditEvent, DeviceSecret, DraftDossier, DraftRecord } from '../../utils/dossier/schema';
import type { Nurse } from '../../utils/nurse/schema';
import type { FrozenDossier } from '../../utils/seal/freezeDossier';
import type { Seal, SealCheckResult } from '../../utils/seal/seal';
import type { RestoreProgress } from '../../utils/sync/restoreProgress';
import type { SyncItem } from '../../utils/sync/syncItem';

export interface SealedDossier {
  dossierId: string;
  seal: Seal;
  check: SealCheckResult;
  /** Null when the dossier was sealed on another device. */
  deviceSecret: DeviceSecret | null;
  auditEvents: AuditEvent[];
}

export interface AccountState {
  authUid: string;
  deviceId: string;
  nurse: Nurse | null;
  /** By dossier id. Includes the read-only drafts of other devices. */
  drafts: Record<string, DraftRecord>;
  archiveStatus: 'idle' | 'loading' | 'ready' | 'failed';
  archiveEntries: ArchiveEntry[];
  /** True while an edit exists in memory only. */
  hasSaveFailed: boolean;
  /** Records that were quarantined since the nurse last dismissed the notice. */
  unreadableRecordCount: number;
  /** True from the loss of the previous database's key until the nurse dismisses the notice. */
  hasQuarantinedData: boolean;
  isOffline: boolean;
  /** True when the last request found no valid Firebase session for this account. */
  isSessionExpired: boolean;
  syncItems: SyncItem[];
  /**
   * `complete` once this device has fetched everything that the server held. `unsupported` when the
   * profile on the server needs a later version of the app.
   */
  restoreStatus: 'running' | 'interrupted' | 'unsupported' | 'complete';
  restoreProgress: RestoreProgress;
  /** Number of seals on the server, once a restore has asked for it. */
  serverSealCount: number | null;
}

export interface AccountActions {
  /**
   * The four edits below update the state at once and persist in the background. They throw on a
   * value that fails its schema, since it could not be read back.
   */
  saveNurse(nurse: Nurse): void;
  addDraft(record: DraftRecord): void;
  /** Sets `updatedAt`. Does nothing when the draft is sealed, deleted or owned by another device. */
  updateDraft(dossierId: string, update: (record: DraftRecord) => DraftRecord): void;
  /** Also deletes the draft's identifiers and audio. */
  deleteDraft(dossierId: string): void;
  /** Resolves once every edit so far is on disk; rejects when the write fails. */
  flushWrites(): Promise<void>;
  /** Like `flushWrites`, with the outcome in `hasSaveFailed` only. */
  retrySave(): void;

  /** One local write. A repeated call returns the same seal. Rejects when the write fails. */
  sealDraft(frozenDossier: FrozenDossier): Promise<Seal>;
  /** Loads `archiveEntries` once; later changes keep them current. */
  loadArchive(): Promise<void>;
  /** Reads and verifies a sealed dossier. Rejects when it is missing or unreadable. */
  readSealedDossier(dossierId: string): Promise<SealedDossier>;
  recordAuditEvent(dossierId: string, eventType: AuditEvent['eventType']): void;
  /** One event per dossier, in a single change of the state. */
  recordAuditEvents(dossierIds: string[], eventType: AuditEvent['eventType']): void;

  /** Adds a verified seal and queues its publication. False when the dossier is already sealed here. */
  importSeal(seal: Seal): Promise<boolean>;
  /** Adds a draft. False when this device knows its id, even as deleted or sealed. */
  importDraft(dossier: DraftDossier): Promise<boolean>;

  /** Encrypted files of this account. `id` is a dossier id for a PDF and a dictation id for audio. */
  writeEncryptedFile(kind: EncryptedFileKind, id: string, bytes: Uint8Array): Promise<void>;
  /** Null when the file is missing or cannot be decrypted. */
  readEncryptedFile(kind: EncryptedFileKind, id: string): Promise<Uint8Array | null>;
  deleteEncryptedFile(kind: EncryptedFileKind, id: string): Promise<void>;

  /** Uploads every item, refused ones included, then fetches what is new. Never rejects. */
  syncNow(): Promise<void>;
  dismissStorageNotice(): void;
}

/** An open account: its state, its actions and its running sync. */
export interface AccountStore extends Omit<StoreApi<AccountState>, 'setState'> {
  actions: AccountActions;
  /** Stops the sync at once, then writes what is left. Rejects when that write fails. */
  close(): Promise<void>;
}

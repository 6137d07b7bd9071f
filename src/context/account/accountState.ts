import type { ArchiveEntry } from '../../utils/archive/archiveEntry';
import type { AuditEvent, DeviceSecret, DraftDossier, DraftRecord } from '../../utils/dossier/schema';
import type { Nurse } from '../../utils/nurse/schema';
import type { FrozenDossier } from '../../utils/seal/freezeDossier';
import type { Seal, SealCheckResult } from '../../utils/seal/seal';

export type SyncState = 'pending' | 'synced' | 'error';

/** An upload that the server has not acknowledged. */
export interface SyncItem {
  kind: 'profile' | 'draft' | 'deletion' | 'seal' | 'event';
  /** The dossier id, or the event id, or the `authUid` of the profile. */
  id: string;
  syncState: Exclude<SyncState, 'synced'>;
}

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
  isOffline: boolean;
  syncItems: SyncItem[];
  /** `complete` once this device has fetched everything that the server held. */
  restoreStatus: 'running' | 'interrupted' | 'complete';
}

export interface AccountActions {
  /** The four edits below update the state at once and persist in the background. */
  saveNurse(nurse: Nurse): void;
  addDraft(record: DraftRecord): void;
  /** Sets `updatedAt`. Does nothing when the draft is sealed, deleted or owned by another device. */
  updateDraft(dossierId: string, update: (record: DraftRecord) => DraftRecord): void;
  /** Also deletes the draft's identifiers and audio. */
  deleteDraft(dossierId: string): void;
  /** Resolves once every edit so far is on disk; rejects when the write fails. */
  flushWrites(): Promise<void>;

  /** One local write. A repeated call returns the same seal. Rejects when the write fails. */
  sealDraft(frozenDossier: FrozenDossier): Promise<Seal>;
  /** Loads `archiveEntries` once; later changes keep them current. */
  loadArchive(): Promise<void>;
  /** Reads and verifies a sealed dossier. Rejects when it is missing or unreadable. */
  readSealedDossier(dossierId: string): Promise<SealedDossier>;
  recordAuditEvent(dossierId: string, eventType: AuditEvent['eventType']): void;

  /** Adds a verified seal and queues its publication. False when the dossier is already sealed here. */
  importSeal(seal: Seal): Promise<boolean>;
  /** Adds a draft. False when this device knows its id, even as deleted or sealed. */
  importDraft(dossier: DraftDossier): Promise<boolean>;

  /** Encrypted files of this account. `id` is a dossier id for a PDF and a dictation id for audio. */
  writeEncryptedFile(kind: 'attestation' | 'audio', id: string, bytes: Uint8Array): Promise<void>;
  /** Null when the file is missing or cannot be decrypted. */
  readEncryptedFile(kind: 'attestation' | 'audio', id: string): Promise<Uint8Array | null>;
  deleteEncryptedFile(kind: 'attestation' | 'audio', id: string): Promise<void>;

  syncNow(): Promise<void>;
}

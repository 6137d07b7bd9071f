import type { AuditEvent, DraftDossier } from '../../utils/dossier/schema';
import type { Nurse } from '../../utils/nurse/schema';
import type { Seal } from '../../utils/seal/seal';
import type { DeletionEvent } from '../../utils/sync/deletionEvent';
import type { UploadRefusal } from '../../utils/sync/syncItem';

/** `unreachable` and `unauthenticated` are temporary. Any other value is a refusal by the server. */
export type BackendFailure = 'unreachable' | 'unauthenticated' | UploadRefusal;

/** Has no `cause`: the errors of the Firebase SDK can quote the payload. */
export class BackendError extends Error {
  readonly failure: BackendFailure;

  constructor(failure: BackendFailure) {
    super(`Backend request failed: ${failure}`);
    this.name = 'BackendError';
    this.failure = failure;
  }
}

export interface Page<Item> {
  items: Item[];
  /** Position after the last item, to pass to the next call. Unchanged when the page is empty. */
  cursor: string | null;
  hasMore: boolean;
}

/** A seal as the server holds it, not yet verified. */
export interface ServerSeal {
  dossierId: string;
  seal: Seal;
}

/**
 * The server's documents. Every write is idempotent. Every method rejects with a `BackendError`,
 * and sends nothing unless `authUid` is the signed-in user.
 */
export interface Backend {
  saveNurse(authUid: string, nurse: Nurse): Promise<void>;
  saveDraft(authUid: string, dossier: DraftDossier): Promise<void>;
  /** Deletes the draft and stores `event` atomically. */
  deleteDraft(authUid: string, event: DeletionEvent): Promise<void>;
  publishSeal(authUid: string, seal: Seal): Promise<void>;
  saveEvent(authUid: string, event: AuditEvent): Promise<void>;

  /** `unsupported` when the profile exists and fails this version's schema. */
  fetchNurse(authUid: string): Promise<Nurse | 'unsupported' | null>;
  fetchDrafts(authUid: string, cursor: string | null): Promise<Page<DraftDossier>>;
  fetchDeletions(authUid: string, cursor: string | null): Promise<Page<DeletionEvent>>;
  countSealedDossiers(authUid: string): Promise<number>;
  /** In order of publication, so the last cursor later yields only the seals published since. */
  fetchSeals(authUid: string, cursor: string | null): Promise<Page<ServerSeal>>;
  /** Reads the sealed dossiers without their `seals` documents, so every item fails verification. */
  fetchSealedDossiers(authUid: string, cursor: string | null): Promise<Page<ServerSeal>>;
  countEvents(authUid: string): Promise<number>;
  fetchEvents(authUid: string, cursor: string | null): Promise<Page<AuditEvent>>;
}

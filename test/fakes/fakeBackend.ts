import { type Backend, BackendError, type Page } from '../../src/services/firebase/backendTypes';
import type { AuditEvent, DraftDossier } from '../../src/utils/dossier/schema';
import type { Nurse } from '../../src/utils/nurse/schema';
import { checkSeal, type Seal } from '../../src/utils/seal/seal';
import { type DeletionEvent, getDeletionEventId } from '../../src/utils/sync/deletionEvent';
import { AUTH_UID } from '../builders/dossiers';

export interface PublishedSeal {
  dossierId: string;
  authUid: string;
  supersededToken: string | null;
  seal: Seal;
}

export interface FakeBackend extends Backend {
  documents: {
    nurses: Map<string, Nurse>;
    drafts: Map<string, DraftDossier>;
    /** By dossier id, in order of publication. */
    seals: Map<string, PublishedSeal>;
    events: Map<string, AuditEvent>;
    deletions: Map<string, DeletionEvent & { id: string }>;
  };
  /** Stores a seal of `AUTH_UID` without checking it, as an administrator could. */
  setSeal(dossierId: string, seal: Seal): void;
  setOnline(isOnline: boolean): void;
  /** Every account has the role until it is removed here. */
  setRole(authUid: string, hasRole: boolean): void;
}

/** An in-memory server that follows the security rules and the contract of `publishSeal`. */
export function createFakeBackend({ pageSize = 25 } = {}): FakeBackend {
  const documents: FakeBackend['documents'] = {
    nurses: new Map(),
    drafts: new Map(),
    seals: new Map(),
    events: new Map(),
    deletions: new Map(),
  };
  const uidsWithoutRole = new Set<string>();
  let isOnline = true;

  async function handleRead<Result>(getResult: () => Result): Promise<Result> {
    if (!isOnline) throw new BackendError('unreachable');
    return JSON.parse(JSON.stringify(getResult() ?? null));
  }

  async function handleWrite(authUid: string, apply: () => unknown): Promise<void> {
    if (!isOnline) throw new BackendError('unreachable');
    if (uidsWithoutRole.has(authUid)) throw new BackendError('not_authorised');
    apply();
  }

  function listOwned<Item extends { authUid: string }>(items: Map<string, Item>, authUid: string): Item[] {
    return [...items.values()].filter((item) => item.authUid === authUid);
  }

  function getPageById<Item extends { id: string }>(items: Item[], cursor: string | null): Page<Item> {
    const pageItems = items
      .filter(({ id }) => cursor === null || id > cursor)
      .sort((first, second) => (first.id < second.id ? -1 : 1))
      .slice(0, pageSize);
    return {
      items: pageItems,
      cursor: pageItems.at(-1)?.id ?? cursor,
      hasMore: pageItems.length === pageSize,
    };
  }

  function assertWritableDraft(authUid: string, dossierId: string): void {
    const ownerUid = documents.drafts.get(dossierId)?.authUid ?? authUid;
    if (ownerUid !== authUid || documents.seals.has(dossierId)) throw new BackendError('not_authorised');
  }

  function publishSeal(authUid: string, seal: Seal): void {
    const check = checkSeal(seal);
    if (check.status !== 'valid' || check.content.authUid !== authUid)
      throw new BackendError('invalid_content');
    const { dossierId, supersededToken } = check.content;
    const published = documents.seals.get(dossierId);
    if (published?.seal.verifyToken === seal.verifyToken) return;
    if (published) throw new BackendError('already_sealed');
    if (supersededToken !== null) {
      const seals = listOwned(documents.seals, authUid);
      if (!seals.some((other) => other.seal.verifyToken === supersededToken)) {
        throw new BackendError('original_not_published');
      }
      if (seals.some((other) => other.supersededToken === supersededToken)) {
        throw new BackendError('already_superseded');
      }
    }
    documents.drafts.delete(dossierId);
    documents.seals.set(dossierId, { dossierId, authUid, supersededToken, seal });
  }

  return {
    documents,
    setSeal(dossierId, seal) {
      documents.seals.set(dossierId, { dossierId, authUid: AUTH_UID, supersededToken: null, seal });
    },
    setOnline(nextIsOnline) {
      isOnline = nextIsOnline;
    },
    setRole(authUid, hasRole) {
      if (hasRole) uidsWithoutRole.delete(authUid);
      else uidsWithoutRole.add(authUid);
    },

    saveNurse: (authUid, nurse) => handleWrite(authUid, () => documents.nurses.set(authUid, nurse)),
    saveDraft: (authUid, dossier) =>
      handleWrite(authUid, () => {
        assertWritableDraft(authUid, dossier.id);
        if (documents.deletions.has(getDeletionEventId(dossier.id, dossier.deviceId)))
          throw new BackendError('not_authorised');
        documents.drafts.set(dossier.id, dossier);
      }),
    deleteDraft: (authUid, event) =>
      handleWrite(authUid, () => {
        const id = getDeletionEventId(event.dossierId, event.deviceId);
        assertWritableDraft(authUid, event.dossierId);
        documents.drafts.delete(event.dossierId);
        documents.deletions.set(id, { ...event, id });
      }),
    publishSeal: (authUid, seal) => handleWrite(authUid, () => publishSeal(authUid, seal)),
    saveEvent: (authUid, event) => handleWrite(authUid, () => documents.events.set(event.id, event)),

    fetchNurse: (authUid) => handleRead(() => documents.nurses.get(authUid) ?? null),
    fetchDrafts: (authUid, cursor) =>
      handleRead(() => getPageById(listOwned(documents.drafts, authUid), cursor)),
    fetchDeletions: (authUid, cursor) =>
      handleRead(() => getPageById(listOwned(documents.deletions, authUid), cursor)),
    countSealedDossiers: (authUid) => handleRead(() => listOwned(documents.seals, authUid).length),
    fetchSeals: (authUid, cursor) =>
      handleRead(() => {
        const startIndex = Number(cursor ?? 0);
        const seals = listOwned(documents.seals, authUid).slice(startIndex, startIndex + pageSize);
        return {
          items: seals.map(({ dossierId, seal }) => ({ dossierId, seal })),
          cursor: seals.length === 0 ? cursor : String(startIndex + seals.length),
          hasMore: seals.length === pageSize,
        };
      }),
    // A dossier and its seal are one entry here, so none is ever orphaned.
    fetchSealedDossiers: (_authUid, cursor) => handleRead(() => ({ items: [], cursor, hasMore: false })),
    countEvents: (authUid) => handleRead(() => listOwned(documents.events, authUid).length),
    fetchEvents: (authUid, cursor) =>
      handleRead(() => getPageById(listOwned(documents.events, authUid), cursor)),
  };
}

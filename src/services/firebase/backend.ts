import { doc, getCount, getDoc, type Query, query, setDoc, where, writeBatch } from 'firebase/firestore/lite';
import { httpsCallable } from 'firebase/functions';

import { auditEventSchema, draftDossierSchema } from '../../utils/dossier/schema';
import { nurseSchema } from '../../utils/nurse/schema';
import type { PublishSealRequest, PublishSealResponse } from '../../utils/server/contracts';
import { deletionEventSchema, getDeletionEventId } from '../../utils/sync/deletionEvent';
import { convertToBackendError } from './backendErrors';
import { fetchPageById, fetchSealPage, queryByOwner, sealedDossierSchema } from './backendQueries';
import { type Backend, BackendError } from './backendTypes';
import type { FirebaseConnection } from './connection';

const AUDIT_EVENT_TYPES = auditEventSchema.shape.eventType.options;

export function createFirebaseBackend({ auth, firestore, functions }: FirebaseConnection): Backend {
  const callPublishSeal = httpsCallable<PublishSealRequest, PublishSealResponse>(functions, 'publishSeal');

  async function sendAsUser<Result>(authUid: string, request: () => Promise<Result>): Promise<Result> {
    await auth.authStateReady();
    const user = auth.currentUser;
    if (user?.uid !== authUid) throw new BackendError('unauthenticated');
    try {
      // A callable goes out without a token when the refresh fails, and would look signed out.
      await user.getIdToken();
      return await request();
    } catch (error) {
      throw convertToBackendError(error);
    }
  }

  function countDocuments(authUid: string, documentQuery: Query): Promise<number> {
    return sendAsUser(authUid, async () => (await getCount(documentQuery)).data().count);
  }

  function queryDossiers(authUid: string, status: 'draft' | 'sealed'): Query {
    return query(queryByOwner(firestore, 'dossiers', authUid), where('status', '==', status));
  }

  function queryEvents(authUid: string, eventTypes: string[]): Query {
    return query(queryByOwner(firestore, 'events', authUid), where('eventType', 'in', eventTypes));
  }

  return {
    // The merge keeps the fields that a later version of the app has added.
    saveNurse: (authUid, nurse) =>
      sendAsUser(authUid, () => setDoc(doc(firestore, 'nurses', authUid), nurse, { merge: true })),
    saveDraft: (authUid, dossier) =>
      sendAsUser(authUid, () => setDoc(doc(firestore, 'dossiers', dossier.id), dossier)),
    deleteDraft: (authUid, event) =>
      sendAsUser(authUid, () =>
        writeBatch(firestore)
          .delete(doc(firestore, 'dossiers', event.dossierId))
          .set(doc(firestore, 'events', getDeletionEventId(event.dossierId, event.deviceId)), event)
          .commit(),
      ),
    saveEvent: (authUid, event) =>
      sendAsUser(authUid, () => setDoc(doc(firestore, 'events', event.id), event)),
    async publishSeal(authUid, { sealedContent, sealedAt }) {
      await sendAsUser(authUid, () => callPublishSeal({ sealedContent, sealedAt }));
    },

    fetchNurse: (authUid) =>
      sendAsUser(authUid, async () => {
        const snapshot = await getDoc(doc(firestore, 'nurses', authUid));
        if (!snapshot.exists()) return null;
        return nurseSchema.strip().safeParse(snapshot.data()).data ?? 'unsupported';
      }),
    fetchDrafts: (authUid, cursor) =>
      sendAsUser(authUid, () =>
        fetchPageById(queryDossiers(authUid, 'draft'), draftDossierSchema.strip(), cursor),
      ),
    fetchDeletions: (authUid, cursor) =>
      sendAsUser(authUid, () =>
        fetchPageById(queryEvents(authUid, ['draft_deleted']), deletionEventSchema, cursor),
      ),
    countSealedDossiers: (authUid) => countDocuments(authUid, queryDossiers(authUid, 'sealed')),
    fetchSeals: (authUid, cursor) => sendAsUser(authUid, () => fetchSealPage(firestore, authUid, cursor)),
    fetchSealedDossiers: (authUid, cursor) =>
      sendAsUser(authUid, () => fetchPageById(queryDossiers(authUid, 'sealed'), sealedDossierSchema, cursor)),
    countEvents: (authUid) => countDocuments(authUid, queryEvents(authUid, AUDIT_EVENT_TYPES)),
    fetchEvents: (authUid, cursor) =>
      sendAsUser(authUid, () =>
        fetchPageById(queryEvents(authUid, AUDIT_EVENT_TYPES), auditEventSchema, cursor),
      ),
  };
}

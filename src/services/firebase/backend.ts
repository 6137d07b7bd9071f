import { deleteDoc, doc, getCount, getDoc, query, setDoc, where } from 'firebase/firestore/lite';
import { httpsCallable } from 'firebase/functions';

import { auditEventSchema, draftDossierSchema } from '../../utils/dossier/schema';
import { nurseSchema } from '../../utils/nurse/schema';
import type { PublishSealRequest, PublishSealResponse } from '../../utils/server/contracts';
import { convertToBackendError } from './backendErrors';
import { fetchPageById, fetchSealPage, queryByOwner } from './backendQueries';
import { type Backend, BackendError } from './backendTypes';
import type { FirebaseConnection } from './connection';

export function createFirebaseBackend({ auth, firestore, functions }: FirebaseConnection): Backend {
  const callPublishSeal = httpsCallable<PublishSealRequest, PublishSealResponse>(functions, 'publishSeal');

  async function sendAs<Result>(authUid: string, request: () => Promise<Result>): Promise<Result> {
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

  function countDocuments(authUid: string, collectionName: string): Promise<number> {
    return sendAs(authUid, async () => {
      const snapshot = await getCount(queryByOwner(firestore, collectionName, authUid));
      return snapshot.data().count;
    });
  }

  return {
    saveNurse: (authUid, nurse) => sendAs(authUid, () => setDoc(doc(firestore, 'nurses', authUid), nurse)),
    saveDraft: (authUid, dossier) =>
      sendAs(authUid, () => setDoc(doc(firestore, 'dossiers', dossier.id), dossier)),
    deleteDraft: (authUid, dossierId) =>
      sendAs(authUid, () => deleteDoc(doc(firestore, 'dossiers', dossierId))),
    saveEvent: (authUid, event) => sendAs(authUid, () => setDoc(doc(firestore, 'events', event.id), event)),
    async publishSeal(authUid, { sealedContent, sealedAt }) {
      await sendAs(authUid, () => callPublishSeal({ sealedContent, sealedAt }));
    },

    fetchNurse: (authUid) =>
      sendAs(authUid, async () => {
        const snapshot = await getDoc(doc(firestore, 'nurses', authUid));
        // A field added by a later version must not make the profile look absent.
        return nurseSchema.strip().safeParse(snapshot.data()).data ?? null;
      }),
    fetchDrafts: (authUid, cursor) =>
      sendAs(authUid, () => {
        const drafts = query(queryByOwner(firestore, 'dossiers', authUid), where('status', '==', 'draft'));
        return fetchPageById(drafts, draftDossierSchema.strip(), cursor);
      }),
    countSeals: (authUid) => countDocuments(authUid, 'seals'),
    fetchSeals: (authUid, cursor) => sendAs(authUid, () => fetchSealPage(firestore, authUid, cursor)),
    countEvents: (authUid) => countDocuments(authUid, 'events'),
    fetchEvents: (authUid, cursor) =>
      sendAs(authUid, () =>
        fetchPageById(queryByOwner(firestore, 'events', authUid), auditEventSchema, cursor),
      ),
  };
}

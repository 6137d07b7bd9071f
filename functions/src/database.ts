import { type CollectionReference, getFirestore } from 'firebase-admin/firestore';

type CollectionName = 'roles' | 'dossiers' | 'seals' | 'supersessions' | 'signInCodes' | 'rateLimits';

export function getCollection(collectionName: CollectionName): CollectionReference {
  return getFirestore().collection(collectionName);
}

import {
  collection,
  documentId,
  type Firestore,
  getDocs,
  limit,
  orderBy,
  query,
  type Query,
  type QueryDocumentSnapshot,
  startAfter,
  Timestamp,
  where,
} from 'firebase/firestore/lite';
import { z } from 'zod';

import { hex256Schema, idSchema, timestampSchema, verifyTokenSchema } from '../../utils/seal/v1/fields';
import type { Page, ServerSeal } from './backendTypes';

/** An `in` filter takes 30 values at most. */
const SEAL_PAGE_SIZE = 25;
const PAGE_SIZE = 200;

/** A malformed field gets a value that fails verification, so the seal arrives as altered. */
const sealDocumentSchema = z.object({
  dossierId: idSchema,
  verifyToken: verifyTokenSchema,
  receivedAt: z.instanceof(Timestamp),
  sealedAt: timestampSchema.nullable().catch(null),
  fingerprint: hex256Schema.catch('0'.repeat(64)),
  attestationFingerprint: hex256Schema.nullable().catch('0'.repeat(64)),
});
const sealedContentSchema = z.string().catch('');

export function queryByOwner(firestore: Firestore, collectionName: string, authUid: string): Query {
  return query(collection(firestore, collectionName), where('authUid', '==', authUid));
}

/** Pages through `baseQuery` by document id, and leaves out the documents that fail `schema`. */
export async function fetchPageById<Item>(
  baseQuery: Query,
  schema: z.ZodType<Item>,
  cursor: string | null,
): Promise<Page<Item>> {
  const start = cursor === null ? [] : [startAfter(cursor)];
  const { docs } = await getDocs(query(baseQuery, orderBy(documentId()), ...start, limit(PAGE_SIZE)));
  return {
    items: docs.flatMap((snapshot) => schema.safeParse(snapshot.data()).data ?? []),
    cursor: docs.at(-1)?.id ?? cursor,
    hasMore: docs.length === PAGE_SIZE,
  };
}

function encodeSealCursor(snapshot: QueryDocumentSnapshot): string {
  const { seconds, nanoseconds } = sealDocumentSchema.shape.receivedAt.parse(snapshot.get('receivedAt'));
  return `${seconds}/${nanoseconds}/${snapshot.id}`;
}

function decodeSealCursor(cursor: string): unknown[] {
  const [seconds, nanoseconds, verifyToken] = cursor.split('/');
  return [new Timestamp(Number(seconds), Number(nanoseconds)), verifyToken];
}

async function fetchSealedContents(dossiers: Query, dossierIds: string[]): Promise<Map<string, string>> {
  if (dossierIds.length === 0) return new Map();
  const { docs } = await getDocs(query(dossiers, where(documentId(), 'in', dossierIds)));
  return new Map(
    docs.map((snapshot) => [snapshot.id, sealedContentSchema.parse(snapshot.get('sealedContent'))]),
  );
}

export async function fetchSealPage(
  firestore: Firestore,
  authUid: string,
  cursor: string | null,
): Promise<Page<ServerSeal>> {
  const { docs } = await getDocs(
    query(
      queryByOwner(firestore, 'seals', authUid),
      // A range filter matches timestamps only, so every document yields a cursor.
      where('receivedAt', '>', new Timestamp(0, 0)),
      orderBy('receivedAt'),
      orderBy(documentId()),
      ...(cursor === null ? [] : [startAfter(...decodeSealCursor(cursor))]),
      limit(SEAL_PAGE_SIZE),
    ),
  );
  const sealDocuments = docs.flatMap(
    (snapshot) => sealDocumentSchema.safeParse({ ...snapshot.data(), verifyToken: snapshot.id }).data ?? [],
  );
  const sealedContents = await fetchSealedContents(
    queryByOwner(firestore, 'dossiers', authUid),
    sealDocuments.map(({ dossierId }) => dossierId),
  );
  const lastSnapshot = docs.at(-1);
  return {
    items: sealDocuments.map(({ dossierId, receivedAt, sealedAt, ...hashes }) => ({
      dossierId,
      seal: {
        ...hashes,
        sealedAt: sealedAt ?? receivedAt.toDate().toISOString(),
        sealedContent: sealedContents.get(dossierId) ?? '',
      },
    })),
    cursor: lastSnapshot ? encodeSealCursor(lastSnapshot) : cursor,
    hasMore: docs.length === SEAL_PAGE_SIZE,
  };
}

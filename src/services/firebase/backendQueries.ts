import { FirebaseError } from 'firebase/app';
import {
  collection,
  doc,
  documentId,
  type Firestore,
  getDoc,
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

import { parseSealedContent } from '../../utils/seal/seal';
import { hex256Schema, idSchema, timestampSchema, verifyTokenSchema } from '../../utils/seal/v1/fields';
import type { Page, ServerSeal } from './backendTypes';

/** Each seal of a page takes one more request, for its content. */
const SEAL_PAGE_SIZE = 25;
const PAGE_SIZE = 200;

const INVALID_HASH = '0'.repeat(64);

/** A malformed field gets a value that fails verification, so the seal arrives as altered. */
const sealDocumentSchema = z.object({
  dossierId: idSchema,
  verifyToken: verifyTokenSchema,
  receivedAt: z.instanceof(Timestamp),
  sealedAt: timestampSchema.nullable().catch(null),
  fingerprint: hex256Schema.catch(INVALID_HASH),
  attestationFingerprint: hex256Schema.nullable().catch(INVALID_HASH),
});
type SealDocument = z.infer<typeof sealDocumentSchema>;

const sealedContentSchema = z.string().catch('');

/** Without its `seals` document a dossier has no `sealedAt`. It is listed at its creation time. */
function readCreationTime(sealedContent: string): string {
  const parsed = parseSealedContent(sealedContent);
  return parsed.status === 'valid' ? parsed.content.dossier.createdAt : new Date(0).toISOString();
}

/** Turns a sealed dossier document into a seal that fails verification. */
export const sealedDossierSchema = z
  .object({ id: idSchema, verifyToken: verifyTokenSchema, sealedContent: sealedContentSchema })
  .transform(({ id, verifyToken, sealedContent }): ServerSeal => ({
    dossierId: id,
    seal: {
      sealedContent,
      sealedAt: readCreationTime(sealedContent),
      fingerprint: INVALID_HASH,
      attestationFingerprint: null,
      verifyToken,
    },
  }));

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
    items: docs.flatMap((snapshot) => schema.safeParse({ ...snapshot.data(), id: snapshot.id }).data ?? []),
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

/** Empty, which fails verification, when the dossier is missing or no longer names this account as its owner. */
async function fetchSealedContent(firestore: Firestore, dossierId: string): Promise<string> {
  try {
    const snapshot = await getDoc(doc(firestore, 'dossiers', dossierId));
    return sealedContentSchema.parse(snapshot.get('sealedContent'));
  } catch (error) {
    if (error instanceof FirebaseError && error.code === 'permission-denied') return '';
    throw error;
  }
}

async function fetchServerSeal(firestore: Firestore, sealDocument: SealDocument): Promise<ServerSeal> {
  const { dossierId, receivedAt, sealedAt, ...hashes } = sealDocument;
  const sealedContent = await fetchSealedContent(firestore, dossierId);
  return {
    dossierId,
    seal: { ...hashes, sealedContent, sealedAt: sealedAt ?? receivedAt.toDate().toISOString() },
  };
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
  const lastSnapshot = docs.at(-1);
  return {
    items: await Promise.all(sealDocuments.map((sealDocument) => fetchServerSeal(firestore, sealDocument))),
    cursor: lastSnapshot ? encodeSealCursor(lastSnapshot) : cursor,
    hasMore: docs.length === SEAL_PAGE_SIZE,
  };
}

import { randomUUID } from 'node:crypto';

import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';

import { buildDraft, buildNurse, DOSSIER_ID, SEALED_AT } from '../../builders/dossiers';
import {
  type Caller,
  CALLERS,
  createRulesEnvironment,
  getOwnerUid,
  type RulesEnvironment,
} from './rulesEnvironment';

const OPERATIONS = ['get', 'listOwned', 'listAll', 'create', 'update', 'delete'] as const;
type Operation = (typeof OPERATIONS)[number];

interface DocumentKind {
  name: string;
  collectionName: string;
  /** True when the document id is the uid of its owner. */
  isKeyedByUid?: boolean;
  buildDocument(authUid: string, id: string): object;
  /** A change that would be well-formed if the caller were allowed to make it. */
  change: object;
  /** Every operation and caller that is not listed must be denied. */
  allowedCallers: Partial<Record<Operation, Caller[]>>;
}

const OWNERS: Caller[] = ['owner', 'ownerWithoutRole'];
const OWNER_READS = { get: OWNERS, listOwned: OWNERS };

const DOCUMENT_KINDS: DocumentKind[] = [
  {
    name: 'profile',
    collectionName: 'nurses',
    isKeyedByUid: true,
    buildDocument: (authUid) => buildNurse({ authUid }),
    change: { surname: 'Martin' },
    allowedCallers: { get: OWNERS, create: ['owner'], update: ['owner'] },
  },
  {
    name: 'draft',
    collectionName: 'dossiers',
    buildDocument: (authUid, id) => buildDraft({ authUid, id }),
    change: { address: '3 rue Marchande' },
    allowedCallers: { ...OWNER_READS, create: ['owner'], update: ['owner'], delete: ['owner'] },
  },
  {
    name: 'sealed dossier',
    collectionName: 'dossiers',
    buildDocument: (authUid) => ({ authUid, status: 'sealed', sealedContent: '{}', verifyToken: 'a' }),
    change: { sealedContent: '[]' },
    allowedCallers: OWNER_READS,
  },
  {
    name: 'seal',
    collectionName: 'seals',
    buildDocument: (authUid) => ({ authUid, dossierId: DOSSIER_ID, sealedAt: SEALED_AT }),
    change: { sealedAt: '2027-01-11T10:00:00+01:00' },
    allowedCallers: OWNER_READS,
  },
  {
    name: 'supersession',
    collectionName: 'supersessions',
    buildDocument: (authUid) => ({ authUid, verifyToken: 'a' }),
    change: { verifyToken: 'b' },
    allowedCallers: OWNER_READS,
  },
  {
    name: 'event',
    collectionName: 'events',
    buildDocument: (authUid, id) => ({
      id,
      authUid,
      dossierId: DOSSIER_ID,
      eventType: 'qr_shown',
      occurredAt: SEALED_AT,
    }),
    change: { eventType: 'exported' },
    allowedCallers: { ...OWNER_READS, create: ['owner'] },
  },
  ...['signInCodes', 'rateLimits', 'unlistedCollection', `dossiers/${DOSSIER_ID}/secrets`].map(
    (collectionName) => ({
      name: `document of ${collectionName}`,
      collectionName,
      buildDocument: (authUid: string) => ({ authUid }),
      change: { expiresAt: null },
      allowedCallers: {},
    }),
  ),
];

let environment: RulesEnvironment;

beforeAll(async () => {
  environment = await createRulesEnvironment();
});

afterAll(() => environment.close());

/** Prepares the stored state that `operation` needs, and returns the request of `caller`. */
async function prepareRequest(kind: DocumentKind, operation: Operation, caller: Caller) {
  const ownerUid = getOwnerUid(caller);
  const collection = environment.getDatabase(caller).collection(kind.collectionName);
  const reference = collection.doc(kind.isKeyedByUid ? ownerUid : randomUUID());
  const document = kind.buildDocument(ownerUid, reference.id);
  if (operation === 'create') await environment.deleteDocument(reference.path);
  else await environment.seedDocument(reference.path, document);

  const requests: Record<Operation, () => Promise<unknown>> = {
    get: () => reference.get(),
    listOwned: () => collection.where('authUid', '==', ownerUid).get(),
    listAll: () => collection.get(),
    create: () => reference.set(document),
    update: () => reference.update(kind.change),
    delete: () => reference.delete(),
  };
  return requests[operation];
}

describe.each(DOCUMENT_KINDS)('$name', (kind) => {
  const cases = OPERATIONS.flatMap((operation) =>
    CALLERS.map((caller) => {
      const verdict = kind.allowedCallers[operation]?.includes(caller) ? 'allows' : 'denies';
      return { verdict, operation, caller };
    }),
  );

  test.each(cases)('$verdict $operation to $caller', async ({ verdict, operation, caller }) => {
    const sendRequest = await prepareRequest(kind, operation, caller);

    await (verdict === 'allows' ? assertSucceeds(sendRequest()) : assertFails(sendRequest()));
  });
});

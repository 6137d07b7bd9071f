import { adminFirestore } from '../../../dev/emulators/admin';
import { MAX_SEALED_CONTENT_BYTES } from '../../../src/utils/limits';
import { serializeCanonicalJson } from '../../../src/utils/seal/canonicalJson';
import type { SealContent } from '../../../src/utils/seal/v1/content';
import type { RefusalReason } from '../../../src/utils/server/contracts';
import { callFunction, createSignedInAccount, type SignedInAccount } from '../../support/server/callFunction';
import { buildOwnSeal, callPublishSeal } from '../../support/server/publishSeals';

type ContentEdit = (sealedContent: string) => string;

let nurse: SignedInAccount;

beforeAll(async () => {
  nurse = await createSignedInAccount();
});

function overrideContent(overrides: object): ContentEdit {
  return (sealedContent) => serializeCanonicalJson({ ...JSON.parse(sealedContent), ...overrides });
}

function overrideDossier(overrides: object): ContentEdit {
  return (sealedContent) => {
    const { dossier }: SealContent = JSON.parse(sealedContent);
    return overrideContent({ dossier: { ...dossier, ...overrides } })(sealedContent);
  };
}

async function countStoredDocuments(dossierId: string): Promise<number> {
  const dossier = await adminFirestore.doc(`dossiers/${dossierId}`).get();
  const seals = await adminFirestore.collection('seals').where('dossierId', '==', dossierId).get();
  return Number(dossier.exists) + seals.size;
}

test.each<[string, RefusalReason, ContentEdit]>([
  ['truncated JSON', 'content_malformed', (json) => json.slice(0, -1)],
  ['a JSON value that is not an object', 'content_malformed', () => 'null'],
  ['an identifier key', 'content_malformed', overrideDossier({ ssn: '234031501400123' })],
  ['a dossier id that is a path', 'content_malformed', overrideContent({ dossierId: 'a/roles/b' })],
  ['a later format version', 'unsupported_version', overrideContent({ formatVersion: 2 })],
  ['indented JSON', 'content_not_canonical', (json) => JSON.stringify(JSON.parse(json), null, 2)],
  ['a duplicate key', 'content_not_canonical', (json) => `{"formatVersion":1,${json.slice(1)}`],
  ['a needless escape', 'content_not_canonical', (json) => json.replace('Delorme', '\\u0044elorme')],
  ['an unescaped lone surrogate', 'content_not_canonical', (json) => json.replace('Delorme', '\ud800')],
  ['one byte too many', 'content_too_large', () => 'a'.repeat(MAX_SEALED_CONTENT_BYTES + 1)],
  ['too many bytes in fewer characters', 'content_too_large', () => '€'.repeat(MAX_SEALED_CONTENT_BYTES / 2)],
  ['the authUid of another nurse', 'foreign_content', overrideContent({ authUid: 'another-nurse' })],
  ['an unconfirmed call time', 'requirements_not_met', overrideDossier({ callTimeConfirmed: false })],
  ['no certificate declaration', 'requirements_not_met', overrideDossier({ certDeclMode: null })],
  [
    'a superseded token without its date',
    'inconsistent_supersession',
    overrideContent({ supersededToken: 'a'.repeat(22) }),
  ],
  [
    'a superseded date without its token',
    'inconsistent_supersession',
    overrideDossier({ supersededSealedAt: '2027-01-09T10:00:00+01:00', correctionReason: 'Erreur' }),
  ],
])('refuses content with %s as %s and writes nothing', async (_description, expectedReason, editContent) => {
  const { dossierId, sealedContent, sealedAt } = buildOwnSeal(nurse);

  const reply = await callPublishSeal(nurse, { sealedContent: editContent(sealedContent), sealedAt });

  expect(reply.refusalReason).toBe(expectedReason);
  expect(await countStoredDocuments(dossierId)).toBe(0);
});

test('names the invalid field and not its value', async () => {
  const { sealedContent, sealedAt } = buildOwnSeal(nurse);
  const editContent = overrideDossier({ callerRole: 'Jeanne Delorme' });

  const { error } = await callPublishSeal(nurse, { sealedContent: editContent(sealedContent), sealedAt });

  expect(error?.message).toBe('Invalid content.dossier.callerRole');
});

test.each([
  ['no data', null],
  ['parsed content', { sealedContent: {}, sealedAt: '2027-01-10T03:21:00+01:00' }],
  ['a sealedAt without an offset', { sealedContent: '{}', sealedAt: '2027-01-10T03:21:00' }],
])('refuses a request with %s', async (_description, data) => {
  expect((await callFunction('publishSeal', data, nurse)).refusalReason).toBe('invalid_request');
});

test('refuses an anonymous caller', async () => {
  const { sealedContent, sealedAt } = buildOwnSeal(nurse);

  const { refusalReason } = await callFunction('publishSeal', { sealedContent, sealedAt });

  expect(refusalReason).toBe('unauthenticated');
});

test('refuses an account without the role and writes nothing', async () => {
  const account = await createSignedInAccount({ hasRole: false });
  const seal = buildOwnSeal(account);

  expect((await callPublishSeal(account, seal)).refusalReason).toBe('role_missing');
  expect(await countStoredDocuments(seal.dossierId)).toBe(0);
});

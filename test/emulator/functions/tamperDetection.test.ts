import { FieldValue } from 'firebase-admin/firestore';

import { adminFirestore } from '../../../dev/emulators/admin';
import { serializeCanonicalJson } from '../../../src/utils/seal/canonicalJson';
import { computeFingerprint } from '../../../src/utils/seal/fingerprint';
import { sealContentSchema } from '../../../src/utils/seal/v1/content';
import { dossierDataSchema } from '../../../src/utils/seal/v1/dossier';
import { buildCorrectionDraft } from '../../builders/archive';
import { createSignedInAccount, type SignedInAccount } from '../../support/server/callFunction';
import {
  alterStoredSurname,
  fetchSealAnswer,
  type OwnSeal,
  publishNewSeal,
} from '../../support/server/publishSeals';

const ALTERED_ANSWER = { status: 'altered', sealedAt: null, surnameInitial: null };

/** A well-formed other value for every field that `verifySeal` covers. */
const OTHER_VALUES = [
  ['dossiers', 'authUid', 'another-nurse'],
  ['dossiers', 'status', 'draft'],
  ['dossiers', 'sealedContent', '{}'],
  ['dossiers', 'verifyToken', 'a'.repeat(22)],
  ['seals', 'dossierId', '00000000-0000-4000-8000-00000000ffff'],
  ['seals', 'authUid', 'another-nurse'],
  ['seals', 'sealedAt', '2027-01-10T02:21:00+00:00'],
  ['seals', 'fingerprint', 'a'.repeat(64)],
  ['seals', 'attestationFingerprint', 'a'.repeat(64)],
  ['seals', 'supersededToken', 'a'.repeat(22)],
] as const;

let nurse: SignedInAccount;
let seal: OwnSeal;

beforeAll(async () => {
  nurse = await createSignedInAccount();
});

beforeEach(async () => {
  seal = await publishNewSeal(nurse);
});

function getDocument(collectionName: 'dossiers' | 'seals') {
  return adminFirestore
    .collection(collectionName)
    .doc(collectionName === 'seals' ? seal.verifyToken : seal.dossierId);
}

test('reads altered once one field of the server record has changed', async () => {
  expect(await fetchSealAnswer(seal.url)).toMatchObject({ status: 'valid' });

  await alterStoredSurname(seal);

  expect(await fetchSealAnswer(seal.url)).toEqual(ALTERED_ANSWER);
});

test('still reads altered when the stored fingerprint is rewritten to match', async () => {
  const alteredContent = await alterStoredSurname(seal);

  await getDocument('seals').update({ fingerprint: computeFingerprint(alteredContent) });

  expect(await fetchSealAnswer(seal.url)).toEqual(ALTERED_ANSWER);
});

describe.each(OTHER_VALUES)('%s.%s', (collectionName, fieldName, otherValue) => {
  test.each([
    ['changed', otherValue],
    ['of another type', 42],
    ['removed', FieldValue.delete()],
  ])('reads altered when %s', async (_change, value) => {
    await getDocument(collectionName).update({ [fieldName]: value });

    expect(await fetchSealAnswer(seal.url)).toEqual(ALTERED_ANSWER);
  });
});

test('reads altered whichever field of sealedContent changes', async () => {
  const content = JSON.parse(seal.sealedContent);
  const alteredContents = [
    ...Object.keys(sealContentSchema.shape).map((key) => ({ ...content, [key]: 'changed' })),
    ...Object.keys(dossierDataSchema.shape).map((key) => ({
      ...content,
      dossier: { ...content.dossier, [key]: 'changed' },
    })),
  ];

  for (const alteredContent of alteredContents) {
    await getDocument('dossiers').update({ sealedContent: serializeCanonicalJson(alteredContent) });

    expect(await fetchSealAnswer(seal.url)).toEqual(ALTERED_ANSWER);
  }
});

test.each(['dossiers', 'seals'] as const)(
  'reads altered when a field is added in %s',
  async (collectionName) => {
    await getDocument(collectionName).update({ note: null });

    expect(await fetchSealAnswer(seal.url)).toEqual(ALTERED_ANSWER);
  },
);

test('reads altered when the dossier is deleted', async () => {
  await getDocument('dossiers').delete();

  expect(await fetchSealAnswer(seal.url)).toEqual(ALTERED_ANSWER);
});

test('reads altered when the seal document is replaced by that of another valid seal', async () => {
  const otherSeal = await adminFirestore.doc(`seals/${(await publishNewSeal(nurse)).verifyToken}`).get();

  await getDocument('seals').set({ ...otherSeal.data() });

  expect(await fetchSealAnswer(seal.url)).toEqual(ALTERED_ANSWER);
});

test('reads altered rather than superseded', async () => {
  await publishNewSeal(nurse, buildCorrectionDraft(seal));

  await alterStoredSurname(seal);

  expect(await fetchSealAnswer(seal.url)).toEqual(ALTERED_ANSWER);
});

test('stays valid when only receivedAt changes', async () => {
  await getDocument('seals').update({ receivedAt: new Date(0) });

  expect(await fetchSealAnswer(seal.url)).toMatchObject({ status: 'valid' });
});

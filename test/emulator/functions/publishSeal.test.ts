import { adminFirestore } from '../../../dev/emulators/admin';
import {
  buildCertifiedDraft,
  buildDoctorCalledDraft,
  buildDraft,
  buildRefusedDraft,
} from '../../builders/dossiers';
import { createSignedInAccount, type SignedInAccount } from '../../support/server/callFunction';
import { buildOwnSeal, callPublishSeal, publishNewSeal } from '../../support/server/publishSeals';

let nurse: SignedInAccount;

beforeAll(async () => {
  nurse = await createSignedInAccount();
});

async function readDocument(documentPath: string) {
  return (await adminFirestore.doc(documentPath).get()).data();
}

test.each([
  ['certification', buildCertifiedDraft()],
  ['call to a doctor', buildDoctorCalledDraft()],
  ['refusal', buildRefusedDraft()],
])('stores the seal of a %s with the values that the app computed', async (_outcome, draft) => {
  const seal = buildOwnSeal(nurse, draft);

  const { result } = await callPublishSeal(nurse, seal);

  expect(result).toEqual({ verifyToken: seal.verifyToken });
  expect(await readDocument(`seals/${seal.verifyToken}`)).toEqual({
    dossierId: seal.dossierId,
    authUid: nurse.authUid,
    sealedAt: seal.sealedAt,
    receivedAt: expect.objectContaining({ seconds: expect.any(Number) }),
    fingerprint: seal.fingerprint,
    attestationFingerprint: seal.attestationFingerprint,
    supersededToken: null,
  });
});

test('replaces the uploaded draft with the sealed dossier', async () => {
  const { dossierId, sealedContent, sealedAt, verifyToken } = buildOwnSeal(nurse);
  await adminFirestore
    .doc(`dossiers/${dossierId}`)
    .set(buildDraft({ id: dossierId, authUid: nurse.authUid }));

  await callPublishSeal(nurse, { sealedContent, sealedAt });

  expect(await readDocument(`dossiers/${dossierId}`)).toEqual({
    authUid: nurse.authUid,
    status: 'sealed',
    sealedContent,
    verifyToken,
  });
});

test('stores accents, emoji and escapes as the exact string that was hashed', async () => {
  const seal = await publishNewSeal(
    nurse,
    buildCertifiedDraft({ contextText: 'e\u0301 🕊 "\\\n\u2028 Nguyễn' }),
  );

  expect(await readDocument(`dossiers/${seal.dossierId}`)).toMatchObject({
    sealedContent: seal.sealedContent,
  });
});

test.each(['1970-01-01T00:00:00+00:00', '2099-12-31T23:59:00-10:00', '2027-01-10T03:21:00+11:00'])(
  'publishes a seal from a phone whose clock says %s',
  async (sealedAt) => {
    const seal = buildOwnSeal(nurse, buildCertifiedDraft(), { sealedAt });

    expect((await callPublishSeal(nurse, seal)).result).toEqual({ verifyToken: seal.verifyToken });
  },
);

test('accepts an identical retry and leaves the seal untouched', async () => {
  const seal = await publishNewSeal(nurse);
  const storedSeal = await readDocument(`seals/${seal.verifyToken}`);

  const { result } = await callPublishSeal(nurse, seal);

  expect(result).toEqual({ verifyToken: seal.verifyToken });
  expect(await readDocument(`seals/${seal.verifyToken}`)).toEqual(storedSeal);
});

test.each([
  ['content', buildRefusedDraft(), {}],
  ['sealing time', buildCertifiedDraft(), { sealedAt: '2027-01-10T04:00:00+01:00' }],
])('refuses a second seal of the same dossier with another %s', async (_difference, draft, options) => {
  const { dossierId, verifyToken } = await publishNewSeal(nurse);
  const secondSeal = buildOwnSeal(nurse, draft, { dossierId, ...options });

  const { refusalReason } = await callPublishSeal(nurse, secondSeal);

  expect(refusalReason).toBe('already_sealed');
  expect(await readDocument(`dossiers/${dossierId}`)).toMatchObject({ verifyToken });
  expect(await readDocument(`seals/${secondSeal.verifyToken}`)).toBeUndefined();
});

test('refuses a dossier id that another nurse owns', async () => {
  const seal = buildOwnSeal(nurse);
  const foreignDraft = buildDraft({ id: seal.dossierId, authUid: 'another-nurse' });
  await adminFirestore.doc(`dossiers/${seal.dossierId}`).set(foreignDraft);

  const { refusalReason } = await callPublishSeal(nurse, seal);

  expect(refusalReason).toBe('foreign_dossier');
  expect(await readDocument(`dossiers/${seal.dossierId}`)).toEqual(foreignDraft);
});

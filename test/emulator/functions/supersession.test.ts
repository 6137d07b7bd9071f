import { adminFirestore } from '../../../dev/emulators/admin';
import { buildCorrectionDraft } from '../../builders/archive';
import { createSignedInAccount, type SignedInAccount } from '../../support/server/callFunction';
import {
  buildOwnSeal,
  callPublishSeal,
  fetchSealAnswer,
  publishNewSeal,
} from '../../support/server/publishSeals';

let nurse: SignedInAccount;

beforeAll(async () => {
  nurse = await createSignedInAccount();
});

test('records which correction supersedes the original', async () => {
  const original = await publishNewSeal(nurse);

  const { verifyToken } = await publishNewSeal(nurse, buildCorrectionDraft(original));

  const supersession = await adminFirestore.doc(`supersessions/${original.verifyToken}`).get();
  expect(supersession.data()).toEqual({ authUid: nurse.authUid, verifyToken });
});

test('leaves only the last correction of a chain valid', async () => {
  const original = await publishNewSeal(nurse);
  const firstCorrection = await publishNewSeal(nurse, buildCorrectionDraft(original));
  const secondCorrection = await publishNewSeal(nurse, buildCorrectionDraft(firstCorrection));

  expect(await fetchSealAnswer(original.url)).toMatchObject({ status: 'superseded' });
  expect(await fetchSealAnswer(firstCorrection.url)).toMatchObject({ status: 'superseded' });
  expect(await fetchSealAnswer(secondCorrection.url)).toMatchObject({ status: 'valid' });
});

test('accepts an identical retry of a correction', async () => {
  const correction = await publishNewSeal(nurse, buildCorrectionDraft(await publishNewSeal(nurse)));

  expect((await callPublishSeal(nurse, correction)).result).toEqual({ verifyToken: correction.verifyToken });
});

test('refuses a correction only until its original is published', async () => {
  const original = buildOwnSeal(nurse);
  const correction = buildOwnSeal(nurse, buildCorrectionDraft(original));
  expect((await callPublishSeal(nurse, correction)).refusalReason).toBe('original_not_published');

  await callPublishSeal(nurse, original);

  expect((await callPublishSeal(nurse, correction)).result).toEqual({ verifyToken: correction.verifyToken });
});

test('refuses a second correction of the same seal', async () => {
  const original = await publishNewSeal(nurse);
  await publishNewSeal(nurse, buildCorrectionDraft(original));
  const secondCorrection = buildOwnSeal(nurse, buildCorrectionDraft(original));

  expect((await callPublishSeal(nurse, secondCorrection)).refusalReason).toBe('already_superseded');
  expect(await fetchSealAnswer(secondCorrection.url)).toMatchObject({ status: 'pending' });
});

test('accepts one of two concurrent corrections', async () => {
  const draft = buildCorrectionDraft(await publishNewSeal(nurse));
  const corrections = [buildOwnSeal(nurse, draft), buildOwnSeal(nurse, draft)];

  const replies = await Promise.all(corrections.map((correction) => callPublishSeal(nurse, correction)));

  expect(replies.map((reply) => reply.refusalReason).sort()).toEqual(['already_superseded', null]);
});

test('refuses to supersede the seal of another nurse', async () => {
  const original = await publishNewSeal(await createSignedInAccount());

  const { refusalReason } = await callPublishSeal(nurse, buildOwnSeal(nurse, buildCorrectionDraft(original)));

  expect(refusalReason).toBe('foreign_original');
  expect(await fetchSealAnswer(original.url)).toMatchObject({ status: 'valid' });
});

test('refuses a correction that misstates the date of its original', async () => {
  const original = await publishNewSeal(nurse);
  const draft = buildCorrectionDraft(original, { supersededSealedAt: '2026-12-24T10:00:00+01:00' });

  const { refusalReason } = await callPublishSeal(nurse, buildOwnSeal(nurse, draft));

  expect(refusalReason).toBe('inconsistent_supersession');
});

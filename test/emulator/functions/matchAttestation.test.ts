import { adminFirestore } from '../../../dev/emulators/admin';
import { attestation } from '../../../src/locales/fr/attestation';
import { input } from '../../../src/locales/fr/input';
import { verification } from '../../../src/locales/fr/verification';
import { buildCorrectionDraft } from '../../builders/archive';
import { buildDeceased, buildDoctorCalledDraft, buildRefusedDraft } from '../../builders/dossiers';
import { createSignedInAccount, type SignedInAccount } from '../../support/server/callFunction';
import {
  alterStoredSurname,
  buildOwnSeal,
  type OwnSeal,
  publishNewSeal,
} from '../../support/server/publishSeals';
import { expireRateLimit } from '../../support/server/rateLimits';

const PRINTED_IDENTITY = { surname: 'DELORME', birthDate: '04/03/1934' };
const OTHER_IDENTITY = { surname: 'VIDAL', birthDate: '04/03/1934' };
const { screens } = verification;

let nurse: SignedInAccount;

beforeAll(async () => {
  nurse = await createSignedInAccount();
});

async function postIdentity({ url }: OwnSeal, identity: Record<string, string>) {
  const response = await fetch(`${url}/match`, { method: 'POST', body: new URLSearchParams(identity) });
  const page = await response.text();
  return { page, title: /<h1>(.*)<\/h1>/.exec(page)?.[1] };
}

async function postRepeatedly(seal: OwnSeal, identity: Record<string, string>, postCount: number) {
  const titles = [];
  for (let index = 0; index < postCount; index++) titles.push((await postIdentity(seal, identity)).title);
  return titles;
}

test('gives the title of a matching certification', async () => {
  const { page, title } = await postIdentity(await publishNewSeal(nurse), PRINTED_IDENTITY);

  expect(title).toBe(screens.match.title);
  expect(page).toContain(attestation.titles.certified);
});

test('gives the title of a matching call to a doctor', async () => {
  const { page } = await postIdentity(
    await publishNewSeal(nurse, buildDoctorCalledDraft()),
    PRINTED_IDENTITY,
  );

  expect(page).toContain(attestation.titles.doctor_called);
});

test('says that only the surname and the birth date were checked', async () => {
  const { page } = await postIdentity(await publishNewSeal(nurse), PRINTED_IDENTITY);

  expect(page).toContain(verification.form.scopeNote);
});

test('does not match a genuine QR on the attestation of another person', async () => {
  const { page, title } = await postIdentity(await publishNewSeal(nurse), OTHER_IDENTITY);

  expect(title).toBe(screens.no_match.title);
  expect(page).not.toContain(attestation.titles.certified);
});

test('never matches a refusal, even one that holds the identity', async () => {
  const refusal = await publishNewSeal(nurse, buildRefusedDraft({ deceased: buildDeceased() }));

  expect((await postIdentity(refusal, PRINTED_IDENTITY)).title).toBe(screens.no_match.title);
});

test('never matches an altered seal', async () => {
  const seal = await publishNewSeal(nurse);
  await alterStoredSurname(seal);

  const { title } = await postIdentity(seal, { ...PRINTED_IDENTITY, surname: 'Delormes' });

  expect(title).toBe(screens.altered.title);
});

test('never matches a superseded seal', async () => {
  const original = await publishNewSeal(nurse);
  await publishNewSeal(nurse, buildCorrectionDraft(original));

  expect((await postIdentity(original, PRINTED_IDENTITY)).title).toBe(screens.superseded.title);
});

test('stores nothing for a token that is not published', async () => {
  const seal = buildOwnSeal(nurse);

  expect((await postIdentity(seal, PRINTED_IDENTITY)).title).toBe(screens.pending.title);
  const rateLimit = await adminFirestore.doc(`rateLimits/matchFailuresPerToken:${seal.verifyToken}`).get();
  expect(rateLimit.exists).toBe(false);
});

test('names the cause of an unreadable date instead of answering no match', async () => {
  const identity = { ...PRINTED_IDENTITY, birthDate: '04/03/34' };

  const { page, title } = await postIdentity(await publishNewSeal(nurse), identity);

  expect(title).toBe(screens.invalid_input.title);
  expect(page).toContain(input.date.twoDigitYear);
});

test('shows typed markup as text', async () => {
  const { page } = await postIdentity(await publishNewSeal(nurse), { ...OTHER_IDENTITY, surname: '"><b>' });

  expect(page).toContain('value="&#34;&#62;&#60;b&#62;"');
});

test('shows the seal when the result page is opened without the form', async () => {
  const response = await fetch(`${(await publishNewSeal(nurse)).url}/match`);

  expect(await response.text()).toContain(screens.valid.title);
});

describe('after 10 failures', () => {
  let seal: OwnSeal;
  let failureTitles: unknown[];

  beforeEach(async () => {
    seal = await publishNewSeal(nurse);
    failureTitles = await postRepeatedly(seal, OTHER_IDENTITY, 10);
  });

  test('says to try later, whether or not the identity is right', async () => {
    expect(failureTitles).toEqual(Array(10).fill(screens.no_match.title));
    expect((await postIdentity(seal, OTHER_IDENTITY)).title).toBe(screens.rate_limited.title);
    expect((await postIdentity(seal, PRINTED_IDENTITY)).title).toBe(screens.rate_limited.title);
  });

  test('still answers for another token', async () => {
    expect((await postIdentity(await publishNewSeal(nurse), PRINTED_IDENTITY)).title).toBe(
      screens.match.title,
    );
  });

  test('answers again an hour later', async () => {
    await expireRateLimit('matchFailuresPerToken', seal.verifyToken);

    expect((await postIdentity(seal, PRINTED_IDENTITY)).title).toBe(screens.match.title);
  });
});

test.each([
  ['matches', PRINTED_IDENTITY],
  ['incomplete forms', { surname: '' }],
])('does not count %s as failures', async (_description, identity) => {
  const seal = await publishNewSeal(nurse);

  await postRepeatedly(seal, identity, 10);

  expect((await postIdentity(seal, PRINTED_IDENTITY)).title).toBe(screens.match.title);
});

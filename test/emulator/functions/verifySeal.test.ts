import { VERIFICATION_BASE_URL } from '../../../dev/emulators/config';
import { verification as englishStrings } from '../../../src/locales/en/verification';
import { verification as frenchStrings } from '../../../src/locales/fr/verification';
import { buildCorrectionDraft } from '../../builders/archive';
import { buildDoctorCalledDraft, buildRefusedDraft, SEALED_AT } from '../../builders/dossiers';
import { createSignedInAccount, type SignedInAccount } from '../../support/server/callFunction';
import {
  buildOwnSeal,
  fetchSealAnswer,
  type OwnSeal,
  publishNewSeal,
  storeUnreadableSeal,
} from '../../support/server/publishSeals';

let nurse: SignedInAccount;
let seal: OwnSeal;

beforeAll(async () => {
  nurse = await createSignedInAccount();
  seal = await publishNewSeal(nurse);
});

async function fetchPage(url: string, headers: Record<string, string> = {}): Promise<string> {
  return (await fetch(url, { headers })).text();
}

describe('JSON', () => {
  test('gives the status, the date and the initial of the nurse, and nothing else', async () => {
    expect(await fetchSealAnswer(seal.url)).toEqual({
      status: 'valid',
      sealedAt: SEALED_AT,
      surnameInitial: 'B',
    });
  });

  test('reads pending for a seal that is not published', async () => {
    const answer = await fetchSealAnswer(buildOwnSeal(nurse).url);

    expect(answer).toEqual({ status: 'pending', sealedAt: null, surnameInitial: null });
  });

  test('says nothing of the correction of a superseded seal', async () => {
    const original = await publishNewSeal(nurse);
    await publishNewSeal(nurse, buildCorrectionDraft(original));

    const answer = await fetchSealAnswer(original.url);

    expect(answer).toEqual({ status: 'superseded', sealedAt: SEALED_AT, surnameInitial: 'B' });
  });

  test('gives an error and no status for a malformed link', async () => {
    expect(await fetchSealAnswer(seal.url.slice(0, -1))).toEqual({ error: 'malformed_link' });
  });

  test('gives an error and no status for a seal that the server cannot read', async () => {
    expect(await fetchSealAnswer(await storeUnreadableSeal())).toEqual({ error: 'unavailable' });
  });
});

describe('page', () => {
  test.each([
    ['a call to a doctor', buildDoctorCalledDraft()],
    ['a refusal', buildRefusedDraft()],
  ])('is the same for %s as for a certification', async (_outcome, draft) => {
    const otherSeal = await publishNewSeal(nurse, draft);

    const page = await fetchPage(otherSeal.url);

    expect(page.replaceAll(otherSeal.verifyToken, seal.verifyToken)).toBe(await fetchPage(seal.url));
  });

  test('holds no name, place, registry number or fingerprint', async () => {
    const privateValues = [
      'Delorme',
      'Jeanne',
      '1934',
      'Saint-Flour',
      'Bonnet',
      '99700123450',
      seal.fingerprint,
    ];

    const page = await fetchPage(seal.url);

    expect(privateValues.filter((value) => page.includes(value))).toEqual([]);
  });

  test('is not cached, indexed or framed, and sends no referrer', async () => {
    const { headers } = await fetch(seal.url);

    expect(Object.fromEntries(headers)).toMatchObject({
      'cache-control': 'no-store',
      'x-robots-tag': 'noindex, nofollow',
      'referrer-policy': 'no-referrer',
      'content-security-policy': expect.stringMatching(/^default-src 'none';.*frame-ancestors 'none'$/),
    });
  });

  test.each([
    ['en-GB,en;q=0.9,fr;q=0.5', '', englishStrings],
    ['fr-FR,fr;q=0.9,en;q=0.5', '', frenchStrings],
    ['de', '', frenchStrings],
    ['en', '?lang=fr', frenchStrings],
  ])('picks its language from Accept-Language "%s" and the query "%s"', async (languages, query, strings) => {
    const page = await fetchPage(`${seal.url}${query}`, { 'accept-language': languages });

    expect(page).toContain(`<h1>${strings.screens.valid.title}</h1>`);
  });

  test.each(['/', '/v/', '/v/abc', `/v/${'a'.repeat(23)}`, '/v/%3Cb%3E', '/other'])(
    'explains that %s is a malformed link',
    async (urlPath) => {
      const response = await fetch(`${VERIFICATION_BASE_URL}${urlPath}`);

      expect(response.status).toBe(404);
      expect(await response.text()).toContain(frenchStrings.screens.malformed_link.title);
    },
  );

  test('answers 503 when no status can be given', async () => {
    expect((await fetch(await storeUnreadableSeal())).status).toBe(503);
  });
});

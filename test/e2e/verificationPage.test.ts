import { VERIFICATION_BASE_URL } from '../../dev/emulators/config';
import { verification as englishStrings } from '../../src/locales/en/verification';
import { attestation } from '../../src/locales/fr/attestation';
import { verification } from '../../src/locales/fr/verification';
import { buildCorrectionDraft } from '../builders/archive';
import { createSignedInAccount, type SignedInAccount } from '../support/server/callFunction';
import {
  alterStoredSurname,
  buildOwnSeal,
  callPublishSeal,
  type OwnSeal,
  publishNewSeal,
  storeUnreadableSeal,
} from '../support/server/publishSeals';
import { exhaustRateLimit } from '../support/server/rateLimits';
import { checkPaper, submitIdentity, type VerificationStatus, waitForStatus } from './pages/verificationPage';
import { listAccessibilityViolations } from './support/accessibility';
import { createPage, openPage } from './support/browser';

const PRINTED_IDENTITY = { surname: 'DELORME', birthDate: '04/03/1934' };

let nurse: SignedInAccount;
let seal: OwnSeal;

beforeAll(async () => {
  nurse = await createSignedInAccount();
});

beforeEach(async () => {
  seal = await publishNewSeal(nurse);
});

test('shows altered after one field of the server record has changed', async () => {
  const page = await openPage(seal.url);
  await waitForStatus(page, 'valid');

  await alterStoredSurname(seal);
  await page.reload();

  expect(await page.getByRole('heading', { level: 1 }).innerText()).toBe(verification.screens.altered.title);
});

test('checks a paper without JavaScript', async () => {
  const page = await openPage(seal.url, { javaScriptEnabled: false });

  await checkPaper(page, { surname: 'delormé', birthDate: '4 mars 1934' });

  await waitForStatus(page, 'match');
  expect(await page.getByRole('definition').innerText()).toBe(attestation.titles.certified);
});

test('keeps the typed text after no match, so that a typing error can be corrected', async () => {
  const page = await openPage(seal.url);
  await checkPaper(page, { ...PRINTED_IDENTITY, surname: 'Delormme' });
  await waitForStatus(page, 'no_match');
  expect(await page.getByLabel(verification.form.surname).inputValue()).toBe('Delormme');

  await submitIdentity(page, PRINTED_IDENTITY);

  await waitForStatus(page, 'match');
});

test('turns from pending to valid when checked again after the publication', async () => {
  const unpublishedSeal = buildOwnSeal(nurse);
  const page = await openPage(unpublishedSeal.url);
  await waitForStatus(page, 'pending');

  await callPublishSeal(nurse, unpublishedSeal);
  await page.getByRole('link', { name: verification.retry }).click();

  await waitForStatus(page, 'valid');
});

test('shows the sealing time of the paper to a reader in another time zone', async () => {
  const page = await openPage(seal.url, { timezoneId: 'America/Martinique' });

  expect(await page.getByRole('definition').first().innerText()).toBe('10/01/2027 03:21');
});

test('switches to English', async () => {
  const page = await openPage(seal.url);

  await page.getByRole('link', { name: 'English' }).click();

  await page.getByRole('heading', { name: englishStrings.screens.valid.title }).waitFor();
  expect(await page.locator('html').getAttribute('lang')).toBe('en');
});

test('loads its fonts, and nothing from another origin', async () => {
  const page = await createPage();
  const origins = new Set<string>();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));

  await page.goto(seal.url);

  const fontStatuses = await page.evaluate(
    'document.fonts.ready.then((fonts) => [...fonts].map((font) => font.status))',
  );
  expect(fontStatuses).toEqual(['loaded', 'loaded', 'loaded']);
  expect([...origins]).toEqual([VERIFICATION_BASE_URL]);
});

describe.each(['light', 'dark'] as const)('in the %s scheme on a small phone', (colorScheme) => {
  const options = { colorScheme, viewport: { width: 320, height: 568 } };

  test.each<[VerificationStatus, () => Promise<string>]>([
    ['valid', async () => seal.url],
    ['pending', async () => buildOwnSeal(nurse).url],
    ['altered', () => alterStoredSurname(seal).then(() => seal.url)],
    ['superseded', () => publishNewSeal(nurse, buildCorrectionDraft(seal)).then(() => seal.url)],
    ['malformed_link', async () => seal.url.slice(0, -1)],
    ['unavailable', storeUnreadableSeal],
  ])('%s is accessible', async (status, prepareUrl) => {
    const page = await openPage(await prepareUrl(), options);

    await waitForStatus(page, status);
    expect(await listAccessibilityViolations(page)).toEqual([]);
  });

  test.each([
    ['match', PRINTED_IDENTITY],
    ['no_match', { ...PRINTED_IDENTITY, surname: 'Vidal' }],
    ['invalid_input', { surname: '-', birthDate: '31/02/1934' }],
    ['rate_limited', PRINTED_IDENTITY],
  ] as const)('%s is accessible', async (status, identity) => {
    if (status === 'rate_limited') await exhaustRateLimit('matchFailuresPerToken', seal.verifyToken);
    const page = await openPage(seal.url, options);

    await checkPaper(page, identity);

    await waitForStatus(page, status);
    expect(await listAccessibilityViolations(page)).toEqual([]);
  });
});

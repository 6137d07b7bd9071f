import { buildCorrectionDraft } from '../../builders/archive';
import { checkPaper, openPaperForm, submitIdentity, waitForStatus } from '../../e2e/pages/verificationPage';
import { openPage } from '../../e2e/support/browser';
import { createSignedInAccount } from '../../support/server/callFunction';
import {
  alterStoredSurname,
  buildOwnSeal,
  publishNewSeal,
  storeUnreadableSeal,
} from '../../support/server/publishSeals';
import { exhaustRateLimit } from '../../support/server/rateLimits';
import type { ScreenshotWriter } from '../screenshotWriter';

const PRINTED_IDENTITY = { surname: 'Delorme', birthDate: '04/03/1934' };

export async function captureSealStatuses({ captureScreen }: ScreenshotWriter): Promise<void> {
  const nurse = await createSignedInAccount();
  const seal = await publishNewSeal(nurse);
  const page = await openPage(seal.url);
  const captureUrl = async (url: string, name: string): Promise<void> => {
    await page.goto(url);
    await captureScreen(page, `verification-${name}`);
  };

  await captureUrl(seal.url, 'valid');
  await captureUrl(`${seal.url}?lang=en`, 'valid-english');
  await publishNewSeal(nurse, buildCorrectionDraft(seal));
  await captureUrl(seal.url, 'superseded');
  await alterStoredSurname(seal);
  await captureUrl(seal.url, 'altered');
  await captureUrl(buildOwnSeal(nurse).url, 'pending');
  await captureUrl(seal.url.slice(0, -1), 'malformed-link');
  await captureUrl(await storeUnreadableSeal(), 'unavailable');
}

export async function capturePaperCheck({ captureScreen }: ScreenshotWriter): Promise<void> {
  const seal = await publishNewSeal(await createSignedInAccount());
  const page = await openPage(seal.url);

  await openPaperForm(page);
  await captureScreen(page, 'verification-form', { scrollTo: page.locator('form') });
  await submitIdentity(page, { ...PRINTED_IDENTITY, birthDate: '04/03/34' });
  await waitForStatus(page, 'invalid_input');
  await captureScreen(page, 'verification-invalid-input');
  await submitIdentity(page, { ...PRINTED_IDENTITY, surname: 'Vidal' });
  await waitForStatus(page, 'no_match');
  await captureScreen(page, 'verification-no-match');
  await submitIdentity(page, PRINTED_IDENTITY);
  await waitForStatus(page, 'match');
  await captureScreen(page, 'verification-match');

  await exhaustRateLimit('matchFailuresPerToken', seal.verifyToken);
  await page.goto(seal.url);
  await checkPaper(page, PRINTED_IDENTITY);
  await waitForStatus(page, 'rate_limited');
  await captureScreen(page, 'verification-rate-limited');
}

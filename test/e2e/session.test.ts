import type { Page } from 'playwright-core';

import { adminAuth, adminFirestore } from '../../dev/emulators/admin';
import { buildNurse, buildPreparedDraft } from '../builders/dossiers';
import { createAccount } from '../support/accounts';
import { waitUntil } from '../support/waitUntil';
import { signInWithPassword, signOut } from './pages/accountPage';
import { getButton, waitForHeading } from './pages/controls';
import { openApp, type SignedInApp } from './support/openApp';

const DRAFT_ROW = /12 rue des Lacs/;

function openWithUnsentDraft(): Promise<SignedInApp> {
  return openApp({ drafts: [buildPreparedDraft()], device: { isOffline: true } });
}

async function readDraftOwner({ drafts }: SignedInApp): Promise<string | undefined> {
  return (await adminFirestore.doc(`dossiers/${drafts[0]?.id}`).get()).get('authUid');
}

/** The preview keeps the Firebase session in local storage. Returns the number of sessions changed. */
function expireIdToken(page: Page): Promise<number> {
  return page.evaluate(() => {
    const keys = Object.keys(localStorage).filter((key) => key.startsWith('firebase:authUser:'));
    for (const key of keys) {
      const user = JSON.parse(localStorage.getItem(key) ?? '');
      user.stsTokenManager.expirationTime = 1;
      localStorage.setItem(key, JSON.stringify(user));
    }
    return keys.length;
  });
}

test('a signed-in nurse starts with an expired token while the server never answers', async () => {
  const app = await openApp({ drafts: [buildPreparedDraft()] });
  await getButton(app.page, DRAFT_ROW).waitFor();
  await app.page.route(/googleapis\.com|\/v1\/projects\//, () => {});
  expect(await expireIdToken(app.page)).toBe(1);

  await app.reload();

  await getButton(app.page, DRAFT_ROW).waitFor();
});

test('on a shared phone, an unsent draft is hidden from a colleague and uploads for its owner only', async () => {
  const app = await openWithUnsentDraft();
  const { page } = app;
  const colleague = await createAccount();
  await adminFirestore.doc(`nurses/${colleague.authUid}`).set(buildNurse({ authUid: colleague.authUid }));
  await signOut(page);
  await app.setDevice({ isOffline: false });

  await signInWithPassword(page, colleague);
  await waitForHeading(page, 'Aucun dossier en cours.');
  await signOut(page);
  expect(await readDraftOwner(app)).toBeUndefined();

  await signInWithPassword(page, app.account);
  await getButton(page, DRAFT_ROW).waitFor();
  expect(await waitUntil(() => readDraftOwner(app), 'the draft upload')).toBe(app.account.authUid);
});

test('a revoked session asks for a new sign-in and loses nothing', async () => {
  const app = await openWithUnsentDraft();
  await getButton(app.page, DRAFT_ROW).waitFor();
  // Revocation has a resolution of one second: it must come later than the sign-in.
  const signInSecond = Math.floor(Date.now() / 1000);
  await waitUntil(async () => Date.now() >= (signInSecond + 1) * 1000, 'the next second');
  await adminAuth.revokeRefreshTokens(app.account.authUid);

  await app.setDevice({ isOffline: false });
  await app.page.getByText('Votre session a pris fin').waitFor();
  await signInWithPassword(app.page, app.account);

  await getButton(app.page, DRAFT_ROW).waitFor();
  expect(await waitUntil(() => readDraftOwner(app), 'the draft upload')).toBe(app.account.authUid);
});

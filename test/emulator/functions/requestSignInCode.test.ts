import { adminAuth, adminFirestore } from '../../../dev/emulators/admin';
import { readEmails } from '../../../dev/stack/devServerClient';
import { HOURLY_LIMITS } from '../../../functions/src/rateLimit';
import { createAccount } from '../../support/accounts';
import { waitForEmail } from '../../support/inbox';
import { callFunction } from '../../support/server/callFunction';
import {
  callRequestCode,
  createCaller,
  createUnknownEmail,
  obtainCode,
} from '../../support/server/signInCodes';

test.each([
  ['fr', 'Votre code de connexion Égard'],
  ['en', 'Your Égard sign-in code'],
])('emails an 8-digit code in the language %s', async (language, subject) => {
  const { email } = await createAccount();

  await callFunction('requestSignInCode', { email, language }, createCaller());

  expect(await waitForEmail(email)).toMatchObject({ subject, text: expect.stringMatching(/^\d{8}$/m) });
});

test('accepts an address with capitals and surrounding spaces', async () => {
  const { email } = await createAccount();

  await callRequestCode(` ${email.toUpperCase()}\u00a0`);

  expect((await waitForEmail(email)).to).toBe(email);
});

test('stores neither the code, the address nor the IP address in clear', async () => {
  const { email } = await createAccount();
  const code = await obtainCode(email);

  const snapshots = await Promise.all(
    ['signInCodes', 'rateLimits'].map((name) => adminFirestore.collection(name).get()),
  );

  const storedText = JSON.stringify(snapshots.flatMap(({ docs }) => docs.map((doc) => [doc.id, doc.data()])));
  expect(storedText).toContain('codeHash');
  expect(storedText).not.toMatch(new RegExp(`\\b${code}\\b|${email}|2001:db8`));
});

test('gives an unknown address the same answer as a known one', async () => {
  const { email } = await createAccount();

  expect(await callRequestCode(createUnknownEmail())).toEqual(await callRequestCode(email));
});

test('creates no account and sends no email for an unknown address', async () => {
  const email = createUnknownEmail();

  await callRequestCode(email);

  await expect(adminAuth.getUserByEmail(email)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  expect(await readEmails(email)).toEqual([]);
});

test('sends no code to a disabled account', async () => {
  const { authUid, email } = await createAccount();
  await adminAuth.updateUser(authUid, { disabled: true });

  expect((await callRequestCode(email)).result).toEqual({});
  expect(await readEmails(email)).toEqual([]);
});

test.each(['', 'claire', 'a@example.org, b@example.org', 'a@example.org\r\nBcc: b@example.org'])(
  'refuses the address %j',
  async (email) => {
    expect((await callRequestCode(email)).refusalReason).toBe('invalid_request');
  },
);

test.each([
  ['a known', async () => (await createAccount()).email],
  ['an unknown', createUnknownEmail],
])('refuses the sixth request of an hour for %s address, from any caller', async (_kind, createEmail) => {
  const email = await createEmail();
  const reasons = [];

  for (let index = 0; index < 6; index++) reasons.push((await callRequestCode(email)).refusalReason);

  expect(reasons).toEqual([null, null, null, null, null, 'rate_limited']);
});

test('limits the requests of one caller across addresses', async () => {
  const caller = createCaller();
  for (let index = 0; index < HOURLY_LIMITS.codeRequestsPerCaller; index++) {
    expect((await callRequestCode(createUnknownEmail(), caller)).result).toEqual({});
  }

  expect((await callRequestCode(createUnknownEmail(), caller)).refusalReason).toBe('rate_limited');
});

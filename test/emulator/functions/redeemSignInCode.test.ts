import { adminAuth, adminFirestore } from '../../../dev/emulators/admin';
import type { EmulatorAccount } from '../../../dev/emulators/createEmulatorAccount';
import { computeKeyedHash } from '../../../functions/src/signIn/keyedHash';
import { createAccount } from '../../support/accounts';
import { exchangeCustomToken, exchangePassword } from '../../support/server/callFunction';
import { exhaustRateLimit, expireRateLimit } from '../../support/server/rateLimits';
import {
  callRedeemCode,
  createCaller,
  createUnknownEmail,
  loadEmulatorSecrets,
  obtainCode,
} from '../../support/server/signInCodes';

loadEmulatorSecrets();

let account: EmulatorAccount;
let email: string;
let code: string;

beforeEach(async () => {
  account = await createAccount();
  email = account.email;
  code = await obtainCode(email);
});

function getCodeDocument() {
  return adminFirestore.doc(`signInCodes/${computeKeyedHash(email)}`);
}

function callWithWrongCode(address = email) {
  return callRedeemCode(address, code === '00000000' ? '00000001' : '00000000');
}

async function failAttempts(attemptCount: number, address = email): Promise<void> {
  for (let index = 0; index < attemptCount; index++) await callWithWrongCode(address);
}

test('signs in the account that received the code', async () => {
  const { result } = await callRedeemCode(email, code);

  const idToken = await exchangeCustomToken(result?.customToken);
  expect((await adminAuth.verifyIdToken(idToken)).uid).toBe(account.authUid);
});

test('accepts spaces inside the code', async () => {
  expect((await callRedeemCode(email, ` ${code.slice(0, 4)}\u00a0${code.slice(4)} `)).result).toBeDefined();
});

test('sets the code to expire 10 minutes after it is stored', async () => {
  const snapshot = await getCodeDocument().get();

  const lifetimeMs = snapshot.get('expiresAt').toMillis() - Number(snapshot.createTime?.toMillis());
  expect(Math.ceil(lifetimeMs / 60_000)).toBe(10);
});

test('gives one answer for a wrong code, an expired code, a used code and an unknown address', async () => {
  const wrongCodeReply = await callWithWrongCode();
  await getCodeDocument().update({ expiresAt: new Date() });
  const expiredCodeReply = await callRedeemCode(email, code);
  const usedCode = await obtainCode(email);
  await callRedeemCode(email, usedCode);

  expect(wrongCodeReply.refusalReason).toBe('invalid_code');
  expect(expiredCodeReply).toEqual(wrongCodeReply);
  expect(await callRedeemCode(email, usedCode)).toEqual(wrongCodeReply);
  expect(await callRedeemCode(createUnknownEmail(), code)).toEqual(wrongCodeReply);
});

test('refuses the code of another account', async () => {
  const otherAccount = await createAccount();
  await obtainCode(otherAccount.email);

  expect((await callRedeemCode(otherAccount.email, code)).refusalReason).toBe('invalid_code');
});

test('refuses a code that a resend has replaced', async () => {
  await obtainCode(email);

  expect((await callRedeemCode(email, code)).refusalReason).toBe('invalid_code');
});

test('gives a token to one of several concurrent requests', async () => {
  const replies = await Promise.all(Array.from({ length: 4 }, () => callRedeemCode(email, code)));

  expect(replies.filter(({ result }) => result !== undefined)).toHaveLength(1);
  expect(replies.filter(({ refusalReason }) => refusalReason === 'invalid_code')).toHaveLength(3);
});

test('gives no token once the account is deleted', async () => {
  await adminAuth.deleteUser(account.authUid);

  expect((await callRedeemCode(email, code)).refusalReason).toBe('invalid_code');
});

test('accepts the right code at the fifth attempt', async () => {
  await failAttempts(4);

  expect((await callRedeemCode(email, code)).result).toBeDefined();
});

test('refuses the right code after five failures', async () => {
  await failAttempts(5);

  expect((await callRedeemCode(email, code)).refusalReason).toBe('too_many_attempts');
});

test('counts concurrent attempts against the cap', async () => {
  await failAttempts(3);

  const replies = await Promise.all(Array.from({ length: 4 }, () => callWithWrongCode()));

  expect(replies.filter(({ refusalReason }) => refusalReason === 'invalid_code')).toHaveLength(2);
});

test('keeps the failure count across a resend', async () => {
  await failAttempts(4);
  code = await obtainCode(email);
  await failAttempts(1);

  expect((await callRedeemCode(email, code)).refusalReason).toBe('too_many_attempts');
});

test('caps the failures of an unknown address like those of a known one', async () => {
  const unknownEmail = createUnknownEmail();
  await failAttempts(5, unknownEmail);

  expect((await callWithWrongCode(unknownEmail)).refusalReason).toBe('too_many_attempts');
});

test('accepts a code again an hour after the failures', async () => {
  await expireRateLimit('codeFailuresPerAddress', computeKeyedHash(email));

  expect((await callRedeemCode(email, code)).result).toBeDefined();
});

test('never locks the password sign-in', async () => {
  await failAttempts(6);

  await expect(exchangePassword(account)).resolves.toEqual(expect.any(String));
});

test('limits the attempts of one caller', async () => {
  const caller = createCaller();
  await exhaustRateLimit('codeRedemptionsPerCaller', computeKeyedHash(caller.ipAddress.replace('::1', '')));

  expect((await callRedeemCode(email, code, caller)).refusalReason).toBe('rate_limited');
});

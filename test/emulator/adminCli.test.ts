import { execFile } from 'node:child_process';

import { adminAuth, adminFirestore } from '../../dev/emulators/admin';
import { EMULATOR_HOST, PORTS, PROJECT_ID } from '../../dev/emulators/config';
import { createAccount } from '../support/accounts';
import { createSignedInAccount } from '../support/server/callFunction';
import { buildOwnSeal, callPublishSeal } from '../support/server/publishSeals';
import { callRedeemCode, createUnknownEmail, obtainCode } from '../support/server/signInCodes';
import { waitUntil } from '../support/waitUntil';

interface CommandResult {
  status: number | null;
  stdout: string;
  stderr: string;
}

/** Asynchronous, since a blocked event loop would reuse keep-alive sockets that the emulator has closed. */
function runAdmin(...cliArguments: string[]): Promise<CommandResult> {
  const env = {
    ...process.env,
    GOOGLE_CLOUD_PROJECT: PROJECT_ID,
    FIREBASE_AUTH_EMULATOR_HOST: `${EMULATOR_HOST}:${PORTS.auth}`,
    FIRESTORE_EMULATOR_HOST: `${EMULATOR_HOST}:${PORTS.firestore}`,
    METADATA_SERVER_DETECTION: 'none',
  };
  const npmArguments = ['run', '--silent', 'admin', '--', ...cliArguments];
  return new Promise((resolve) => {
    const child = execFile('npm', npmArguments, { env }, (_error, stdout, stderr) =>
      resolve({ status: child.exitCode, stdout, stderr }),
    );
  });
}

async function readRole(authUid: string) {
  return (await adminFirestore.doc(`roles/${authUid}`).get()).data();
}

test('grant-role creates an account that has the role', async () => {
  const email = createUnknownEmail();

  const { status } = await runAdmin('grant-role', email.toUpperCase());

  expect(status).toBe(0);
  expect(await readRole((await adminAuth.getUserByEmail(email)).uid)).toEqual({ role: 'nurse' });
});

test('grant-role creates an account that signs in with an emailed code', async () => {
  const email = createUnknownEmail();

  await runAdmin('grant-role', email);

  expect((await callRedeemCode(email, await obtainCode(email))).result).toBeDefined();
});

test('grant-role keeps an existing account', async () => {
  const { authUid, email } = await createAccount({ hasRole: false });

  const { stdout } = await runAdmin('grant-role', email);

  expect(stdout).toContain(`existing account ${authUid}`);
  expect(await readRole(authUid)).toEqual({ role: 'nurse' });
});

test('revoke-role takes effect on a session that is already open', async () => {
  const nurse = await createSignedInAccount();

  await runAdmin('revoke-role', nurse.email);

  expect((await callPublishSeal(nurse, buildOwnSeal(nurse))).refusalReason).toBe('role_missing');
});

test('revoke-sessions revokes earlier sessions and keeps the role', async () => {
  const { authUid, email, idToken } = await createSignedInAccount();
  // Revocation has a resolution of one second.
  const { auth_time: signInTimeS } = await adminAuth.verifyIdToken(idToken);
  await waitUntil(() => Date.now() / 1000 > signInTimeS + 1);

  await runAdmin('revoke-sessions', email);

  await expect(adminAuth.verifyIdToken(idToken, true)).rejects.toMatchObject({
    code: 'auth/id-token-revoked',
  });
  expect(await readRole(authUid)).toEqual({ role: 'nurse' });
});

test.each([
  [['revoke-role', 'nobody@example.org'], 'No account has the email nobody@example.org'],
  [['grant-role', 'claire'], 'Invalid email: claire'],
  [['grant-role'], 'Usage: npm run admin -- grant-role|revoke-role|revoke-sessions <email>'],
  [
    ['delete', 'nobody@example.org'],
    'Usage: npm run admin -- grant-role|revoke-role|revoke-sessions <email>',
  ],
])('fails with one line for the arguments %j', async (cliArguments, message) => {
  expect(await runAdmin(...cliArguments)).toMatchObject({ status: 1, stderr: `${message}\n` });
});

import { getAuth, type UserRecord } from 'firebase-admin/auth';

import { findAccount } from '../accounts';
import { getCollection } from '../database';

/** Returns the line that the CLI prints. */
type AdminCommand = (email: string) => Promise<string>;

async function requireAccount(email: string): Promise<UserRecord> {
  const account = await findAccount(email);
  if (account === null) throw new Error(`No account has the email ${email}`);
  return account;
}

/** A new account has no password: the nurse signs in with an emailed code and then sets one. */
async function grantRole(email: string): Promise<string> {
  const existingAccount = await findAccount(email);
  const { uid } = existingAccount ?? (await getAuth().createUser({ email }));
  await getCollection('roles').doc(uid).set({ role: 'nurse' });
  return `Granted the nurse role to ${email} (${existingAccount ? 'existing' : 'new'} account ${uid})`;
}

async function revokeRole(email: string): Promise<string> {
  const { uid } = await requireAccount(email);
  await getCollection('roles').doc(uid).delete();
  return `Revoked the nurse role of ${email}; the account can still read and export its records`;
}

async function revokeSessions(email: string): Promise<string> {
  const { uid } = await requireAccount(email);
  await getAuth().revokeRefreshTokens(uid);
  return `Revoked the sessions of ${email}; ID tokens already issued expire within an hour`;
}

export const ADMIN_COMMANDS = new Map<string, AdminCommand>([
  ['grant-role', grantRole],
  ['revoke-role', revokeRole],
  ['revoke-sessions', revokeSessions],
]);

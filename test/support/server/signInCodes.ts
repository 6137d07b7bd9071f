import { randomBytes, randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import type { RedeemSignInCodeResponse } from '../../../src/utils/server/contracts';
import { waitForSignInCode } from '../inbox';
import { callFunction, type FunctionReply } from './callFunction';

/** Gives this process the secrets of the emulator, so that `computeKeyedHash` finds its documents. */
export function loadEmulatorSecrets(): void {
  Object.assign(process.env, parseEnv(readFileSync('functions/.secret.local', 'utf8')));
}

/** Returns a caller in its own /64 of the IPv6 documentation range, so tests share no rate limit. */
export function createCaller(): { ipAddress: string } {
  const [firstGroup, secondGroup] = [randomBytes(2).toString('hex'), randomBytes(2).toString('hex')];
  return { ipAddress: `2001:db8:${firstGroup}:${secondGroup}::1` };
}

export function createUnknownEmail(): string {
  return `unknown-${randomUUID()}@example.org`;
}

export function callRequestCode(email: string, caller = createCaller()): Promise<FunctionReply<object>> {
  return callFunction('requestSignInCode', { email, language: 'fr' }, caller);
}

export function callRedeemCode(
  email: string,
  code: string,
  caller = createCaller(),
): Promise<FunctionReply<RedeemSignInCodeResponse>> {
  return callFunction('redeemSignInCode', { email, code }, caller);
}

/** Requests a code and reads it from the SMTP server. */
export async function obtainCode(email: string): Promise<string> {
  await callRequestCode(email);
  return waitForSignInCode(email);
}

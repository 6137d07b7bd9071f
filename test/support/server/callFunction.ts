import { EMULATOR_HOST, FIREBASE_OPTIONS, PORTS, PROJECT_ID } from '../../../dev/emulators/config';
import type { Credentials, EmulatorAccount } from '../../../dev/emulators/createEmulatorAccount';
import { getRefusalReason, SERVER_REGION, type RefusalReason } from '../../../src/utils/server/contracts';
import { createAccount } from '../accounts';
import { fetchJson } from './fetchJson';

export interface Caller {
  idToken?: string;
  /** The value that Google's front end would put in `X-Forwarded-For`. */
  ipAddress?: string;
}

export interface SignedInAccount extends EmulatorAccount {
  idToken: string;
}

export interface FunctionReply<Result> {
  result?: Result;
  error?: { status: string; message: string };
  /** Null when the call succeeded or failed without a refusal. */
  refusalReason: RefusalReason | null;
}

function postJson(url: string, body: object, headers: Record<string, string> = {}) {
  return fetchJson(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
}

export function getFunctionUrl(functionName: string): string {
  return `http://${EMULATOR_HOST}:${PORTS.functions}/${PROJECT_ID}/${SERVER_REGION}/${functionName}`;
}

/** Calls a function over the callable protocol and returns its reply, refusal or not. */
export async function callFunction<Result = unknown>(
  functionName: string,
  data: unknown,
  { idToken, ipAddress }: Caller = {},
): Promise<FunctionReply<Result>> {
  const headers = {
    ...(idToken && { authorization: `Bearer ${idToken}` }),
    ...(ipAddress && { 'x-forwarded-for': ipAddress }),
  };
  const reply = await postJson(getFunctionUrl(functionName), { data }, headers);
  return { ...reply, refusalReason: getRefusalReason(reply.error) };
}

/** Calls a sign-in method of the Auth REST API and returns the ID token. */
async function requestIdToken(method: string, body: object): Promise<string> {
  const apiUrl = `http://${EMULATOR_HOST}:${PORTS.auth}/identitytoolkit.googleapis.com/v1`;
  const url = `${apiUrl}/accounts:${method}?key=${FIREBASE_OPTIONS.apiKey}`;
  const { idToken, error } = await postJson(url, { ...body, returnSecureToken: true });
  if (error) throw new Error(`${method} failed: ${error.message}`);
  return idToken;
}

export function exchangePassword({ email, password }: Credentials): Promise<string> {
  return requestIdToken('signInWithPassword', { email, password });
}

export function exchangeCustomToken(customToken: string | undefined): Promise<string> {
  return requestIdToken('signInWithCustomToken', { token: customToken });
}

export async function createSignedInAccount(options?: { hasRole: boolean }): Promise<SignedInAccount> {
  const account = await createAccount(options);
  return { ...account, idToken: await exchangePassword(account) };
}

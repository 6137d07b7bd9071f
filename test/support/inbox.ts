import { readEmails } from '../../dev/stack/devServerClient';
import type { ReceivedEmail } from '../fakes/smtpServer';
import { waitUntil } from './waitUntil';

const readCountByAddress = new Map<string, number>();

/** Returns the oldest email to `address` that no earlier call has returned. */
export async function waitForEmail(address: string): Promise<ReceivedEmail> {
  const readCount = readCountByAddress.get(address) ?? 0;
  readCountByAddress.set(address, readCount + 1);
  return waitUntil(async () => (await readEmails(address))[readCount], `an email to ${address}`);
}

export async function waitForSignInCode(address: string): Promise<string> {
  const code = /^\d{8}$/m.exec((await waitForEmail(address)).text)?.[0];
  if (code === undefined) throw new Error(`The email to ${address} holds no 8-digit code`);
  return code;
}

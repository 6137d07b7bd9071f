import type { ReceivedEmail } from '../../test/fakes/smtpServer';
import { DEV_SERVER_URL } from '../emulators/config';

async function requestDevServer(path: string, init?: RequestInit): Promise<Response> {
  const response = await fetch(`${DEV_SERVER_URL}${path}`, init);
  if (!response.ok) throw new Error(`Dev server request ${path} failed with status ${response.status}`);
  return response;
}

export async function printHtmlToPdf(html: string): Promise<Uint8Array> {
  const response = await requestDevServer('/pdf', { method: 'POST', body: html });
  return new Uint8Array(await response.arrayBuffer());
}

/** Returns every email that the SMTP server has received for `address`, oldest first. */
export async function readEmails(address: string): Promise<ReceivedEmail[]> {
  const response = await requestDevServer(`/emails?${new URLSearchParams({ to: address })}`);
  return response.json();
}

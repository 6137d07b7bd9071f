import { initializeApp } from 'firebase-admin/app';
import type { CallableRequest } from 'firebase-functions/https';
import { logger } from 'firebase-functions/logger';

import { PROJECT_ID } from '../../../dev/emulators/config';
import { type CodeMailer, createCodeMailer } from '../../../functions/src/signIn/codeMailer';
import { handleRequestSignInCode } from '../../../functions/src/signIn/requestSignInCode';
import { startSmtpServer } from '../../fakes/smtpServer';
import { createAccount } from '../../support/accounts';
import { createCaller, createUnknownEmail, loadEmulatorSecrets } from '../../support/server/signInCodes';

// The handler runs in this process, since other tests need the SMTP server of the emulator to stay up.

const logSpy = jest.spyOn(logger, 'error').mockImplementation();
let mailer: CodeMailer;

beforeAll(async () => {
  loadEmulatorSecrets();
  initializeApp({ projectId: PROJECT_ID });
  const { port, close } = await startSmtpServer({ port: 0, onEmail: jest.fn() });
  await close();
  mailer = createCodeMailer({
    host: '127.0.0.1',
    port,
    user: 'a',
    password: 'b',
    fromAddress: 'a@example.org',
  });
});

function requestCode(email: string) {
  const request = { data: { email }, rawRequest: { get: () => createCaller().ipAddress } };
  return handleRequestSignInCode(request as unknown as CallableRequest<unknown>, mailer);
}

test.each([
  ['a known', async () => (await createAccount()).email],
  ['an unknown', createUnknownEmail],
])('reports an SMTP outage for %s address', async (_kind, createEmail) => {
  await expect(requestCode(await createEmail())).rejects.toMatchObject({
    details: { reason: 'mail_unavailable' },
  });
});

test('logs only the error code of an SMTP outage', async () => {
  await expect(requestCode((await createAccount()).email)).rejects.toThrow();

  expect(logSpy).toHaveBeenLastCalledWith('SMTP request failed', { errorCode: 'ESOCKET' });
});

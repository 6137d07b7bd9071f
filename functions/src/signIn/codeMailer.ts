import { createTransport } from 'nodemailer';

import { signInEmail as englishStrings } from '../../../src/locales/en/signInEmail';
import { signInEmail as frenchStrings } from '../../../src/locales/fr/signInEmail';
import { type Language, SIGN_IN_CODE_LIFETIME_MINUTES } from '../../../src/utils/server/contracts';
import { isLoopbackHost } from '../isLoopbackHost';

const IMPLICIT_TLS_PORT = 465;
const SMTP_TIMEOUT_MS = 10_000;

interface SmtpSettings {
  host: string;
  port: number;
  user: string;
  password: string;
  fromAddress: string;
}

export interface CodeMailer {
  sendCode(email: string, code: string, language: Language): Promise<void>;
  /** Connects and authenticates like `sendCode`, and sends nothing. */
  checkConnection(): Promise<void>;
}

export function createCodeMailer({ host, port, user, password, fromAddress }: SmtpSettings): CodeMailer {
  const transport = createTransport({
    host,
    port,
    secure: port === IMPLICIT_TLS_PORT,
    requireTLS: !isLoopbackHost(host),
    auth: { user, pass: password },
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendCode(email, code, language) {
      const strings = language === 'en' ? englishStrings : frenchStrings;
      await transport.sendMail({
        from: { name: strings.senderName, address: fromAddress },
        to: { name: '', address: email },
        subject: strings.subject,
        text: strings.buildBody(code, SIGN_IN_CODE_LIFETIME_MINUTES),
      });
    },
    async checkConnection() {
      await transport.verify();
    },
  };
}

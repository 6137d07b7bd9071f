import { once } from 'node:events';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { getListeningPort } from './listeningPort';

export interface ReceivedEmail {
  to: string;
  subject: string;
  text: string;
}

export interface SmtpServer {
  port: number;
  close(): Promise<void>;
}

interface SmtpServerOptions {
  /** 0 selects a free port. */
  port: number;
  onEmail(email: ReceivedEmail): void;
}

/** Starts an SMTP server on the loopback interface. It accepts any credentials and relays nothing. */
export async function startSmtpServer({ port, onEmail }: SmtpServerOptions): Promise<SmtpServer> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    allowInsecureAuth: true,
    closeTimeout: 100,
    onAuth: ({ username }, _session, callback) => callback(null, { user: username }),
    onData: (stream, { envelope }, callback) => {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const { address } of envelope.rcptTo) onEmail({ to: address, subject, text });
        callback();
      }, callback);
    },
  });
  const server = smtpServer.listen(port, '127.0.0.1');
  // SMTPServer repeats the errors of its socket server, and also emits one when a client disconnects.
  smtpServer.on('error', (error) => console.error(`SMTP server: ${error.message}`));
  await once(server, 'listening');
  return {
    port: getListeningPort(server),
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}

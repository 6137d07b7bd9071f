import type { ReceivedEmail } from '../test/fakes/smtpServer';
import { PREVIEW_URL } from './emulators/config';
import { LOGINS } from './seed/logins';
import { seedAccounts } from './seed/seedAccounts';
import { runCommand } from './stack/runCommand';
import { startStack } from './stack/startStack';

function printEmail({ to, subject, text }: ReceivedEmail): void {
  console.log(`\nEmail to ${to}: ${subject}\n${text}`);
}

function printInstructions(): void {
  console.log(`\nÉgard is running at ${PREVIEW_URL}\n`);
  for (const { email, password, description } of Object.values(LOGINS)) {
    console.log(`  ${email.padEnd(20)} ${password}   ${description}`);
  }
  console.log('\nSign-in codes are printed here. Logs are in dev/logs. Press Ctrl-C to stop.');
}

runCommand(async () => {
  const processes = await startStack(['backend', 'preview'], printEmail);
  await seedAccounts();
  printInstructions();
  await Promise.race(processes.map(({ failure }) => failure));
});

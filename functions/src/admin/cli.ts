import { initializeApp } from 'firebase-admin/app';

import { emailSchema } from '../accounts';
import { ADMIN_COMMANDS } from './commands';
import { getTargetProjectId } from './targetProject';

const USAGE = `Usage: npm run admin -- ${[...ADMIN_COMMANDS.keys()].join('|')} <email>`;

async function runCli([commandName = '', emailText, ...extraArguments]: string[]): Promise<string> {
  const runCommand = ADMIN_COMMANDS.get(commandName);
  if (runCommand === undefined || emailText === undefined || extraArguments.length > 0)
    throw new Error(USAGE);
  const email = emailSchema.safeParse(emailText);
  if (!email.success) throw new Error(`Invalid email: ${emailText}`);

  const projectId = getTargetProjectId(process.env);
  initializeApp({ projectId });
  return `${projectId}: ${await runCommand(email.data)}`;
}

runCli(process.argv.slice(2)).then(console.log, (error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});

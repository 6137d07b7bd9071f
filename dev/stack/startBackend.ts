import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import { type ReceivedEmail, startSmtpServer } from '../../test/fakes/smtpServer';
import { startSpeechProviderServer } from '../../test/fakes/speechProviderServer';
import { EMULATOR_PORTS, PORTS, PROJECT_ID } from '../emulators/config';
import { writeFunctionSettings } from '../emulators/writeFunctionSettings';
import { type BackgroundProcess, REPOSITORY_ROOT, startBackgroundProcess } from './backgroundProcess';
import { startDevServer } from './devServer';
import { addShutdownTask } from './shutdown';

async function startFakeServers(onEmail?: (email: ReceivedEmail) => void): Promise<void> {
  const inbox: ReceivedEmail[] = [];
  const smtpServer = await startSmtpServer({
    port: PORTS.smtp,
    onEmail: (email) => {
      inbox.push(email);
      onEmail?.(email);
    },
  });
  addShutdownTask(smtpServer.close);
  const speechProviderServer = await startSpeechProviderServer({ port: PORTS.speechProvider });
  addShutdownTask(speechProviderServer.close);
  await startDevServer(inbox);
}

/** Starts the Firebase emulators with the servers that the functions and the preview call. */
export async function startBackend(onEmail?: (email: ReceivedEmail) => void): Promise<BackgroundProcess> {
  await startFakeServers(onEmail);
  const functionsDirectory = path.join(REPOSITORY_ROOT, 'functions');
  await writeFunctionSettings(functionsDirectory);
  await promisify(execFile)('npm', ['run', 'build'], { cwd: functionsDirectory });
  return startBackgroundProcess({
    name: 'emulators',
    command: 'firebase',
    args: ['emulators:start', '--only', Object.keys(EMULATOR_PORTS).join(','), '--project', PROJECT_ID],
    environment: { METADATA_SERVER_DETECTION: 'none', FUNCTIONS_DISCOVERY_TIMEOUT: '120' },
    readyPattern: /All emulators ready/,
  });
}

import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { FAKE_SPEECH_API_KEY, SPEECH_API_PATH } from '../../test/fakes/speechProviderServer';
import { EMULATOR_HOST, PORTS } from './config';

const SETTINGS_BY_FILE_NAME = {
  '.env.local': {
    SMTP_HOST: EMULATOR_HOST,
    SMTP_PORT: PORTS.smtp,
    SMTP_USER: 'egard',
    MAIL_FROM_ADDRESS: 'connexion@egard.test',
    SPEECH_API_URL: `http://${EMULATOR_HOST}:${PORTS.speechProvider}${SPEECH_API_PATH}`,
    SPEECH_MODEL: 'fake-model',
  },
  '.secret.local': {
    SMTP_PASSWORD: 'fake-smtp-password',
    SIGN_IN_CODE_KEY: 'fake-sign-in-code-key-for-the-emulators',
    SPEECH_API_KEY: FAKE_SPEECH_API_KEY,
  },
};

/** Points the functions at the fake servers. Only the emulator reads these files; they are never deployed. */
export async function writeFunctionSettings(functionsDirectory: string): Promise<void> {
  for (const [fileName, settings] of Object.entries(SETTINGS_BY_FILE_NAME)) {
    const lines = Object.entries(settings).map(([name, value]) => `${name}=${value}\n`);
    await writeFile(path.join(functionsDirectory, fileName), lines.join(''));
  }
}

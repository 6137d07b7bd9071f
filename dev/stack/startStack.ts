import { emulators } from '../../firebase.json';
import type { ReceivedEmail } from '../../test/fakes/smtpServer';
import { EMULATOR_PORTS, PORTS } from '../emulators/config';
import type { BackgroundProcess } from './backgroundProcess';
import { findChromium } from './chromium';
import { assertEmulatorTools, assertPortsAvailable } from './prerequisites';
import { startBackend } from './startBackend';
import { startPreview } from './startPreview';

export type StackPart = 'backend' | 'preview';

const PORTS_BY_PART: Record<StackPart, Record<string, number>> = {
  backend: {
    ...EMULATOR_PORTS,
    firestoreWebSocket: emulators.firestore.websocketPort,
    hub: emulators.hub.port,
    logging: emulators.logging.port,
    eventarc: emulators.eventarc.port,
    tasks: emulators.tasks.port,
    smtp: PORTS.smtp,
    speechProvider: PORTS.speechProvider,
    devServer: PORTS.devServer,
  },
  preview: { preview: PORTS.preview },
};

/** Checks the prerequisites, then starts `parts` in parallel. `stopStack` stops them. */
export async function startStack(
  parts: StackPart[],
  onEmail?: (email: ReceivedEmail) => void,
): Promise<BackgroundProcess[]> {
  assertEmulatorTools();
  findChromium();
  for (const part of parts) await assertPortsAvailable(PORTS_BY_PART[part]);
  console.log(`Starting the ${parts.join(' and the ')}. This takes a minute or two.`);
  return Promise.all(parts.map((part) => (part === 'backend' ? startBackend(onEmail) : startPreview())));
}

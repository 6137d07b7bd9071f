import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { pipeline } from 'node:stream';

import { EMULATOR_HOST, EMULATOR_PORTS, PORTS } from './emulators/config';
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from './stack/expo';
import { assertPortsAvailable, isPortInUse, SetupError } from './stack/prerequisites';
import { runCommand } from './stack/runCommand';
import { addShutdownTask } from './stack/shutdown';

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  const host =
    process.env.REACT_NATIVE_PACKAGER_HOSTNAME ??
    addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
  if (host === undefined) {
    throw new SetupError('No network address: join the Wi-Fi network of the phone.');
  }
  return host;
}

/** The emulators listen on the loopback interface, which a phone cannot reach. */
async function forwardPort(host: string, port: number): Promise<void> {
  const server = createServer((socket) => {
    // Either side may drop the connection at any time; the pipeline then closes the other.
    pipeline(socket, connect(port, EMULATOR_HOST), socket, () => socket.destroy());
  });
  await once(server.listen(port, host), 'listening');
}

runCommand(async () => {
  if (!(await isPortInUse(PORTS.auth))) {
    throw new SetupError('The emulators are not running: start "npm run dev" in another terminal first.');
  }
  await assertPortsAvailable({ phoneBundler: PORTS.phoneBundler });
  const host = findLanAddress();
  if (host !== EMULATOR_HOST) {
    await Promise.all(Object.values(EMULATOR_PORTS).map((port) => forwardPort(host, port)));
    console.log(`The emulators are open to your network at ${host} until you stop this command.`);
  }
  const args = [
    'start',
    'dev/phone',
    '--dev-client',
    '--scheme',
    'exp+egard',
    '--port',
    String(PORTS.phoneBundler),
  ];
  const bundler = spawn(process.execPath, [EXPO_CLI_PATH, ...args], {
    env: { ...process.env, ...EXPO_ENVIRONMENT, REACT_NATIVE_PACKAGER_HOSTNAME: host },
    stdio: 'inherit',
  });
  addShutdownTask(async () => void bundler.kill('SIGINT'));
  [process.exitCode] = await once(bundler, 'exit');
});

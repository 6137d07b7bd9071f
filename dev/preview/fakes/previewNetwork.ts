import type { NetworkService } from '../../../src/services/device/types';
import { createFakeNetwork } from '../../../test/fakes/device/fakeSystem';
import { EMULATOR_PORTS } from '../../emulators/config';
import { getDeviceSettings, subscribeToDeviceSettings } from '../deviceSettings';

function isConnected(): boolean {
  return navigator.onLine && !getDeviceSettings().isOffline;
}

/** The browser's own offline mode would also cut the bundler and the printer, which a phone has on board. */
function failEmulatorRequestsWhileOffline(): void {
  const browserFetch = window.fetch;
  window.fetch = async (input, init) => {
    const { port } = new URL(input instanceof Request ? input.url : input, location.href);
    if (getDeviceSettings().isOffline && Object.values(EMULATOR_PORTS).includes(Number(port))) {
      throw new TypeError('Network request failed');
    }
    return browserFetch(input, init);
  };
}

export function createPreviewNetwork(): NetworkService {
  failEmulatorRequestsWhileOffline();
  const network = createFakeNetwork();
  let wasConnected = isConnected();
  const reportChange = (): void => {
    if (isConnected() === wasConnected) return;
    wasConnected = isConnected();
    network.setConnected(wasConnected);
  };
  subscribeToDeviceSettings(reportChange);
  window.addEventListener('online', reportChange);
  window.addEventListener('offline', reportChange);
  return network;
}

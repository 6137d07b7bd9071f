import type { NetworkService } from '../../../src/services/device/types';
import { createFakeNetwork } from '../../../test/fakes/device/fakeSystem';
import { EMULATOR_PORTS } from '../../emulators/config';
import { getDeviceSettings, subscribeToDeviceSettings } from '../deviceSettings';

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

/** Ignores `navigator.onLine`: a computer without a network still reaches the emulators. */
export function createPreviewNetwork(): NetworkService {
  failEmulatorRequestsWhileOffline();
  const network = createFakeNetwork();
  let wasOffline = getDeviceSettings().isOffline;
  subscribeToDeviceSettings(({ isOffline }) => {
    if (isOffline !== wasOffline) network.setConnected(!isOffline);
    wasOffline = isOffline;
  });
  window.addEventListener('online', () => network.setConnected(!wasOffline));
  window.addEventListener('offline', () => network.setConnected(false));
  return network;
}

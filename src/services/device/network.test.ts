import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { setImmediate as flushPromises } from 'node:timers/promises';

import { networkService } from './network';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn(), getNetworkStateAsync: jest.fn() }));

const removeSubscription = jest.fn();

function emitState(isConnected: boolean): void {
  jest.mocked(addNetworkStateListener).mock.lastCall![0]({ isConnected });
}

beforeEach(() => {
  jest.mocked(addNetworkStateListener).mockReturnValue({ remove: removeSubscription });
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected: false });
});

test('reports a start without a network, which raises no event', async () => {
  const listener = jest.fn();

  networkService.subscribe(listener);
  await flushPromises();

  expect(listener.mock.calls).toEqual([[false]]);
});

test('drops an initial state that arrives after an event', async () => {
  const listener = jest.fn();

  networkService.subscribe(listener);
  emitState(true);
  await flushPromises();

  expect(listener.mock.calls).toEqual([[true]]);
});

test('counts an unreadable state as connected', async () => {
  jest.mocked(getNetworkStateAsync).mockRejectedValue(new Error('No ConnectivityManager'));
  const listener = jest.fn();

  networkService.subscribe(listener);
  await flushPromises();

  expect(listener.mock.calls).toEqual([[true]]);
});

test('reports nothing after unsubscribing', async () => {
  const listener = jest.fn();

  networkService.subscribe(listener)();
  await flushPromises();

  expect(listener).not.toHaveBeenCalled();
  expect(removeSubscription).toHaveBeenCalled();
});

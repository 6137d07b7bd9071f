import { getItemAsync, setItemAsync } from 'expo-secure-store';

import { secureStore } from './secureStore';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

test('stores a key for this device only, readable after the first unlock', async () => {
  await secureStore.setItem('key', 'secret');

  expect(setItemAsync).toHaveBeenCalledWith('key', 'secret', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});

test('rejects the read of a locked keychain instead of returning null', async () => {
  jest.mocked(getItemAsync).mockRejectedValue(new Error('User interaction is not allowed'));

  await expect(secureStore.getItem('key')).rejects.toThrow('User interaction is not allowed');
});

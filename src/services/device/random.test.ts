import { randomSource } from './random';

jest.mock('expo-crypto', () => ({ getRandomValues: (bytes: Uint8Array) => bytes.fill(7) }));

test('returns the bytes of the native generator', () => {
  expect(randomSource.getBytes(3)).toEqual(Uint8Array.of(7, 7, 7));
});

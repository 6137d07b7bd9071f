import fc from 'fast-check';

import { createFakeRandom } from '../../../test/fakes/device/fakeRandom';
import { createCipher } from './cipher';

const random = createFakeRandom('cipher');
const cipher = createCipher(random.getBytes(32), random);

test('decrypts any text that it encrypted', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: 'grapheme' }),
      (text) => cipher.decryptText(cipher.encryptText(text)) === text,
    ),
    { seed: 1 },
  );
});

test('returns null for any text that it did not encrypt', () => {
  const text = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.base64String({ maxLength: 120, size: 'max' }),
    fc.constant('===='),
  );
  fc.assert(
    fc.property(text, (ciphertext) => cipher.decryptText(ciphertext) === null),
    { seed: 1, numRuns: 500 },
  );
});

test('returns null for the ciphertext of another key', () => {
  expect(createCipher(random.getBytes(32), random).decryptText(cipher.encryptText('Delorme'))).toBeNull();
});

test('encrypts the same text differently each time', () => {
  expect(cipher.encryptText('Delorme')).not.toBe(cipher.encryptText('Delorme'));
});

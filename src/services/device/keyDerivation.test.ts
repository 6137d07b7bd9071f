import { encodeHex, encodeUtf8 } from '../../utils/encoding/bytes';
import { SCRYPT_PARAMETERS } from '../../utils/export/format';
import { keyDerivation } from './keyDerivation';

// Both wrap OpenSSL's scrypt behind the same signature and the same default `maxmem`.
jest.mock('react-native-quick-crypto', () => ({ scrypt: jest.requireActual('node:crypto').scrypt }));

const PASSPHRASE = encodeUtf8('pleaseletmein');
const SALT = encodeUtf8('SodiumChloride');

test('derives the first 32 bytes of the RFC 7914 test vector', async () => {
  const key = await keyDerivation.deriveScryptKey(PASSPHRASE, SALT, { N: 16_384, r: 8, p: 1 });

  expect(encodeHex(key)).toBe('7023bdcb3afd7348461c06cd81fd38ebfda8fbba904f8e3ea9b543f6545da1f2');
});

test('allows the memory of the largest cost that an import accepts', async () => {
  const key = await keyDerivation.deriveScryptKey(PASSPHRASE, SALT, { ...SCRYPT_PARAMETERS, N: 2 ** 18 });

  expect(key).toHaveLength(32);
});

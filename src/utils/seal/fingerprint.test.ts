import { createHash } from 'node:crypto';

import fc from 'fast-check';

import { computeFingerprint, computeVerifyToken } from './fingerprint';

test('hashes the UTF-8 bytes of the content', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) => {
      expect(computeFingerprint(text)).toBe(createHash('sha256').update(text, 'utf8').digest('hex'));
    }),
    { seed: 256 },
  );
});

test('derives the token from the fingerprint and the sealing time', () => {
  const sealedAt = '2027-01-10T03:21:00+01:00';
  fc.assert(
    fc.property(fc.string().map(computeFingerprint), (fingerprint) => {
      const digest = createHash('sha256')
        .update(`egard-seal-v1\n${fingerprint}\n${sealedAt}`)
        .digest('base64url');

      expect(computeVerifyToken(fingerprint, sealedAt)).toBe(digest.slice(0, 22));
    }),
    { seed: 22 },
  );
});

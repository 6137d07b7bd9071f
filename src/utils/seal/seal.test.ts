import { buildRefusedDraft, buildSeal } from '../../../test/builders/dossiers';
import { checkSeal } from './seal';

test('accepts an untouched seal', () => {
  expect(checkSeal(buildSeal()).status).toBe('valid');
});

test('gives a refusal no attestation fingerprint', () => {
  expect(buildSeal(buildRefusedDraft()).attestationFingerprint).toBeNull();
});

import {
  alterSeal,
  buildFrozenDossier,
  buildRefusedDraft,
  buildSeal,
  SEALED_AT,
} from '../../../test/builders/dossiers';
import { serializeCanonicalJson } from './canonicalJson';
import { computeFingerprint } from './fingerprint';
import { checkSeal, createSeal, parseSealedContent } from './seal';

test('accepts an untouched seal', () => {
  expect(checkSeal(buildSeal()).status).toBe('valid');
});

test('gives a refusal no attestation fingerprint', () => {
  expect(buildSeal(buildRefusedDraft()).attestationFingerprint).toBeNull();
});

test.each([
  ['sealedContent', alterSeal(buildSeal()).sealedContent],
  ['sealedAt', '2027-01-10T03:22:00+01:00'],
  ['fingerprint', '0'.repeat(64)],
  ['attestationFingerprint', '0'.repeat(64)],
  ['verifyToken', 'A'.repeat(22)],
])('reports a changed %s as altered', (fieldName, value) => {
  expect(checkSeal({ ...buildSeal(), [fieldName]: value }).status).toBe('altered');
});

test('reports content rewritten together with its fingerprint as altered', () => {
  const seal = alterSeal(buildSeal());

  expect(checkSeal({ ...seal, fingerprint: computeFingerprint(seal.sealedContent) }).status).toBe('altered');
});

test('reports an intact seal of a later format version as unsupported', () => {
  const frozenDossier = buildFrozenDossier();
  const sealedContent = serializeCanonicalJson({ ...frozenDossier.content, formatVersion: 2 });
  const seal = createSeal(
    { ...frozenDossier, sealedContent, fingerprint: computeFingerprint(sealedContent) },
    SEALED_AT,
  );

  expect(checkSeal(seal).status).toBe('unsupported_version');
});

test('names the invalid field of malformed content without its value', () => {
  const sealedContent = buildSeal().sealedContent.replace('1934-03-04', '1934-13-04');

  expect(parseSealedContent(sealedContent)).toEqual({
    status: 'malformed',
    invalidPath: 'content.dossier.deceased.birthDate',
  });
});

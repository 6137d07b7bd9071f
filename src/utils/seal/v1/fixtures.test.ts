import { readFileSync } from 'node:fs';

import { serializeCanonicalJson } from '../canonicalJson';
import { checkSeal, sealSchema } from '../seal';
import { OUTCOMES } from './dossier';
import { listMissingItems } from './requirements';

describe.each(OUTCOMES)('the released %s seal', (outcome) => {
  const seal = sealSchema.parse(JSON.parse(readFileSync(`test/fixtures/seal-v1/${outcome}.json`, 'utf8')));
  const content = JSON.parse(seal.sealedContent);

  test('still verifies', () => {
    expect(checkSeal(seal)).toMatchObject({ status: 'valid', content: { dossier: { outcome } } });
  });

  test('still meets the sealing requirements', () => {
    expect(listMissingItems(content.dossier, content.nurse)).toEqual([]);
  });

  test('is still canonical', () => {
    expect(serializeCanonicalJson(content)).toBe(seal.sealedContent);
  });
});

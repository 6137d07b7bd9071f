import { readdirSync, readFileSync } from 'node:fs';

import { sealSchema } from '../../../src/utils/seal/seal';
import { validatePublication } from './validatePublication';

const FIXTURE_DIRECTORY = 'test/fixtures/seal-v1';

test.each(readdirSync(FIXTURE_DIRECTORY))(
  'still accepts the released seal %s and derives its values',
  (fileName) => {
    const seal = sealSchema.parse(JSON.parse(readFileSync(`${FIXTURE_DIRECTORY}/${fileName}`, 'utf8')));

    const publication = validatePublication(seal, JSON.parse(seal.sealedContent).authUid);

    expect(publication.seal).toEqual(seal);
  },
);

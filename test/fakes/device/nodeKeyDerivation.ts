import { scrypt } from 'node:crypto';

import { createScryptKeyDerivation } from '../../../src/services/device/scryptKeyDerivation';

/** Real scrypt, for tests whose exports the preview or the command line opens. */
export const nodeKeyDerivation = createScryptKeyDerivation(scrypt);

import { scrypt } from 'react-native-quick-crypto';

import { createScryptKeyDerivation } from './scryptKeyDerivation';
import type { KeyDerivation } from './types';

/** Native and off the JavaScript thread: on Hermes the same derivation takes over half a minute. */
export const keyDerivation: KeyDerivation = createScryptKeyDerivation(scrypt);

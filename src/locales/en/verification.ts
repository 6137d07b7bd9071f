import type { verification as frenchStrings } from '../fr/verification';

export const verification: typeof frenchStrings = {};

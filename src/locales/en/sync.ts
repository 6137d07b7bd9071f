import type { sync as frenchStrings } from '../fr/sync';

export const sync: typeof frenchStrings = {};

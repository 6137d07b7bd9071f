import type { input as frenchStrings } from '../fr/input';

export const input: typeof frenchStrings = {};

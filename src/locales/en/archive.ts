import type { archive as frenchStrings } from '../fr/archive';

export const archive: typeof frenchStrings = {};

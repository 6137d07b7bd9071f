import type { copySheet as frenchStrings } from '../fr/copySheet';

export const copySheet: typeof frenchStrings = {};

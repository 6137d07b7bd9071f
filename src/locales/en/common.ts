import type { common as frenchStrings } from '../fr/common';

export const common: typeof frenchStrings = {};

import type { home as frenchStrings } from '../fr/home';

export const home: typeof frenchStrings = {};

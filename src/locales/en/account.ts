import type { account as frenchStrings } from '../fr/account';

export const account: typeof frenchStrings = {};

import type { exportImport as frenchStrings } from '../fr/exportImport';

export const exportImport: typeof frenchStrings = {};

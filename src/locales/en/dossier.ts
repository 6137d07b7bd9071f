import type { dossier as frenchStrings } from '../fr/dossier';

export const dossier: typeof frenchStrings = {};

import type { capture as frenchStrings } from '../fr/capture';

export const capture: typeof frenchStrings = {};

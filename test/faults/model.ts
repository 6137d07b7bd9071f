import type { Seal } from '../../src/utils/seal/seal';

/** The successive values of one record; null is absent or deleted. */
export interface History {
  values: (string | null)[];
  /** Index of the last value whose write the store acknowledged. */
  acknowledgedIndex: number;
}

/** What the nurse did, and what the app confirmed to her. */
export class Model {
  /** The context notes of each dossier. */
  readonly dossiers = new Map<string, History>();
  /** The surname in the profile. */
  readonly profile: History = { values: [null], acknowledgedIndex: 0 };
  readonly attemptedFingerprints = new Set<string>();
  readonly acknowledgedSeals = new Map<string, Seal>();
  readonly acknowledgedEventIds = new Set<string>();
  readonly correctedIds = new Set<string>();
  private valueCount = 0;

  generateValue(): string {
    return `value ${++this.valueCount}`;
  }
}

/** The values that a record may hold: the acknowledged one, or a later one. */
export function listAllowedValues({ values, acknowledgedIndex }: History): (string | null)[] {
  return values.slice(acknowledgedIndex);
}

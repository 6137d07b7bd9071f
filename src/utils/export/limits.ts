import { ExportError } from './exportError';

const LIMITS = {
  file_too_large: { name: 'File size in bytes', maximum: 2_000_000_000 },
  too_many_entries: { name: 'Entry count', maximum: 60_000 },
  entry_too_large: { name: 'Entry size in bytes', maximum: 20_000_000 },
};

/** The writer applies the reader's limits, so that every export can be imported. */
export function assertWithinLimit(reason: keyof typeof LIMITS, value: number): void {
  const { name, maximum } = LIMITS[reason];
  if (value > maximum) {
    throw new ExportError(reason, `${name} over the limit: expected at most ${maximum}, received ${value}`);
  }
}

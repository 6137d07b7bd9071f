/** Dictation. */
export type TranscriptionService = Record<string, never>;

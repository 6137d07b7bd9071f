/** Input limits, shared by the forms, the schemas and the server. */
export const MAX_CONTEXT_LENGTH = 20_000;
export const MAX_TEXT_LENGTH = 500;
export const MAX_CALL_COUNT = 100;
export const MAX_EVENT_COUNT = 1_000;
export const MAX_SIGNATURE_POINT_COUNT = 5_000;
export const MAX_SEALED_CONTENT_BYTES = 512 * 1024;
export const MAX_DICTATION_DURATION_MS = 5 * 60 * 1000;
export const MAX_DICTATION_BYTES = 5_000_000;

/** The server's documents and publishSeal. */
export type Backend = Record<string, never>;

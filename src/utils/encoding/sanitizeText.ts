// With the `u` flag, \p{Cs} matches unpaired surrogates only.
const UNSTORABLE_CHARACTERS = /(?![\t\n\r])[\p{Cc}\p{Cs}]/gu;

/**
 * Removes control characters and unpaired surrogates, which only a paste can introduce.
 * Firestore corrupts the latter, and JSON escapes both to 6 bytes, which would break the size
 * bound of `sealedContent`. Everything that can be typed is kept.
 */
export function sanitizeText(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, '');
}

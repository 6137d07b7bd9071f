const COMBINING_MARKS = /[\u0300-\u036f]/g;
const SEPARATORS = /[^\p{L}\p{N}]+/gu;

/** Lower-case words without accents or punctuation, joined by one space: `L’Haÿ-les-Roses` gives `l hay les roses`. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARKS, '')
    .replace(/œ/g, 'oe')
    .replace(/æ/g, 'ae')
    .replace(/ß/g, 'ss')
    .replace(/\u02bc/g, ' ')
    .replace(SEPARATORS, ' ')
    .trim();
}

/** A key that is equal for two spellings of a name that differ in case, accents, punctuation or spaces. */
export function buildNameKey(name: string): string {
  return normalizeSearchText(name).replaceAll(' ', '');
}

/** Removes the spaces, dots and dashes that group the characters of a typed or pasted number. */
export function removeSeparators(text: string): string {
  return text.normalize('NFKC').replace(/[\s.\p{Pd}\p{Cf}]/gu, '');
}

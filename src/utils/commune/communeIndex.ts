import { normalizeSearchText } from '../format/normalizeText';

/**
 * The commune index has one line per commune, most populous first:
 * `|lepuyenvelay|puyenvelay|;Le Puy-en-Velay;43;,43000`, that is keys, name, department and postcodes.
 * The delimiters let `indexOf` find a whole key, a key prefix or a postcode prefix in the joined lines,
 * so nothing is parsed or normalised when the list loads.
 */
export interface CommuneAsset {
  source: string;
  departmentNames: Record<string, string>;
  lines: string[];
}

export interface CommuneEntry {
  name: string;
  departmentCode: string;
  postcodes: string[];
}

export const KEY_DELIMITER = '|';
export const POSTCODE_PREFIX = ',';
const FIELD_DELIMITER = ';';
const OPTIONAL_FIRST_WORD = /^(l|la|les?|sainte?) /;

/** Normalises `text` and spells out `St` and `Ste`. */
export function normalizeCommuneName(text: string): string {
  return normalizeSearchText(text).replace(/\bst(e?s?)\b/g, 'saint$1');
}

export function removeSpaces(words: string): string {
  return words.replace(/ /g, '');
}

export function serializeCommune({ name, departmentCode, postcodes }: CommuneEntry): string {
  const words = normalizeCommuneName(name);
  const keys = new Set([words, words.replace(OPTIONAL_FIRST_WORD, '')].map(removeSpaces));
  return [
    ['', ...keys, ''].join(KEY_DELIMITER),
    name,
    departmentCode,
    postcodes.map((postcode) => POSTCODE_PREFIX + postcode).join(''),
  ].join(FIELD_DELIMITER);
}

export function deserializeCommune(line: string): CommuneEntry {
  const [, name = '', departmentCode = '', postcodes = ''] = line.split(FIELD_DELIMITER);
  return { name, departmentCode, postcodes: postcodes.split(POSTCODE_PREFIX).slice(1) };
}

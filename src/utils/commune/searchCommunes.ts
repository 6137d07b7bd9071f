import { normalizeSearchText } from '../format/normalizeText';
import type { City } from '../seal/v1/fields';
import {
  type CommuneAsset,
  type CommuneEntry,
  deserializeCommune,
  KEY_DELIMITER,
  normalizeCommuneName,
  POSTCODE_PREFIX,
  removeSpaces,
} from './communeIndex';

export interface Commune extends CommuneEntry {
  departmentName: string;
}

const MAX_PARTIAL_MATCH_COUNT = 5;
const RARE_KEY_LINE_COUNT = 100;
/** A department number, or all or the start of a postcode. */
const POSTCODE_DIGITS = /\b\d\d ?\d{0,3}\b/;

let communeIndex: { text: string; departmentNames: Record<string, string> } | undefined;

function loadCommuneIndex(): NonNullable<typeof communeIndex> {
  if (!communeIndex) {
    // Required here so that the 35,000 communes are evaluated on first use, not at start-up.
    const { lines, departmentNames }: CommuneAsset = require('../../../assets/communes.json');
    communeIndex = { text: joinLines(lines), departmentNames };
  }
  return communeIndex;
}

function findLines(text: string, pattern: string, maxCount = Infinity): string[] {
  const lines = [];
  let matchIndex = text.indexOf(pattern);
  while (matchIndex !== -1 && lines.length < maxCount) {
    const endIndex = text.indexOf('\n', matchIndex);
    lines.push(text.slice(text.lastIndexOf('\n', matchIndex) + 1, endIndex));
    matchIndex = text.indexOf(pattern, endIndex);
  }
  return lines;
}

function joinLines(lines: string[]): string {
  return `\n${lines.join('\n')}\n`;
}

/** Every exact match, so that no homonym is hidden, then a few names that start with or contain the query. */
function findLinesByName(fullText: string, name: string): string[] {
  // Alone, "st" is also the start of Strasbourg.
  const key = removeSpaces(/^ste?$/.test(name) ? name : normalizeCommuneName(name));
  // A rare key is scanned for once: the ranking below then runs on its few lines.
  const containingLines = findLines(fullText, key, RARE_KEY_LINE_COUNT);
  const text = containingLines.length < RARE_KEY_LINE_COUNT ? joinLines(containingLines) : fullText;

  const exactLines = findLines(text, KEY_DELIMITER + key + KEY_DELIMITER);
  const resultCount = Math.max(exactLines.length + 1, MAX_PARTIAL_MATCH_COUNT);
  const prefixLines = findLines(text, KEY_DELIMITER + key, resultCount);
  return [...new Set([...exactLines, ...prefixLines, ...containingLines])].slice(0, resultCount);
}

function findMatchingLines(text: string, name: string, digits: string): string[] {
  const postcodePattern = POSTCODE_PREFIX + digits;
  if (digits === '') return name === '' ? [] : findLinesByName(text, name);
  if (name === '')
    return findLines(text, postcodePattern, digits.length === 5 ? Infinity : MAX_PARTIAL_MATCH_COUNT);

  const localLines = findLinesByName(joinLines(findLines(text, postcodePattern)), name);
  // In "Paris 15" the digits are a district.
  return localLines.length > 0 ? localLines : findLinesByName(text, name);
}

/** Searches by name, postcode or both. A typed postcode becomes the only one of the communes that have it. */
export function searchCommunes(query: string): Commune[] {
  const { text, departmentNames } = loadCommuneIndex();
  const words = normalizeSearchText(query);
  const digits = removeSpaces(POSTCODE_DIGITS.exec(words)?.[0] ?? '');
  const name = words.replace(/\b\d\w*/g, '').trim();
  return findMatchingLines(text, name, digits)
    .map(deserializeCommune)
    .map((commune) => ({
      ...commune,
      departmentName: departmentNames[commune.departmentCode] ?? commune.departmentCode,
      postcodes: commune.postcodes.includes(digits) ? [digits] : commune.postcodes,
    }));
}

/** A commune with several postcodes gets none: the nurse chooses it. */
export function convertCommuneToCity({ name, postcodes }: Commune): City {
  return { name, postcode: postcodes.length === 1 ? (postcodes[0] ?? '') : '', isListed: true };
}

import { parse as parseMrz, type ParseResult as MrzResult } from 'mrz';

import { findZoneLines, type ZoneLines } from './zoneLines';

export type IdDocumentType = 'national_id' | 'passport' | 'residence_permit';

export interface ZoneFields {
  documentType: IdDocumentType;
  surname: string | null;
  firstNames: string | null;
  /** `YYMMDD`, with `<<` or `00` for an unknown month or day. */
  birthDigits: string | null;
  sex: 'F' | 'M' | null;
  idNumber: string | null;
  /** True when a name fills its field, so that its end may be missing. */
  mayBeTruncated: boolean;
  hasValidCheckDigits: boolean;
}

const LOOKALIKE_DIGITS: Record<string, string> = { O: '0', I: '1', S: '5', B: '8', Z: '2', G: '6' };
const SEXES: Record<string, 'F' | 'M'> = { female: 'F', male: 'M' };

function replaceLookalikes(line: string, start: number, end: number, letters: RegExp): string {
  const digits = line.slice(start, end).replace(letters, (letter) => LOOKALIKE_DIGITS[letter] ?? letter);
  return line.slice(0, start) + digits + line.slice(end);
}

/**
 * `mrz` corrects only fields that are all digits or all letters. This is the one other reading that is
 * tried for the mixed fields: each further guess would have one chance in ten to pass a check digit.
 */
function correctMixedFields({ format, lines: [first = '', second = '', ...others] }: ZoneLines): string[] {
  switch (format) {
    case 'french_id_before_2021':
      return [replaceLookalikes(first, 30, 36, /[OISBZG]/g), replaceLookalikes(second, 0, 12, /[OISBZG]/g)];
    case 'td1':
      return [replaceLookalikes(first, 5, 14, /[OI]/g), second, ...others];
    case 'td3':
      return [first, replaceLookalikes(replaceLookalikes(second, 0, 9, /[OI]/g), 28, 43, /[OI]/g)];
  }
}

function countValidFields({ details }: MrzResult): number {
  return details.filter(({ valid }) => valid).length;
}

function parseZone(zone: ZoneLines): MrzResult {
  const uncorrected = parseMrz(zone.lines, { autocorrect: true });
  const corrected = parseMrz(correctMixedFields(zone), { autocorrect: true });
  return countValidFields(corrected) > countValidFields(uncorrected) ? corrected : uncorrected;
}

function getDocumentType({ format, lines: [firstLine = ''] }: ZoneLines): IdDocumentType {
  if (format === 'td3') return 'passport';
  return /^.[RT]/.test(firstLine) ? 'residence_permit' : 'national_id';
}

function hasFullNameField({ format, lines: [first = '', second = '', third = ''] }: ZoneLines): boolean {
  const lastCharacters = {
    // The 14 characters of first names can also end on the separator before another name.
    french_id_before_2021: first.charAt(29) + second.slice(24, 27),
    td1: third.slice(-1),
    td3: first.slice(-1),
  };
  return /[^<]/.test(lastCharacters[format]);
}

function cleanName(name: string | null | undefined): string | null {
  return name?.replace(/\s+/g, ' ').trim() || null;
}

/** Reads the machine-readable zone. A value whose check digit fails is null. */
export function readZoneFields(recognizedText: string): ZoneFields | null {
  const zone = findZoneLines(recognizedText);
  if (zone === null) return null;

  const { fields, details } = parseZone(zone);
  const isOldCard = zone.format === 'french_id_before_2021';
  const isBirthDateValid = Boolean(fields.birthDateCheckDigit);
  const isNumberValid = Boolean(fields.documentNumberCheckDigit);
  const isCompositeValid = Boolean(fields.compositeCheckDigit);
  // Only on the old card does a check digit cover the names and the sex.
  const areNamesValid = !isOldCard || isCompositeValid;
  // For the old card, `documentNumber` holds only the last 5 of the 12 characters that the check digit covers.
  const checkedNumber = details.find(({ field }) => field === 'documentNumberCheckDigit')?.ranges[1];
  const idNumber =
    isOldCard && checkedNumber && 'raw' in checkedNumber ? checkedNumber.raw : fields.documentNumber;

  return {
    documentType: getDocumentType(zone),
    surname: areNamesValid ? cleanName(fields.lastName) : null,
    firstNames: areNamesValid ? cleanName(fields.firstName) : null,
    birthDigits: isBirthDateValid ? (fields.birthDate ?? null) : null,
    sex: areNamesValid ? (SEXES[fields.sex ?? ''] ?? null) : null,
    idNumber: isNumberValid && typeof idNumber === 'string' ? idNumber : null,
    mayBeTruncated: hasFullNameField(zone),
    hasValidCheckDigits: isBirthDateValid && isNumberValid && isCompositeValid,
  };
}

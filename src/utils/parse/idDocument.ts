import { buildNameKey } from '../format/normalizeText';
import { resolveBirthDate } from '../idDocument/birthCentury';
import { type PrintedFields, readPrintedFields } from '../idDocument/printedFields';
import { type IdDocumentType, readZoneFields, type ZoneFields } from '../idDocument/zoneFields';

/** Each value is null when unread. */
export interface IdDocumentFields extends PrintedFields {
  /** `YYYY-MM-DD`, `YYYY-MM` or `YYYY`. */
  birthDate: string | null;
  sex: 'F' | 'M' | null;
  idNumber: string | null;
  /** Null when the text has no machine-readable zone, as on the front of a recent card. */
  documentType: IdDocumentType | null;
  /** True when the zone may have cut a name that no printed label completes. */
  mayBeTruncated: boolean;
  hasValidCheckDigits: boolean;
}

const NO_PRINTED_FIELDS: PrintedFields = {
  surname: null,
  usageName: null,
  firstNames: null,
  birthCity: null,
};

/** The zone drops accents and punctuation, and can cut a name or omit the last first names. */
function isSameName(printedName: string | null, zoneName: string | null, canBeLonger: boolean): boolean {
  if (printedName === null || zoneName === null) return true;
  const [printedKey, zoneKey] = [buildNameKey(printedName), buildNameKey(zoneName)];
  return canBeLonger ? printedKey.startsWith(zoneKey) : printedKey === zoneKey;
}

/** The printed date has its century: a child's card must not be read as a centenarian's. */
function hasPrintedDateIn2000s(recognizedText: string, birthDigits: string): boolean {
  const [year, month, day] = birthDigits.match(/../g) ?? [];
  return new RegExp(`${day}[ ./]*${month}[ ./]*20${year}`).test(recognizedText);
}

function readBirthDate(
  recognizedText: string,
  { birthDigits }: ZoneFields,
  currentDate: string,
): string | null {
  if (birthDigits === null) return null;
  const birthDate = resolveBirthDate(birthDigits, currentDate);
  return birthDate?.startsWith('19') && hasPrintedDateIn2000s(recognizedText, birthDigits) ? null : birthDate;
}

/**
 * Reads a French national ID of either model, a passport or a residence permit from noisy text.
 * Returns null when it finds neither a machine-readable zone nor labelled names.
 */
export function parseIdDocumentText(recognizedText: string, currentDate: string): IdDocumentFields | null {
  const zone = readZoneFields(recognizedText);
  const printed = readPrintedFields(recognizedText);
  if (zone === null) {
    if (printed.surname === null || printed.firstNames === null) return null;
    const unreadFields = { birthDate: null, sex: null, idNumber: null, documentType: null };
    return { ...printed, ...unreadFields, mayBeTruncated: false, hasValidCheckDigits: false };
  }

  // Labels that contradict the zone are misread, or belong to another person's document.
  const isSamePerson =
    isSameName(printed.surname, zone.surname, zone.mayBeTruncated) &&
    isSameName(printed.firstNames, zone.firstNames, true);
  const { surname, firstNames, usageName, birthCity } = isSamePerson ? printed : NO_PRINTED_FIELDS;
  return {
    surname: surname ?? zone.surname,
    firstNames: firstNames ?? zone.firstNames,
    usageName,
    birthCity,
    birthDate: readBirthDate(recognizedText, zone, currentDate),
    sex: zone.sex,
    idNumber: zone.idNumber,
    documentType: zone.documentType,
    mayBeTruncated: zone.mayBeTruncated && firstNames === null,
    hasValidCheckDigits: zone.hasValidCheckDigits,
  };
}

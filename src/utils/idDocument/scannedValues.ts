import { searchCommunes } from '../commune/searchCommunes';
import { normalizeCommuneName } from '../commune/communeIndex';
import type { DraftRecord } from '../dossier/schema';
import { normalizeSearchText } from '../format/normalizeText';
import type { IdDocumentFields } from '../parse/idDocument';
import type { City } from '../seal/v1/fields';

const SCANNED_FIELDS = [
  'surname',
  'usageName',
  'firstNames',
  'birthDate',
  'sex',
  'birthCity',
  'idDocLabel',
  'idNumber',
] as const;
export type ScannedField = (typeof SCANNED_FIELDS)[number];

/** What a scan can write. `idDocLabel` is the document's type in the nurse's language. */
type ScannedValues = Pick<IdDocumentFields, Exclude<ScannedField, 'idDocLabel'>> & {
  idDocLabel: string | null;
};

export interface ScanReviewItem {
  field: ScannedField;
  scannedValue: string;
  /** What the form already holds, or null. */
  enteredValue: string | null;
  isConflict: boolean;
}

function getEnteredValues({ dossier: { deceased }, deviceSecret }: DraftRecord): ScannedValues {
  return { ...deceased, ...deviceSecret, birthCity: deceased.birthCity.name };
}

/** Lists each value that was read beside what the nurse has entered. */
export function listReviewItems(record: DraftRecord, scannedValues: ScannedValues): ScanReviewItem[] {
  const enteredValues = getEnteredValues(record);
  return SCANNED_FIELDS.flatMap((field) => {
    const scannedValue = scannedValues[field];
    if (scannedValue === null) return [];
    const enteredValue = enteredValues[field]?.trim() || null;
    const isConflict =
      enteredValue !== null && normalizeSearchText(enteredValue) !== normalizeSearchText(scannedValue);
    return [{ field, scannedValue, enteredValue, isConflict }];
  });
}

/** A card prints capitals, often without accents: the official spelling is used when there is only one. */
function resolveBirthCity(name: string): City {
  const officialNames = new Set(
    searchCommunes(name)
      .map((commune) => commune.name)
      .filter((officialName) => normalizeCommuneName(officialName) === normalizeCommuneName(name)),
  );
  const [officialName] = officialNames.size === 1 ? officialNames : [];
  return { name: officialName ?? name, postcode: '', isListed: officialName !== undefined };
}

/** Writes the values of `acceptedFields` and leaves every other field as it is. */
export function applyScannedValues(
  record: DraftRecord,
  scannedValues: ScannedValues,
  acceptedFields: ScannedField[],
): DraftRecord {
  function getAcceptedValue<Field extends ScannedField>(field: Field): ScannedValues[Field] | null {
    return acceptedFields.includes(field) ? scannedValues[field] : null;
  }

  const { dossier, deviceSecret } = record;
  const { deceased } = dossier;
  const birthCity = getAcceptedValue('birthCity');
  return {
    ...record,
    dossier: {
      ...dossier,
      deceased: {
        ...deceased,
        surname: getAcceptedValue('surname') ?? deceased.surname,
        usageName: getAcceptedValue('usageName') ?? deceased.usageName,
        firstNames: getAcceptedValue('firstNames') ?? deceased.firstNames,
        birthDate: getAcceptedValue('birthDate') ?? deceased.birthDate,
        sex: getAcceptedValue('sex') ?? deceased.sex,
        birthCity: birthCity === null ? deceased.birthCity : resolveBirthCity(birthCity),
      },
    },
    deviceSecret: {
      ...deviceSecret,
      idDocLabel: getAcceptedValue('idDocLabel') ?? deviceSecret.idDocLabel,
      idNumber: getAcceptedValue('idNumber') ?? deviceSecret.idNumber,
    },
  };
}

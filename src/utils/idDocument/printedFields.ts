export interface PrintedFields {
  surname: string | null;
  usageName: string | null;
  firstNames: string | null;
  birthCity: string | null;
}

/** What can follow a French label: its translation, a passport's field number and a colon. */
function buildLabelPattern(frenchLabel: string, englishLabel: string): RegExp {
  return new RegExp(`^(?:${frenchLabel})(?![\\p{L}'])[ /]*(?:${englishLabel})? *(?:\\(\\d\\))? *:? *`, 'iu');
}

const LABELS: Record<keyof PrintedFields, RegExp> = {
  surname: buildLabelPattern("noms?(?! ?d ?'? ?usage)(?: de naissance)?", 'surnames?'),
  usageName: buildLabelPattern("nom ?d ?'? ?usage|[eé]pou(?:se|x)|veu(?:ve|f)", 'alternate name'),
  firstNames: buildLabelPattern('pr[eé]nom(?:s| ?\\(s\\))?', 'given names?|forenames?'),
  birthCity: buildLabelPattern('lieu de naiss(?:ance|\\.)|[àa](?= ?:)', 'place of birth'),
};
const OTHER_LABEL =
  /^(sexe|nationalit[eé]|date d|n[eé]\(e\)|taille|signature|domicile|adresse|r[eé]publique|carte nationale|passeport|titre de s)/i;
const NAME_PATTERN = /^\p{L}[\p{L} ,'-]{0,99}$/u;
const CITY_PATTERN = /^\p{L}[\p{L}\d ,.'()-]{0,99}$/u;
const DEPARTMENT_SUFFIX = / *\( *\d[\dAB]{1,2} *\)$/;

function isLabel(line: string): boolean {
  return [...Object.values(LABELS), OTHER_LABEL].some((label) => label.test(line));
}

/** The value follows its label on the same line, or fills the next line. */
function readLabelledValue(lines: string[], label: RegExp, valuePattern: RegExp): string | null {
  const index = lines.findIndex((line) => label.test(line));
  if (index === -1) return null;
  const value = lines[index]?.replace(label, '') || (lines[index + 1] ?? '');
  return valuePattern.test(value) && !isLabel(value) ? value : null;
}

/** Reads the labelled values of a French ID card, passport or residence permit. None has a check digit. */
export function readPrintedFields(recognizedText: string): PrintedFields {
  const lines = recognizedText
    .normalize('NFC')
    .replace(/[’‘`]/g, "'")
    .split(/[\r\n]+/)
    .map((line) => line.replace(/\s+/g, ' ').trim())
    .filter((line) => line !== '');
  return {
    surname: readLabelledValue(lines, LABELS.surname, NAME_PATTERN),
    usageName: readLabelledValue(lines, LABELS.usageName, NAME_PATTERN),
    firstNames:
      readLabelledValue(lines, LABELS.firstNames, NAME_PATTERN)?.replace(/ ?, ?/g, ' ').trim() ?? null,
    birthCity:
      readLabelledValue(lines, LABELS.birthCity, CITY_PATTERN)?.replace(DEPARTMENT_SUFFIX, '') ?? null,
  };
}

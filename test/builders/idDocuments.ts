/** The recognised text of made-up documents, with correct check digits. */

export interface Specimen {
  surname: string;
  firstNames: string[];
  /** `YYMMDD`. */
  birthDigits: string;
  sex: 'F' | 'M';
}

const DEFAULT_SPECIMEN: Specimen = {
  surname: 'SPECIMEN',
  firstNames: ['HELENE', 'MARIE'],
  birthDigits: '340304',
  sex: 'F',
};

/** ICAO 9303: weights 7, 3, 1, with A as 10 and the filler as 0. */
function computeCheckDigit(text: string): number {
  const values = [...text].map((character) => (character === '<' ? 0 : parseInt(character, 36)));
  return values.reduce((sum, value, index) => sum + value * ([7, 3, 1][index % 3] ?? 0), 0) % 10;
}

function appendCheckDigit(text: string): string {
  return text + computeCheckDigit(text);
}

function fitField(text: string, length: number): string {
  return text.replace(/[ -]/g, '<').padEnd(length, '<').slice(0, length);
}

/** The zone of a national ID issued before 2021, numbered 120415300278. */
export function buildOldCardZone(overrides: Partial<Specimen> = {}): string {
  const { surname, firstNames, birthDigits, sex } = { ...DEFAULT_SPECIMEN, ...overrides };
  const firstLine = `IDFRA${fitField(surname, 25)}015021`;
  const secondLine =
    appendCheckDigit('120415300278') +
    fitField(firstNames.join('<<'), 14) +
    appendCheckDigit(birthDigits) +
    sex;
  return `${firstLine}\n${secondLine}${computeCheckDigit(firstLine + secondLine)}`;
}

/** The zone of a national ID issued since 2021, or with `IR` of a residence permit, numbered K7T0RW4M2. */
export function buildCardZone(overrides: Partial<Specimen> = {}, documentCode = 'ID'): string {
  const { surname, firstNames, birthDigits, sex } = { ...DEFAULT_SPECIMEN, ...overrides };
  const number = fitField(appendCheckDigit('K7T0RW4M2'), 25);
  const [birthDate, expiryDate] = [appendCheckDigit(birthDigits), appendCheckDigit('330915')];
  return [
    `${documentCode}FRA${number}`,
    fitField(`${birthDate}${sex}${expiryDate}FRA`, 29) + computeCheckDigit(number + birthDate + expiryDate),
    fitField(`${surname}<<${firstNames.join('<')}`, 30),
  ].join('\n');
}

/** The zone of a passport numbered 19XK04471. */
export function buildPassportZone(overrides: Partial<Specimen> = {}): string {
  const { surname, firstNames, birthDigits, sex } = { ...DEFAULT_SPECIMEN, ...overrides };
  const [number, birthDate, expiryDate] = ['19XK04471', birthDigits, '290620'].map(appendCheckDigit);
  const compositeDigit = computeCheckDigit(`${number}${birthDate}${expiryDate}`);
  return [
    fitField(`P<FRA${surname}<<${firstNames.join('<')}`, 44),
    `${fitField(`${number}FRA${birthDate}${sex}${expiryDate}`, 42)}0${compositeDigit}`,
  ].join('\n');
}

/** The front of the card whose back is `buildCardZone()`. */
export const CARD_FRONT_TEXT = `RÉPUBLIQUE FRANÇAISE
CARTE NATIONALE D’IDENTITÉ / IDENTITY CARD
NOM / Surname
SPÉCIMEN
Prénoms / Given names
Hélène, Marie
SEXE / Sex NATIONALITÉ / Nationality DATE DE NAISS. / Date of birth
F FRA 04 03 1934
LIEU DE NAISSANCE / Place of birth
AURILLAC
NOM D’USAGE / Alternate name
EXEMPLE
N° DU DOCUMENT / Document No.
K7T0RW4M2`;

/** The front of a card issued before 2021, which holds both the labels and the zone. */
export const OLD_CARD_TEXT = `RÉPUBLIQUE FRANÇAISE
CARTE NATIONALE D’IDENTITÉ N° : 120415300278 Nationalité Française
Nom : SPÉCIMEN
Épouse : EXEMPLE
Prénom(s) : HÉLÈNE, MARIE
Sexe : F Né(e) le : 04.03.1934
à : AURILLAC (15)
Taille : 1,62m
Signature du titulaire :
${buildOldCardZone()}`;

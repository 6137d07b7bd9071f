import type { CommuneAsset } from '../commune/communeIndex';
import { deserializeCommune } from '../commune/communeIndex';
import { formatCity, formatCityName, formatFirstNames, formatSurname } from './names';

const { lines }: CommuneAsset = require('../../../assets/communes.json');

test.each([
  ['delorme', 'DELORME'],
  ['  de la  fère-noël ', 'DE LA FÈRE-NOËL'],
  ['d’estaing', 'D’ESTAING'],
])('formats the surname %j as %s', (text, expected) => {
  expect(formatSurname(text)).toBe(expected);
});

test.each([
  ['jean-pierre', 'Jean-Pierre'],
  ['ÉLODIE  marie', 'Élodie Marie'],
  ['n’golo', 'N’Golo'],
  ["marc'harit", "Marc'harit"],
  ['e\u0301mile', 'Émile'],
])('formats the first names %j as %s', (text, expected) => {
  expect(formatFirstNames(text)).toBe(expected);
});

test.each([
  ['boulogne-sur-mer', 'Boulogne-sur-Mer'],
  ['LE PUY-EN-VELAY', 'Le Puy-en-Velay'],
  ['villeneuve-d’ascq', 'Villeneuve-d’Ascq'],
  ["l'haÿ-les-roses", "L'Haÿ-les-Roses"],
  ["PENMARC'H", "Penmarc'h"],
  ['rio de janeiro', 'Rio de Janeiro'],
  ['paris 15e', 'Paris 15e'],
])('formats the city %j as %s', (text, expected) => {
  expect(formatCityName(text)).toBe(expected);
});

test.each([
  ['lower case', (name: string) => name.toLowerCase()],
  ['capitals', (name: string) => name.toUpperCase()],
])('restores at least 99.6 percent of the official names from %s', (_, changeCase) => {
  const names = lines.map((line) => deserializeCommune(line).name);

  const restoredNames = names.filter((name) => formatCityName(changeCase(name)) === name);

  expect(restoredNames.length / names.length).toBeGreaterThanOrEqual(0.996);
});

test('prints a listed commune as listed', () => {
  expect(formatCity({ name: 'Entre-deux-Eaux', postcode: '88650', isListed: true })).toBe('Entre-deux-Eaux');
});

test('formats a commune that is not from the list', () => {
  expect(formatCity({ name: 'sidi bel abbès', postcode: '', isListed: false })).toBe('Sidi Bel Abbès');
});

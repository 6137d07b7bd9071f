import fc from 'fast-check';

import { type CommuneAsset, deserializeCommune } from './communeIndex';
import { convertCommuneToCity, searchCommunes } from './searchCommunes';

const { lines }: CommuneAsset = require('../../../assets/communes.json');

test.each([
  ['saint-flour', 'Saint-Flour'],
  ['St Flour', 'Saint-Flour'],
  ['flour', 'Saint-Flour'],
  ['Saint-Flour (15100)', 'Saint-Flour'],
  ['15100', 'Saint-Flour'],
  ['15 100', 'Saint-Flour'],
  ['STE-MAXIME', 'Sainte-Maxime'],
  ['st etienne', 'Saint-Étienne'],
  ['stras', 'Strasbourg'],
  ['mans', 'Le Mans'],
  ['villeneuve dascq', "Villeneuve-d'Ascq"],
  ['l’hay les roses', "L'Haÿ-les-Roses"],
  ['vandoeuvre', 'Vandœuvre-lès-Nancy'],
  ['paris 15e', 'Paris'],
  ['paris 15', 'Paris'],
  ['pointe a pitre', 'Pointe-à-Pitre'],
  ['y', 'Y'],
])('finds %j first as %s', (query, name) => {
  expect(searchCommunes(query)[0]?.name).toBe(name);
});

test('names the department of each homonym', () => {
  const homonyms = searchCommunes('saint denis').filter(({ name }) => name === 'Saint-Denis');

  expect(homonyms.map(({ departmentName }) => departmentName)).toEqual(
    expect.arrayContaining(['La Réunion', 'Seine-Saint-Denis', 'Aude', 'Gard']),
  );
});

test('narrows homonyms by department number', () => {
  expect(searchCommunes('sainte colombe 33')[0]).toMatchObject({
    name: 'Sainte-Colombe',
    departmentName: 'Gironde',
  });
});

test.each(['', ' - ', 'Tizi Ouzou'])('finds nothing for %j', (query) => {
  expect(searchCommunes(query)).toEqual([]);
});

test.each([
  ['the only postcode of a commune', 'aurillac', { name: 'Aurillac', postcode: '15000' }],
  ['no postcode when a commune has several', 'toulouse', { name: 'Toulouse', postcode: '' }],
  ['the postcode that was typed', '31500', { name: 'Toulouse', postcode: '31500' }],
])('fills %s', (_, query, expected) => {
  expect(searchCommunes(query).map(convertCommuneToCity)[0]).toEqual({ ...expected, isListed: true });
});

test('finds any commune by its name, and by any of its postcodes', () => {
  const property = fc.property(fc.nat(lines.length - 1), (index) => {
    const { name, departmentCode, postcodes } = deserializeCommune(lines[index] ?? '');
    for (const query of [name, ...postcodes]) {
      expect(searchCommunes(query)).toContainEqual(expect.objectContaining({ name, departmentCode }));
    }
  });

  fc.assert(property, { seed: 1, numRuns: 300 });
});

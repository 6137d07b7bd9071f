import fc from 'fast-check';

import { buildEntry } from '../../../test/builders/archive';
import { linkArchiveEntries } from './archiveItems';
import { buildArchiveSearchIndex, searchArchive } from './archiveSearch';

const index = buildArchiveSearchIndex(
  linkArchiveEntries([
    buildEntry(1, { surname: 'Delorme', interventionAt: '2027-01-10T00:20:00+01:00' }),
    buildEntry(2, {
      surname: 'Lefèvre',
      usageName: 'Vidal',
      firstNames: 'Hélène',
      cityName: 'L’Haÿ-les-Roses',
      interventionAt: '2027-01-01T17:48:00+01:00',
    }),
    buildEntry(3, { surname: 'Avril', cityName: 'Murat', interventionAt: '2026-10-01T06:12:00+02:00' }),
    buildEntry(4, { surname: 'Delormeau', cityName: 'Murat', interventionAt: '2026-04-03T23:37:00+02:00' }),
    buildEntry(5, { surname: 'Roche', cityName: 'Murat', interventionAt: '2026-01-10T12:00:00+01:00' }),
  ]),
);

function findSurnames(query: string) {
  return searchArchive(index, query).items.map((item) => item.summary?.surname);
}

test.each([
  ['10/01/2027', ['Delorme']],
  ['10.1.2027', ['Delorme']],
  ['10012027', ['Delorme']],
  ['10/01/27', ['Delorme']],
  ['2027-01-10', ['Delorme']],
  ['10 janvier 2027', ['Delorme']],
  ['1er janv. 2027', ['Lefèvre']],
  ['10/01', ['Delorme', 'Roche']],
  ['01/2027', ['Delorme', 'Lefèvre']],
  ['Janvier 2027', ['Delorme', 'Lefèvre']],
  ['january 2027', ['Delorme', 'Lefèvre']],
  ['2027', ['Delorme', 'Lefèvre']],
  ['11/01/2027', []],
  ['31/02/2027', []],
])('matches the date %s exactly', (query, expectedSurnames) => {
  expect(findSurnames(query)).toEqual(expectedSurnames);
});

test.each(['10/01/2027', '01/2027', 'janvier 2027'])(
  'keeps the dossier listed while %s is typed',
  (query) => {
    const prefixes = Array.from(query, (_, length) => query.slice(0, length + 1));
    const unambiguousPrefixes = prefixes.filter((prefix) => prefix.length > '01/2'.length);

    expect(unambiguousPrefixes.filter((prefix) => !findSurnames(prefix).includes('Delorme'))).toEqual([]);
  },
);

test.each(['LEFEVRE', 'lef', 'helene lefevre', 'vidal', "l'hay les roses"])(
  'matches %s without case or accents',
  (query) => {
    expect(findSurnames(query)).toEqual(['Lefèvre']);
  },
);

test('combines a commune and a date', () => {
  expect(findSurnames('murat 01/2026')).toEqual(['Roche']);
});

test('reads a month name as a surname too', () => {
  expect(findSurnames('avril')).toEqual(['Avril', 'Delormeau']);
});

test.each([
  ['lefebvre', 'Lefèvre'],
  ['delrome', 'Delorme'],
  ['dolorme 2027', 'Delorme'],
  ['rocje', 'Roche'],
])('catches the misspelling %s', (query, expectedSurname) => {
  expect(searchArchive(index, query).isApproximate).toBe(true);
  expect(findSurnames(query)).toContain(expectedSurname);
});

test('leaves close spellings out when a name matches as typed', () => {
  expect(findSurnames('delormeau')).toEqual(['Delormeau']);
});

test('finds nothing for an unrelated name', () => {
  expect(findSurnames('martin')).toEqual([]);
});

test('lists everything for a blank query', () => {
  expect(findSurnames('  ')).toHaveLength(5);
});

test('returns each dossier at most once for any text', () => {
  fc.assert(
    fc.property(
      fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^(mai|avril|[0-9/ ])*$/)),
      (query) => {
        const { items } = searchArchive(index, query);
        expect(new Set(items).size).toBe(items.length);
      },
    ),
    { seed: 7 },
  );
});

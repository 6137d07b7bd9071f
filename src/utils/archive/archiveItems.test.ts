import {
  buildCorrectionDraft,
  buildEntry,
  buildToken,
  readSealContent,
} from '../../../test/builders/archive';
import { buildDossierId, buildSeal } from '../../../test/builders/dossiers';
import { type ArchiveEntry, buildArchiveEntry } from './archiveEntry';
import { linkArchiveEntries } from './archiveItems';
import { buildArchiveRows, listArchivePeriods } from './archiveRows';

function findItem(entries: ArchiveEntry[], index: number) {
  return linkArchiveEntries(entries).find((item) => item.dossierId === buildDossierId(index));
}

test('links a correction and its original both ways', () => {
  const entries = [buildEntry(1), buildEntry(2, { supersededToken: buildToken(1) })];

  expect(findItem(entries, 1)?.correctionId).toBe(buildDossierId(2));
  expect(findItem(entries, 2)?.originalId).toBe(buildDossierId(1));
});

test('does not take a chain of corrections for duplicates', () => {
  const items = linkArchiveEntries([
    buildEntry(1),
    buildEntry(2, { supersededToken: buildToken(1) }),
    buildEntry(3, { supersededToken: buildToken(2) }),
  ]);

  expect(items.flatMap((item) => item.duplicateIds)).toEqual([]);
});

test('flags a draft and its copy when both were sealed', () => {
  const entries = [buildEntry(1), buildEntry(2, { sourceDossierId: buildDossierId(1) })];

  expect(findItem(entries, 1)?.duplicateIds).toEqual([buildDossierId(2)]);
  expect(findItem(entries, 2)?.duplicateIds).toEqual([buildDossierId(1)]);
});

test('does not flag a copy whose source was never sealed', () => {
  expect(findItem([buildEntry(2, { sourceDossierId: buildDossierId(1) })], 2)?.duplicateIds).toEqual([]);
});

test('flags two corrections of the same original', () => {
  const corrections = [2, 3].map((index) => buildEntry(index, { supersededToken: buildToken(1) }));

  expect(findItem([buildEntry(1), ...corrections], 2)?.duplicateIds).toEqual([buildDossierId(3)]);
});

test('sorts by instant, whatever the offset', () => {
  const items = linkArchiveEntries([
    buildEntry(1, { interventionAt: '2027-01-10T05:00:00+04:00' }),
    buildEntry(2, { interventionAt: '2027-01-09T23:00:00-04:00' }),
  ]);

  expect(items.map((item) => item.dossierId)).toEqual([buildDossierId(2), buildDossierId(1)]);
});

test('lists a seal that failed verification under its sealing time', () => {
  const entry = { ...buildEntry(1), summary: null };

  expect(findItem([entry], 1)?.listedAt).toBe(entry.sealedAt);
});

test('keeps a dossier superseded when its correction fails verification', () => {
  const original = buildSeal();
  const entries = [
    buildArchiveEntry(buildDossierId(1), original, readSealContent(original)),
    buildArchiveEntry(buildDossierId(2), buildSeal(buildCorrectionDraft(original)), null),
  ];

  expect(findItem(entries, 1)?.correctionId).toBe(buildDossierId(2));
});

test('lists an altered seal that names itself as the dossier it corrects', () => {
  const entry = { ...buildEntry(1, { supersededToken: buildToken(1) }), summary: null };

  expect(findItem([entry], 1)?.originId).toBe(buildDossierId(1));
});

describe('months', () => {
  const items = linkArchiveEntries([
    buildEntry(1, { interventionAt: '2027-01-01T00:30:00+01:00' }),
    buildEntry(2, { interventionAt: '2026-12-21T06:12:00+01:00' }),
    buildEntry(3, { interventionAt: '2026-12-03T23:37:00+01:00' }),
  ]);

  test('groups by the month at capture', () => {
    expect(buildArchiveRows(items).map((row) => row.key)).toEqual([
      '2027-01',
      buildDossierId(1),
      '2026-12',
      buildDossierId(2),
      buildDossierId(3),
    ]);
  });

  test('offers only the days that hold a dossier', () => {
    expect(listArchivePeriods(items, 'day', '2026-12')).toEqual(['2026-12-03', '2026-12-21']);
  });
});

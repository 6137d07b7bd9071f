import { buildEntry, buildToken, CORRECTED_AT, readSealContent } from '../../../test/builders/archive';
import {
  buildDoctorCalledDraft,
  buildDossierId,
  buildRefusedDraft,
  buildSeal,
} from '../../../test/builders/dossiers';
import { buildArchiveEntry, type ArchiveEntry } from './archiveEntry';
import { linkArchiveEntries } from './archiveItems';
import { filterCertificationsByWeek, getIsoWeek, listCertifications } from './weeklyDeclaration';

const WITHDRAWN_DECLARATION = {
  certDeclMode: 'paper',
  certDeclAt: '2027-01-10T03:18:00+01:00',
  declarationWithdrawnAt: '2027-01-10T03:19:00+01:00',
} as const;

function listDeclaredIds(entries: ArchiveEntry[], isoDate = '2027-01-10') {
  const certifications = listCertifications(linkArchiveEntries(entries));
  return filterCertificationsByWeek(certifications, getIsoWeek(isoDate)).map(({ dossierId }) => dossierId);
}

test('puts 1 January 2027 in week 53 of 2026', () => {
  expect(getIsoWeek('2027-01-01')).toEqual({
    year: 2026,
    number: 53,
    startDate: '2026-12-28',
    endDate: '2027-01-03',
  });
});

test('steps back from week 1 into the previous year', () => {
  expect(getIsoWeek('2027-01-04', -1)).toMatchObject({ year: 2026, number: 53 });
});

test('counts both sides of New Year in the week that spans it', () => {
  const entries = [
    '2026-12-27T23:59:00+01:00',
    '2026-12-28T00:00:00+01:00',
    '2027-01-03T23:59:00+01:00',
    '2027-01-04T00:00:00+01:00',
  ].map((certDeclAt, index) => buildEntry(index, { certDeclAt }));

  expect(listDeclaredIds(entries, '2026-12-31')).toEqual([buildDossierId(1), buildDossierId(2)]);
});

test('counts a Sunday night in Guadeloupe in its local week', () => {
  expect(listDeclaredIds([buildEntry(1, { certDeclAt: '2027-01-10T23:30:00-04:00' })])).toHaveLength(1);
});

test.each([buildRefusedDraft(WITHDRAWN_DECLARATION), buildDoctorCalledDraft(WITHDRAWN_DECLARATION)])(
  'does not count the outcome $outcome, even after a withdrawn declaration',
  (draft) => {
    const seal = buildSeal(draft);

    expect(listDeclaredIds([buildArchiveEntry(draft.id, seal, readSealContent(seal))])).toEqual([]);
  },
);

test('counts a corrected dossier once, in the week of its certificate', () => {
  const entries = [buildEntry(1), buildEntry(2, { supersededToken: buildToken(1) }, CORRECTED_AT)];

  expect(listDeclaredIds(entries)).toEqual([buildDossierId(2)]);
});

test('stops counting a certification that was corrected into a refusal', () => {
  const refusal = buildEntry(2, { supersededToken: buildToken(1), outcome: 'refused', certDeclAt: null });

  expect(listDeclaredIds([buildEntry(1), refusal])).toEqual([]);
});

test('counts once an intervention that two phones sealed', () => {
  const entries = [buildEntry(2, { sourceDossierId: buildDossierId(1) }, CORRECTED_AT), buildEntry(1)];

  expect(listDeclaredIds(entries)).toEqual([buildDossierId(2)]);
});

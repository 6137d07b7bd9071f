import { buildEntry, buildToken } from '../../../test/builders/archive';
import {
  buildCertifiedDraft,
  buildDictation,
  buildDoctorCalledDraft,
  buildDossierId,
  buildDraftRecord,
  buildFrozenDossier,
  buildNurse,
  SEALED_AT,
} from '../../../test/builders/dossiers';
import { linkArchiveEntries } from './archiveItems';
import { findSealBlocker, listSealWarnings } from './sealBlocker';

const CORRECTION_FIELDS = {
  supersededToken: buildToken(7),
  supersededSealedAt: SEALED_AT,
  correctionReason: 'Erreur',
};

test('lets a complete draft be sealed', () => {
  expect(findSealBlocker(buildDraftRecord(buildCertifiedDraft()), buildNurse(), [])).toBeNull();
});

test('blocks a draft with a missing item', () => {
  expect(findSealBlocker(buildDraftRecord(buildCertifiedDraft()), buildNurse({ rpps: null }), [])).toBe(
    'incomplete',
  );
});

test('blocks a draft whose dictation awaits its transcript', () => {
  const record = { ...buildDraftRecord(buildCertifiedDraft()), dictations: [buildDictation('queued')] };

  expect(findSealBlocker(record, buildNurse(), [])).toBe('pendingDictation');
});

test('blocks a correction whose original another phone has corrected', () => {
  const items = linkArchiveEntries([buildEntry(7), buildEntry(8, { supersededToken: buildToken(7) })]);
  const record = buildDraftRecord(buildCertifiedDraft(CORRECTION_FIELDS));

  expect(findSealBlocker(record, buildNurse(), items)).toBe('alreadyCorrected');
});

test('warns when a correction changes the outcome', () => {
  const { content } = buildFrozenDossier(buildDoctorCalledDraft(CORRECTION_FIELDS));

  expect(listSealWarnings(content, linkArchiveEntries([buildEntry(7)]))).toEqual(['outcomeChanged']);
});

test('warns when the source of a copy is already sealed', () => {
  const { content } = buildFrozenDossier(buildCertifiedDraft({ sourceDossierId: buildDossierId(7) }));

  expect(listSealWarnings(content, linkArchiveEntries([buildEntry(7)]))).toEqual(['sealedElsewhere']);
});

test.each([
  ['estimated', ['deathTimeMissing']],
  ['unknown', []],
] as const)('lists the warnings of an empty time of death that is %s', (deathTimePrecision, expected) => {
  const { content } = buildFrozenDossier(buildCertifiedDraft({ deathTime: null, deathTimePrecision }));

  expect(listSealWarnings(content, [])).toEqual(expected);
});

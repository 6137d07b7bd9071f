import { buildCallLog, buildCertifiedDraft, buildDraft } from '../../../test/builders/dossiers';
import type { DossierData } from '../seal/v1/dossier';
import { listTimeConflicts } from './timeConflicts';

const NOW = '2027-12-31T12:00:00+01:00';

function listFieldPairs(dossier: DossierData, now = NOW): string[][] {
  return listTimeConflicts(dossier, now).map(({ first, second }) => [first.field, second.field]);
}

test('finds no conflict in an ordinary night', () => {
  expect(listFieldPairs(buildCertifiedDraft())).toEqual([]);
});

test.each([
  [{ deathTime: '2027-01-10T03:05:00+01:00' }, ['deathTime', 'examinedAt']],
  [{ examinedAt: '2027-01-10T03:15:00+01:00' }, ['examinedAt', 'decisionAt']],
  [{ certDeclAt: '2027-01-10T03:05:00+01:00' }, ['decisionAt', 'certDeclAt']],
  [{ callLogs: [buildCallLog({ calledAt: '2027-01-10T02:00:00+01:00' })] }, ['callTime', 'calledAt']],
])('points out %j', (overrides, expectedPair) => {
  expect(listFieldPairs(buildCertifiedDraft(overrides))).toEqual([expectedPair]);
});

test('points out once a 23:50 call entered with the next day’s date', () => {
  const dossier = buildCertifiedDraft({ callTime: '2027-01-10T23:50:00+01:00' });

  expect(listFieldPairs(dossier)).toEqual([['callTime', 'examinedAt']]);
});

test('points out a time in the future', () => {
  expect(listFieldPairs(buildDraft(), '2027-01-10T02:00:00+01:00')).toEqual([['callTime', 'now']]);
});

test('accepts a death that follows the call', () => {
  expect(listFieldPairs(buildCertifiedDraft({ deathTime: '2027-01-10T02:55:00+01:00' }))).toEqual([]);
});

test('ignores the seconds', () => {
  const dossier = buildDraft({
    callTime: '2027-01-10T03:02:45+01:00',
    examinedAt: '2027-01-10T03:02:00+01:00',
  });

  expect(listFieldPairs(dossier)).toEqual([]);
});

test('ignores a withdrawn declaration', () => {
  const dossier = buildCertifiedDraft({
    decisionAt: '2027-01-10T04:00:00+01:00',
    declarationWithdrawnAt: NOW,
  });

  expect(listFieldPairs(dossier)).toEqual([]);
});

describe.each([
  ['Paris as the clocks go forward', '2027-03-28T01:55:00+01:00', '2027-03-28T03:05:00+02:00'],
  ['Paris as the clocks go back', '2027-10-31T02:50:00+02:00', '2027-10-31T02:10:00+01:00'],
  ['Guadeloupe across midnight', '2027-01-09T23:50:00-04:00', '2027-01-10T00:10:00-04:00'],
  ['Réunion, continued from Paris', '2027-01-10T02:00:00+04:00', '2027-01-09T23:30:00+01:00'],
])('in %s', (_, earlierTime, laterTime) => {
  test('accepts a call before the examination', () => {
    expect(listFieldPairs(buildDraft({ callTime: earlierTime, examinedAt: laterTime }))).toEqual([]);
  });

  test('points out a call after the examination', () => {
    expect(listFieldPairs(buildDraft({ callTime: laterTime, examinedAt: earlierTime }))).toEqual([
      ['callTime', 'examinedAt'],
    ]);
  });
});

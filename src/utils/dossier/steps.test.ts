import {
  buildCallLog,
  buildCertifiedDraft,
  buildDoctorCalledDraft,
  buildDraft,
  buildExaminedDraft,
  buildPreparedDraft,
  buildRefusedDraft,
} from '../../../test/builders/dossiers';
import { getDraftStatus } from './draftStatus';
import { PHASES } from './schema';
import { advancePhase, canRecordObstacle, getNextStep, listSteps, listStepsUpTo } from './steps';

test('takes a certification through every step', () => {
  expect(listSteps(buildCertifiedDraft())).toEqual(PHASES);
});

test('skips the declaration when a doctor takes over', () => {
  expect(getNextStep(buildDoctorCalledDraft(), 'handover')).toBe('summary');
});

test('skips the identity after a forensic obstacle', () => {
  expect(getNextStep(buildExaminedDraft({ outcome: 'refused' }), 'decision')).toBe('summary');
});

test.each([
  ['an unanswered scope check', buildPreparedDraft(), 'arrival'],
  ['an open decision', buildExaminedDraft(), 'decision'],
  ['a referral without a call', buildDoctorCalledDraft({ callLogs: [] }), 'decision'],
  [
    'a referral with only a police call',
    buildDoctorCalledDraft({ callLogs: [buildCallLog({ callRecipient: 'police' })] }),
    'decision',
  ],
] as const)('stops at %s', (_, dossier, phase) => {
  expect(getNextStep(dossier, phase)).toBeNull();
});

test('never blocks entry on an empty form', () => {
  expect(getNextStep(buildDraft(), 'preparation')).toBe('arrival');
});

test('keeps the furthest step when an earlier one is revisited', () => {
  expect(advancePhase(buildExaminedDraft(), 'arrival').phase).toBe('decision');
});

test('leaves the steps not yet reached out of the history of the summary', () => {
  expect(listStepsUpTo(buildDraft(), 'summary')).toEqual(['preparation', 'summary']);
});

test('offers the forensic obstacle from the decision on', () => {
  expect(PHASES.filter((phase) => canRecordObstacle(buildCertifiedDraft({ phase })))).toEqual([
    'decision',
    'identity',
    'handover',
    'declaration',
    'summary',
  ]);
});

test.each([
  ['decision', buildExaminedDraft()],
  ['to_declare', buildCertifiedDraft({ certDeclMode: null, certDeclAt: null })],
  ['to_seal', buildCertifiedDraft()],
  ['refusal_to_seal', buildRefusedDraft()],
  ['correction', buildCertifiedDraft({ supersededSealedAt: '2027-01-10T03:21:00+01:00' })],
])('reports the status %s', (expectedStatus, dossier) => {
  expect(getDraftStatus(dossier)).toBe(expectedStatus);
});

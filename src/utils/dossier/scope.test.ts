import {
  buildCertifiedDraft,
  buildNurse,
  buildPreparedDraft,
  buildRefusedDraft,
} from '../../../test/builders/dossiers';
import { CONDITION_KEYS } from '../seal/v1/dossier';
import { listMissingItems } from '../seal/v1/requirements';
import { answerScopeCondition, correctScopeAnswer, getRefusalKind } from './scope';
import { listSteps } from './steps';

const NOW = '2027-01-10T03:30:00+01:00';

test.each([
  ['nurse_authorised', 'out_of_scope'],
  ['deceased_adult', 'out_of_scope'],
  ['private_location', 'out_of_scope'],
  ['non_violent_death', 'forensic_obstacle'],
  ['no_suspicious_circumstances', 'forensic_obstacle'],
] as const)('classifies a "no" to %s as %s', (conditionKey, expectedKind) => {
  expect(getRefusalKind(answerScopeCondition(buildPreparedDraft(), conditionKey, false, NOW))).toBe(
    expectedKind,
  );
});

test('refuses the dossier at the time of the "no"', () => {
  const dossier = answerScopeCondition(buildPreparedDraft(), 'deceased_adult', false, NOW);

  expect(dossier).toMatchObject({ outcome: 'refused', decisionAt: NOW, phase: 'summary' });
});

test('asks nothing else after a "no"', () => {
  const dossier = answerScopeCondition(buildPreparedDraft(), 'deceased_adult', false, NOW);

  expect(listSteps(dossier)).toEqual(['preparation', 'summary']);
  expect(listMissingItems(dossier, buildNurse())).toEqual([]);
});

test('ignores an answer tapped after a "no"', () => {
  const dossier = buildRefusedDraft();

  expect(answerScopeCondition(dossier, 'non_violent_death', true, NOW)).toBe(dossier);
});

test('records one event when the last condition is met', () => {
  const dossier = [...CONDITION_KEYS, ...CONDITION_KEYS].reduce(
    (result, conditionKey) => answerScopeCondition(result, conditionKey, true, NOW),
    buildPreparedDraft(),
  );

  expect(dossier.events.map((event) => event.eventType)).toEqual(['created', 'scope_confirmed']);
});

test('reopens the question and the decision when a mis-tap is corrected', () => {
  expect(correctScopeAnswer(buildRefusedDraft(), NOW)).toMatchObject({
    scopeChecks: [],
    outcome: null,
    decisionAt: null,
    phase: 'arrival',
  });
});

test('records the correction of a mis-tap as an event', () => {
  expect(correctScopeAnswer(buildRefusedDraft(), NOW).events.at(-1)).toEqual({
    eventType: 'scope_answer_corrected',
    occurredAt: NOW,
    detail: 'non_violent_death',
  });
});

test('turns a certification into a refusal when an earlier answer becomes "no"', () => {
  expect(answerScopeCondition(buildCertifiedDraft(), 'deceased_adult', false, NOW)).toMatchObject({
    outcome: 'refused',
    identityWithdrawnAt: NOW,
    declarationWithdrawnAt: NOW,
  });
});

import {
  buildCertifiedDraft,
  buildDeceased,
  buildDoctorCalledDraft,
  buildDraft,
  buildExaminedDraft,
  buildNurse,
  buildPreparedDraft,
} from '../../../test/builders/dossiers';
import { listMissingItems } from '../seal/v1/requirements';
import { recordDecision, recordForensicObstacle } from './decision';
import { declareCertificate } from './declaration';
import { updatePlaceOfDeath } from './preparation';
import { listWithdrawnItems } from './withdrawal';

const NOW = '2027-01-10T03:30:00+01:00';
const LATER = '2027-01-10T03:45:00+01:00';

function buildRecertifiedDraft() {
  return recordDecision(recordForensicObstacle(buildCertifiedDraft(), 'Plaie', NOW), 'certified', NOW);
}

test('timestamps the decision', () => {
  expect(recordDecision(buildExaminedDraft(), 'certified', NOW)).toMatchObject({
    outcome: 'certified',
    decisionAt: NOW,
  });
});

test('keeps the time when the same outcome is chosen again', () => {
  const dossier = buildCertifiedDraft();

  expect(recordDecision(dossier, 'certified', NOW)).toBe(dossier);
});

test('accepts no decision before the scope check', () => {
  expect(recordDecision(buildPreparedDraft(), 'certified', NOW).outcome).toBeNull();
});

test('keeps earlier decisions as events', () => {
  const dossier = recordDecision(
    recordDecision(buildExaminedDraft(), 'doctor_called', NOW),
    'certified',
    LATER,
  );

  expect(dossier.events.slice(1)).toEqual([
    { eventType: 'decision_recorded', occurredAt: NOW, detail: 'doctor_called' },
    { eventType: 'decision_recorded', occurredAt: LATER, detail: 'certified' },
  ]);
});

test('keeps the calls when the nurse certifies after calling a doctor', () => {
  expect(recordDecision(buildDoctorCalledDraft(), 'certified', NOW).callLogs).toHaveLength(1);
});

test('keeps the identity and the declaration, marked as withdrawn, after a late obstacle', () => {
  expect(recordForensicObstacle(buildCertifiedDraft(), 'Plaie', NOW)).toMatchObject({
    outcome: 'refused',
    refusalReason: 'Plaie',
    deceased: buildDeceased(),
    identityWithdrawnAt: NOW,
    certDeclMode: 'electronic',
    declarationWithdrawnAt: NOW,
  });
});

test('does not count a prefilled home address as an identity', () => {
  const dossier = updatePlaceOfDeath(buildDraft(), { locationType: 'home', address: '12 rue des Lacs' });

  expect(listWithdrawnItems(dossier, 'refused')).toEqual([]);
});

test('withdraws only the declaration when a certification is referred to a doctor', () => {
  expect(listWithdrawnItems(buildCertifiedDraft(), 'doctor_called')).toEqual(['declaration']);
});

test('needs a new declaration when the nurse certifies again after a withdrawal', () => {
  expect(listMissingItems(buildRecertifiedDraft(), buildNurse())).toEqual(['certificateDeclaration']);
});

test('gives a new declaration its own time', () => {
  expect(declareCertificate(buildRecertifiedDraft(), 'electronic', LATER)).toMatchObject({
    certDeclAt: LATER,
    declarationWithdrawnAt: null,
  });
});

test('erases the refusal reason when the nurse certifies after all', () => {
  expect(buildRecertifiedDraft().refusalReason).toBe('');
});

test('keeps the time of the declaration when only its mode changes', () => {
  const dossier = buildCertifiedDraft();

  expect(declareCertificate(dossier, 'paper', LATER)).toMatchObject({
    certDeclMode: 'paper',
    certDeclAt: dossier.certDeclAt,
  });
});

test('accepts a declaration for a certification only', () => {
  expect(declareCertificate(buildDoctorCalledDraft(), 'paper', NOW).certDeclMode).toBeNull();
});

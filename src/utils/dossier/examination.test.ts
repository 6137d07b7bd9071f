import { buildExaminedDraft, SEALED_AT } from '../../../test/builders/dossiers';
import { OBSERVATION_KEYS } from '../seal/v1/dossier';
import {
  acknowledgeRespect,
  OBSERVATION_GROUPS,
  setDeathTimePrecision,
  toggleObservation,
} from './examination';
import { markPositionUnavailable, recordPosition, shouldRequestPosition } from './position';

const NOW = '2027-01-10T03:30:00+01:00';
const POSITION = { latitude: 48.85, longitude: 2.35, accuracyM: 8 };
const NO_POSITION = { gpsStatus: 'not_requested', gpsLat: null, gpsLng: null, gpsAccuracyM: null } as const;

test('offers every observation exactly once', () => {
  expect(OBSERVATION_GROUPS.flatMap((group) => [...group.observationKeys])).toEqual(OBSERVATION_KEYS);
});

test('unchecks an observation that is toggled twice', () => {
  const dossier = buildExaminedDraft();

  expect(toggleObservation(toggleObservation(dossier, 'cooling'), 'cooling')).toEqual(dossier);
});

test('starts the examination at the end of the moment of respect', () => {
  const dossier = buildExaminedDraft({ respectAcknowledgedAt: null, examinedAt: null });

  expect(acknowledgeRespect(dossier, NOW)).toMatchObject({ respectAcknowledgedAt: NOW, examinedAt: NOW });
});

test('keeps the time of the examination when the moment of respect is revisited', () => {
  const dossier = buildExaminedDraft();

  expect(acknowledgeRespect(dossier, NOW)).toBe(dossier);
});

test('never gives a correction the current time as its examination time', () => {
  const dossier = buildExaminedDraft({
    supersededSealedAt: SEALED_AT,
    respectAcknowledgedAt: null,
    examinedAt: null,
  });

  expect(acknowledgeRespect(dossier, NOW).examinedAt).toBeNull();
});

test('estimates no time of death', () => {
  const dossier = buildExaminedDraft({ deathTime: null, deathTimePrecision: null });

  expect(setDeathTimePrecision(dossier, 'estimated').deathTime).toBeNull();
});

test('clears the time of death once it is unknown', () => {
  expect(setDeathTimePrecision(buildExaminedDraft(), 'unknown').deathTime).toBeNull();
});

describe('position', () => {
  test('is recorded with its accuracy', () => {
    expect(recordPosition(buildExaminedDraft(NO_POSITION), POSITION, NOW)).toMatchObject({
      gpsStatus: 'recorded',
      gpsLat: 48.85,
      gpsLng: 2.35,
      gpsAccuracyM: 8,
    });
  });

  test('is never replaced', () => {
    const dossier = buildExaminedDraft();

    expect(recordPosition(markPositionUnavailable(dossier), POSITION, NOW)).toBe(dossier);
  });

  test('is requested automatically only once', () => {
    const dossier = buildExaminedDraft(NO_POSITION);

    expect([dossier, markPositionUnavailable(dossier)].map(shouldRequestPosition)).toEqual([true, false]);
  });

  test('is never recorded for a correction', () => {
    const dossier = buildExaminedDraft({ ...NO_POSITION, supersededSealedAt: SEALED_AT });

    expect(recordPosition(dossier, POSITION, NOW)).toBe(dossier);
  });
});

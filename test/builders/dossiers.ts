import { createDeviceSecret, createDraft } from '../../src/utils/dossier/createDraft';
import type { DeviceSecret, Dictation, DraftDossier, DraftRecord } from '../../src/utils/dossier/schema';
import type { Nurse } from '../../src/utils/nurse/schema';
import { freezeDossier, type FrozenDossier } from '../../src/utils/seal/freezeDossier';
import { createSeal, type Seal } from '../../src/utils/seal/seal';
import { type CallLog, CONDITION_KEYS, type Deceased } from '../../src/utils/seal/v1/dossier';

export const AUTH_UID = 'nurse-1';
export const DEVICE_ID = '00000000-0000-4000-8000-00000000d001';
export const DOSSIER_ID = '00000000-0000-4000-8000-000000000001';
export const DICTATION_ID = '00000000-0000-4000-8000-00000000a001';
export const SEALED_AT = '2027-01-10T03:21:00+01:00';
const SAINT_FLOUR = { name: 'Saint-Flour', postcode: '15100', isListed: true };

export function buildDossierId(index: number): string {
  return `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

/** A cursive loop of 300 points followed by an underline, the size of a real signature. */
export function buildSignatureStrokes(): string[] {
  const loopPoints = Array.from({ length: 300 }, (_, index) => {
    const angle = index / 7;
    const amplitude = 40 + 110 * Math.exp(-index / 70);
    const x = 150 + index * 2 + 45 * Math.cos(angle) + 0.3 * amplitude * Math.sin(angle);
    return `${Math.round(x)},${Math.round(200 - amplitude * Math.sin(angle))}`;
  });
  const underlinePoints = Array.from({ length: 60 }, (_, index) => `${170 + index * 10},${345 - index}`);
  return [loopPoints.join(' '), underlinePoints.join(' ')];
}

export function buildNurse(overrides: Partial<Nurse> = {}): Nurse {
  return {
    authUid: AUTH_UID,
    surname: 'Bonnet',
    firstName: 'Claire',
    rpps: '99700123450',
    city: SAINT_FLOUR,
    signatureStrokes: buildSignatureStrokes(),
    signatureVersion: 2,
    createdAt: '2026-09-01T09:00:00+02:00',
    updatedAt: '2026-09-01T09:00:00+02:00',
    ...overrides,
  };
}

export function buildDeceased(overrides: Partial<Deceased> = {}): Deceased {
  return {
    surname: 'Delorme',
    usageName: '',
    firstNames: 'Jeanne Marie',
    birthDate: '1934-03-04',
    birthCity: { name: 'Aurillac', postcode: '15000', isListed: true },
    sex: 'F',
    homeAddress: '12 rue des Lacs',
    homeCity: SAINT_FLOUR,
    homeAddressConfirmed: true,
    ...overrides,
  };
}

export function buildCallLog(overrides: Partial<CallLog> = {}): CallLog {
  return {
    id: '00000000-0000-4000-8000-00000000c001',
    calledAt: '2027-01-10T03:10:00+01:00',
    callRecipient: 'attending_doctor',
    reached: true,
    note: 'Se déplace dans l’heure.',
    ...overrides,
  };
}

export function buildDraft(overrides: Partial<DraftDossier> = {}): DraftDossier {
  const createdAt = '2027-01-10T02:41:00+01:00';
  return {
    ...createDraft({ id: DOSSIER_ID, authUid: AUTH_UID, deviceId: DEVICE_ID, createdAt }),
    ...overrides,
  };
}

export function buildPreparedDraft(overrides: Partial<DraftDossier> = {}): DraftDossier {
  return buildDraft({
    phase: 'arrival',
    callTimeConfirmed: true,
    callerRole: 'family',
    locationType: 'home',
    address: '12 rue des Lacs',
    deathCity: SAINT_FLOUR,
    contextText: 'Suivie à domicile en soins palliatifs. Sa fille est présente.',
    ...overrides,
  });
}

export function buildExaminedDraft(overrides: Partial<DraftDossier> = {}): DraftDossier {
  return buildPreparedDraft({
    phase: 'decision',
    scopeChecks: CONDITION_KEYS.map((conditionKey) => ({
      conditionKey,
      answer: true,
      answeredAt: '2027-01-10T02:58:00+01:00',
    })),
    respectAcknowledgedAt: '2027-01-10T03:00:00+01:00',
    observations: ['no_pulse', 'no_breathing', 'fixed_dilated_pupils', 'examined_for_injuries'],
    datingChoice: 'recent',
    examinedAt: '2027-01-10T03:02:00+01:00',
    deathTime: '2027-01-10T02:30:00+01:00',
    deathTimePrecision: 'actual',
    gpsStatus: 'recorded',
    gpsLat: 45.0336,
    gpsLng: 3.0928,
    gpsAccuracyM: 12,
    ...overrides,
  });
}

export function buildCertifiedDraft(overrides: Partial<DraftDossier> = {}): DraftDossier {
  return buildExaminedDraft({
    phase: 'summary',
    outcome: 'certified',
    decisionAt: '2027-01-10T03:09:00+01:00',
    deceased: buildDeceased(),
    batteryProsthesis: false,
    familyInformed: true,
    notifiedParties: ['attending_doctor'],
    funeralContactRole: 'family',
    certDeclMode: 'electronic',
    certDeclAt: '2027-01-10T03:18:00+01:00',
    ...overrides,
  });
}

export function buildDoctorCalledDraft(overrides: Partial<DraftDossier> = {}): DraftDossier {
  return buildCertifiedDraft({
    outcome: 'doctor_called',
    callLogs: [buildCallLog()],
    certDeclMode: null,
    certDeclAt: null,
    ...overrides,
  });
}

export function buildRefusedDraft(overrides: Partial<DraftDossier> = {}): DraftDossier {
  const answeredAt = '2027-01-10T02:58:00+01:00';
  return buildPreparedDraft({
    phase: 'summary',
    scopeChecks: [{ conditionKey: 'non_violent_death', answer: false, answeredAt }],
    outcome: 'refused',
    decisionAt: answeredAt,
    callLogs: [buildCallLog({ callRecipient: 'samu' })],
    ...overrides,
  });
}

export function buildDeviceSecret(overrides: Partial<DeviceSecret> = {}): DeviceSecret {
  return { ...createDeviceSecret('ab'.repeat(32)), ...overrides };
}

export function buildDictation(status: Dictation['status']): Dictation {
  return {
    id: DICTATION_ID,
    recordedAt: '2027-01-10T02:45:00+01:00',
    durationMs: 42_000,
    failureCount: 0,
    status,
  };
}

export function buildDraftRecord(dossier = buildDraft(), deviceSecret = buildDeviceSecret()): DraftRecord {
  return { dossier, deviceSecret, dictations: [] };
}

export function buildFrozenDossier(dossier = buildCertifiedDraft(), nurse = buildNurse()): FrozenDossier {
  return freezeDossier({
    dossier,
    nurse,
    deviceSecret: buildDeviceSecret(),
    nonce: new Uint8Array(32).fill(7),
  });
}

export function buildSeal(dossier = buildCertifiedDraft(), nurse = buildNurse(), sealedAt = SEALED_AT): Seal {
  return createSeal(buildFrozenDossier(dossier, nurse), sealedAt);
}

/** Changes the surname in the content, and leaves the fingerprints and the token as they are. */
export function alterSeal(seal: Seal): Seal {
  return { ...seal, sealedContent: seal.sealedContent.replace('Delorme', 'Dupont') };
}

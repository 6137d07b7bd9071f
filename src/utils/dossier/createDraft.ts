import type { City } from '../seal/v1/fields';
import type { DeviceSecret, DraftDossier } from './schema';

export const EMPTY_CITY: City = { name: '', postcode: '', isListed: false };

export function createDeviceSecret(hmacKey: string): DeviceSecret {
  return { hmacKey, ssn: '', idNumber: '', idDocLabel: '' };
}

/** Creates an empty draft whose call time is prefilled with `createdAt`. */
export function createDraft({
  id,
  authUid,
  deviceId,
  createdAt,
}: Pick<DraftDossier, 'id' | 'authUid' | 'deviceId' | 'createdAt'>): DraftDossier {
  return {
    id,
    authUid,
    deviceId,
    status: 'draft',
    phase: 'preparation',
    createdAt,
    updatedAt: createdAt,
    sourceDossierId: null,
    supersededToken: null,
    supersededSealedAt: null,
    correctionReason: '',
    callTime: createdAt,
    callTimeConfirmed: false,
    callerRole: null,
    locationType: null,
    address: '',
    deathCity: EMPTY_CITY,
    contextText: '',
    scopeChecks: [],
    respectAcknowledgedAt: null,
    observations: [],
    datingChoice: null,
    examinedAt: null,
    deathTime: null,
    deathTimePrecision: null,
    gpsStatus: 'not_requested',
    gpsLat: null,
    gpsLng: null,
    gpsAccuracyM: null,
    outcome: null,
    decisionAt: null,
    refusalReason: '',
    callLogs: [],
    deceased: {
      surname: '',
      usageName: '',
      firstNames: '',
      birthDate: null,
      birthCity: EMPTY_CITY,
      sex: null,
      homeAddress: '',
      homeCity: EMPTY_CITY,
      homeAddressConfirmed: false,
    },
    identityWithdrawnAt: null,
    batteryProsthesis: null,
    familyInformed: null,
    notifiedParties: [],
    funeralContactRole: null,
    certDeclMode: null,
    certDeclAt: null,
    declarationWithdrawnAt: null,
    events: [{ eventType: 'created', occurredAt: createdAt, detail: null }],
  };
}

import { z } from 'zod';

import { MAX_CALL_COUNT, MAX_CONTEXT_LENGTH, MAX_EVENT_COUNT } from '../../limits';
import { citySchema, idSchema, textSchema, timestampSchema } from './fields';

export const OUTCOMES = ['certified', 'doctor_called', 'refused'] as const;
export const CONDITION_KEYS = [
  'nurse_authorised',
  'deceased_adult',
  'private_location',
  'non_violent_death',
  'no_suspicious_circumstances',
] as const;
export const OBSERVATION_KEYS = [
  'no_pulse',
  'no_breathing',
  'no_response',
  'no_reflexes',
  'no_muscle_tone',
  'fixed_dilated_pupils',
  'cooling',
  'rigidity',
  'lividity',
  'green_abdominal_patch',
  'examined_for_injuries',
] as const;
export const CALLER_ROLES = ['family', 'samu', 'care_home', 'other'] as const;
export const LOCATION_TYPES = ['home', 'care_home', 'public_hospital', 'private_hospital', 'other'] as const;
export const DATING_CHOICES = ['recent', 'older', 'unknown'] as const;
export const DEATH_TIME_PRECISIONS = ['actual', 'estimated', 'unknown'] as const;
export const CALL_RECIPIENTS = ['attending_doctor', 'other_doctor', 'samu', 'police'] as const;
export const NOTIFIED_PARTIES = ['attending_doctor', 'coordinating_doctor', 'facility_director'] as const;
export const FUNERAL_CONTACT_ROLES = ['family', 'facility', 'nurse', 'none'] as const;
export const DECLARATION_MODES = ['electronic', 'paper'] as const;
export const DOSSIER_EVENT_TYPES = [
  'created',
  'copied_from_other_device',
  'correction_opened',
  'call_time_confirmed',
  'scope_confirmed',
  'scope_failed',
  'scope_answer_corrected',
  'respect_acknowledged',
  'position_recorded',
  'decision_recorded',
  'call_logged',
  'call_removed',
  'certificate_declared',
  'identity_withdrawn',
  'declaration_withdrawn',
] as const;

export const scopeCheckSchema = z.strictObject({
  conditionKey: z.enum(CONDITION_KEYS),
  answer: z.boolean(),
  answeredAt: timestampSchema,
});

export const callLogSchema = z.strictObject({
  id: idSchema,
  calledAt: timestampSchema,
  callRecipient: z.enum(CALL_RECIPIENTS),
  reached: z.boolean(),
  note: textSchema,
});

export const deceasedSchema = z.strictObject({
  /** Birth name. */
  surname: textSchema,
  usageName: textSchema,
  firstNames: textSchema,
  /** `YYYY-MM-DD`, `YYYY-MM` or `YYYY`. */
  birthDate: z.union([z.iso.date(), z.string().regex(/^\d{4}(-(0[1-9]|1[0-2]))?$/)]).nullable(),
  birthCity: citySchema,
  sex: z.enum(['F', 'M']).nullable(),
  homeAddress: textSchema,
  homeCity: citySchema,
  /** False while the home address is only prefilled from the place of death. */
  homeAddressConfirmed: z.boolean(),
});

export const dossierEventSchema = z.strictObject({
  eventType: z.enum(DOSSIER_EVENT_TYPES),
  occurredAt: timestampSchema,
  /** The outcome, condition, recipient or mode that the event concerns. Never free text. */
  detail: z.enum([...OUTCOMES, ...CONDITION_KEYS, ...CALL_RECIPIENTS, ...DECLARATION_MODES]).nullable(),
});

/** The allow-list of dossier fields that a version 1 seal covers. */
export const dossierDataSchema = z.strictObject({
  createdAt: timestampSchema,
  /** The draft of another device that this dossier continues. */
  sourceDossierId: idSchema.nullable(),
  /** `sealedAt` of the dossier that this correction supersedes. */
  supersededSealedAt: timestampSchema.nullable(),
  correctionReason: textSchema,

  callTime: timestampSchema.nullable(),
  callTimeConfirmed: z.boolean(),
  callerRole: z.enum(CALLER_ROLES).nullable(),
  locationType: z.enum(LOCATION_TYPES).nullable(),
  address: textSchema,
  deathCity: citySchema,
  contextText: z.string().max(MAX_CONTEXT_LENGTH),

  scopeChecks: z.array(scopeCheckSchema).max(CONDITION_KEYS.length),
  respectAcknowledgedAt: timestampSchema.nullable(),
  observations: z.array(z.enum(OBSERVATION_KEYS)).max(OBSERVATION_KEYS.length),
  datingChoice: z.enum(DATING_CHOICES).nullable(),
  examinedAt: timestampSchema.nullable(),
  deathTime: timestampSchema.nullable(),
  deathTimePrecision: z.enum(DEATH_TIME_PRECISIONS).nullable(),
  gpsStatus: z.enum(['not_requested', 'recorded', 'unavailable']),
  gpsLat: z.number().min(-90).max(90).nullable(),
  gpsLng: z.number().min(-180).max(180).nullable(),
  gpsAccuracyM: z.number().nonnegative().nullable(),

  outcome: z.enum(OUTCOMES).nullable(),
  decisionAt: timestampSchema.nullable(),
  /** Free text of a forensic refusal. The reason of a scope refusal is its failed condition. */
  refusalReason: textSchema,
  callLogs: z.array(callLogSchema).max(MAX_CALL_COUNT),

  deceased: deceasedSchema,
  /** Set when a refusal follows an entered identity, which stays sealed and prints nowhere. */
  identityWithdrawnAt: timestampSchema.nullable(),

  batteryProsthesis: z.boolean().nullable(),
  familyInformed: z.boolean().nullable(),
  notifiedParties: z.array(z.enum(NOTIFIED_PARTIES)).max(NOTIFIED_PARTIES.length),
  funeralContactRole: z.enum(FUNERAL_CONTACT_ROLES).nullable(),

  certDeclMode: z.enum(DECLARATION_MODES).nullable(),
  certDeclAt: timestampSchema.nullable(),
  /** Set when another outcome follows a declaration, which stays sealed and prints nowhere. */
  declarationWithdrawnAt: timestampSchema.nullable(),

  events: z.array(dossierEventSchema).max(MAX_EVENT_COUNT),
});

export type Outcome = (typeof OUTCOMES)[number];
export type ConditionKey = (typeof CONDITION_KEYS)[number];
export type ObservationKey = (typeof OBSERVATION_KEYS)[number];
export type CallLog = z.infer<typeof callLogSchema>;
export type Deceased = z.infer<typeof deceasedSchema>;
export type DossierEvent = z.infer<typeof dossierEventSchema>;
export type DossierData = z.infer<typeof dossierDataSchema>;

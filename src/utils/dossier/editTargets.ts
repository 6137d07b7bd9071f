import type { MissingItem } from '../seal/v1/requirements';
import type { Phase } from './schema';
import type { TimeField } from './timeConflicts';

type ProfileItem = 'nurseName' | 'rpps' | 'signature';

/** The step that holds the field of each missing item. The profile and the two reasons have their own screens. */
export const STEP_BY_MISSING_ITEM: Record<
  Exclude<MissingItem, ProfileItem | 'refusalReason' | 'correctionReason'>,
  Phase
> = {
  callTime: 'preparation',
  scopeChecks: 'arrival',
  examinedAt: 'onsite',
  decision: 'decision',
  doctorCall: 'decision',
  surname: 'identity',
  firstNames: 'identity',
  birthDate: 'identity',
  adultBirthDate: 'identity',
  birthCity: 'identity',
  deathCity: 'identity',
  certificateDeclaration: 'declaration',
};

/** The step that holds each time. The time of a decision is not editable, so it leads to the declaration's. */
export const STEP_BY_TIME_FIELD: Record<Exclude<TimeField, 'calledAt'>, Phase> = {
  callTime: 'preparation',
  deathTime: 'onsite',
  examinedAt: 'onsite',
  decisionAt: 'declaration',
  certDeclAt: 'declaration',
};

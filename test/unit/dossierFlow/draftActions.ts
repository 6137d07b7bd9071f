import fc from 'fast-check';

import { removeCall, saveCall } from '../../../src/utils/dossier/calls';
import { copyDraft } from '../../../src/utils/dossier/copyDraft';
import { EMPTY_CITY } from '../../../src/utils/dossier/createDraft';
import { recordDecision, recordForensicObstacle } from '../../../src/utils/dossier/decision';
import { declareCertificate } from '../../../src/utils/dossier/declaration';
import {
  acknowledgeRespect,
  setDeathTime,
  setDeathTimePrecision,
} from '../../../src/utils/dossier/examination';
import { toggleNotifiedParty } from '../../../src/utils/dossier/handover';
import { updateDeceased } from '../../../src/utils/dossier/identity';
import { markPositionUnavailable, recordPosition } from '../../../src/utils/dossier/position';
import { confirmCallTime, setCallTime, updatePlaceOfDeath } from '../../../src/utils/dossier/preparation';
import type { DraftDossier, Phase } from '../../../src/utils/dossier/schema';
import { answerScopeCondition, correctScopeAnswer } from '../../../src/utils/dossier/scope';
import { advancePhase, getNextStep, listSteps } from '../../../src/utils/dossier/steps';
import { hasActiveDeclaration, withdrawItem } from '../../../src/utils/dossier/withdrawal';
import {
  CALL_RECIPIENTS,
  CONDITION_KEYS,
  DEATH_TIME_PRECISIONS,
  DECLARATION_MODES,
  LOCATION_TYPES,
  NOTIFIED_PARTIES,
} from '../../../src/utils/seal/v1/dossier';
import { buildCallLog, buildDeceased, buildDraft, DEVICE_ID } from '../../builders/dossiers';

const NOW = '2027-01-10T03:30:00+01:00';
const TYPED_TIME = '2027-01-10T02:15:00+01:00';
const COPY_ID = '00000000-0000-4000-8000-000000000002';
const { homeCity: CITY } = buildDeceased();

type Transition = (dossier: DraftDossier) => DraftDossier;

/** Restricts a plain field edit to the drafts whose flow shows its step. */
function restrictToStep(phase: Phase, transition: Transition): Transition {
  return (dossier) => (listSteps(dossier).includes(phase) ? transition(dossier) : dossier);
}

function defineActions<Value>(name: string, values: readonly Value[], apply: (value: Value) => Transition) {
  return values.map((value): [string, Transition] => [`${name} ${value}`, apply(value)]);
}

/** Everything that the screens can do to a draft, by name, so that a counterexample reads as a scenario. */
const ACTIONS: Record<string, Transition> = {
  continue: (dossier) => advancePhase(dossier, getNextStep(dossier, dossier.phase) ?? dossier.phase),
  'confirm call time': (dossier) => confirmCallTime(dossier, NOW),
  'enter commune': (dossier) => updatePlaceOfDeath(dossier, { deathCity: CITY }),
  'clear commune': (dossier) => updatePlaceOfDeath(dossier, { deathCity: EMPTY_CITY }),
  'answer all yes': (dossier) =>
    CONDITION_KEYS.reduce((result, key) => answerScopeCondition(result, key, true, NOW), dossier),
  'correct mis-tap': (dossier) => correctScopeAnswer(dossier, NOW),
  'acknowledge respect': (dossier) => acknowledgeRespect(dossier, NOW),
  'enter examination time': restrictToStep('onsite', (dossier) => ({ ...dossier, examinedAt: NOW })),
  'clear examination time': restrictToStep('onsite', (dossier) => ({ ...dossier, examinedAt: null })),
  'enter death time': (dossier) => setDeathTime(dossier, TYPED_TIME),
  'request position': markPositionUnavailable,
  'receive position': (dossier) => recordPosition(dossier, { latitude: 45, longitude: 3, accuracyM: 9 }, NOW),
  certify: (dossier) => recordDecision(dossier, 'certified', NOW),
  'call doctor': (dossier) => recordDecision(dossier, 'doctor_called', NOW),
  'record obstacle': (dossier) => recordForensicObstacle(dossier, 'Plaie', NOW),
  'remove call': (dossier) => removeCall(dossier, buildCallLog().id, NOW),
  'enter identity': restrictToStep('identity', (dossier) => updateDeceased(dossier, buildDeceased())),
  'clear surname': restrictToStep('identity', (dossier) => updateDeceased(dossier, { surname: ' ' })),
  'enter minor': restrictToStep('identity', (dossier) => updateDeceased(dossier, { birthDate: '2015' })),
  'withdraw declaration': (dossier) =>
    hasActiveDeclaration(dossier) ? withdrawItem(dossier, 'declaration', NOW) : dossier,
  copy: (dossier) => copyDraft(dossier, { id: COPY_ID, deviceId: DEVICE_ID }, NOW),
  ...Object.fromEntries([
    ...defineActions(
      'set call time',
      [TYPED_TIME, null],
      (time) => (dossier) => setCallTime(dossier, time, NOW),
    ),
    ...defineActions(
      'place',
      LOCATION_TYPES,
      (locationType) => (dossier) => updatePlaceOfDeath(dossier, { locationType }),
    ),
    ...defineActions(
      'yes',
      CONDITION_KEYS,
      (key) => (dossier) => answerScopeCondition(dossier, key, true, NOW),
    ),
    ...defineActions(
      'no',
      CONDITION_KEYS,
      (key) => (dossier) => answerScopeCondition(dossier, key, false, NOW),
    ),
    ...defineActions(
      'precision',
      DEATH_TIME_PRECISIONS,
      (value) => (dossier) => setDeathTimePrecision(dossier, value),
    ),
    ...defineActions(
      'log call',
      CALL_RECIPIENTS,
      (callRecipient) => (dossier) => saveCall(dossier, buildCallLog({ callRecipient }), NOW),
    ),
    ...defineActions('notify', NOTIFIED_PARTIES, (party) => (dossier) => toggleNotifiedParty(dossier, party)),
    ...defineActions(
      'declare',
      DECLARATION_MODES,
      (mode) => (dossier) => declareCertificate(dossier, mode, NOW),
    ),
  ]),
};

/** Uniform choices would rarely get past the scope check, so these are drawn more often. */
const PROGRESS_ACTIONS = [
  'continue',
  'confirm call time',
  'enter commune',
  'correct mis-tap',
  'answer all yes',
  'acknowledge respect',
  'certify',
  'certify',
  'call doctor',
  'record obstacle',
  'log call samu',
  'enter identity',
  'declare paper',
  'declare electronic',
];

export const actionSequence = fc.array(
  fc.oneof(
    { weight: 4, arbitrary: fc.constantFrom(...PROGRESS_ACTIONS) },
    { weight: 1, arbitrary: fc.constantFrom(...Object.keys(ACTIONS)) },
  ),
  { maxLength: 80, size: 'max' },
);

export function applyActions(actionNames: string[], initialDossier = buildDraft()): DraftDossier {
  return actionNames.reduce((dossier, actionName) => ACTIONS[actionName]!(dossier), initialDossier);
}

/** Lists the distinct drafts that a sequence goes through. */
export function listVisitedDrafts(actionNames: string[]): DraftDossier[] {
  const drafts = [buildDraft()];
  for (const actionName of actionNames) drafts.push(applyActions([actionName], drafts.at(-1)));
  return [...new Set(drafts)];
}

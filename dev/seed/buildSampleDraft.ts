import { randomUUID } from 'node:crypto';

import moment from 'moment';

import { TIMESTAMP_FORMAT } from '../../src/services/device/clock';
import { saveCall } from '../../src/utils/dossier/calls';
import { createDraft } from '../../src/utils/dossier/createDraft';
import { recordDecision } from '../../src/utils/dossier/decision';
import { declareCertificate } from '../../src/utils/dossier/declaration';
import { acknowledgeRespect } from '../../src/utils/dossier/examination';
import { confirmHomeAddress, updateDeceased } from '../../src/utils/dossier/identity';
import { confirmCallTime, updatePlaceOfDeath } from '../../src/utils/dossier/preparation';
import type { DraftDossier } from '../../src/utils/dossier/schema';
import { answerScopeCondition } from '../../src/utils/dossier/scope';
import { CONDITION_KEYS } from '../../src/utils/seal/v1/dossier';
import { buildCallLog, DEVICE_ID } from '../../test/builders/dossiers';
import type { SampleCase } from './sampleCases';

/** Returns the time that is `minuteCount` minutes after the call. */
export function getSampleTime({ hoursAgo }: SampleCase, minuteCount: number): string {
  return moment().subtract(hoursAgo, 'hours').add(minuteCount, 'minutes').format(TIMESTAMP_FORMAT);
}

function prepareDraft(sample: SampleCase, authUid: string): DraftDossier {
  const createdAt = getSampleTime(sample, 0);
  const draft = createDraft({ id: randomUUID(), authUid, deviceId: DEVICE_ID, createdAt });
  return {
    ...updatePlaceOfDeath(confirmCallTime(draft, createdAt), sample.place),
    phase: 'arrival',
    callerRole: sample.place.locationType === 'home' ? 'family' : 'care_home',
    contextText: 'Dossier fictif, créé pour la démonstration.',
  };
}

function examineDraft(sample: SampleCase, draft: DraftDossier): DraftDossier {
  const checkedDraft = CONDITION_KEYS.reduce(
    (dossier, conditionKey) => answerScopeCondition(dossier, conditionKey, true, getSampleTime(sample, 18)),
    draft,
  );
  return {
    ...acknowledgeRespect(checkedDraft, getSampleTime(sample, 20)),
    phase: 'decision',
    observations: ['no_pulse', 'no_breathing', 'fixed_dilated_pupils', 'examined_for_injuries'],
    datingChoice: 'recent',
    deathTimePrecision: 'estimated',
    deathTime: getSampleTime(sample, -15),
    gpsStatus: 'unavailable',
  };
}

function logCall(sample: SampleCase, draft: DraftDossier): DraftDossier {
  const calledAt = getSampleTime(sample, 30);
  return saveCall(draft, buildCallLog({ id: randomUUID(), calledAt }), calledAt);
}

function identifyDeceased(sample: SampleCase, draft: DraftDossier): DraftDossier {
  const { address: homeAddress, deathCity } = sample.place;
  const identifiedDraft = updateDeceased(draft, { ...sample.deceased, birthCity: deathCity });
  return {
    ...confirmHomeAddress(identifiedDraft, { homeAddress, homeCity: deathCity }),
    batteryProsthesis: false,
    familyInformed: true,
    funeralContactRole: 'family',
  };
}

/** Takes a draft through the same state transitions as the screens, up to the ending of `sample`. */
export function buildSampleDraft(sample: SampleCase, authUid: string): DraftDossier {
  const { ending } = sample;
  const preparedDraft = prepareDraft(sample, authUid);
  if (ending === 'prepared') return preparedDraft;
  if (ending === 'refused') {
    const answeredAt = getSampleTime(sample, 18);
    return logCall(sample, answerScopeCondition(preparedDraft, 'non_violent_death', false, answeredAt));
  }
  const examinedDraft = examineDraft(sample, preparedDraft);
  if (ending === 'examined') return examinedDraft;
  const decidedDraft = identifyDeceased(
    sample,
    recordDecision(examinedDraft, ending, getSampleTime(sample, 27)),
  );
  return ending === 'certified'
    ? declareCertificate(decidedDraft, 'electronic', getSampleTime(sample, 38))
    : logCall(sample, decidedDraft);
}

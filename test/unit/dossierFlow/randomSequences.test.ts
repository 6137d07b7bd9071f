import fc from 'fast-check';

import { listNotifiableParties } from '../../../src/utils/dossier/handover';
import { type DraftDossier, draftDossierSchema } from '../../../src/utils/dossier/schema';
import { listSteps } from '../../../src/utils/dossier/steps';
import { hasActiveDeclaration, hasIdentity } from '../../../src/utils/dossier/withdrawal';
import { checkSeal } from '../../../src/utils/seal/seal';
import type { Outcome } from '../../../src/utils/seal/v1/dossier';
import { listMissingItems, type MissingItem } from '../../../src/utils/seal/v1/requirements';
import { buildNurse, buildSeal } from '../../builders/dossiers';
import { actionSequence, applyActions, listVisitedDrafts } from './draftActions';

const PARAMETERS = { seed: 1, numRuns: 400 };
const nurse = buildNurse();

/** What the nurse does after following the link of each missing item. */
const ACTIONS_BY_MISSING_ITEM: Partial<Record<MissingItem, string[]>> = {
  callTime: ['confirm call time'],
  decision: ['answer all yes', 'acknowledge respect', 'certify'],
  deathCity: ['enter commune'],
  examinedAt: ['enter examination time'],
  doctorCall: ['log call samu'],
  surname: ['enter identity'],
  firstNames: ['enter identity'],
  birthDate: ['enter identity'],
  adultBirthDate: ['enter identity'],
  birthCity: ['enter identity'],
  certificateDeclaration: ['declare paper'],
};

function supplyMissingItems(dossier: DraftDossier): DraftDossier {
  return applyActions(
    listMissingItems(dossier, nurse).flatMap((item) => ACTIONS_BY_MISSING_ITEM[item] ?? []),
    dossier,
  );
}

/** A missing decision hides the items of the outcome, hence two rounds. */
function completeDraft(dossier: DraftDossier): DraftDossier {
  return supplyMissingItems(supplyMissingItems(dossier));
}

function assertEveryDraft(assertDraft: (dossier: DraftDossier) => void): void {
  fc.assert(
    fc.property(actionSequence, (actionNames) => listVisitedDrafts(actionNames).forEach(assertDraft)),
    PARAMETERS,
  );
}

/** Also checks that the sequences reach the outcome often enough to prove something. */
function assertEverySealableDraft(outcome: Outcome, assertDraft: (dossier: DraftDossier) => void): void {
  let draftCount = 0;
  assertEveryDraft((dossier) => {
    if (dossier.outcome !== outcome || listMissingItems(dossier, nurse).length > 0) return;
    draftCount++;
    assertDraft(dossier);
  });
  expect(draftCount).toBeGreaterThan(50);
}

test('every draft can be stored', () => {
  assertEveryDraft((dossier) => expect(draftDossierSchema.safeParse(dossier).error).toBeUndefined());
});

test('every draft reopens at a step that applies to it', () => {
  assertEveryDraft((dossier) => expect(listSteps(dossier)).toContain(dossier.phase));
});

test('every draft is sealable once the items that it lists are supplied', () => {
  assertEveryDraft((dossier) => {
    const completedDossier = completeDraft(dossier);

    expect(listMissingItems(completedDossier, nurse)).toEqual([]);
  });
});

test('every completed draft gives a valid seal, with an attestation unless it is a refusal', () => {
  const property = fc.property(actionSequence, (actionNames) => {
    const dossier = completeDraft(applyActions(actionNames));
    const seal = buildSeal(dossier, nurse);

    expect(checkSeal(seal).status).toBe('valid');
    expect(seal.attestationFingerprint === null).toBe(dossier.outcome === 'refused');
  });
  fc.assert(property, PARAMETERS);
});

test('no draft names a party that its place does not have', () => {
  assertEveryDraft(({ locationType, notifiedParties }) =>
    expect(listNotifiableParties(locationType)).toEqual(expect.arrayContaining(notifiedParties)),
  );
});

test('no draft has a time of death that is not qualified', () => {
  assertEveryDraft(({ deathTime, deathTimePrecision }) => {
    if (deathTime !== null) expect(['actual', 'estimated']).toContain(deathTimePrecision);
  });
});

test('a sealable certification is in scope, declared, and holds no trace of a refusal', () => {
  assertEverySealableDraft('certified', (dossier) => {
    expect(dossier.scopeChecks.map((check) => check.answer)).toEqual([true, true, true, true, true]);
    expect(dossier).toMatchObject({ refusalReason: '', identityWithdrawnAt: null });
    const eventTypes = dossier.events.map((event) => event.eventType);
    expect(eventTypes.lastIndexOf('certificate_declared')).toBeGreaterThan(
      eventTypes.lastIndexOf('decision_recorded'),
    );
  });
});

test('a sealable referral has a medical call and declares no certificate', () => {
  assertEverySealableDraft('doctor_called', (dossier) => {
    expect(dossier.callLogs.some((call) => call.callRecipient !== 'police')).toBe(true);
    expect(hasActiveDeclaration(dossier)).toBe(false);
    expect(dossier).toMatchObject({ refusalReason: '', identityWithdrawnAt: null });
  });
});

test('a sealable refusal has no declaration and no active identity', () => {
  assertEverySealableDraft('refused', (dossier) => {
    expect(hasActiveDeclaration(dossier)).toBe(false);
    expect(hasIdentity(dossier) && dossier.identityWithdrawnAt === null).toBe(false);
  });
});

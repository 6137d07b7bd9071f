import type { DossierData } from '../seal/v1/dossier';
import { findFailedCondition, isScopeConfirmed, listMedicalCalls } from '../seal/v1/requirements';
import { type DraftDossier, type Phase, PHASES } from './schema';

/** Lists the steps that apply to `dossier`, in order. A step is absent until its checkpoint is passed. */
export function listSteps(dossier: DossierData): Phase[] {
  const hasAttestation = dossier.outcome === 'certified' || dossier.outcome === 'doctor_called';
  const isInScope = isScopeConfirmed(dossier);
  const isExaminationOpen = isInScope && dossier.respectAcknowledgedAt !== null;
  const isApplicable: Record<Phase, boolean> = {
    preparation: true,
    arrival: findFailedCondition(dossier) === null,
    respect: isInScope,
    onsite: isExaminationOpen,
    decision: isExaminationOpen,
    identity: hasAttestation,
    handover: hasAttestation,
    declaration: dossier.outcome === 'certified',
    summary: true,
  };
  return PHASES.filter((phase) => isApplicable[phase]);
}

/** True when `phase` comes after `otherPhase` in the legal order. */
export function isPhaseAfter(phase: Phase, otherPhase: Phase): boolean {
  return PHASES.indexOf(phase) > PHASES.indexOf(otherPhase);
}

function isCheckpointPassed(dossier: DossierData, phase: Phase): boolean {
  switch (phase) {
    case 'arrival':
      return isScopeConfirmed(dossier);
    case 'respect':
      return dossier.respectAcknowledgedAt !== null;
    case 'decision':
      return dossier.outcome === 'doctor_called'
        ? listMedicalCalls(dossier).length > 0
        : dossier.outcome !== null;
    default:
      return true;
  }
}

/** Returns the step after `phase`, or null at the summary and at a checkpoint that is not passed. */
export function getNextStep(dossier: DossierData, phase: Phase): Phase | null {
  if (!isCheckpointPassed(dossier, phase)) return null;
  return listSteps(dossier).find((step) => isPhaseAfter(step, phase)) ?? null;
}

/** Records that the nurse reached `phase`. Revisiting an earlier step does not move the draft back. */
export function advancePhase(dossier: DraftDossier, phase: Phase): DraftDossier {
  return isPhaseAfter(phase, dossier.phase) ? { ...dossier, phase } : dossier;
}

/** Lists the navigation history of `phase`: the steps already reached before it, then `phase` if it applies. */
export function listStepsUpTo(dossier: DraftDossier, phase: Phase): Phase[] {
  return listSteps(dossier).filter(
    (step) => step === phase || (isPhaseAfter(phase, step) && !isPhaseAfter(step, dossier.phase)),
  );
}

/** Returns the last step that applies before the summary: without a decision, the open checkpoint. */
export function getLastOpenStep(dossier: DossierData): Phase {
  return listSteps(dossier).at(-2) ?? 'preparation';
}

/** A forensic obstacle can be recorded at the decision and at every later step. */
export function canRecordObstacle(dossier: DraftDossier): boolean {
  return (
    dossier.outcome !== 'refused' &&
    isPhaseAfter(dossier.phase, 'onsite') &&
    listSteps(dossier).includes('decision')
  );
}

/** The three legal phases, each with its steps. */
const STEP_GROUPS: Phase[][] = [
  ['preparation'],
  ['arrival', 'respect', 'onsite', 'decision'],
  ['identity', 'handover', 'declaration', 'summary'],
];

/** Returns the progress of each legal phase, from 0 to 1. The current step counts as half done. */
export function listPhaseProgress(phase: Phase): number[] {
  return STEP_GROUPS.map((steps) => {
    const completedCount = steps.filter((step) => isPhaseAfter(phase, step)).length;
    return (completedCount + (steps.includes(phase) ? 0.5 : 0)) / steps.length;
  });
}

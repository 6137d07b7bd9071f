import { CONDITION_KEYS, type ConditionKey, type DossierData } from './dossier';
import type { Signer } from './signer';

export type MissingItem =
  | 'nurseName'
  | 'rpps'
  | 'signature'
  | 'callTime'
  | 'scopeChecks'
  | 'examinedAt'
  | 'decision'
  | 'refusalReason'
  | 'doctorCall'
  | 'surname'
  | 'firstNames'
  | 'birthDate'
  | 'adultBirthDate'
  | 'birthCity'
  | 'deathCity'
  | 'certificateDeclaration'
  | 'correctionReason';

type Requirement = [item: MissingItem, isMet: boolean];

const ADULT_AGE_YEARS = 18;

export function hasText(text: string): boolean {
  return text.trim() !== '';
}

/** Returns the scope condition answered "no", or null. */
export function findFailedCondition(dossier: DossierData): ConditionKey | null {
  return dossier.scopeChecks.find((scopeCheck) => !scopeCheck.answer)?.conditionKey ?? null;
}

export function isScopeConfirmed(dossier: DossierData): boolean {
  return (
    findFailedCondition(dossier) === null &&
    CONDITION_KEYS.every((key) => dossier.scopeChecks.some((check) => check.conditionKey === key))
  );
}

/** True when the deceased was under 18 at death, even on the earliest reading of a partial date. */
export function isDeceasedMinor(dossier: DossierData): boolean {
  const { birthDate } = dossier.deceased;
  if (birthDate === null) return false;
  const deathDate = (dossier.deathTime ?? dossier.examinedAt ?? dossier.createdAt).slice(0, 10);
  const adulthoodDate = `${Number(birthDate.slice(0, 4)) + ADULT_AGE_YEARS}${birthDate.slice(4)}`;
  return adulthoodDate > deathDate;
}

/** The calls placed to a doctor or to the SAMU, as opposed to the police. */
export function listMedicalCalls(dossier: DossierData): DossierData['callLogs'] {
  return dossier.callLogs.filter((callLog) => callLog.callRecipient !== 'police');
}

function listAttestationRequirements(dossier: DossierData, nurse: Signer): Requirement[] {
  const { deceased } = dossier;
  return [
    ['signature', nurse.signatureStrokes.length > 0],
    ['deathCity', hasText(dossier.deathCity.name)],
    ['scopeChecks', isScopeConfirmed(dossier)],
    ['examinedAt', dossier.examinedAt !== null],
    ['surname', hasText(deceased.surname) && dossier.identityWithdrawnAt === null],
    ['firstNames', hasText(deceased.firstNames)],
    ['birthDate', deceased.birthDate !== null],
    ['adultBirthDate', !isDeceasedMinor(dossier)],
    ['birthCity', hasText(deceased.birthCity.name)],
  ];
}

function listOutcomeRequirements(dossier: DossierData, nurse: Signer): Requirement[] {
  switch (dossier.outcome) {
    case null:
      return [];
    case 'refused':
      return [['refusalReason', findFailedCondition(dossier) !== null || hasText(dossier.refusalReason)]];
    case 'doctor_called':
      return [
        ...listAttestationRequirements(dossier, nurse),
        ['doctorCall', listMedicalCalls(dossier).length > 0],
      ];
    case 'certified':
      return [
        ...listAttestationRequirements(dossier, nurse),
        [
          'certificateDeclaration',
          dossier.certDeclMode !== null &&
            dossier.certDeclAt !== null &&
            dossier.declarationWithdrawnAt === null,
        ],
      ];
  }
}

/** Lists what prevents sealing. The app and `publishSeal` both apply it. */
export function listMissingItems(dossier: DossierData, nurse: Signer): MissingItem[] {
  const requirements: Requirement[] = [
    ['nurseName', hasText(nurse.surname) && hasText(nurse.firstName)],
    ['rpps', nurse.rpps !== null],
    ['callTime', dossier.callTimeConfirmed],
    ['decision', dossier.outcome !== null && dossier.decisionAt !== null],
    ...listOutcomeRequirements(dossier, nurse),
    ['correctionReason', dossier.supersededSealedAt === null || hasText(dossier.correctionReason)],
  ];
  return requirements.filter(([, isMet]) => !isMet).map(([item]) => item);
}

import type { SealContent } from './content';
import type { CallLog, Deceased, DossierData } from './dossier';
import { listMedicalCalls } from './requirements';
import type { Signer } from './signer';

type CommonValues = Pick<
  DossierData,
  'callTime' | 'examinedAt' | 'deathCity' | 'batteryProsthesis' | 'supersededSealedAt'
> & {
  fingerprint: string;
  sealedAt: string;
  verifyToken: string;
  supersededToken: string | null;
  nurse: Omit<Signer, 'signatureVersion'>;
  deceased: Pick<Deceased, 'surname' | 'usageName' | 'firstNames' | 'birthDate' | 'birthCity' | 'sex'>;
};

type OutcomeValues =
  | ({ outcome: 'certified' } & Pick<
      DossierData,
      'deathTime' | 'deathTimePrecision' | 'certDeclMode' | 'certDeclAt'
    >)
  | { outcome: 'doctor_called'; calls: Pick<CallLog, 'calledAt' | 'callRecipient' | 'reached'>[] };

/** Every stored value that the PDF shows, unformatted. The template has no other input. */
export type AttestationValues = CommonValues & OutcomeValues;

function selectOutcomeValues(dossier: DossierData): OutcomeValues | null {
  if (dossier.outcome === 'certified') {
    const { deathTime, deathTimePrecision, certDeclMode, certDeclAt } = dossier;
    return { outcome: 'certified', deathTime, deathTimePrecision, certDeclMode, certDeclAt };
  }
  if (dossier.outcome === 'doctor_called') {
    const calls = listMedicalCalls(dossier).map(({ calledAt, callRecipient, reached }) => ({
      calledAt,
      callRecipient,
      reached,
    }));
    return { outcome: 'doctor_called', calls };
  }
  return null;
}

/** Returns null for a refusal, which has no attestation. */
export function selectAttestationValues(
  content: SealContent,
  seal: Pick<CommonValues, 'fingerprint' | 'sealedAt' | 'verifyToken'>,
): AttestationValues | null {
  const { dossier, nurse } = content;
  const outcomeValues = selectOutcomeValues(dossier);
  if (outcomeValues === null) return null;
  const { surname, usageName, firstNames, birthDate, birthCity, sex } = dossier.deceased;
  return {
    ...outcomeValues,
    fingerprint: seal.fingerprint,
    sealedAt: seal.sealedAt,
    verifyToken: seal.verifyToken,
    supersededToken: content.supersededToken,
    supersededSealedAt: dossier.supersededSealedAt,
    callTime: dossier.callTime,
    examinedAt: dossier.examinedAt,
    deathCity: dossier.deathCity,
    batteryProsthesis: dossier.batteryProsthesis,
    deceased: { surname, usageName, firstNames, birthDate, birthCity, sex },
    nurse: {
      surname: nurse.surname,
      firstName: nurse.firstName,
      rpps: nurse.rpps,
      city: nurse.city,
      signatureStrokes: nurse.signatureStrokes,
    },
  };
}

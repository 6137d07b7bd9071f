import { attestation } from '../../locales/fr/attestation';
import { domain } from '../../locales/fr/domain';
import { formatCity, formatCityWithPostcode, formatFirstNames, formatSurname } from '../format/names';
import { formatPartialDate } from '../format/partialDate';
import { formatTimestamp } from '../format/timestamp';
import type { AttestationValues } from '../seal/v1/attestationValues';
import type { City } from '../seal/v1/fields';
import { hasText } from '../seal/v1/requirements';

export interface FactRow {
  label: string;
  value: string;
  /** A person's name prints in the serif face. */
  isName?: boolean;
}

/** The part of the attestation whose length depends on what was typed. */
export interface AttestationFacts {
  nurseRows: FactRow[];
  deceasedRows: FactRow[];
  calls: string[];
}

type CertificationValues = Extract<AttestationValues, { outcome: 'certified' }>;

export function formatOptionalTimestamp(timestamp: string | null): string {
  return timestamp === null ? attestation.notRecorded : formatTimestamp(timestamp);
}

export function formatPrintedCity(city: City): string {
  return formatCityWithPostcode({ name: formatCity(city), postcode: city.postcode.trim() });
}

function describeDeathTime({ deathTime, deathTimePrecision }: CertificationValues): string {
  const precisions = attestation.deceased.deathTimePrecisions;
  if (deathTimePrecision === 'unknown') return precisions.unknown;
  if (deathTime === null || deathTimePrecision === null) return formatOptionalTimestamp(deathTime);
  return `${formatTimestamp(deathTime)} (${precisions[deathTimePrecision]})`;
}

function describeProsthesis(batteryProsthesis: boolean | null): string {
  if (batteryProsthesis === null) return attestation.notRecorded;
  return batteryProsthesis ? attestation.deceased.yes : attestation.deceased.no;
}

function listNurseRows({ nurse, callTime }: AttestationValues): FactRow[] {
  const labels = attestation.nurse;
  const name = `${formatFirstNames(nurse.firstName)} ${formatSurname(nurse.surname)}`;
  return [
    { label: labels.name, value: name, isName: true },
    { label: labels.rpps, value: nurse.rpps ?? attestation.notRecorded },
    { label: labels.city, value: formatPrintedCity(nurse.city) || attestation.notRecorded },
    { label: labels.callTime, value: formatOptionalTimestamp(callTime) },
  ];
}

function listDeceasedRows(values: AttestationValues): FactRow[] {
  const labels = attestation.deceased;
  const { surname, usageName, firstNames, sex, birthDate, birthCity } = values.deceased;
  const birthDateText = birthDate === null ? attestation.notRecorded : formatPartialDate(birthDate);
  const rows = [
    { label: labels.surname, value: formatSurname(surname), isName: true },
    hasText(usageName) && { label: labels.usageName, value: formatSurname(usageName), isName: true },
    { label: labels.firstNames, value: formatFirstNames(firstNames), isName: true },
    { label: labels.sex, value: sex === null ? attestation.notRecorded : domain.sexes[sex] },
    { label: labels.birthDate, value: birthDateText },
    { label: labels.birthCity, value: formatPrintedCity(birthCity) },
    values.outcome === 'certified' && { label: labels.deathTime, value: describeDeathTime(values) },
    { label: labels.deathCity, value: formatPrintedCity(values.deathCity) },
    { label: labels.batteryProsthesis, value: describeProsthesis(values.batteryProsthesis) },
  ];
  return rows.filter((row) => row !== false);
}

function listCalls(values: AttestationValues): string[] {
  if (values.outcome !== 'doctor_called') return [];
  return values.calls.map(({ calledAt, callRecipient, reached }) =>
    [
      formatTimestamp(calledAt),
      domain.callRecipients[callRecipient],
      reached ? attestation.calls.reached : attestation.calls.notReached,
    ].join(' · '),
  );
}

/** Formats the names, places and calls as they print. The stored values stay as typed. */
export function formatAttestationFacts(values: AttestationValues): AttestationFacts {
  return {
    nurseRows: listNurseRows(values),
    deceasedRows: listDeceasedRows(values),
    calls: listCalls(values),
  };
}

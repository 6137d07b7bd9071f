import type { TFunction } from 'i18next';

import type { TextVariant } from '../../../../components/theme/tokens';
import { isHomeAddressPrefilled } from '../../../utils/dossier/identity';
import { getRefusalKind } from '../../../utils/dossier/scope';
import { formatCityWithPostcode } from '../../../utils/format/names';
import { formatPartialDate } from '../../../utils/format/partialDate';
import { formatTimestamp } from '../../../utils/format/timestamp';
import type { ConditionKey, DossierData } from '../../../utils/seal/v1/dossier';
import { hasText, isScopeConfirmed } from '../../../utils/seal/v1/requirements';
import { describePosition } from '../describePosition';

export interface SectionRow {
  label: string;
  /** Null or blank when nothing was recorded. */
  value: string | null;
  valueVariant?: TextVariant;
  /** True to omit the row when nothing was recorded. */
  isOptional?: boolean;
}

export type ScopeWording = Record<ConditionKey, string>;

function joinTexts(texts: (string | null)[], separator: string): string {
  return texts.filter((text) => text !== null && hasText(text)).join(separator);
}

function describeAnswer(t: TFunction, answer: boolean | null): string | null {
  return answer === null ? null : t(answer ? 'common.yes' : 'common.no');
}

function describeWithdrawal(t: TFunction, withdrawnAt: string): string {
  return t('dossier.sections.withdrawnAt', { timestamp: formatTimestamp(withdrawnAt) });
}

export function listIdentityRows(t: TFunction, dossier: DossierData): SectionRow[] {
  const { deceased, identityWithdrawnAt } = dossier;
  if (identityWithdrawnAt !== null) {
    return [{ label: t('dossier.sections.identity'), value: describeWithdrawal(t, identityWithdrawnAt) }];
  }
  const birthDate = deceased.birthDate && formatPartialDate(deceased.birthDate);
  const birthCity = deceased.birthCity.name;
  return [
    {
      label: t('dossier.sections.name'),
      value: joinTexts([deceased.surname, deceased.firstNames], ' '),
      valueVariant: 'section',
    },
    { label: t('dossier.sections.usageName'), value: deceased.usageName, isOptional: true },
    {
      label: t('dossier.sections.birth'),
      value:
        birthDate && hasText(birthCity)
          ? t('dossier.sections.birthValue', { birthDate, birthCity })
          : (birthDate ?? birthCity),
    },
    { label: t('dossier.identity.sex'), value: deceased.sex && t(`domain.sexes.${deceased.sex}`) },
    {
      label: t(
        isHomeAddressPrefilled(dossier) ? 'dossier.identity.prefilledHome' : 'dossier.identity.homeAddress',
      ),
      value: joinTexts([deceased.homeAddress, formatCityWithPostcode(deceased.homeCity)], '\n'),
    },
  ];
}

export function listPreparationRows(t: TFunction, dossier: DossierData): SectionRow[] {
  const { callTime, callTimeConfirmed, callerRole, locationType, address, deathCity } = dossier;
  const locationLabel = locationType && t(`domain.locationTypes.${locationType}`);
  return [
    {
      label: t(callTimeConfirmed ? 'dossier.preparation.callTime' : 'dossier.sections.prefilledCallTime'),
      value: callTime && formatTimestamp(callTime),
    },
    { label: t('dossier.sections.caller'), value: callerRole && t(`domain.callerRoles.${callerRole}`) },
    {
      label: t('dossier.preparation.place'),
      value: joinTexts([locationLabel, address, formatCityWithPostcode(deathCity)], '\n'),
    },
    { label: t('dossier.preparation.context'), value: dossier.contextText, isOptional: true },
  ];
}

/** Lists each answer, except in a draft whose answers are all "yes": one row then stands for them. */
export function listScopeRows(t: TFunction, dossier: DossierData, scopeWording?: ScopeWording): SectionRow[] {
  const label = t('dossier.sections.scopeAnswers');
  if (dossier.scopeChecks.length === 0) return [{ label, value: null }];
  if (scopeWording === undefined && isScopeConfirmed(dossier)) {
    return [{ label, value: t('dossier.sections.scopeConfirmed') }];
  }
  return dossier.scopeChecks.map(({ conditionKey, answer }) => ({
    label: scopeWording?.[conditionKey] ?? t(`domain.scopeConditions.${conditionKey}`),
    value: describeAnswer(t, answer),
  }));
}

function buildDeathTimeRow(t: TFunction, { deathTime, deathTimePrecision }: DossierData): SectionRow {
  const label = t('dossier.examination.deathTime');
  if (deathTimePrecision === null) return { label, value: null };
  if (deathTimePrecision === 'unknown') return { label, value: t('domain.deathTimePrecisions.unknown') };
  return {
    label: t(`dossier.examination.deathTimeByPrecision.${deathTimePrecision}`),
    value: deathTime && formatTimestamp(deathTime),
  };
}

export function listExaminationRows(t: TFunction, dossier: DossierData): SectionRow[] {
  const { examinedAt, datingChoice, observations } = dossier;
  return [
    { label: t('dossier.examination.examinedAt'), value: examinedAt && formatTimestamp(examinedAt) },
    buildDeathTimeRow(t, dossier),
    {
      label: t('dossier.examination.dating'),
      value: datingChoice && t(`domain.datingChoices.${datingChoice}`),
    },
    {
      label: t('dossier.sections.observations'),
      value: observations.map((key) => t(`domain.observations.${key}`)).join('\n'),
    },
    { label: t('dossier.position.label'), value: describePosition(t, dossier) },
  ];
}

export function listDecisionRows(t: TFunction, dossier: DossierData): SectionRow[] {
  const { outcome, decisionAt } = dossier;
  const isRefused = outcome === 'refused';
  const refusalKind = isRefused ? t(`dossier.refusal.kinds.${getRefusalKind(dossier)}`) : null;
  return [
    {
      label: t('dossier.sections.outcome'),
      value: joinTexts([outcome && t(`domain.outcomes.${outcome}`), refusalKind], ' · '),
    },
    {
      label: t('dossier.obstacle.reason'),
      value: isRefused ? dossier.refusalReason : null,
      isOptional: true,
    },
    {
      label: t('dossier.sections.decisionAt'),
      value: decisionAt && formatTimestamp(decisionAt),
      isOptional: true,
    },
  ];
}

export function listHandoverRows(t: TFunction, dossier: DossierData): SectionRow[] {
  const { notifiedParties, funeralContactRole } = dossier;
  return [
    { label: t('dossier.sections.prosthesis'), value: describeAnswer(t, dossier.batteryProsthesis) },
    { label: t('dossier.sections.family'), value: describeAnswer(t, dossier.familyInformed) },
    {
      label: t('dossier.sections.notified'),
      value: notifiedParties.map((party) => t(`domain.notifiedParties.${party}`)).join('\n'),
    },
    {
      label: t('dossier.sections.funeral'),
      value: funeralContactRole && t(`domain.funeralContactRoles.${funeralContactRole}`),
    },
  ];
}

export function listDeclarationRows(t: TFunction, dossier: DossierData): SectionRow[] {
  const { certDeclMode, certDeclAt, declarationWithdrawnAt } = dossier;
  const label = t('dossier.sections.declaration');
  if (declarationWithdrawnAt !== null)
    return [{ label, value: describeWithdrawal(t, declarationWithdrawnAt) }];
  if (certDeclMode === null || certDeclAt === null) return [{ label, value: null }];
  const mode = t(`domain.declarationModes.${certDeclMode}`);
  return [
    {
      label,
      value: t('dossier.sections.declarationValue', { mode, timestamp: formatTimestamp(certDeclAt) }),
    },
  ];
}

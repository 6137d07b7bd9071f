import { formatPartialDate } from '../format/partialDate';
import { formatDate, formatTimeOfDay } from '../format/timestamp';
import type { DossierData } from '../seal/v1/dossier';
import type { Signer } from '../seal/v1/signer';
import type { LocaleKey } from '../../locales/createI18n';

export const OFFICIAL_TOOL_URL = 'https://certdc.inserm.fr';

export interface CopySheetField {
  labelKey: LocaleKey;
  /** Empty when the dossier has no value. */
  value: string;
  /** True for a value that the app prefilled and the nurse has not confirmed. */
  isPrefilled?: boolean;
}

interface CopySheetGroup {
  titleKey: LocaleKey;
  fields: CopySheetField[];
}

type Translate = (key: LocaleKey) => string;

/** The time of death when there is one; failing that, the certificate takes the examination's. */
function listTimeFields({ deathTime, deathTimePrecision, examinedAt }: DossierData): CopySheetField[] {
  const kind =
    deathTime !== null && deathTimePrecision !== 'unknown'
      ? (deathTimePrecision ?? 'unspecified')
      : 'examination';
  const timestamp = kind === 'examination' ? examinedAt : deathTime;
  return [
    { labelKey: `copySheet.dates.${kind}`, value: timestamp === null ? '' : formatDate(timestamp) },
    { labelKey: `copySheet.times.${kind}`, value: timestamp === null ? '' : formatTimeOfDay(timestamp) },
  ];
}

function formatAnswer(answer: boolean | null, translate: Translate): string {
  return answer === null ? '' : translate(answer ? 'common.yes' : 'common.no');
}

/** Lists the dossier's fields in the order of the official certificate. Device-only identifiers are not among them. */
export function buildCopySheet(dossier: DossierData, nurse: Signer, translate: Translate): CopySheetGroup[] {
  const { deceased, deathCity, locationType } = dossier;
  const isPrefilled = !deceased.homeAddressConfirmed;
  return [
    {
      titleKey: 'copySheet.groups.death',
      fields: [
        { labelKey: 'copySheet.fields.deathCity', value: deathCity.name },
        { labelKey: 'copySheet.fields.deathPostcode', value: deathCity.postcode },
        ...listTimeFields(dossier),
      ],
    },
    {
      titleKey: 'copySheet.groups.identity',
      fields: [
        { labelKey: 'copySheet.fields.usageName', value: deceased.usageName },
        { labelKey: 'copySheet.fields.surname', value: deceased.surname },
        { labelKey: 'copySheet.fields.firstNames', value: deceased.firstNames },
        { labelKey: 'copySheet.fields.birthDate', value: formatPartialDate(deceased.birthDate ?? '') },
        {
          labelKey: 'copySheet.fields.sex',
          value: deceased.sex ? translate(`domain.sexes.${deceased.sex}`) : '',
        },
      ],
    },
    {
      titleKey: 'copySheet.groups.home',
      fields: [
        { labelKey: 'copySheet.fields.homeAddress', value: deceased.homeAddress, isPrefilled },
        { labelKey: 'copySheet.fields.homePostcode', value: deceased.homeCity.postcode, isPrefilled },
        { labelKey: 'copySheet.fields.homeCity', value: deceased.homeCity.name, isPrefilled },
      ],
    },
    {
      titleKey: 'copySheet.groups.funeral',
      fields: [
        {
          labelKey: 'copySheet.fields.forensicObstacle',
          // Only a certification rules an obstacle out; after a call, that is the doctor's finding.
          value: formatAnswer(dossier.outcome === 'certified' ? false : null, translate),
        },
        {
          labelKey: 'copySheet.fields.batteryProsthesis',
          value: formatAnswer(dossier.batteryProsthesis, translate),
        },
      ],
    },
    {
      titleKey: 'copySheet.groups.certifier',
      fields: [
        { labelKey: 'copySheet.fields.nurseName', value: `${nurse.surname} ${nurse.firstName}` },
        { labelKey: 'copySheet.fields.rpps', value: nurse.rpps ?? '' },
        { labelKey: 'copySheet.fields.nurseCity', value: nurse.city.name },
      ],
    },
    {
      titleKey: 'copySheet.groups.other',
      fields: [
        {
          labelKey: 'copySheet.fields.locationType',
          value: locationType ? translate(`domain.locationTypes.${locationType}`) : '',
        },
        { labelKey: 'copySheet.fields.birthCity', value: deceased.birthCity.name },
      ],
    },
  ];
}

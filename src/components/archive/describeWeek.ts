import type { TFunction } from 'i18next';

import type { DeclaredCertification, IsoWeek } from '../../utils/archive/weeklyDeclaration';
import { formatDate } from '../../utils/format/timestamp';

export function describeWeekRange(t: TFunction, week: IsoWeek): string {
  return t('archive.weekly.range', {
    startDate: formatDate(week.startDate),
    endDate: formatDate(week.endDate),
  });
}

export function describeCertificationCount(t: TFunction, count: number): string {
  return count === 0 ? t('archive.weekly.noCertificate') : t('archive.weekly.count', { count });
}

/** The text to copy or share: dates and communes, no name. */
export function buildDeclarationText(
  t: TFunction,
  week: IsoWeek,
  certifications: DeclaredCertification[],
): string {
  return [
    t('archive.weekly.textTitle', { number: week.number, year: week.year }),
    describeWeekRange(t, week),
    describeCertificationCount(t, certifications.length),
    ...certifications.map(({ certDeclAt, cityName }) => `- ${formatDate(certDeclAt)}, ${cityName}`),
  ].join('\n');
}

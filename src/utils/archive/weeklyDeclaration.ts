import moment from 'moment';

import { compareTimestamps, getIsoDate } from '../format/timestamp';
import type { ArchiveItem } from './archiveItems';

const ISO_DATE_FORMAT = 'YYYY-MM-DD';

export interface IsoWeek {
  /** The year of the week's Thursday, which differs from the calendar year around 1 January. */
  year: number;
  number: number;
  /** Monday, as `YYYY-MM-DD`. */
  startDate: string;
  /** Sunday, as `YYYY-MM-DD`. */
  endDate: string;
}

/** What the declaration says of a certification. It holds no name. */
export interface DeclaredCertification {
  dossierId: string;
  certDeclAt: string;
  cityName: string;
}

/** Returns the ISO week that lies `weekOffset` weeks after the one of `isoDate`. */
export function getIsoWeek(isoDate: string, weekOffset = 0): IsoWeek {
  const monday = moment.utc(isoDate).add(weekOffset, 'weeks').startOf('isoWeek');
  return {
    year: monday.isoWeekYear(),
    number: monday.isoWeek(),
    startDate: monday.format(ISO_DATE_FORMAT),
    endDate: monday.clone().add(6, 'days').format(ISO_DATE_FORMAT),
  };
}

/**
 * Lists the certifications in force, oldest first, once per intervention: a superseded dossier is
 * left out, and the last sealed of two duplicates stands for both.
 */
export function listCertifications(items: readonly ArchiveItem[]): DeclaredCertification[] {
  const certificationsByOrigin = new Map<string, DeclaredCertification>();
  const itemsInSealOrder = [...items].sort((first, second) =>
    compareTimestamps(first.sealedAt, second.sealedAt),
  );
  for (const { dossierId, originId, correctionId, summary } of itemsInSealOrder) {
    if (correctionId !== null || !summary?.certDeclAt) continue;
    const { certDeclAt, cityName } = summary;
    certificationsByOrigin.set(originId, { dossierId, certDeclAt, cityName });
  }
  return [...certificationsByOrigin.values()].sort((first, second) =>
    compareTimestamps(first.certDeclAt, second.certDeclAt),
  );
}

/** Keeps the certifications declared during `week`, by their local date at capture. */
export function filterCertificationsByWeek(
  certifications: DeclaredCertification[],
  week: IsoWeek,
): DeclaredCertification[] {
  return certifications.filter(({ certDeclAt }) => {
    const isoDate = getIsoDate(certDeclAt);
    return isoDate >= week.startDate && isoDate <= week.endDate;
  });
}

import { useMemo, useSyncExternalStore } from 'react';

import { useServices } from '../../context/ServicesContext';
import {
  type DeclaredCertification,
  filterCertificationsByWeek,
  getIsoWeek,
  type IsoWeek,
  listCertifications,
} from '../../utils/archive/weeklyDeclaration';
import { getIsoDate } from '../../utils/format/timestamp';
import { type Archive, useArchive } from './useArchive';

interface WeeklyDeclaration {
  archive: Archive;
  week: IsoWeek;
  certifications: DeclaredCertification[];
}

/** The certifications of the week that lies `weekOffset` weeks after the current one. */
export function useWeeklyDeclaration(weekOffset: number): WeeklyDeclaration {
  const { clock, appState } = useServices();
  const archive = useArchive();
  const allCertifications = useMemo(() => listCertifications(archive.items), [archive.items]);
  // Another week may have started while the app was in the background.
  const currentDate = useSyncExternalStore(appState.subscribe, () => getIsoDate(clock.getTimestamp()));
  const week = getIsoWeek(currentDate, weekOffset);
  return { archive, week, certifications: filterCertificationsByWeek(allCertifications, week) };
}

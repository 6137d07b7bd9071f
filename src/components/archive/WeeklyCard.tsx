import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { useWeeklyDeclaration } from '../../hooks/archive/useWeeklyDeclaration';
import { formatDate } from '../../utils/format/timestamp';
import { describeCertificationCount } from './describeWeek';

function formatDayAndMonth(isoDate: string): string {
  return formatDate(isoDate).slice(0, 'DD/MM'.length);
}

/** The current week on Home. It states a count only once the whole archive is known. */
export function WeeklyCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // Renders again on each return to Home, by when another week may have started.
  useIsFocused();
  const { archive, week, certifications } = useWeeklyDeclaration(0);
  const isCountKnown = archive.status === 'ready' && archive.isComplete;
  const range = { startDate: formatDayAndMonth(week.startDate), endDate: formatDayAndMonth(week.endDate) };
  return (
    <Section title={t('archive.weekly.thisWeek')}>
      <Card>
        <ListRow
          icon="calendar-week-outline"
          title={
            isCountKnown ? describeCertificationCount(t, certifications.length) : t('archive.weekly.title')
          }
          titleVariant="bodyStrong"
          lines={[t('archive.weekly.cardRange', range)]}
          onPress={() => navigation.navigate('WeeklyDeclaration')}
        />
      </Card>
    </Section>
  );
}

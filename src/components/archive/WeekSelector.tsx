import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { SIZES, SPACING } from '../../../components/theme/tokens';
import type { IsoWeek } from '../../utils/archive/weeklyDeclaration';
import { describeWeekRange } from './describeWeek';

interface WeekSelectorProps {
  week: IsoWeek;
  /** Weeks from the current one; never positive. */
  weekOffset: number;
  onChange(weekOffset: number): void;
}

export function WeekSelector({ week, weekOffset, onChange }: WeekSelectorProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <View style={styles.row}>
        <IconButton
          icon="chevron-left"
          color="primary"
          label={t('archive.weekly.previous')}
          onPress={() => onChange(weekOffset - 1)}
        />
        <View style={styles.texts} accessible aria-live="polite">
          <AppText variant="bodyStrong" style={styles.text}>
            {t('archive.weekly.week', { number: week.number })}
          </AppText>
          <AppText variant="secondary" color="muted" style={styles.text}>
            {describeWeekRange(t, week)}
          </AppText>
        </View>
        <View style={styles.nextSlot}>
          {weekOffset < 0 && (
            <IconButton
              icon="chevron-right"
              color="primary"
              label={t('archive.weekly.next')}
              onPress={() => onChange(weekOffset + 1)}
            />
          )}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.md },
  texts: { flex: 1 },
  text: { textAlign: 'center' },
  nextSlot: { width: SIZES.touchTarget },
});

import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Section } from '../../../components/Section';
import { SPACING } from '../../../components/theme/tokens';
import { useColors } from '../../../components/theme/useColors';
import type { TimelineEvent } from '../../utils/archive/timeline';
import { formatTimestamp } from '../../utils/format/timestamp';

const DOT_SIZE = 10;
/** Centres the dot on the first line of text. */
const DOT_OFFSET = 8;

function describeDetail(t: TFunction, detail: NonNullable<TimelineEvent['detail']>): string {
  const labels = {
    ...t('domain.outcomes', { returnObjects: true }),
    ...t('domain.scopeConditions', { returnObjects: true }),
    ...t('domain.callRecipients', { returnObjects: true }),
    ...t('domain.declarationModes', { returnObjects: true }),
  };
  return labels[detail];
}

function TimelineRow({ event, isLast }: { event: TimelineEvent; isLast: boolean }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const isSeal = event.eventType === 'sealed';
  const details = [formatTimestamp(event.occurredAt), event.detail && describeDetail(t, event.detail)];
  return (
    <View style={styles.row} accessible>
      <View style={styles.track}>
        <View style={[styles.dot, { backgroundColor: isSeal ? colors.seal : colors.outline }]} />
        {!isLast && <View style={[styles.line, { backgroundColor: colors.divider }]} />}
      </View>
      <View style={[styles.texts, !isLast && styles.spacedTexts]}>
        <AppText variant={isSeal ? 'bodyStrong' : 'body'} color={isSeal ? 'seal' : 'text'}>
          {t(`archive.timeline.events.${event.eventType}`)}
        </AppText>
        <AppText variant="secondary" color="muted">
          {details.filter(Boolean).join(' · ')}
        </AppText>
      </View>
    </View>
  );
}

export function EventTimeline({ events }: { events: readonly TimelineEvent[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('archive.timeline.title')}>
      <Card isPadded>
        <View>
          {events.map((event, index) => (
            <TimelineRow key={index} event={event} isLast={index === events.length - 1} />
          ))}
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  track: { alignItems: 'center', top: DOT_OFFSET },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: DOT_SIZE / 2 },
  line: { flex: 1, width: 2 },
  texts: { flex: 1 },
  spacedTexts: { paddingBottom: SPACING.md },
});

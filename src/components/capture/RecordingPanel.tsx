import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { StatusTag } from '../../../components/StatusTag';
import { SPACING } from '../../../components/theme/tokens';
import { useColors } from '../../../components/theme/useColors';
import { formatDuration } from '../../utils/format/duration';
import { MAX_DICTATION_DURATION_MS } from '../../utils/limits';

const METER_BAR_COUNT = 28;

function LevelMeter({ level }: { level: number }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={styles.meter} accessible role="img" aria-label={t('capture.dictation.level')}>
      {Array.from({ length: METER_BAR_COUNT }, (_, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            { backgroundColor: index < level * METER_BAR_COUNT ? colors.primary : colors.divider },
          ]}
        />
      ))}
    </View>
  );
}

interface RecordingPanelProps {
  durationMs: number;
  level: number;
  onStop(): void;
  onCancel(): void;
}

export function RecordingPanel({ durationMs, level, onStop, onCancel }: RecordingPanelProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card isPadded borderColor="primary">
      <View style={styles.header}>
        <StatusTag icon="record-circle-outline" color="primary" label={t('capture.dictation.recording')} />
        <AppText variant="bodyStrong" role="timer" style={styles.timer}>
          {`${formatDuration(durationMs)} / ${formatDuration(MAX_DICTATION_DURATION_MS)}`}
        </AppText>
      </View>
      <LevelMeter level={level} />
      <AppText variant="secondary" color="muted">
        {t('capture.dictation.privacyHint')}
      </AppText>
      <View style={styles.actions}>
        <Button variant="text" label={t('common.cancel')} onPress={onCancel} />
        <View style={styles.stopButton}>
          <Button variant="secondary" icon="stop" label={t('capture.dictation.stop')} onPress={onStop} />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  timer: { fontVariant: ['tabular-nums'] },
  meter: { flexDirection: 'row', justifyContent: 'space-between', marginVertical: SPACING.xs },
  bar: { width: 5, height: 22, borderRadius: 3 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  stopButton: { flexGrow: 1 },
});

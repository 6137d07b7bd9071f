import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ProgressSegments } from '../../../components/ProgressSegments';
import { Screen } from '../../../components/Screen';
import { SPACING } from '../../../components/theme/tokens';
import type { Progress } from '../../context/export/runSteps';

interface TaskProgressProps {
  header: ReactNode;
  title: string;
  hint: string;
  stepLabel: string;
  /** Null while the number of steps is unknown. */
  progress: Progress | null;
  onCancel(): void;
}

/** The screen of a running export or import. */
export function TaskProgress({
  header,
  title,
  hint,
  stepLabel,
  progress,
  onCancel,
}: TaskProgressProps): ReactNode {
  const { t } = useTranslation();
  const fraction = progress === null ? 0 : progress.completedCount / progress.totalCount;
  return (
    <Screen
      header={header}
      title={title}
      subtitle={hint}
      footer={<Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />}
    >
      <Card isPadded>
        <AppText variant="bodyStrong">{stepLabel}</AppText>
        <View style={styles.bar}>
          <ProgressSegments label={stepLabel} fractions={[fraction]} />
        </View>
        <AppText variant="secondary" color="muted">
          {progress === null
            ? t('exportImport.pleaseWait')
            : t('exportImport.progressCount', { ...progress })}
        </AppText>
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({ bar: { paddingVertical: SPACING.xs } });

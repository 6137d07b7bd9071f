import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { rowStyles } from '../../../components/rowStyles';
import { SPACING } from '../../../components/theme/tokens';
import { Touchable } from '../../../components/Touchable';
import { formatTimestamp } from '../../utils/format/timestamp';
import { DateTimeEditor } from './DateTimeEditor';

/** The time and its icon at the default text size. With less room, Confirm moves below them. */
const TIME_BUTTON_WIDTH = 190;

interface DateTimeFieldProps {
  label: string;
  value: string | null;
  /** Gives the date on which an empty field opens. Defaults to the current time. */
  referenceTimestamp?: string | null;
  /** Receives only valid past timestamps, after each edit. */
  onChange(timestamp: string): void;
  /** Called when the entry becomes invalid. Without it, the time from before the edit is restored. */
  onClear?(): void;
  /** Replaces the default of Cancel, which stores the initial time again. Captured when the editor opens. */
  onCancel?(): void;
  /** Marks the label and offers `onConfirm`. */
  isPrefilled?: boolean;
  onConfirm?(): void;
}

/** Shows the stored time. A tap opens its date and time for editing. */
export function DateTimeField({
  label,
  value,
  referenceTimestamp,
  onChange,
  onClear,
  onCancel,
  isPrefilled = false,
  onConfirm,
}: DateTimeFieldProps): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const [isEditing, setIsEditing] = useState(false);
  const hasPrefilledValue = isPrefilled && value !== null;
  const visibleLabel = hasPrefilledValue ? t('input.dateTime.prefilledLabel', { label }) : label;
  const valueText = value === null ? t('common.notRecorded') : formatTimestamp(value);
  const canConfirm = hasPrefilledValue && !isEditing;

  return (
    <Card borderColor={isEditing ? 'primary' : 'divider'}>
      <View style={styles.summary}>
        <Touchable
          label={`${visibleLabel}, ${valueText}, ${t('common.edit')}`}
          aria-expanded={isEditing}
          onPress={() => setIsEditing(!isEditing)}
          style={[styles.timeButton, { flexBasis: TIME_BUTTON_WIDTH * fontScale }]}
          contentStyle={[rowStyles.row, canConfirm && styles.rowBeforeButton]}
        >
          <View style={rowStyles.texts}>
            <AppText variant="secondary" color="muted">
              {visibleLabel}
            </AppText>
            <View style={styles.value}>
              <AppText
                variant={value === null ? 'body' : 'bodyStrong'}
                color={value === null ? 'muted' : 'text'}
              >
                {valueText}
              </AppText>
              {canConfirm && <Icon name="pencil-outline" color="muted" size={18} />}
            </View>
          </View>
          {!canConfirm && <Icon name={isEditing ? 'chevron-up' : 'pencil-outline'} color="primary" />}
        </Touchable>
        {canConfirm && onConfirm && (
          <View style={styles.confirmButton}>
            <Button variant="text" label={t('common.confirm')} onPress={onConfirm} />
          </View>
        )}
      </View>
      {isEditing && (
        <DateTimeEditor
          value={value}
          referenceTimestamp={referenceTimestamp}
          onChange={onChange}
          onClear={onClear}
          onCancel={onCancel}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  timeButton: { flexGrow: 1, flexShrink: 1 },
  rowBeforeButton: { paddingRight: 0 },
  value: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.xs },
  confirmButton: { marginRight: SPACING.xs },
});

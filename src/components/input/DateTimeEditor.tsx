import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, useWindowDimensions, View } from 'react-native';

import { Button } from '../../../components/Button';
import { ChoiceChips } from '../../../components/ChoiceChips';
import { FieldMessage } from '../../../components/FieldMessage';
import { useKeyboardClearance } from '../../../components/keyboardClearance';
import { SPACING } from '../../../components/theme/tokens';
import { useDateTimeEditor } from '../../hooks/input/useDateTimeEditor';
import { formatPartialDate } from '../../utils/format/partialDate';
import { parseTimeOfDay } from '../../utils/parse/timeOfDay';
import { ParsedField } from './ParsedField';

/** At the default text size. The fields stack once larger text no longer fits on one line. */
const DATE_FIELD_WIDTH = 140;
const TIME_FIELD_WIDTH = 96;

interface DateTimeEditorProps {
  value: string | null;
  referenceTimestamp?: string | null;
  onChange(timestamp: string): void;
  onClear?(): void;
  onCancel?(): void;
  onClose(): void;
}

export function DateTimeEditor({
  value,
  referenceTimestamp,
  onChange,
  onClear,
  onCancel,
  onClose,
}: DateTimeEditorProps): ReactNode {
  const { t } = useTranslation();
  const [initialTimestamp] = useState(value);
  const [initialOnCancel] = useState(() => onCancel);
  const editor = useDateTimeEditor(initialTimestamp, storeTimestamp, referenceTimestamp);
  const timeInputRef = useRef<TextInput>(null);
  const { fontScale } = useWindowDimensions();
  useKeyboardClearance(true);

  function storeTimestamp(timestamp: string | null): void {
    const newValue = timestamp ?? (onClear ? null : initialTimestamp);
    if (newValue === value) return;
    if (newValue === null) onClear?.();
    else onChange(newValue);
  }

  function submitEntry(): void {
    if (editor.timestamp === null) return;
    onChange(editor.timestamp);
    onClose();
  }

  function cancelEntry(): void {
    if (initialOnCancel) initialOnCancel();
    else storeTimestamp(initialTimestamp);
    onClose();
  }

  return (
    <View style={styles.editor}>
      <ChoiceChips
        label={t('input.dateTime.day')}
        options={[
          { value: editor.previousDate, label: t('input.dateTime.yesterday') },
          { value: editor.currentDate, label: t('input.dateTime.today') },
        ]}
        value={editor.date}
        onChange={(date) => editor.updateEntry({ date })}
      />
      <View style={styles.row}>
        <View style={[styles.field, { flexBasis: DATE_FIELD_WIDTH * fontScale }]}>
          <ParsedField
            label={t('input.dateTime.date')}
            placeholder={t('input.dateTime.datePlaceholder')}
            keyboardType="number-pad"
            selectTextOnFocus
            value={editor.date}
            parse={editor.parseDate}
            format={formatPartialDate}
            onChange={(date) => editor.updateEntry({ date })}
            onNext={() => timeInputRef.current?.focus()}
          />
        </View>
        <View style={[styles.field, { flexBasis: TIME_FIELD_WIDTH * fontScale }]}>
          <ParsedField
            ref={timeInputRef}
            label={t('input.dateTime.time')}
            placeholder={t('input.dateTime.timePlaceholder')}
            keyboardType="number-pad"
            autoFocus
            selectTextOnFocus
            value={editor.time}
            parse={parseTimeOfDay}
            onChange={(time) => editor.updateEntry({ time })}
            onSubmitEditing={submitEntry}
          />
        </View>
      </View>
      <FieldMessage
        error={editor.errorKey === null ? undefined : t(editor.errorKey)}
        warning={editor.isRepeatedHour ? t('input.dateTime.repeatedHour') : undefined}
      />
      {editor.isRepeatedHour && (
        <ChoiceChips
          label={t('input.dateTime.repeatedHour')}
          options={[
            { value: 0, label: t('input.dateTime.firstOccurrence') },
            { value: 1, label: t('input.dateTime.secondOccurrence') },
          ]}
          value={editor.occurrenceIndex}
          onChange={(occurrenceIndex) => editor.updateEntry({ occurrenceIndex })}
        />
      )}
      <View style={styles.actions}>
        <Button variant="text" label={t('common.cancel')} onPress={cancelEntry} />
        <Button
          variant="text"
          icon="check"
          label={t('input.dateTime.done')}
          isDisabled={editor.timestamp === null}
          onPress={submitEntry}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: SPACING.sm, padding: SPACING.md, paddingBottom: SPACING.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  field: { flexGrow: 1, flexShrink: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
});

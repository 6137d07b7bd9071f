import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { CheckboxRow } from '../../../components/CheckboxRow';
import { rowStyles } from '../../../components/rowStyles';
import { StatusTag } from '../../../components/StatusTag';
import { formatPartialDate } from '../../utils/format/partialDate';
import type { ScanReviewItem } from '../../utils/idDocument/scannedValues';

interface ScanReviewRowProps {
  item: ScanReviewItem;
  isAccepted: boolean;
  onChange(isAccepted: boolean): void;
}

export function ScanReviewRow({ item, isAccepted, onChange }: ScanReviewRowProps): ReactNode {
  const { t } = useTranslation();
  const { field, scannedValue, enteredValue, isConflict } = item;

  function formatValue(value: string): string {
    if (field === 'sex' && (value === 'F' || value === 'M')) return t(`domain.sexes.${value}`);
    return field === 'birthDate' ? formatPartialDate(value) : value;
  }

  const label = t(`capture.review.fields.${field}`);
  const enteredText =
    enteredValue &&
    t(isAccepted ? 'capture.review.replaces' : 'capture.review.keeps', { value: formatValue(enteredValue) });
  return (
    <CheckboxRow
      label={[label, formatValue(scannedValue), enteredText].filter(Boolean).join(', ')}
      isChecked={isAccepted}
      onChange={onChange}
    >
      <View style={rowStyles.texts}>
        <AppText variant="secondary" color="muted">
          {label}
        </AppText>
        <AppText variant="bodyStrong">{formatValue(scannedValue)}</AppText>
        {enteredText && (
          <StatusTag
            icon={isConflict ? 'not-equal-variant' : 'equal'}
            color={isConflict ? 'warning' : 'muted'}
            label={enteredText}
          />
        )}
      </View>
    </CheckboxRow>
  );
}

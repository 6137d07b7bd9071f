import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { FieldMessage } from '../../../components/FieldMessage';
import { rowStyles } from '../../../components/rowStyles';
import { StatusTag } from '../../../components/StatusTag';
import { Touchable } from '../../../components/Touchable';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { ValueRow } from '../../../components/ValueRow';
import type { CopyStatus } from '../../hooks/copySheet/useCopySheetActions';
import type { CopySheetField } from '../../utils/copySheet/copySheet';
import { hasText } from '../../utils/seal/v1/requirements';

interface CopyRowProps {
  field: CopySheetField;
  status: CopyStatus;
  onCopy(): void;
}

export function CopyRow({ field, status, onCopy }: CopyRowProps): ReactNode {
  const { t } = useTranslation();
  const isCopied = status === 'copied';
  useAnnouncement(isCopied ? t('copySheet.copied') : null);
  if (!hasText(field.value)) {
    return <ValueRow label={t(field.labelKey)} value={t('common.notRecorded')} valueColor="muted" />;
  }
  const label = field.isPrefilled ? `${t(field.labelKey)} (${t('copySheet.prefilled')})` : t(field.labelKey);
  const actionLabel = t(isCopied ? 'copySheet.copied' : 'copySheet.copy');
  return (
    <Touchable
      label={`${label}, ${field.value}, ${actionLabel}`}
      onPress={onCopy}
      contentStyle={rowStyles.row}
    >
      <View style={rowStyles.texts}>
        <AppText variant="secondary" color="muted">
          {label}
        </AppText>
        <AppText variant="bodyStrong">{field.value}</AppText>
        <FieldMessage error={status === 'failed' ? t('copySheet.copyFailed') : undefined} />
      </View>
      <StatusTag
        icon={isCopied ? 'check' : 'content-copy'}
        color={isCopied ? 'success' : 'primary'}
        label={actionLabel}
      />
    </Touchable>
  );
}

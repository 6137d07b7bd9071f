import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from '../../../components/TextField';
import { MAX_TEXT_LENGTH } from '../../utils/limits';
import { hasValidRppsCheckDigit, parseRpps } from '../../utils/parse/rpps';

/** The registry number as typed. A wrong check digit only warns. */
export function RppsInput(fieldProps: Omit<TextFieldProps, 'label'>): ReactNode {
  const { t } = useTranslation();
  const rpps = parseRpps(fieldProps.value);
  const hasWrongCheckDigit = rpps.ok && !hasValidRppsCheckDigit(rpps.value);
  return (
    <TextField
      {...fieldProps}
      label={t('account.profile.rpps')}
      inputMode="numeric"
      returnKeyType="done"
      maxLength={MAX_TEXT_LENGTH}
      warning={hasWrongCheckDigit ? t('input.rpps.checkDigitWarning') : undefined}
    />
  );
}

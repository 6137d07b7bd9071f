import type { ReactNode } from 'react';

import { TextField, type TextFieldProps } from '../../../components/TextField';
import { sanitizeText } from '../../utils/encoding/sanitizeText';
import { MAX_TEXT_LENGTH } from '../../utils/limits';

/** A field whose text is stored as typed, within the limits that a seal accepts. */
export function FreeTextField({ onChangeText, ...fieldProps }: TextFieldProps): ReactNode {
  return (
    <TextField
      maxLength={MAX_TEXT_LENGTH}
      {...fieldProps}
      onChangeText={(text) => onChangeText(sanitizeText(text))}
    />
  );
}

import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/IconButton';
import { TextField, type TextFieldProps } from '../../../components/TextField';
import { MAX_TEXT_LENGTH } from '../../utils/limits';

export function PasswordField(fieldProps: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      autoCapitalize="none"
      returnKeyType="go"
      maxLength={MAX_TEXT_LENGTH}
      {...fieldProps}
      secureTextEntry={!isVisible}
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          color="muted"
          label={t(isVisible ? 'account.signIn.hidePassword' : 'account.signIn.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}

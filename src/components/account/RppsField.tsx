import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/IconButton';
import { useNurse, useUpdateProfile } from '../../hooks/account/useProfile';
import type { LocaleKey } from '../../locales/createI18n';
import { parseRpps } from '../../utils/parse/rpps';
import { RppsInput } from './RppsInput';

/**
 * Saves the registry number to the profile from inside a dossier. It waits for the end of the input,
 * because the first 11 digits of the 12-digit form also parse.
 */
export function RppsField(): ReactNode {
  const { t } = useTranslation();
  const { rpps } = useNurse();
  const updateProfile = useUpdateProfile();
  const [text, setText] = useState(rpps ?? '');
  const [errorKey, setErrorKey] = useState<LocaleKey | null>(null);

  function saveRpps(): void {
    const result = parseRpps(text);
    if (!result.ok) setErrorKey(result.errorKey);
    else if (result.value !== rpps) updateProfile({ rpps: result.value });
  }

  return (
    <RppsInput
      value={text}
      onChangeText={(nextText) => {
        setText(nextText);
        setErrorKey(null);
      }}
      onSubmitEditing={saveRpps}
      onBlur={text === '' ? undefined : saveRpps}
      hint={t('account.profile.rppsInlineHint')}
      error={errorKey === null ? undefined : t(errorKey)}
      trailing={
        <IconButton icon="check" color="primary" label={t('account.profile.saveRpps')} onPress={saveRpps} />
      }
    />
  );
}

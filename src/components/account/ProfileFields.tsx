import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import type { ProfileFormControls } from '../../hooks/account/useProfileForm';
import { FreeTextField } from '../form/FreeTextField';
import { CommuneField } from '../input/CommuneField';
import { RppsInput } from './RppsInput';

interface ProfileFieldsProps {
  form: ProfileFormControls;
  isRppsFocused?: boolean;
  onSubmit(): void;
}

export function ProfileFields({ form, isRppsFocused = false, onSubmit }: ProfileFieldsProps): ReactNode {
  const { values, errors, update } = form;
  const { t } = useTranslation();
  const surnameRef = useRef<TextInput>(null);
  const cityRef = useRef<TextInput>(null);
  const rppsRef = useRef<TextInput>(null);
  return (
    <>
      <FreeTextField
        label={t('account.profile.firstName')}
        value={values.firstName}
        onChangeText={(firstName) => update({ firstName })}
        error={errors.firstName && t(errors.firstName)}
        autoCapitalize="words"
        autoComplete="given-name"
        onNext={() => surnameRef.current?.focus()}
      />
      <FreeTextField
        ref={surnameRef}
        label={t('account.profile.surname')}
        value={values.surname}
        onChangeText={(surname) => update({ surname })}
        error={errors.surname && t(errors.surname)}
        autoCapitalize="words"
        autoComplete="family-name"
        onNext={() => cityRef.current?.focus()}
      />
      <CommuneField
        ref={cityRef}
        label={t('account.profile.city')}
        value={values.city}
        onChange={(city) => update({ city })}
        error={errors.city && t(errors.city)}
        asksPostcode={false}
        onNext={() => rppsRef.current?.focus()}
      />
      <RppsInput
        ref={rppsRef}
        value={values.rppsText}
        onChangeText={(rppsText) => update({ rppsText })}
        error={errors.rppsText && t(errors.rppsText)}
        hint={t('account.profile.rppsHint')}
        autoFocus={isRppsFocused}
        onSubmitEditing={onSubmit}
      />
    </>
  );
}

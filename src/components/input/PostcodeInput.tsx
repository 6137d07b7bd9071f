import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { ChoiceChips } from '../../../components/ChoiceChips';
import type { City } from '../../utils/seal/v1/fields';
import { FreeTextField } from '../form/FreeTextField';

interface PostcodeInputProps {
  city: City;
  /** The postcodes of a commune that has several. Without them the postcode is typed. */
  postcodes: string[];
  onChange(postcode: string): void;
}

export function PostcodeInput({ city, postcodes, onChange }: PostcodeInputProps): ReactNode {
  const { t } = useTranslation();
  const label = t('input.commune.postcodeOf', { name: city.name.trim() });
  if (postcodes.length < 2) {
    return (
      <FreeTextField label={label} keyboardType="number-pad" value={city.postcode} onChangeText={onChange} />
    );
  }
  return (
    <>
      <AppText variant="secondary" color="muted">
        {label}
      </AppText>
      <ChoiceChips
        label={label}
        options={postcodes.map((postcode) => ({ value: postcode, label: postcode }))}
        value={city.postcode}
        onChange={onChange}
      />
    </>
  );
}

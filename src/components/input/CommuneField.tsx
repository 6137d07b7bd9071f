import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { useKeyboardClearance } from '../../../components/keyboardClearance';
import type { TextFieldProps } from '../../../components/TextField';
import { SPACING } from '../../../components/theme/tokens';
import { type Commune, convertCommuneToCity } from '../../utils/commune/searchCommunes';
import { formatCityWithPostcode } from '../../utils/format/names';
import type { City } from '../../utils/seal/v1/fields';
import { FreeTextField } from '../form/FreeTextField';
import { CommuneSuggestions } from './CommuneSuggestions';
import { PostcodeInput } from './PostcodeInput';

interface CommuneFieldProps extends Pick<TextFieldProps, 'label' | 'error' | 'autoFocus' | 'onNext' | 'ref'> {
  value: City;
  onChange(city: City): void;
  /** False where a postcode is of no use, as for a birthplace. */
  asksPostcode?: boolean;
}

/** The postcode shown after a picked name, or what an edit leaves of it. */
const POSTCODE_SUFFIX = / \(\d*\)?$/;

/** Digits alone are a search by postcode, and must never print as the name of a commune. */
function convertTextToName(text: string): string {
  return /^[\d\s]*$/.test(text) ? '' : text;
}

/** Searches the official list. What is typed is stored at once as free text, until a commune is picked. */
export function CommuneField({
  value,
  onChange,
  asksPostcode = true,
  ...fieldProps
}: CommuneFieldProps): ReactNode {
  const { t } = useTranslation();
  const [typedText, setTypedText] = useState<string | null>(null);
  const [pickedCommune, setPickedCommune] = useState<Commune | null>(null);
  // Keeps the postcode input open once it holds a value.
  const [isPostcodeEdited, setIsPostcodeEdited] = useState(false);
  const [isFocused, setIsFocused] = useState(false);
  useKeyboardClearance(isFocused);

  // A city set from outside, as by a scan, ends the search.
  const isSearching = typedText !== null && !value.isListed && convertTextToName(typedText) === value.name;
  const query = isSearching ? typedText : null;
  const isFreeText = !value.isListed && value.name !== '';
  const postcodes = value.isListed && pickedCommune?.name === value.name ? pickedCommune.postcodes : [];
  const lacksPostcode = value.isListed && value.postcode === '';
  const hasPostcodeInput = asksPostcode && !isSearching && (isFreeText || lacksPostcode || isPostcodeEdited);
  const showsPostcode = asksPostcode && !hasPostcodeInput;

  function handleChangeText(editedText: string): void {
    const text = value.isListed ? editedText.replace(POSTCODE_SUFFIX, '') : editedText;
    setTypedText(text);
    setIsPostcodeEdited(false);
    onChange({ name: convertTextToName(text), postcode: '', isListed: false });
  }

  function selectCommune(commune: Commune): void {
    setTypedText(null);
    setPickedCommune(commune);
    onChange(convertCommuneToCity(commune));
    Keyboard.dismiss();
  }

  function changePostcode(postcode: string): void {
    setIsPostcodeEdited(true);
    onChange({ ...value, postcode });
  }

  return (
    <View style={styles.field}>
      <FreeTextField
        placeholder={t('input.commune.placeholder')}
        autoCapitalize="words"
        {...fieldProps}
        value={query ?? (showsPostcode ? formatCityWithPostcode(value) : value.name)}
        hint={isFreeText && !isSearching ? t('input.commune.notListed') : undefined}
        warning={query && value.name === '' && !isFocused ? t('input.commune.nameMissing') : undefined}
        trailing={<Icon name="magnify" color="muted" />}
        onChangeText={handleChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
      {query !== null && (
        <CommuneSuggestions
          query={query}
          onSelect={selectCommune}
          onKeepText={isFreeText ? () => setTypedText(null) : undefined}
        />
      )}
      {hasPostcodeInput && <PostcodeInput city={value} postcodes={postcodes} onChange={changePostcode} />}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACING.sm } });
